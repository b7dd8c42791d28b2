import {StyleSheet} from 'react-native';
import {colors} from 'theme';
import NativePdf from './NativePdf';

const MAX_ZOOM = 8;

/** The whole document in the system's own scrolling, zooming viewer. */
export default function PdfDocumentView({path, password, onError}) {
  return (
    <NativePdf
      path={path}
      password={password}
      onError={onError}
      maxScale={MAX_ZOOM}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: {flex: 1, backgroundColor: colors.canvas},
});
