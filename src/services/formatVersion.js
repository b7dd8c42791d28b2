import {AppError} from './errors';

export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** Stamps new storage with FORMAT_VERSION, and refuses storage that a newer app wrote. */
export async function checkFormatVersion(keyValueStorage) {
  const storedVersion = await keyValueStorage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await keyValueStorage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new AppError(
      'newerFormat',
      `Stored format version ${storedVersion} is above ${FORMAT_VERSION}`,
    );
  }
}
