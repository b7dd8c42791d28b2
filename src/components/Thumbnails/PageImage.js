import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Text from 'common/Text';
import {pagesText} from 'localization/pages';
import {getDisplaySize} from 'markup/pageSpace';
import {renderThumbnail} from 'store/pdf/renderThunks';
import {colors, shadows} from 'theme';

function useThumbnail(documentId, page) {
  const dispatch = useDispatch();
  const [state, setState] = useState({});

  useEffect(() => {
    if (!documentId) {
      return undefined;
    }
    const controller = new AbortController();
    dispatch(
      renderThumbnail(documentId, page.id, {signal: controller.signal}),
    ).then(
      ({uri}) => setState({uri}),
      error => error.code !== 'cancelled' && setState({hasFailed: true}),
    );
    return () => controller.abort();
  }, [dispatch, documentId, page.id]);

  return state;
}

/** Shows a staged page, turned to its staged rotation, as large as fits `width` x `height`. */
export default function PageImage({stagedPage, width, height}) {
  const {page, rotation, origin} = stagedPage;
  const {uri, hasFailed} = useThumbnail(origin?.documentId, page);
  const storedSize = getDisplaySize(page);
  const stagedSize = getDisplaySize({...page, rotation});
  const scale = Math.min(width / stagedSize.width, height / stagedSize.height);
  const isLoading = origin && !uri && !hasFailed;

  return (
    <View
      style={[
        styles.paper,
        isLoading && styles.loading,
        {width: stagedSize.width * scale, height: stagedSize.height * scale},
      ]}>
      {uri && (
        <Image
          testID="page-thumbnail"
          source={{uri}}
          fadeDuration={0}
          style={{
            width: storedSize.width * scale,
            height: storedSize.height * scale,
            transform: [{rotate: `${rotation - page.rotation}deg`}],
          }}
        />
      )}
      {hasFailed && (
        <Text variant="caption" isSecondary align="center">
          {pagesText.noPreview}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...shadows.raised,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  loading: {backgroundColor: colors.background},
});
