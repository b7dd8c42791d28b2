import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppError} from 'services/errors';
import {isOutOfSpaceError} from './isOutOfSpaceError';

const storage = createAsyncStorage('keelmark-records');

function throwWriteError(cause) {
  if (isOutOfSpaceError(cause)) {
    throw new AppError('storageFull', 'No space left for key-value storage', {
      cause,
    });
  }
  throw cause;
}

export const keyValueStorage = {
  getItem: key => storage.getItem(key),
  getMany: keys => storage.getMany(keys),
  getAllKeys: () => storage.getAllKeys(),
  setItem: (key, value) => storage.setItem(key, value).catch(throwWriteError),
  setMany: valuesByKey => storage.setMany(valuesByKey).catch(throwWriteError),
  removeItem: key => storage.removeItem(key).catch(throwWriteError),
  removeMany: keys => storage.removeMany(keys).catch(throwWriteError),
};
