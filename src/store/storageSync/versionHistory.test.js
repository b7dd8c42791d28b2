import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {PDFName} from 'pdf-lib';
import {addBookmark} from 'store/bookmarks/thunks';
import {updateDocument} from 'store/documents/thunks';
import {
  deletePages,
  movePages,
  rotatePages,
  stageBlankPage,
  stagePages,
} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {selectPages} from 'store/records/selectors';
import {AppError} from 'services/errors';
import {resaveSheet} from '../../../test/export/sampleDocuments';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {appendVersion, isSupersededVersion} from './versionHistory';

const PLAN = 'Set/Plan.pdf';

let device;
let remote;
let olderBytes;

const getPages = documentId => selectPages(device.getState(), documentId);

/** `transform(stagedPages, firstPageIds)` returns the new staged pages. */
const editPages = transform =>
  device.withDocument('Plan', id => {
    const pages = getPages(id);
    return device.dispatch(
      savePageEdits(id, transform(stagePages(id, pages), [pages[0].id])),
    );
  });

const EDITS = {
  rotation: () => editPages((pages, ids) => rotatePages(pages, ids, 90)),
  'page order': () => editPages((pages, ids) => movePages(pages, ids, 1)),
  'inserted page': () =>
    editPages(pages => [...pages, stageBlankPage([400, 300])]),
  'page deletion': () => editPages(deletePages),
  bookmark: () =>
    device.withDocument('Plan', id =>
      device.dispatch(
        addBookmark(id, {title: 'Entry', pageId: getPages(id)[0].id}),
      ),
    ),
};

async function syncEdit(kind) {
  await EDITS[kind]();
  await device.sync();
}

async function syncRemoteBytes(bytes) {
  await remote.writeFile(PLAN, bytes);
  await device.sync();
}

const readRotation = () =>
  device.withDocument('Plan', id => getPages(id)[0].rotation);

async function createTwoPageSet(provider) {
  ({device, remote} = await createSyncTestDevice({provider}));
  olderBytes = await createTextPdf(['First', 'Second']);
  await syncRemoteBytes(olderBytes);
}

beforeEach(() => createTwoPageSet('dropbox'));

describe('an older copy saved over the file is a conflict', () => {
  test.each(Object.keys(EDITS))('when it lacks a synced %s', async kind => {
    await syncEdit(kind);

    await syncRemoteBytes(olderBytes);

    expect(device.getSyncState('Plan')).toBe('conflict');
  });

  test('on WebDAV, where the copy gets a new ETag', async () => {
    await createTwoPageSet('webdav');
    await syncEdit('rotation');

    await syncRemoteBytes(olderBytes);

    expect(device.getSyncState('Plan')).toBe('conflict');
  });

  test('when it is an earlier upload', async () => {
    await syncEdit('rotation');
    const uploadedBytes = await remote.readFile(PLAN);
    await syncEdit('bookmark');

    await syncRemoteBytes(uploadedBytes);

    expect(device.getSyncState('Plan')).toBe('conflict');
  });

  test('after a colleague’s version has replaced the document', async () => {
    await syncEdit('rotation');
    await syncRemoteBytes(await resaveSheet(await remote.readFile(PLAN)));

    await syncRemoteBytes(olderBytes);

    expect(device.getSyncState('Plan')).toBe('conflict');
  });

  test('after an upload whose response was lost', async () => {
    device.interceptOnce('uploadRemoteFile', 'after', () => {
      throw new AppError('unreachable', 'The connection was dropped');
    });
    await syncEdit('rotation');
    await device.sync();

    await syncRemoteBytes(olderBytes);

    expect(device.getSyncState('Plan')).toBe('conflict');
  });
});

describe('after a synced rotation, the document follows', () => {
  beforeEach(() => syncEdit('rotation'));

  test('a reissued set', async () => {
    await syncRemoteBytes(await createTextPdf(['First B', 'Second B']));

    expect(await readRotation()).toBe(0);
  });

  test('a colleague who rotates the page back', async () => {
    await syncRemoteBytes(
      await resaveSheet(await remote.readFile(PLAN), page =>
        page.node.delete(PDFName.of('Rotate')),
      ),
    );

    expect(await readRotation()).toBe(0);
  });

  test('a colleague who restores the latest upload over their own edit', async () => {
    const uploadedBytes = await remote.readFile(PLAN);
    await syncRemoteBytes(await createTextPdf(['First B', 'Second B']));

    await syncRemoteBytes(uploadedBytes);

    expect(await readRotation()).toBe(90);
  });

  test('an older copy once the user keeps theirs', async () => {
    await syncRemoteBytes(olderBytes);

    await device.decide('Plan', 'keepTheirs');

    expect(await readRotation()).toBe(0);
  });
});

test('an older copy of a file that this device never changed replaces the document', async () => {
  await syncRemoteBytes(await createTextPdf(['Only sheet']));

  await syncRemoteBytes(olderBytes);

  expect(device.getDocument('Plan').pageCount).toBe(2);
});

test('a link that was stored without versions uploads', async () => {
  const {id, remote: link} = device.getDocument('Plan');
  const {versions, ...storedLink} = link;
  await device.dispatch(updateDocument(id, {remote: storedLink}));

  await syncEdit('rotation');

  expect(device.getSyncState('Plan')).toBe('synced');
});

test('of 51 uploads, only the second is forgotten', () => {
  const hashes = Array.from({length: 51}, (_, index) => `hash-${index}`);
  const link = {};
  for (const sha256 of hashes) {
    link.versions = appendVersion(link, {sha256, isUpload: true});
  }

  expect(
    hashes.slice(0, 3).map(sha256 => isSupersededVersion(link, sha256)),
  ).toEqual([true, false, true]);
});
