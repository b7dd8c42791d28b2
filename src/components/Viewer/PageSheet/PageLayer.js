import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {selectDocument} from 'store/documents/selectors';
import {reportBackgroundError} from 'store/pdf/source';
import {extractPageFile} from 'store/pdf/thunks';
import {colors} from 'theme';
import Layer from '../layers/Layer';

// Android loads the page once for each 256 px tile of this view.
const LONG_SIDE = 512;
// Mounting and unmounting the native view is costly, so flipping through pages skips it.
const DWELL_MS = 4000;
// Extracting a page parses the whole file, and a zoom would wait for that.
const MAX_PREPARED_FILE_BYTES = 10_000_000;

/** The paper, and on it the platform's own rendering, which shows wherever the worker's image is missing. */
function PageLayer({documentId, pageId, pageSize, isNeededNow}) {
  const dispatch = useDispatch();
  const {PdfPageView} = useServices();
  const [file, setFile] = useState(null);

  const shouldExtract = useSelector(
    state =>
      isNeededNow ||
      selectDocument(state, documentId)?.sizeBytes <= MAX_PREPARED_FILE_BYTES,
  );

  useEffect(() => {
    if (!shouldExtract) {
      return undefined;
    }
    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        dispatch(
          extractPageFile(documentId, pageId, {signal: controller.signal}),
        ).then(setFile, error => dispatch(reportBackgroundError(error))),
      isNeededNow ? 0 : DWELL_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, documentId, pageId, shouldExtract, isNeededNow]);

  const scale = LONG_SIDE / Math.max(pageSize.width, pageSize.height);
  const width = Math.max(1, Math.round(pageSize.width * scale));
  const height = Math.max(1, Math.round(pageSize.height * scale));

  return (
    <Layer
      region={[0, 0, pageSize.width, pageSize.height]}
      width={width}
      height={height}>
      <View style={styles.paper}>
        {file && (
          <PdfPageView
            {...file}
            width={width}
            height={height}
            onError={() => setFile(null)}
          />
        )}
      </View>
    </Layer>
  );
}

export default memo(PageLayer);

const styles = StyleSheet.create({
  paper: {flex: 1, backgroundColor: colors.surface},
});
