const encodeBase64 = text => Buffer.from(text).toString('base64');

/** `createSubject` returns `{fileSystem, fillStorage}` with no files. */
export function describeFileSystemContract(createSubject) {
  let fileSystem;
  let fillStorage;

  beforeEach(() => {
    ({fileSystem, fillStorage} = createSubject());
  });

  test('writes text into a directory that does not exist yet', async () => {
    await fileSystem.writeText('accounts/a/notes.txt', '⌀ 3⅛″');

    expect(await fileSystem.readText('accounts/a/notes.txt')).toBe('⌀ 3⅛″');
  });

  test('appends to a new file, then to the existing one', async () => {
    await fileSystem.appendBase64('cache/parts', encodeBase64('ab'));
    await fileSystem.appendBase64('cache/parts', encodeBase64('cde'));

    expect(await fileSystem.readText('cache/parts')).toBe('abcde');
  });

  test.each([
    [undefined, 'abcdef'],
    [{position: 2, length: 3}, 'cde'],
    [{position: 4, length: 100}, 'ef'],
    [{position: 6, length: 1}, ''],
    [{position: 0, length: 0}, ''],
  ])('reads range %j as "%s"', async (range, expectedText) => {
    await fileSystem.writeBase64('file', encodeBase64('abcdef'));

    expect(await fileSystem.readBase64('file', range)).toBe(
      encodeBase64(expectedText),
    );
  });

  test('calculates the SHA-256 test vector of FIPS 180', async () => {
    await fileSystem.writeText('file', 'abc');

    expect(await fileSystem.calculateSha256('file')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test.each(['readBase64', 'readText', 'getSize', 'calculateSha256'])(
    '%s rejects a missing file with notFound',
    async method => {
      await expect(fileSystem[method]('missing')).rejects.toMatchObject({
        code: 'notFound',
      });
    },
  );

  test('moves a file from the cache to durable storage', async () => {
    await fileSystem.writeText('cache/source', 'content');

    await fileSystem.moveFile('cache/source', 'accounts/a/target');

    expect(await fileSystem.readText('accounts/a/target')).toBe('content');
    expect(await fileSystem.exists('cache/source')).toBe(false);
  });

  describe.each(['copyFile', 'moveFile'])('%s', method => {
    test('rejects an existing target and leaves it unchanged', async () => {
      await fileSystem.writeText('source', 'new');
      await fileSystem.writeText('target', 'old');

      await expect(
        fileSystem[method]('source', 'target'),
      ).rejects.toMatchObject({code: 'alreadyExists'});
      expect(await fileSystem.readText('target')).toBe('old');
    });

    test('rejects a missing source with notFound', async () => {
      await expect(
        fileSystem[method]('missing', 'target'),
      ).rejects.toMatchObject({code: 'notFound'});
    });
  });

  test.each(['writeText', 'writeBase64', 'appendBase64'])(
    '%s rejects with storageFull when storage is full',
    async method => {
      fillStorage();

      await expect(fileSystem[method]('file', 'YWJj')).rejects.toMatchObject({
        code: 'storageFull',
      });
    },
  );

  test('leaves no partial copy when storage is full', async () => {
    await fileSystem.writeText('source', 'content');
    fillStorage();

    await expect(fileSystem.copyFile('source', 'copy')).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(await fileSystem.exists('copy')).toBe(false);
  });

  test('removes a directory but not a sibling with the same prefix', async () => {
    await fileSystem.writeText('a/b/file', 'x');
    await fileSystem.writeText('ab/file', 'x');

    await fileSystem.remove('a');

    expect(await fileSystem.exists('a/b/file')).toBe(false);
    expect(await fileSystem.exists('ab/file')).toBe(true);
  });

  test('removes a missing path without an error', async () => {
    await expect(fileSystem.remove('missing')).resolves.toBeUndefined();
  });

  test('lists the direct children of a directory', async () => {
    await fileSystem.writeText('a/child/file', 'x');
    await fileSystem.writeText('a/file', 'abc');

    expect(new Set(await fileSystem.listDirectory('a'))).toEqual(
      new Set([
        {name: 'child', isDirectory: true, sizeBytes: 0},
        {name: 'file', isDirectory: false, sizeBytes: 3},
      ]),
    );
  });

  test('lists a missing directory as empty', async () => {
    expect(await fileSystem.listDirectory('missing')).toEqual([]);
  });
}
