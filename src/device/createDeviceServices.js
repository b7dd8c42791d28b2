import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {Platform} from 'react-native';
import {createFirebaseServices} from 'services/firebase/createFirebaseServices';
import {authBrowser} from './authBrowser';
import {createAppleSignIn} from './createAppleSignIn';
import {createIncomingFiles} from './createIncomingFiles';
import DatePicker from './DatePicker';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {fileTransfer} from './fileTransfer';
import {imageResizer} from './imageResizer';
import {keyValueStorage} from './keyValueStorage';
import {mediaPicker} from './mediaPicker';
import {networkMonitor} from './networkMonitor';
import PdfDocumentView from './PdfDocumentView';
import PdfPageView from './PdfPageView';
import PdfWorkerHost from './PdfWorkerHost';
import {printer} from './printer';
import {shareSheet} from './shareSheet';
import SystemAppleButton from './SystemAppleButton';
import {videoCompressor} from './videoCompressor';
import VideoPlayer from './VideoPlayer';

export function createDeviceServices({
  firebaseOptions,
  appleWebClient,
  privacyPolicyUrl,
  crashReporter,
}) {
  const firebase = createFirebaseServices({
    options: firebaseOptions,
    persistence: getReactNativePersistence(createAsyncStorage('keelmark-auth')),
  });

  return {
    appleSignIn: createAppleSignIn(appleWebClient),
    authBrowser,
    crashReporter,
    DatePicker,
    documentPicker,
    fileSystem,
    fileTransfer,
    firebase,
    imageResizer,
    incomingFiles: createIncomingFiles(crashReporter),
    keyValueStorage,
    mediaPicker,
    networkMonitor,
    PdfDocumentView,
    PdfPageView,
    PdfWorkerHost,
    printer,
    privacyPolicyUrl,
    shareSheet,
    SystemAppleButton: Platform.OS === 'ios' ? SystemAppleButton : null,
    videoCompressor,
    VideoPlayer,
  };
}
