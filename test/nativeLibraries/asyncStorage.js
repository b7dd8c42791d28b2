// Follows createAsyncStorage.native.ts of @react-native-async-storage/async-storage 3.2.
import {Platform} from 'react-native';
import {deviceDisk} from './deviceDisk';

const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const databases = new Map();

beforeEach(() => databases.forEach(database => database.clear()));

const createSqliteError = message =>
  Object.assign(new Error(message), {type: 'SqliteStorageError'});

export function createAsyncStorage(name) {
  const database = databases.get(name) ?? new Map();
  databases.set(name, database);

  function readValue(key) {
    const value = database.get(key) ?? null;
    const sizeBytes = Buffer.byteLength(value ?? '');
    if (Platform.OS === 'android' && sizeBytes > ANDROID_CURSOR_WINDOW_BYTES) {
      throw createSqliteError('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async function setMany(valuesByKey) {
    if (deviceDisk.isFull) {
      throw createSqliteError(
        Platform.OS === 'ios'
          ? 'Error code: 13, message: database or disk is full'
          : 'database or disk is full (code 13 SQLITE_FULL)',
      );
    }
    Object.entries(valuesByKey).forEach(entry => database.set(...entry));
  }

  return {
    setMany,
    setItem: (key, value) => setMany({[key]: value}),
    getItem: async key => readValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    getAllKeys: async () => [...database.keys()],
    removeItem: async key => void database.delete(key),
    removeMany: async keys => keys.forEach(key => database.delete(key)),
  };
}
