import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {deviceText} from 'localization/device';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {adoptExternalFile} from './fileSystem';
import {isOutOfSpaceError} from './isOutOfSpaceError';

const FILE_TYPES = {
  pdf: types.pdf,
  image: types.images,
  video: types.video,
  any: types.allFiles,
};

// A second tap while the picker opens gives IN_PROGRESS; the first call still gets the files.
const DISMISSAL_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: createId()}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    const isFull = isOutOfSpaceError({message: copy.copyError});
    throw new AppError(
      isFull ? 'storageFull' : 'unreadableFile',
      `keepLocalCopy failed: ${copy.copyError}`,
    );
  }
  return adoptExternalFile(copy.localUri);
}

async function describePickedFile({uri, name: pickedName, type}) {
  const name = pickedName ?? deviceText.untitledFile;
  try {
    return {name, mimeType: type, ...(await copyToCache(uri))};
  } catch (error) {
    return {name, error};
  }
}

export const documentPicker = {
  async pickFiles({kinds, allowMultiple = false}) {
    try {
      const pickedFiles = await pick({
        type: kinds.map(kind => FILE_TYPES[kind]),
        allowMultiSelection: allowMultiple,
      });
      return await Promise.all(pickedFiles.map(describePickedFile));
    } catch (error) {
      if (DISMISSAL_CODES.includes(error.code)) {
        return [];
      }
      throw error;
    }
  },
};
