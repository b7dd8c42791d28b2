import {browserLocalPersistence} from 'firebase/auth';
import {createFirebaseServices} from 'services/firebase/createFirebaseServices';
import {connectEmulators} from '../backend/connectEmulators';
import {consoleCrashReporter} from '../standIns/consoleCrashReporter';
import {appleSignIn} from './standIns/appleSignIn';
import {authBrowser} from './standIns/authBrowser';
import DatePicker from './standIns/DatePicker';
import {documentPicker} from './standIns/documentPicker';
import {fileSystem} from './standIns/fileSystem';
import {fileTransfer} from './standIns/fileTransfer';
import {imageResizer} from './standIns/imageResizer';
import {incomingFiles} from './standIns/incomingFiles';
import {keyValueStorage} from './standIns/keyValueStorage';
import {mediaPicker} from './standIns/mediaPicker';
import {networkMonitor} from './standIns/network';
import PdfDocumentView from './standIns/PdfDocumentView';
import PdfPageView from './standIns/PdfPageView';
import PdfWorkerHost from './standIns/PdfWorkerHost';
import {printer, shareSheet} from './standIns/sharing';
import {videoCompressor} from './standIns/videoCompressor';
import VideoPlayer from './standIns/VideoPlayer';

export function createPreviewServices() {
  const {options, emulators} = import.meta.env.FIREBASE_SETTINGS;
  const firebase = connectEmulators(
    createFirebaseServices({options, persistence: browserLocalPersistence}),
    emulators,
  );

  return {
    appleSignIn,
    authBrowser,
    crashReporter: consoleCrashReporter,
    DatePicker,
    documentPicker,
    fileSystem,
    fileTransfer,
    firebase,
    imageResizer,
    incomingFiles,
    keyValueStorage,
    mediaPicker,
    networkMonitor,
    PdfDocumentView,
    PdfPageView,
    PdfWorkerHost,
    printer,
    privacyPolicyUrl: '/privacy.html',
    shareSheet,
    videoCompressor,
    VideoPlayer,
  };
}
