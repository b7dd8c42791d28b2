import {updateDocument} from 'store/documents/thunks';
import {createDocumentPath} from 'store/pdf/revisions';
import {addReply, loadDocument} from 'store/records/thunks';
import {getAdminApp} from '../../../dev/backend/createAccount';
import {getFirestore} from 'firebase-admin/firestore';
import {
  addProjectFile,
  closeCloudDevices,
  createCloudDevice,
  createSharedProject,
} from '../../../test/createCloudDevice';
import {failFromCall, stopAtWrite} from '../../../test/interruptCalls';
import {isFirestoreRequest} from '../../../test/isFirestoreRequest';
import {syncDocument} from './syncDocument';
import {checkInDocument, checkOutFile} from './thunks';

afterEach(() => {
  jest.restoreAllMocks();
  return closeCloudDevices();
});

/** Queues a check-in that has a markup, a reply and a new PDF to send. */
async function queueCheckIn(device, file) {
  const {fileId} = file;
  await device.dispatch(checkOutFile(file));
  await device.dispatch(loadDocument(fileId));
  const markup = await device.addMarkup(fileId);
  await device.dispatch(addReply(fileId, markup.id, 'Fixed'));
  const filePath = device.dispatch(createDocumentPath(fileId, 'pdf'));
  await device.fileSystem.copyFile(
    device.getDocument(fileId).filePath,
    filePath,
  );
  await device.dispatch(updateDocument(fileId, {filePath}));
  await device.dispatch(checkInDocument(fileId));
}

async function readServerFile({projectId, fileId}) {
  const reference = getFirestore(getAdminApp()).doc(
    `projects/${projectId}/files/${fileId}`,
  );
  const [file, markups, replies] = await Promise.all([
    reference.get(),
    reference.collection('markups').get(),
    reference.collection('replies').get(),
  ]);
  return {
    version: file.get('version'),
    lock: file.get('lock'),
    markupCount: markups.size,
    replyCount: replies.size,
  };
}

/**
 * Checks in repeatedly. Round N interrupts at step N through `interruptAt(device, N)`, then restarts
 * the app, until a round is too short to be interrupted. Resolves the number of interrupted rounds.
 */
async function checkInWithInterruptions(interruptAt) {
  let device = await createCloudDevice();
  const file = await addProjectFile(device, await createSharedProject(device));
  for (let round = 1; ; round += 1) {
    await queueCheckIn(device, file);
    const wasInterrupted = interruptAt(device, round);
    await Promise.allSettled([device.dispatch(syncDocument(file.fileId))]);
    jest.restoreAllMocks();

    const {user, fileSystem, keyValueStorage} = device;
    device = await createCloudDevice({user, fileSystem, keyValueStorage});
    await device.dispatch(syncDocument(file.fileId));

    expect(await readServerFile(file)).toEqual({
      version: 1 + round,
      lock: null,
      markupCount: round,
      replyCount: round,
    });
    expect(device.getDocument(file.fileId)).toMatchObject({
      pendingCount: 0,
      markupCount: round,
      remote: {version: 1 + round, checkout: null},
    });
    if (!wasInterrupted()) {
      return round - 1;
    }
  }
}

async function dropResponse(sendRequest) {
  await sendRequest();
  throw new TypeError('The response was lost');
}

test('stopping the app at each storage write of a check-in raises the version by exactly 1', async () => {
  const interruptionCount = await checkInWithInterruptions(stopAtWrite);

  expect(interruptionCount).toBeGreaterThanOrEqual(3);
}, 180_000);

// Firestore's SDK repeats its own requests.
test('dropping each response of a check-in raises the version by exactly 1', async () => {
  const interruptionCount = await checkInWithInterruptions((device, step) =>
    failFromCall([[global, 'fetch']], step, dropResponse, isFirestoreRequest),
  );

  expect(interruptionCount).toBeGreaterThanOrEqual(3);
}, 180_000);
