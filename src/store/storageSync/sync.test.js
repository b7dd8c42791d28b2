import {
  CONNECTION_ID,
  createSyncTestDevice,
} from '../../../test/storageSync/createSyncTestDevice';
import {importPdf} from 'store/documents/importPdf';
import {selectDirectories, selectDirectory} from 'store/documents/selectors';
import {importPageSource} from 'store/pages/sources';
import {loadDocument, releaseDocument} from 'store/records/thunks';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {retryWithPassword} from './decisions';

const PLAN = 'Set/Plan.pdf';

describe.each(['dropbox', 'box', 'sharefile', 'webdav'])('%s', provider => {
  test('carries a markup to the provider, and a colleague’s back', async () => {
    const path = 'Set/Niveau é/RFI #1 100%.PDF';
    const {device, remote} = await createSyncTestDevice({
      provider,
      paths: [path],
    });

    await device.addMarkup('RFI #1 100%', 'mine');
    await device.sync();
    await remote.addMarkup(path, 'theirs');
    await device.sync();

    expect(await device.readComments('RFI #1 100%')).toEqual([
      'mine',
      'theirs',
    ]);
    expect(device.getSyncState('RFI #1 100%')).toBe('synced');
  });
});

test('mirrors subdirectories', async () => {
  const {device} = await createSyncTestDevice({
    paths: ['Set/Level 2/Plan.pdf'],
  });

  const {directoryId} = device.getDocument('Plan');

  expect(selectDirectory(device.getState(), directoryId).name).toBe('Level 2');
});

test('numbers a WebDAV directory whose name differs from a sibling’s only in case', async () => {
  const {device} = await createSyncTestDevice({
    provider: 'webdav',
    paths: ['Set/rfi/A.pdf', 'Set/RFI/B.pdf'],
  });

  const names = selectDirectories(device.getState()).map(({name}) =>
    name.toLowerCase(),
  );

  expect(names.sort()).toEqual(['rfi', 'rfi 2', 'set']);
});

test('syncs a single PDF without its neighbours', async () => {
  const paths = ['A.pdf', 'B.pdf'];

  const {device} = await createSyncTestDevice({paths, selectedName: 'B.pdf'});

  expect(device.listNames()).toEqual(['B']);
});

test('keeps apart WebDAV names that differ only in case', async () => {
  const paths = ['Set/plan.pdf', 'Set/PLAN.pdf'];
  const {device, remote} = await createSyncTestDevice({
    provider: 'webdav',
    paths,
  });

  await device.addMarkup('PLAN', 'upper');
  await device.sync();

  expect(await remote.readComments('Set/PLAN.pdf')).toEqual(['upper']);
  expect(await remote.readComments('Set/plan.pdf')).toEqual([]);
});

test('follows a file that was saved again in another case', async () => {
  const {device, remote} = await createSyncTestDevice();
  const bytes = await remote.readFile(PLAN);
  await device.addMarkup('Plan', 'mine');
  await remote.removeFile(PLAN);
  await remote.writeFile('Set/PLAN.pdf', bytes);

  await device.sync();

  expect(device.listNames()).toEqual(['PLAN']);
  expect(await remote.readComments('Set/PLAN.pdf')).toEqual(['mine']);
});

test('does not transfer a file again after uploading it', async () => {
  const {device} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await device.sync();
  device.server.callNames = [];

  await device.sync();

  expect(device.server.callNames).toEqual(['listRemoteEntries']);
});

test('uploads a PDF that is imported into a synced directory', async () => {
  const {device, remote} = await createSyncTestDevice();
  const file = await device.pickBytes(await createTextPdf(['New']), 'RFI 3/4');
  const {directoryId} = device.getDocument('Plan');
  await device.dispatch(importPdf({file, directoryId}));

  await device.sync();

  expect(await remote.listNames('Set')).toEqual(['Plan.pdf', 'RFI 3-4.pdf']);
});

test('does not upload a file that was picked to insert pages from', async () => {
  const {device, remote} = await createSyncTestDevice();
  const file = await device.pickBytes(await createTextPdf(['Prices']), 'Bid');
  await device.dispatch(
    importPageSource(device.getDocument('Plan').id, {file}),
  );

  await device.sync();

  expect(await remote.listNames('Set')).toEqual(['Plan.pdf']);
});

test('replaces an open document only after it is closed', async () => {
  const {device, remote} = await createSyncTestDevice();
  const {id} = device.getDocument('Plan');
  await device.dispatch(loadDocument(id));
  await remote.addMarkup(PLAN, 'theirs');

  await device.sync();
  const commentsWhileOpen = await device.readComments('Plan');
  device.dispatch(releaseDocument(id));
  await device.sync();

  expect(commentsWhileOpen).toEqual([]);
  expect(await device.readComments('Plan')).toEqual(['theirs']);
});

describe('failures', () => {
  test('a file that is not a PDF does not stop the others', async () => {
    const {device, remote} = await createSyncTestDevice();
    await remote.writeFile('Set/Broken.pdf', 'not a PDF');
    await remote.writeFile('Set/Later.pdf', await createTextPdf(['Later']));

    await device.sync();

    expect(device.listNames()).toEqual(['Later', 'Plan']);
    expect(device.getConnection().failures).toMatchObject([
      {name: 'Broken.pdf', code: 'notPdf'},
    ]);
  });

  test('a file that is not a PDF is downloaded once per revision', async () => {
    const {device, remote} = await createSyncTestDevice();
    await remote.writeFile('Set/Broken.pdf', 'not a PDF');
    await device.sync();
    device.server.callNames = [];

    await device.sync();

    expect(device.server.callNames).toEqual(['listRemoteEntries']);
  });

  test('a damaged new version leaves the document as it was', async () => {
    const {device, remote} = await createSyncTestDevice();
    await device.addMarkup('Plan', 'mine');
    await device.sync();
    await remote.writeFile(PLAN, 'not a PDF');

    await device.sync();

    expect(device.getSyncState('Plan')).toBe('error');
    expect(await device.readComments('Plan')).toEqual(['mine']);
  });

  test('an upload refused by a full account succeeds once there is space', async () => {
    const {device, remote} = await createSyncTestDevice();
    await device.addMarkup('Plan', 'mine');
    await remote.setFaults({isFull: true});
    await device.sync();
    expect(device.getDocument('Plan').remote.errorCode).toBe('accountFull');

    await remote.setFaults({isFull: false});
    await device.sync();

    expect(device.getSyncState('Plan')).toBe('synced');
  });

  test('full device storage is reported on the connection', async () => {
    const {device, remote} = await createSyncTestDevice();
    await remote.addMarkup(PLAN, 'theirs');
    device.services.fileSystem.setStorageFull(true);

    await device.sync();

    expect(device.getConnection().errorCode).toBe('storageFull');
    expect(device.listNames()).toEqual(['Plan']);
  });

  test('a protected PDF syncs both ways once its password is given', async () => {
    const {device, remote} = await createSyncTestDevice();
    const bytes = await protectPdf(await createTextPdf(['Bid']), 'secret');
    await remote.writeFile('Set/Bid.pdf', bytes);
    await device.sync();

    await device.dispatch(
      retryWithPassword(CONNECTION_ID, 'Bid.pdf', 'secret'),
    );
    await device.sync();
    await device.addMarkup('Bid', 'mine');
    await device.sync();

    expect(device.getSyncState('Bid')).toBe('synced');
    expect((await remote.readFile('Set/Bid.pdf')).includes('/Encrypt')).toBe(
      true,
    );
  });
});
