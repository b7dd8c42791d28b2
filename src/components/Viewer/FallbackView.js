import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Banner from 'common/Banner';
import {showErrorToast} from 'common/Toast';
import {useServices} from 'hooks/useServices';
import {commonText} from 'localization/common';
import {viewerErrorText, viewerText} from 'localization/viewer';
import {getPdfSource} from 'store/pdf/source';

/** Shows the PDF in the platform's own view when the PDF worker cannot run. */
export default function FallbackView({documentId}) {
  const dispatch = useDispatch();
  const {PdfDocumentView, pdfWorker} = useServices();
  const [source] = useState(() => dispatch(getPdfSource(documentId)));
  return (
    <View style={styles.view}>
      <Banner
        tone="warning"
        title={viewerText.fallbackTitle}
        text={viewerText.fallbackMessage}
        action={{label: commonText.retry, onPress: () => pdfWorker.restart()}}
        style={styles.banner}
      />
      <PdfDocumentView
        {...source}
        onError={error => showErrorToast(error, viewerErrorText)}
      />
    </View>
  );
}

const styles = StyleSheet.create({view: {flex: 1}, banner: {borderRadius: 0}});
