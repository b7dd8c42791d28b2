// Follows ReactNativeFs.mm and ReactNativeFsModule.kt of @dr.pogodin/react-native-fs 2.40.
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {Platform} from 'react-native';
import {deviceDisk} from './deviceDisk';

const isIos = Platform.OS === 'ios';

export const DocumentDirectoryPath = `${deviceDisk.containerDirectory}/Documents`;
export const CachesDirectoryPath = `${deviceDisk.containerDirectory}/Caches`;

const createError = (code, message) =>
  Object.assign(new Error(message), {code});

const stripScheme = path => path.replace(/^file:\/\//, '');

function assertExists(path, iosCode = 'ENOENT', androidCode = 'ENOENT') {
  if (!fs.existsSync(path)) {
    throw createError(isIos ? iosCode : androidCode, 'File does not exist');
  }
}

function assertFreeSpace(iosCode) {
  if (deviceDisk.isFull) {
    throw isIos
      ? createError(iosCode, 'The file could not be saved')
      : createError('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
}

function assertTransferable(fromPath, toPath) {
  assertExists(fromPath, 'NSCocoaErrorDomain:260');
  if (isIos && fs.existsSync(toPath)) {
    throw createError('NSCocoaErrorDomain:516', 'The item already exists');
  }
}

export const exists = async path => fs.existsSync(stripScheme(path));

export async function getFSInfo() {
  return {freeSpace: deviceDisk.isFull ? 0 : 1e10, totalSpace: 6.4e10};
}

export async function mkdir(path) {
  fs.mkdirSync(path, {recursive: true});
}

export async function stat(path) {
  assertExists(path, 'NSCocoaErrorDomain:260');
  return {size: fs.statSync(path).size};
}

export async function readDir(path) {
  assertExists(path, 'NSCocoaErrorDomain:260', 'RNFS');
  return fs.readdirSync(path).map(name => {
    const stats = fs.statSync(`${path}/${name}`);
    return {
      name,
      path: `${path}/${name}`,
      size: stats.size,
      mtime: stats.mtime,
      isDirectory: () => stats.isDirectory(),
    };
  });
}

export async function readFile(path, encoding = 'utf8') {
  assertExists(path);
  return fs.readFileSync(path, encoding);
}

export async function read(path, length, position, encoding = 'utf8') {
  assertExists(path);
  const bytes = fs.readFileSync(path);
  if (!isIos && length > 0 && position >= bytes.length) {
    throw createError('RNFS', 'length=-1');
  }
  const end = isIos && length === 0 ? bytes.length : position + length;
  return bytes.subarray(position, end).toString(encoding);
}

export async function hash(path, algorithm) {
  assertExists(path);
  return createHash(algorithm).update(fs.readFileSync(path)).digest('hex');
}

export async function writeFile(path, content, encoding = 'utf8') {
  assertFreeSpace('ENOENT');
  fs.writeFileSync(path, content, encoding);
}

export async function appendFile(path, content, encoding = 'utf8') {
  assertFreeSpace('RNFS:0');
  fs.appendFileSync(path, content, encoding);
}

export async function copyFile(fromPath, toPath) {
  const content = deviceDisk.contentByUri.get(fromPath);
  if (!content) {
    assertTransferable(stripScheme(fromPath), toPath);
  }
  if (!isIos) {
    fs.writeFileSync(toPath, '');
  }
  assertFreeSpace('NSCocoaErrorDomain:640');
  fs.writeFileSync(toPath, content ?? fs.readFileSync(stripScheme(fromPath)));
}

export async function moveFile(fromPath, toPath) {
  assertTransferable(stripScheme(fromPath), toPath);
  fs.renameSync(stripScheme(fromPath), toPath);
}

export async function unlink(path) {
  assertExists(path, 'ENOENT', 'RNFS');
  fs.rmSync(path, {recursive: true});
}
