import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {createDirectory, moveDocument} from 'store/documents/organize';
import {importPageSource} from 'store/pages/sources';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {selectProviderLackingDirectory} from './status';

let device;
let remote;
let syncedId;

const addDirectory = async parentId =>
  (await device.dispatch(createDirectory({parentId, name: 'RFIs'}))).id;
const getProvider = directoryId =>
  selectProviderLackingDirectory(device.getState(), directoryId);

beforeEach(async () => {
  ({device, remote} = await createSyncTestDevice());
  syncedId = device.getDocument('Plan').directoryId;
});

test('a directory made at any depth inside a synced one is marked as not synced', async () => {
  const childId = await addDirectory(syncedId);
  const grandchildId = await addDirectory(childId);

  expect([childId, grandchildId].map(getProvider)).toEqual([
    'dropbox',
    'dropbox',
  ]);
});

test('neither a synced directory nor one outside it is marked', async () => {
  const outsideId = await addDirectory(null);

  expect([syncedId, outsideId].map(getProvider)).toEqual([null, null]);
});

test('uploads a PDF that was kept on the device once it is moved into a synced directory', async () => {
  const file = await device.pickBytes(await createTextPdf(['Prices']), 'Bid');
  const {id} = await device.dispatch(
    importPageSource(device.getDocument('Plan').id, {file}),
  );
  await device.dispatch(moveDocument(id, null));

  await device.dispatch(moveDocument(id, syncedId));
  await device.sync();

  expect(await remote.listNames('Set')).toEqual(['Plan.pdf', 'Bid.pdf']);
});
