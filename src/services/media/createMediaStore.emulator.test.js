import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import {AppError} from 'services/errors';
import {PART_BYTES} from 'shared/mediaProtocol';
import {getAdminApp} from '../../../dev/backend/createAccount';
import {getBackendPorts, HOST} from '../../../dev/backend/ports';
import {AUTHORIZATION} from '../../../dev/backend/startFileServer';
import {createMemoryFileSystem} from '../../../dev/standIns/createMemoryFileSystem';
import {createNodeFileTransfer} from '../../../dev/standIns/createNodeFileTransfer';
import {createFirebaseClient} from '../../../test/createFirebaseClient';
import {expectErrorCode} from '../../../test/expectErrorCode';
import {createMediaApi} from './createMediaApi';
import {createMediaStore} from './createMediaStore';

const SMALL_BYTES = randomBytes(1000);
const TWO_PART_BYTES = randomBytes(PART_BYTES + 1000);

const clients = [];
const getAdminDocument = path => getFirestore(getAdminApp()).doc(path);
const calculateHash = bytes => createHash('sha256').update(bytes).digest('hex');

async function createDevice() {
  const client = await createFirebaseClient();
  clients.push(client);
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeBase64('small', SMALL_BYTES.toString('base64'));
  const fileTransfer = createNodeFileTransfer(fileSystem);
  const services = {firebase: client.firebase, fileSystem, fileTransfer};
  return {
    ...services,
    accountPath: `accounts/${client.user.id}`,
    api: createMediaApi(services),
    mediaStore: createMediaStore(services),
  };
}

/** Drops the first request for part 1, and returns the last path segment of each request. */
function interruptSecondPart(fileTransfer) {
  const {sendRequest} = fileTransfer;
  const segments = [];
  fileTransfer.sendRequest = async request => {
    const segment = request.url.split('/').pop();
    const isInterrupted = segment === '1' && !segments.includes('1');
    segments.push(segment);
    if (isInterrupted) {
      throw new AppError('offline', 'Simulated connection loss');
    }
    return sendRequest(request);
  };
  return segments;
}

async function declareSmallObject(device, fields = {}) {
  const mediaId = randomUUID();
  const manifest = {
    sizeBytes: SMALL_BYTES.length,
    mimeType: 'image/jpeg',
    partHashes: [calculateHash(SMALL_BYTES)],
    ...fields,
  };
  await device.api.declareManifest(mediaId, manifest, {});
  return mediaId;
}

function requestStoredPart(mediaId, options) {
  const url = `http://${HOST}:${getBackendPorts().fileServer}/${mediaId}-0`;
  return fetch(url, {...options, headers: {Authorization: AUTHORIZATION}});
}

async function getUsedBytes(device) {
  return (await getAdminDocument(device.accountPath).get()).get('mediaBytes');
}

let owner;
let outsider;

beforeAll(async () => {
  outsider = await createDevice();
});

beforeEach(async () => {
  owner = await createDevice();
});

afterAll(() => Promise.all(clients.map(client => client.close())));

describe('transfer', () => {
  const writeLargeFile = () =>
    owner.fileSystem.writeBase64('large', TWO_PART_BYTES.toString('base64'));

  test('returns the bytes of a file of two parts', async () => {
    await writeLargeFile();

    const url = await owner.mediaStore.put('large');
    const {path} = await owner.mediaStore.get(url);

    expect(await owner.fileSystem.calculateSha256(path)).toBe(
      calculateHash(TWO_PART_BYTES),
    );
  });

  test('resumes an upload with the missing part only', async () => {
    await writeLargeFile();
    const mediaId = randomUUID();
    const segments = interruptSecondPart(owner.fileTransfer);

    await expectErrorCode(owner.mediaStore.put('large', {mediaId}), 'offline');
    await owner.mediaStore.put('large', {mediaId});

    expect(segments).toEqual([mediaId, '0', '1', mediaId, '1']);
  });

  test('resumes a download with the missing part only', async () => {
    await writeLargeFile();
    const mediaId = randomUUID();
    const url = await owner.mediaStore.put('large', {mediaId});
    const segments = interruptSecondPart(owner.fileTransfer);

    await expectErrorCode(owner.mediaStore.get(url), 'offline');
    await owner.mediaStore.get(url);

    expect(segments).toEqual([mediaId, '0', '1', mediaId, '1']);
  });

  test('rejects an aborted upload as cancelled', async () => {
    const upload = owner.mediaStore.put('small', {signal: AbortSignal.abort()});

    await expectErrorCode(upload, 'cancelled');
  });
});

describe('integrity', () => {
  test('refuses a part that differs from its declared hash', async () => {
    const mediaId = await declareSmallObject(owner, {
      partHashes: [calculateHash('other content')],
    });

    const upload = owner.api.uploadPart(mediaId, 0, {bodyPath: 'small'});

    await expectErrorCode(upload, 'hashMismatch');
  });

  test('refuses a part that is larger than the declared size', async () => {
    const mediaId = await declareSmallObject(owner, {sizeBytes: 1});

    const upload = owner.api.uploadPart(mediaId, 0, {bodyPath: 'small'});

    await expectErrorCode(upload, 'hashMismatch');
  });

  test('refuses other content under an existing mediaId', async () => {
    const mediaId = await declareSmallObject(owner);
    await owner.fileSystem.writeText('other', 'other content');

    const upload = owner.mediaStore.put('other', {mediaId});

    await expectErrorCode(upload, 'mediaConflict');
  });

  test('does not serve an incomplete object', async () => {
    const mediaId = await declareSmallObject(owner);

    await expectErrorCode(owner.mediaStore.get(`media:${mediaId}`), 'notFound');
  });

  test('does not serve a part that changed on the file server', async () => {
    const mediaId = randomUUID();
    const url = await owner.mediaStore.put('small', {mediaId});
    await requestStoredPart(mediaId, {method: 'PUT', body: 'corrupt'});

    await expectErrorCode(owner.mediaStore.get(url), 'fileServerFailed');
  });

  test('refuses a mediaId that is not a flat key', async () => {
    const upload = owner.mediaStore.put('small', {
      mediaId: `${randomUUID()}.jpg`,
    });

    await expectErrorCode(upload, 'invalidRequest');
  });
});

describe('access', () => {
  test('refuses a request without an ID token', async () => {
    const url = `${owner.firebase.functionsUrl}/serveMedia/${randomUUID()}`;

    expect((await fetch(url)).status).toBe(401);
  });

  test('hides a manifest from another user', async () => {
    const url = await owner.mediaStore.put('small');

    await expectErrorCode(outsider.mediaStore.get(url), 'notFound');
  });

  test('hides a part from another user', async () => {
    const mediaId = randomUUID();
    await owner.mediaStore.put('small', {mediaId});

    await expectErrorCode(
      outsider.api.downloadPart(mediaId, 0, {}),
      'notFound',
    );
  });

  test('refuses a part from another user', async () => {
    const mediaId = await declareSmallObject(owner);

    const upload = outsider.api.uploadPart(mediaId, 0, {bodyPath: 'small'});

    await expectErrorCode(upload, 'permissionDenied');
  });

  test('refuses the manifest of another user for the same mediaId', async () => {
    const mediaId = await declareSmallObject(owner);

    const upload = outsider.mediaStore.put('small', {mediaId});

    await expectErrorCode(upload, 'permissionDenied');
  });

  test('refuses removal by another user', async () => {
    const url = await owner.mediaStore.put('small');

    await expectErrorCode(outsider.mediaStore.remove(url), 'permissionDenied');
  });
});

describe('quota', () => {
  test('counts a repeated upload once', async () => {
    const mediaId = randomUUID();

    await owner.mediaStore.put('small', {mediaId});
    await owner.mediaStore.put('small', {mediaId});

    expect(await getUsedBytes(owner)).toBe(1000);
  });

  test('refuses an upload that exceeds the entitlement', async () => {
    await getAdminDocument(owner.accountPath).set({mediaQuotaBytes: 999});

    await expectErrorCode(owner.mediaStore.put('small'), 'quotaExceeded');
  });

  test('releases the usage once when removal is repeated', async () => {
    const url = await owner.mediaStore.put('small');

    await owner.mediaStore.remove(url);
    await owner.mediaStore.remove(url);

    expect(await getUsedBytes(owner)).toBe(0);
  });

  test('deletes an expired temporary object at the next upload', async () => {
    const mediaId = randomUUID();
    await owner.mediaStore.put('small', {mediaId, isTemporary: true});
    await getAdminDocument(`media/${mediaId}`).update({expiresAt: 1});

    await owner.mediaStore.put('small');

    expect((await requestStoredPart(mediaId)).status).toBe(404);
  });
});
