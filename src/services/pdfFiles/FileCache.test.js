import {createMemoryFileSystem} from '../../../dev/standIns/createMemoryFileSystem';
import {FileCache} from './FileCache';

let fileSystem;
let writeFile;

const createCache = () =>
  new FileCache({
    fileSystem,
    directory: 'cache/test',
    maxBytes: 50,
    isPersistent: true,
  });

beforeEach(() => {
  fileSystem = createMemoryFileSystem();
  writeFile = jest.fn(path => fileSystem.writeText(path, '0123456789'));
});

test('writes a file once for concurrent callers and later launches', async () => {
  const cache = createCache();

  await Promise.all([
    cache.getFile('a', writeFile),
    cache.getFile('a', writeFile),
  ]);
  await createCache().getFile('a', writeFile);

  expect(writeFile).toHaveBeenCalledTimes(1);
});

test('removes the least recently used file above the size limit', async () => {
  const cache = createCache();

  for (const name of ['a', 'b', 'c', 'd', 'e', 'a', 'f']) {
    await cache.getFile(name, writeFile);
  }

  const entries = await fileSystem.listDirectory('cache/test');
  expect(entries.map(({name}) => name).sort()).toEqual([
    'a',
    'c',
    'd',
    'e',
    'f',
  ]);
});

test('writes a file again after the system purged it', async () => {
  const cache = createCache();
  await cache.getFile('a', writeFile);
  await fileSystem.remove('cache');

  expect(await fileSystem.exists(await cache.getFile('a', writeFile))).toBe(
    true,
  );
});

test('one caller’s abort does not fail another', async () => {
  const cache = createCache();
  const controller = new AbortController();
  const results = Promise.allSettled([
    cache.getFile('a', writeFile, controller.signal),
    cache.getFile('a', writeFile),
  ]);

  controller.abort();

  expect((await results).map(({status}) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('a failed write leaves no partial file', async () => {
  async function writeAndFail(path) {
    await writeFile(path);
    throw new Error('Interrupted');
  }

  await expect(createCache().getFile('a', writeAndFail)).rejects.toThrow(
    'Interrupted',
  );

  expect(await fileSystem.listDirectory('cache/test')).toEqual([]);
});
