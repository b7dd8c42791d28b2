import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from 'hooks/useServices';

/** Keeps the PDF worker's page mounted behind the app. iOS suspends a WebView that is hidden or off screen. */
const PdfWorkerMount = () => {
  const {pdfWorker, PdfWorkerHost} = useServices();
  const {instance} = useSyncExternalStore(
    pdfWorker.subscribe,
    pdfWorker.getState,
  );

  return (
    <View aria-hidden style={styles.container}>
      {instance && <PdfWorkerHost key={instance.id} instance={instance} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {position: 'absolute', width: 1, height: 1, pointerEvents: 'none'},
});

export default PdfWorkerMount;
