import * as nativeFiles from '@dr.pogodin/react-native-fs';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {isOutOfSpaceError} from './isOutOfSpaceError';

const CACHE_PATH = /^cache(\/|$)/;
// The system keeps a reserve, so a write fails before the free space reaches zero.
const RESERVED_BYTES = 16 * 1024 * 1024;

/** The container's location changes when iOS updates the app, so never store the result. */
export function getAbsolutePath(path) {
  const rootDirectory = CACHE_PATH.test(path)
    ? nativeFiles.CachesDirectoryPath
    : nativeFiles.DocumentDirectoryPath;
  return `${rootDirectory}/${path}`;
}

const exists = path => nativeFiles.exists(getAbsolutePath(path));

/** The platforms report a missing file with different codes, so this asks the file system. */
async function runRead(path, read) {
  try {
    return await read(getAbsolutePath(path));
  } catch (cause) {
    if (await exists(path)) {
      throw cause;
    }
    throw new AppError('notFound', `path ${path} does not exist`, {cause});
  }
}

async function hasFreeSpace(sizeBytes) {
  const {freeSpace} = await nativeFiles.getFSInfo();
  return freeSpace >= sizeBytes + RESERVED_BYTES;
}

/** For libraries whose failed write cannot be told from another error. */
export async function assertFreeSpace(sizeBytes) {
  if (!(await hasFreeSpace(sizeBytes))) {
    throw new AppError('storageFull', `No space left for ${sizeBytes} bytes`);
  }
}

/** iOS reports every failed `writeFile` as ENOENT, so this also checks the free space. */
async function runWrite(path, sizeBytes, write) {
  const absolutePath = getAbsolutePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    // iOS does not back up the records, and restored files would be unreachable without them.
    await nativeFiles.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
    await write(absolutePath);
  } catch (cause) {
    if (isOutOfSpaceError(cause) || !(await hasFreeSpace(sizeBytes))) {
      throw new AppError('storageFull', `No space left to write ${path}`, {
        cause,
      });
    }
    throw cause;
  }
}

async function getSize(path) {
  return (await runRead(path, nativeFiles.stat)).size;
}

async function remove(path) {
  try {
    await nativeFiles.unlink(getAbsolutePath(path));
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Android leaves a partial file after a failed copy. */
async function createFile(path, sizeBytes, write) {
  try {
    await runWrite(path, sizeBytes, write);
  } catch (error) {
    await remove(path);
    throw error;
  }
}

/** iOS rejects an existing target and Android overwrites it; this rejects on both. */
async function transferFile(fromPath, toPath, transfer) {
  const sizeBytes = await getSize(fromPath);
  if (await exists(toPath)) {
    throw new AppError('alreadyExists', `toPath ${toPath} already exists`);
  }
  await createFile(toPath, sizeBytes, target =>
    transfer(getAbsolutePath(fromPath), target),
  );
}

async function readBase64(path, {position = 0, length = Infinity} = {}) {
  // A length of 0 reads the whole file on iOS, and Android rejects a read at the end of a file.
  const clampedLength = Math.min(length, (await getSize(path)) - position);
  if (clampedLength <= 0) {
    return '';
  }
  return runRead(path, source =>
    nativeFiles.read(source, clampedLength, position, 'base64'),
  );
}

async function listDirectory(path) {
  if (!(await exists(path))) {
    return [];
  }
  const entries = await nativeFiles.readDir(getAbsolutePath(path));
  return entries.map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.isDirectory() ? 0 : entry.size,
  }));
}

/**
 * Moves a `file://` URI, or copies a `content://` URI, that the system handed to the app
 * into cache/. Resolves `{path, sizeBytes}`.
 */
export async function adoptExternalFile(uri) {
  const path = `cache/incoming/${createId()}`;
  await createFile(path, 0, target =>
    uri.startsWith('file://')
      ? nativeFiles.moveFile(decodeURIComponent(uri), target)
      : nativeFiles.copyFile(uri, target),
  );
  return {path, sizeBytes: await getSize(path)};
}

export const fileSystem = {
  exists,
  getSize,
  listDirectory,
  readBase64,
  remove,

  readText: path =>
    runRead(path, source => nativeFiles.readFile(source, 'utf8')),

  calculateSha256: path =>
    runRead(path, source => nativeFiles.hash(source, 'sha256')),

  writeText: (path, text) =>
    runWrite(path, text.length, target =>
      nativeFiles.writeFile(target, text, 'utf8'),
    ),

  writeBase64: (path, base64) =>
    runWrite(path, base64.length, target =>
      nativeFiles.writeFile(target, base64, 'base64'),
    ),

  appendBase64: (path, base64) =>
    runWrite(path, base64.length, target =>
      nativeFiles.appendFile(target, base64, 'base64'),
    ),

  copyFile: (fromPath, toPath) =>
    transferFile(fromPath, toPath, nativeFiles.copyFile),

  moveFile: (fromPath, toPath) =>
    transferFile(fromPath, toPath, nativeFiles.moveFile),

  getFileUri: path =>
    `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`,
};
