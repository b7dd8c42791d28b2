// Follows FileOperations.swift and FileOperations.kt of @react-native-documents/picker 12.1.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {deviceDisk} from './deviceDisk';
import {CachesDirectoryPath} from './reactNativeFs';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export const types = {
  pdf: 'application/pdf',
  images: 'image/*',
  video: 'video/*',
  allFiles: '*/*',
};

export const pick = jest.fn();

/** Makes the next `pick` resolve `files`, each `{name, content}`; no content means unreadable. */
export function chooseFilesOnNextPick(files) {
  pick.mockResolvedValueOnce(
    files.map(({name, content}) => {
      const uri = `content://provider/${randomUUID()}`;
      deviceDisk.contentByUri.set(uri, content);
      return {uri, name, type: 'application/pdf', hasRequestedType: true};
    }),
  );
}

export async function keepLocalCopy({files}) {
  const directory = `${CachesDirectoryPath}/${randomUUID()}`;
  fs.mkdirSync(directory, {recursive: true});
  return files.map(({uri, fileName}) => {
    const content = deviceDisk.contentByUri.get(uri);
    if (!content || deviceDisk.isFull) {
      const copyError = content
        ? 'write failed: ENOSPC (No space left on device)'
        : 'No input stream was found for the source file';
      return {status: 'error', sourceUri: uri, copyError};
    }
    fs.writeFileSync(`${directory}/${fileName}`, content);
    const localUri = pathToFileURL(`${directory}/${fileName}`).href;
    return {status: 'success', sourceUri: uri, localUri};
  });
}
