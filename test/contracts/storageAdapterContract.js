import {randomBytes} from 'node:crypto';

// Above the size at which each provider's upload is split into chunks.
const LARGE_FILE_BYTES = 21 * 1024 * 1024;
const UNUSUAL_NAMES = [
  'Étage 2 – révisé.pdf',
  'RFI #14.pdf',
  '100%25 set & more+.pdf',
];

/** `createSubject` resolves `{adapter, remote}`; `remote` changes the same, empty account. */
export function describeStorageAdapterContract(createSubject) {
  let adapter;
  let remote;

  beforeEach(async () => {
    ({adapter, remote} = await createSubject());
  });

  async function findEntry(path) {
    let entry = {id: null};
    for (const name of path.split('/')) {
      const entries = await adapter.listEntries(entry.id);
      entry = entries.find(candidate => candidate.name === name);
    }
    return entry;
  }

  async function addFile(path, content) {
    await remote.writeFile(path, content);
    return findEntry(path);
  }

  const replaceFile = (entry, content) =>
    adapter.replaceFile({
      entryId: entry.id,
      expectedRevision: entry.revision,
      bytes: Buffer.from(content),
    });

  const createFile = (parentId, name, content) =>
    adapter.createFile({parentId, name, bytes: Buffer.from(content)});

  const readText = async path => (await remote.readFile(path)).toString();

  test('tells directories from files', async () => {
    await remote.writeFile('Issued/A101.pdf', 'plan');

    expect(await findEntry('Issued')).toMatchObject({isDirectory: true});
    expect(await findEntry('Issued/A101.pdf')).toMatchObject({
      isDirectory: false,
      sizeBytes: 4,
    });
  });

  test('lists 2,500 entries, each once', async () => {
    const names = Array.from({length: 2500}, (_, index) => `S${index}.pdf`);
    await remote.writeFiles(
      names.map(name => `Set/${name}`),
      'sheet',
    );

    const entries = await adapter.listEntries((await findEntry('Set')).id);

    expect(entries.map(entry => entry.name).sort()).toEqual(names.sort());
  });

  test('rejects the listing of a deleted directory with notFound', async () => {
    await remote.writeFile('Issued/A101.pdf', 'plan');
    const directory = await findEntry('Issued');
    await remote.removeFile('Issued');

    await expect(adapter.listEntries(directory.id)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each(UNUSUAL_NAMES)(
    'downloads "%s" with its listed revision',
    async name => {
      const listedEntry = await addFile(`${name} sets/${name}`, 'plan');

      const {entry, bytes} = await adapter.downloadFile(listedEntry.id);

      expect(bytes.toString()).toBe('plan');
      expect(entry).toEqual(listedEntry);
    },
  );

  test.each(UNUSUAL_NAMES)('creates "%s" as it is then listed', async name => {
    await remote.writeFile('Issued/A101.pdf', 'plan');
    const directory = await findEntry('Issued');

    const entry = await createFile(directory.id, name, 'new');

    expect(await readText(`Issued/${name}`)).toBe('new');
    expect(entry).toEqual(await findEntry(`Issued/${name}`));
  });

  test('does not create over an existing file', async () => {
    await remote.writeFile('A101.pdf', 'theirs');

    await expect(createFile(null, 'A101.pdf', 'mine')).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(await readText('A101.pdf')).toBe('theirs');
  });

  test('replaces a file again with the revision of its last upload', async () => {
    const entry = await createFile(null, 'A101.pdf', 'first');

    await replaceFile(entry, 'second');

    expect(await readText('A101.pdf')).toBe('second');
  });

  test('does not replace a file that a colleague has changed', async () => {
    const entry = await addFile('A101.pdf', 'base');
    await remote.writeFile('A101.pdf', 'theirs');

    await expect(replaceFile(entry, 'mine')).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(await readText('A101.pdf')).toBe('theirs');
  });

  test('does not recreate a file that a colleague has deleted', async () => {
    const entry = await addFile('A101.pdf', 'base');
    await remote.removeFile('A101.pdf');

    await expect(replaceFile(entry, 'mine')).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(await adapter.listEntries(null)).toEqual([]);
  });

  test('uploads a 21 MiB file intact', async () => {
    const bytes = randomBytes(LARGE_FILE_BYTES);

    await replaceFile(await addFile('Set.pdf', 'base'), bytes);

    expect(bytes.equals(await remote.readFile('Set.pdf'))).toBe(true);
  });
}
