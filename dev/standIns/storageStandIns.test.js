import {describeFileSystemContract} from '../../test/contracts/fileSystemContract';
import {describeKeyValueStorageContract} from '../../test/contracts/keyValueStorageContract';
import {createMemoryFileSystem} from './createMemoryFileSystem';
import {createMemoryKeyValueStorage} from './createMemoryKeyValueStorage';

describe('file system stand-in', () => {
  describeFileSystemContract(() => {
    const fileSystem = createMemoryFileSystem();
    return {fileSystem, fillStorage: () => fileSystem.setStorageFull(true)};
  });
});

describe('key-value storage stand-in', () => {
  describeKeyValueStorageContract(() => {
    const storage = createMemoryKeyValueStorage();
    return {storage, fillStorage: () => storage.setStorageFull(true)};
  });

  test('cannot read back a value above 2 MB, like Android', async () => {
    const storage = createMemoryKeyValueStorage();
    await storage.setItem('key', 'x'.repeat(2_200_000));

    await expect(storage.getItem('key')).rejects.toThrow('exceeds');
  });
});
