import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import fc from 'fast-check';
import {AppError} from 'services/errors';
import {applyDecision} from './decisions';
import {connectivityChanged} from 'store/network/slice';
import {selectLatestNotice} from 'store/notices/slice';
import {loadDocument} from 'store/records/thunks';
import {openViewer} from 'store/viewer/thunks';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';

const PLAN = 'Set/Plan.pdf';

async function createConflict(options, path = PLAN) {
  const {device, remote} = await createSyncTestDevice(options);
  await device.addMarkup('Plan', 'mine');
  await remote.addMarkup(path, 'theirs');
  await device.sync();
  return {device, remote};
}

function dropConnection() {
  throw new AppError('unreachable', 'The connection was dropped');
}

test('a file changed on both sides is a conflict, and neither side is overwritten', async () => {
  const {device, remote} = await createConflict();

  expect(device.getSyncState('Plan')).toBe('conflict');
  expect(await device.readComments('Plan')).toEqual(['mine']);
  expect(await remote.readComments(PLAN)).toEqual(['theirs']);
});

test('keep mine does not overwrite a change made after the conflict was shown', async () => {
  const {device, remote} = await createConflict();
  await remote.addMarkup(PLAN, 'later');

  await device.decide('Plan', 'keepMine');

  expect(device.getSyncState('Plan')).toBe('conflict');
  expect(await remote.readComments(PLAN)).toEqual(['later', 'theirs']);
});

test('keep theirs does not discard a markup made after the decision', async () => {
  const {device} = await createConflict();
  device.dispatch(connectivityChanged(false));
  await device.dispatch(
    applyDecision(device.getDocument('Plan'), 'keepTheirs'),
  );
  await device.addMarkup('Plan', 'later');

  device.dispatch(connectivityChanged(true));
  await device.sync();

  expect(device.getSyncState('Plan')).toBe('conflict');
  expect(await device.readComments('Plan')).toEqual(['later', 'mine']);
});

test('keep both works for a PDF that was chosen on its own', async () => {
  const options = {paths: ['Plan.pdf'], selectedName: 'Plan.pdf'};
  const {device, remote} = await createConflict(options, 'Plan.pdf');

  await device.decide('Plan', 'keepBoth');

  expect(await device.readComments('Plan')).toEqual(['theirs']);
  expect(await remote.readComments('Plan (conflict).pdf')).toEqual(['mine']);
});

test('keep both keeps the suffix of a very long name', async () => {
  const name = 'A'.repeat(120);
  const path = `Set/${name}.pdf`;
  const {device, remote} = await createSyncTestDevice({paths: [path]});
  await device.addMarkup(name, 'mine');
  await remote.addMarkup(path, 'theirs');
  await device.sync();

  await device.decide(name, 'keepBoth');

  expect(
    await remote.readComments(`Set/${'A'.repeat(109)} (conflict).pdf`),
  ).toEqual(['mine']);
});

test('keep theirs in the Viewer says that the document has to be closed', async () => {
  const {device} = await createConflict();
  const {id} = device.getDocument('Plan');
  await device.dispatch(loadDocument(id));
  device.dispatch(openViewer(id));

  await device.decide('Plan', 'keepTheirs');

  expect(selectLatestNotice(device.getState()).text).toMatch(
    /^Close this document/,
  );
});

test('a new sheet saved over synced markups is a conflict', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await device.sync();
  await remote.writeFile(PLAN, await createTextPdf(['Revision B']));
  await remote.addMarkup(PLAN, 'AutoCAD SHX text');

  await device.sync();

  expect(device.getSyncState('Plan')).toBe('conflict');
  expect(await device.readComments('Plan')).toEqual(['mine']);
});

test('a remote change between the listing and the upload is a conflict', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  device.interceptOnce('uploadRemoteFile', 'before', () =>
    remote.addMarkup(PLAN, 'theirs'),
  );

  await device.sync();

  expect(device.getSyncState('Plan')).toBe('conflict');
});

test('an upload whose response was lost is not a conflict', async () => {
  const {device} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  device.interceptOnce('uploadRemoteFile', 'after', dropConnection);
  await device.sync();

  await device.sync();

  expect(device.getSyncState('Plan')).toBe('synced');
});

test('a markup made during an upload stays pending', async () => {
  const {device} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'first');
  device.interceptOnce('uploadRemoteFile', 'before', () =>
    device.addMarkup('Plan', 'second'),
  );

  await device.sync();

  expect(device.getSyncState('Plan')).toBe('pending');
});

test('a markup made during a download is kept', async () => {
  const {device, remote} = await createSyncTestDevice();
  await remote.addMarkup(PLAN, 'theirs');
  device.interceptOnce('getMedia', 'after', () =>
    device.addMarkup('Plan', 'mine'),
  );

  await device.sync();

  expect(device.listNames()).toEqual(['Plan']);
  expect(await device.readComments('Plan')).toEqual(['mine']);
});

test('ten round trips add no duplicate and do not grow the file', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await device.sync();
  await remote.addMarkup(PLAN, 'theirs');
  const sizes = [];

  for (let index = 0; index < 10; index += 1) {
    // A trailing newline is a new revision with the same content, which forces a download.
    const bytes = await remote.readFile(PLAN);
    await remote.writeFile(PLAN, Buffer.concat([bytes, Buffer.from('\n')]));
    await device.sync();
    await device.setStatus('Plan', index % 2 ? 'accepted' : 'rejected');
    await device.sync();
    sizes.push((await remote.readFile(PLAN)).length);
  }

  expect(await remote.readComments(PLAN)).toEqual(['mine', 'theirs']);
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.02);
});

test('local edits, remote edits and interrupted transfers lose no markup', async () => {
  const step = fc.oneof(
    fc.constantFrom({kind: 'localEdit'}, {kind: 'remoteEdit'}, {kind: 'sync'}),
    fc.record({kind: fc.constant('sync'), failingIndex: fc.nat(7)}),
  );

  async function syncAndKeepBoth(device) {
    await device.sync();
    for (const name of device.listNames()) {
      if (device.getSyncState(name) === 'conflict') {
        await device.decide(name, 'keepBoth');
      }
    }
  }

  async function checkSteps(provider, steps) {
    const {device, remote} = await createSyncTestDevice({provider});
    const expectedComments = [];
    for (const [index, {kind, failingIndex}] of steps.entries()) {
      const comment = `${kind} ${index}`;
      if (kind === 'sync') {
        let callIndex = 0;
        device.server.interceptCall = () =>
          callIndex++ === failingIndex && dropConnection();
        await syncAndKeepBoth(device);
      } else {
        expectedComments.push(comment);
        await (kind === 'localEdit'
          ? device.addMarkup(device.listNames()[0], comment)
          : remote.addMarkup(PLAN, comment));
      }
    }
    device.server.interceptCall = () => {};
    await syncAndKeepBoth(device);

    const comments = new Set();
    for (const name of device.listNames()) {
      const localComments = await device.readComments(name);
      expect(await remote.readComments(`Set/${name}.pdf`)).toEqual(
        localComments,
      );
      localComments.forEach(comment => comments.add(comment));
    }
    expect(comments).toEqual(new Set(expectedComments));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('dropbox', 'box', 'sharefile', 'webdav'),
      fc.array(step, {minLength: 12, maxLength: 20}),
      checkSteps,
    ),
    {seed: 10, numRuns: 12},
  );
});
