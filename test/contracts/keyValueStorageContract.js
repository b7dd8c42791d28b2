/** `createSubject` returns `{storage, fillStorage}` with no keys. */
export function describeKeyValueStorageContract(createSubject) {
  let storage;
  let fillStorage;

  beforeEach(() => {
    ({storage, fillStorage} = createSubject());
  });

  test('reads a missing key as null', async () => {
    expect(await storage.getItem('missing')).toBeNull();
  });

  test('reads several keys as an object', async () => {
    await storage.setMany({first: '1', second: '2'});

    expect(await storage.getMany(['first', 'missing'])).toEqual({
      first: '1',
      missing: null,
    });
  });

  test('lists only the keys that were not removed', async () => {
    await storage.setMany({first: '1', second: '2', third: '3'});

    await storage.removeItem('first');
    await storage.removeMany(['third', 'missing']);

    expect(await storage.getAllKeys()).toEqual(['second']);
  });

  test('keeps the previous value when storage is full', async () => {
    await storage.setItem('key', 'old');
    fillStorage();

    await expect(storage.setItem('key', 'new')).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(await storage.getItem('key')).toBe('old');
  });
}
