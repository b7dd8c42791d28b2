import '../../test/nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {describeFileSystemContract} from '../../test/contracts/fileSystemContract';
import {describeKeyValueStorageContract} from '../../test/contracts/keyValueStorageContract';
import {deviceDisk} from '../../test/nativeLibraries/deviceDisk';
import {fileSystem, getAbsolutePath} from './fileSystem';
import {keyValueStorage} from './keyValueStorage';

function fillStorage() {
  deviceDisk.isFull = true;
}

describe('fileSystem', () => {
  describeFileSystemContract(() => ({fileSystem, fillStorage}));

  test('keeps only cache/ in the purgeable directory', () => {
    expect(getAbsolutePath('cache/page.png')).toContain('/Caches/');
    expect(getAbsolutePath('cached/page.png')).toContain('/Documents/');
  });

  test('gives a URI that decodes to the file', async () => {
    await fileSystem.writeText('cache/Level #2 100%.pdf', 'content');

    const uri = fileSystem.getFileUri('cache/Level #2 100%.pdf');

    expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('content');
  });
});

describe('keyValueStorage', () => {
  describeKeyValueStorageContract(() => ({
    storage: keyValueStorage,
    fillStorage,
  }));
});
