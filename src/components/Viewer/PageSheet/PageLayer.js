import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {selectDocument} from 'store/documents/selectors';
import {extractPageFile} from 'store/pdf/renderThunks';
import {reportBackgroundError} from 'store/pdf/source';
import {colors} from 'theme';
import {isSameTransform} from '../camera/viewTransform';
import Layer from '../layers/Layer';

// Android loads the page once for each 256 px tile of this view.
const LONG_SIDE = 512;
// Mounting and unmounting the native view is costly, so it waits for a pause.
const IDLE_DELAY_MS = 4000;
// Extracting a page parses the whole file, and a zoom would wait for that.
const MAX_PREPARED_FILE_BYTES = 10_000_000;

/** The paper, and on it the platform's own rendering, which shows wherever the worker's image is missing. */
function PageLayer({documentId, camera, isNeededNow}) {
  const {page, pageSize, transform, live} = camera;
  const dispatch = useDispatch();
  const {PdfPageView} = useServices();
  const [file, setFile] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const shouldExtract = useSelector(
    state =>
      isNeededNow ||
      selectDocument(state, documentId)?.sizeBytes <= MAX_PREPARED_FILE_BYTES,
  );

  useEffect(() => {
    if (!shouldExtract || file) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    function extractWhenIdle() {
      // When the page comes to rest, this effect runs again.
      if (isSameTransform(live.current.get(), transform)) {
        dispatch(extractPageFile(documentId, page.id, {signal})).then(
          setFile,
          error => dispatch(reportBackgroundError(error)),
        );
      }
    }
    const timer = setTimeout(extractWhenIdle, isNeededNow ? 0 : IDLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [
    dispatch,
    documentId,
    page.id,
    live,
    transform,
    file,
    shouldExtract,
    isNeededNow,
  ]);

  const scale = LONG_SIDE / Math.max(pageSize.width, pageSize.height);
  const width = Math.max(1, Math.round(pageSize.width * scale));
  const height = Math.max(1, Math.round(pageSize.height * scale));

  return (
    <Layer
      region={[0, 0, pageSize.width, pageSize.height]}
      width={width}
      height={height}>
      <View style={styles.paper}>
        {file && !hasFailed && (
          <PdfPageView
            {...file}
            width={width}
            height={height}
            onError={() => setHasFailed(true)}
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
