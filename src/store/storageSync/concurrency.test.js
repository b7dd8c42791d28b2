import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {AppError} from 'services/errors';
import {addBookmark} from 'store/bookmarks/thunks';
import {renameDocument} from 'store/documents/organize';
import {selectDocument} from 'store/documents/selectors';
import {loadDocuments} from 'store/documents/thunks';
import {selectPages} from 'store/records/selectors';
import {loadDocument} from 'store/records/thunks';
import {selectQuery} from 'store/search/selectors';
import {queryChanged} from 'store/search/slice';

const PLAN = 'Set/Plan.pdf';

test('an upload leaves the search in another document alone', async () => {
  const {device} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  device.dispatch(queryChanged('door'));

  await device.sync();

  expect(selectQuery(device.getState())).toBe('door');
});

test('an upload waits for a bookmark that is being saved', async () => {
  const {device, remote} = await createSyncTestDevice();
  const {id} = device.getDocument('Plan');
  await device.addMarkup('Plan', 'mine');
  await device.dispatch(loadDocument(id));
  const [page] = selectPages(device.getState(), id);
  device.interceptOnce('listRemoteEntries', 'after', () => {
    device.dispatch(addBookmark(id, {title: 'Entry', pageId: page.id}));
  });

  await device.sync();

  expect((await remote.readFile(PLAN)).includes('/Outlines')).toBe(true);
});

test('a download that fills the device does not hold back an upload', async () => {
  const {device, remote} = await createSyncTestDevice({
    paths: ['Set/A.pdf', 'Set/B.pdf'],
  });
  await remote.addMarkup('Set/A.pdf', 'theirs');
  await device.addMarkup('B', 'mine');
  device.interceptOnce('getMedia', 'before', () => {
    throw new AppError('storageFull', 'The download does not fit');
  });

  await device.sync();

  expect(await remote.readComments('Set/B.pdf')).toEqual(['mine']);
});

test('a rename during a download is kept', async () => {
  const {device, remote} = await createSyncTestDevice();
  await remote.addMarkup(PLAN, 'theirs');
  device.interceptOnce('getMedia', 'after', () =>
    device.dispatch(renameDocument(device.getDocument('Plan').id, 'Level 1')),
  );

  await device.sync();

  expect(await device.readComments('Level 1')).toEqual(['theirs']);
});

test('a document that is opening does not follow its remote file into deletion', async () => {
  const {device, remote} = await createSyncTestDevice();
  const {id} = device.getDocument('Plan');
  await remote.removeFile(PLAN);
  device.interceptOnce('listRemoteEntries', 'after', () => {
    // Keeps the load queued until the sync has made up its list of deletions.
    device.services.documentWriteQueue.runTask(() => new Promise(setImmediate));
    device.dispatch(loadDocument(id));
  });

  await device.sync();

  expect(selectDocument(device.getState(), id)).toBeDefined();
});

test('a replacement interrupted before the old document is deleted leaves no duplicate', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await device.sync();
  await remote.addMarkup(PLAN, 'theirs');
  jest
    .spyOn(device.services.recordStorage, 'remove')
    .mockRejectedValueOnce(new AppError('cancelled', 'The app was stopped'));
  await device.sync();
  await device.dispatch(loadDocuments());
  expect(device.listNames()).toEqual(['Plan', 'Plan']);

  await device.sync();

  expect(device.listNames()).toEqual(['Plan']);
  expect(await device.readComments('Plan')).toEqual(['mine', 'theirs']);
});
