import {createMemoryKeyValueStorage} from '../../dev/standIns/createMemoryKeyValueStorage';
import {createRecordStorage} from './createRecordStorage';

const createEntry = (collection, id) => ({collection, record: {id}});

async function openStorage() {
  const keyValueStorage = createMemoryKeyValueStorage();
  await keyValueStorage.setItem('user/markups/plans/a', '{"id":"a"}');
  const getAllKeys = jest.spyOn(keyValueStorage, 'getAllKeys');
  const storage = createRecordStorage({keyValueStorage});
  storage.setUserId('user');
  return {storage, keyValueStorage, getAllKeys};
}

test('lists the stored keys once for any number of loads', async () => {
  const {storage, getAllKeys} = await openStorage();

  await storage.load('markups/plans');
  await storage.load('markups/details');

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test('lists the stored keys again after that has failed', async () => {
  const {storage, getAllKeys} = await openStorage();
  getAllKeys.mockRejectedValueOnce(new Error('The database is locked'));
  await expect(storage.load('markups')).rejects.toThrow('locked');

  expect(await storage.load('markups')).toEqual([{id: 'a'}]);
});

test('loads a record that was saved after the first load', async () => {
  const {storage} = await openStorage();
  await storage.load('markups');

  await storage.save([createEntry('markups/details', 'b')]);

  expect(await storage.load('markups')).toEqual([{id: 'a'}, {id: 'b'}]);
});

test('does not list a record whose save failed', async () => {
  const {storage, keyValueStorage} = await openStorage();
  keyValueStorage.setStorageFull(true);

  await expect(
    storage.save([createEntry('markups/plans', 'b')]),
  ).rejects.toThrow();

  expect(await storage.listIds('markups/plans')).toEqual(['a']);
});

test('does not list a record that was removed while the keys were being read', async () => {
  const {storage, getAllKeys} = await openStorage();
  getAllKeys.mockImplementationOnce(
    () =>
      new Promise(resolve => setTimeout(resolve, 0, ['user/markups/plans/a'])),
  );

  await Promise.all([
    storage.load('markups'),
    storage.remove([{collection: 'markups/plans', id: 'a'}]),
  ]);

  expect(await storage.listIds('markups/plans')).toEqual([]);
});
