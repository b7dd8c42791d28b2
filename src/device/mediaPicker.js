import {CachesDirectoryPath, readDir} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {deviceText} from 'localization/device';
import {AppError} from 'services/errors';
import {MAX_VIDEO_SECONDS, PHOTO_SIZE} from 'services/media/limits';
import {adoptExternalFile} from './fileSystem';

const SHARED_OPTIONS = {
  // Without a size limit and a quality below 1, iOS passes HEIC through, labelled as JPEG.
  maxWidth: PHOTO_SIZE,
  maxHeight: PHOTO_SIZE,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
  // A `fullScreen` presentation takes the PDF worker's view out of the window.
  presentationStyle: 'overFullScreen',
};

// On Android the picker creates such a file, empty, in the cache directory, and the camera app writes into it.
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The picker never checks on iOS, where a denial shows a black preview. Android's camera app needs none. */
async function requestCameraAccess(kind) {
  if (Platform.OS !== 'ios') {
    return;
  }
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status !== RESULTS.GRANTED) {
    const isMissing = status === RESULTS.UNAVAILABLE;
    const code = isMissing ? 'cameraUnavailable' : 'cameraDenied';
    throw new AppError(code, `Camera permission status is "${status}"`);
  }
  if (kind === 'video') {
    // The answer does not matter: without the microphone, the video is silent.
    await request(PERMISSIONS.IOS.MICROPHONE);
  }
}

async function describeAsset({uri, fileName, type}) {
  const name = fileName ?? deviceText.untitledFile;
  try {
    return {name, mimeType: type ?? null, ...(await adoptExternalFile(uri))};
  } catch (cause) {
    const error =
      cause instanceof AppError
        ? cause
        : new AppError('unreadableFile', `Cannot read "${name}"`, {cause});
    return {name, error};
  }
}

function readResponse(
  {didCancel, errorCode, errorMessage, assets},
  deniedCode,
) {
  if (didCancel) {
    return [];
  }
  if (errorCode) {
    const codes = {
      permission: deniedCode,
      camera_unavailable: 'cameraUnavailable',
    };
    throw new AppError(
      codes[errorCode] ?? 'pickerFailed',
      `Picker error "${errorCode}": ${errorMessage}`,
    );
  }
  return Promise.all(assets.map(describeAsset));
}

/** Both pickers resolve files as `documentPicker.pickFiles` does, and [] on cancel. */
export const mediaPicker = {
  /** `kind` is 'photo' or 'video': Android's camera cannot offer both at once. */
  async captureMedia({kind}) {
    await requestCameraAccess(kind);
    const response = await launchCamera({
      ...SHARED_OPTIONS,
      mediaType: kind,
      durationLimit: MAX_VIDEO_SECONDS,
    });
    return readResponse(response, 'cameraDenied');
  },

  /**
   * Resolves `{path, sizeBytes, capturedAt}` of what the camera opened at `openedAt` wrote after
   * Android had ended the app, or null. The picker itself ignores that result.
   */
  async takeInterruptedCapture(openedAt) {
    const entries = await readDir(CachesDirectoryPath);
    // Earlier files are copies from the library, and a later one is an unfinished resized copy.
    const [entry] = entries
      .filter(
        ({name, size, mtime}) =>
          name.startsWith(PICKER_FILE_PREFIX) && size > 0 && mtime >= openedAt,
      )
      .sort((first, second) => first.mtime - second.mtime);
    if (!entry) {
      return null;
    }
    const file = await adoptExternalFile(`file://${entry.path}`);
    return {...file, capturedAt: entry.mtime.getTime()};
  },

  async pickFromLibrary({kinds, allowMultiple = false}) {
    const response = await launchImageLibrary({
      ...SHARED_OPTIONS,
      mediaType: kinds.length === 1 ? kinds[0] : 'mixed',
      selectionLimit: allowMultiple ? 0 : 1,
    });
    return readResponse(response, 'photosDenied');
  },

  openSettings: () => Linking.openSettings(),
};
