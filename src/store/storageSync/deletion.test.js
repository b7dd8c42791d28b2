import {
  CONNECTION_ID,
  createSyncTestDevice,
} from '../../../test/storageSync/createSyncTestDevice';
import {
  deleteSyncedEntry,
  removeConnection,
  saveSelections,
} from 'store/connections/thunks';
import {selectDirectories} from 'store/documents/selectors';

const PLAN = 'Set/Plan.pdf';

test('a remote deletion removes a document without markups', async () => {
  const {device, remote} = await createSyncTestDevice({
    paths: [PLAN, 'Set/Old/A.pdf'],
  });
  await remote.removeFile('Set/Old');

  await device.sync();

  expect(device.listNames()).toEqual(['Plan']);
  expect(selectDirectories(device.getState())).toHaveLength(1);
});

test('a remote deletion leaves a marked-up document as a local one', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await device.sync();
  await remote.removeFile(PLAN);

  await device.sync();
  await device.sync();

  expect(device.getDocument('Plan').remote).toBeNull();
  expect(await remote.listNames('Set')).toEqual([]);
});

test('unsynced work survives a remote deletion and can be uploaded again', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await remote.removeFile(PLAN);
  await device.sync();
  expect(device.getSyncState('Plan')).toBe('error');

  await device.decide('Plan', 'uploadAgain');

  expect(await remote.readComments(PLAN)).toEqual(['mine']);
});

test('a chosen directory that is missing deletes nothing', async () => {
  const {device, remote} = await createSyncTestDevice();
  await remote.removeFile('Set');

  await device.sync();

  expect(device.listNames()).toEqual(['Plan']);
  expect(device.getConnection().failures).toEqual([
    {name: 'Set', code: 'notFound'},
  ]);
});

test('a local deletion leaves the remote file, and does not download it again', async () => {
  const {device, remote} = await createSyncTestDevice();

  await device.dispatch(deleteSyncedEntry(device.getDocument('Plan')));
  await device.sync();

  expect(await remote.listNames('Set')).toEqual(['Plan.pdf']);
  expect(device.listNames()).toEqual([]);
});

test('unticking a directory leaves its documents as local ones', async () => {
  const {device} = await createSyncTestDevice();
  const deselectedIds = [device.getConnection().selections[0].id];

  await device.dispatch(
    saveSelections(CONNECTION_ID, {
      selections: [],
      excludedIds: [],
      deselectedIds,
    }),
  );

  expect(device.getDocument('Plan').remote).toBeNull();
});

test('removing the connection keeps unsynced work', async () => {
  const {device} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');

  await device.dispatch(removeConnection(CONNECTION_ID));

  expect(device.getConnection()).toBeUndefined();
  expect(await device.readComments('Plan')).toEqual(['mine']);
});
