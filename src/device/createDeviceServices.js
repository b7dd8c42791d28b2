import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {createFirebaseServices} from 'services/firebase/createFirebaseServices';
import {authBrowser} from './authBrowser';
import {createAppleSignIn} from './createAppleSignIn';
import {createIncomingFiles} from './createIncomingFiles';
import DatePicker from './DatePicker';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {keyValueStorage} from './keyValueStorage';
import {networkMonitor} from './networkMonitor';
import PdfDocumentView from './PdfDocumentView';
import PdfPageView from './PdfPageView';
import {printer} from './printer';
import {shareSheet} from './shareSheet';

export function createDeviceServices({
  firebaseOptions,
  emulators,
  appleWebClient,
  crashReporter,
}) {
  const firebase = createFirebaseServices({
    options: firebaseOptions,
    emulators,
    persistence: getReactNativePersistence(createAsyncStorage('keelmark-auth')),
  });

  return {
    appleSignIn: createAppleSignIn(appleWebClient),
    authBrowser,
    crashReporter,
    DatePicker,
    documentPicker,
    fileSystem,
    firebase,
    incomingFiles: createIncomingFiles(crashReporter),
    keyValueStorage,
    networkMonitor,
    PdfDocumentView,
    PdfPageView,
    printer,
    shareSheet,
  };
}
