import {randomUUID} from 'node:crypto';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {PDFDocument} from 'pdf-lib';
import {PNG} from 'pngjs';
import {createMediaUrl} from 'shared/mediaProtocol';
import {getTileMediaId} from 'shared/tileGrid';
import {attachItems} from 'store/media/attachments';
import {selectAllMedia} from 'store/media/selectors';
import {selectMediaGrant} from 'store/media/grants';
import {addProjectDocument} from 'store/projectSync/downloadFile';
import {syncDocument} from 'store/projectSync/syncDocument';
import {fetchTile, listVisibleTiles} from 'store/projectSync/tiles';
import {getAdminApp} from '../../dev/backend/createAccount';
import {
  addProjectFile,
  closeCloudDevices,
  createCloudDevice,
  createSharedProject,
  waitUntil,
} from '../createCloudDevice';
import {expectErrorCode} from '../expectErrorCode';

const SHEET_SIZE = {width: 2592, height: 432};

let admin;
let member;
let project;

beforeEach(async () => {
  [admin, member] = await Promise.all([
    createCloudDevice(),
    createCloudDevice({displayName: 'Architect'}),
  ]);
  project = await createSharedProject(admin, [member]);
});

afterEach(closeCloudDevices);

const readServerDocument = async path =>
  (await getFirestore(getAdminApp()).doc(path).get()).data();
const getFilePath = ({projectId, fileId}) =>
  `projects/${projectId}/files/${fileId}`;
const readServerFile = file => readServerDocument(getFilePath(file));
const readMedia = (device, mediaId, grant) =>
  device.services.mediaStore.get(createMediaUrl(mediaId), {grant});

async function checkOut(device, file) {
  const checkoutId = randomUUID();
  await device.runCommand('checkOutFile', {...file, checkoutId});
  return {...file, checkoutId};
}

/** A long strip whose left half is black. */
async function createLargeSheet() {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage([SHEET_SIZE.width, SHEET_SIZE.height]).drawRectangle({
    x: 0,
    y: 0,
    width: SHEET_SIZE.width / 2,
    height: SHEET_SIZE.height,
  });
  return pdfDocument.save();
}

async function attachTextFile(documentId) {
  const markup = await admin.addMarkup(documentId);
  const pickedFile = {
    ...(await admin.pickBytes(Buffer.from('note'), 'note.txt')),
    id: randomUUID(),
    mimeType: 'text/plain',
  };
  await admin.dispatch(
    attachItems({documentId, markupId: markup.id}, [pickedFile]),
  );
}

async function addLargeSheet() {
  await admin.watchProject(project);
  const file = await addProjectFile(admin, project, {
    bytes: await createLargeSheet(),
    prepare: attachTextFile,
  });
  await waitUntil(async () => (await readServerFile(file)).tiles);
  return file;
}

describe('membership', () => {
  test('only the administrator adds members', () =>
    expectErrorCode(
      member.runCommand('addMember', {
        projectId: project.id,
        email: admin.user.email,
      }),
      'notAdmin',
    ));

  test('an unverified address cannot be added', async () => {
    const {email} = await getAuth(getAdminApp()).createUser({
      email: `${randomUUID()}@keelmark.test`,
    });

    await expectErrorCode(
      admin.runCommand('addMember', {projectId: project.id, email}),
      'noVerifiedAccount',
    );
  });

  test('an address is found whatever its case and surrounding spaces', async () => {
    const email = ` ${member.user.email.toUpperCase()} `;

    expect(
      await admin.runCommand('addMember', {projectId: project.id, email}),
    ).toMatchObject({userId: member.user.id});
  });

  test('a member cannot take over a project by creating it again', () =>
    expectErrorCode(
      member.runCommand('createProject', {projectId: project.id, name: 'Mine'}),
      'notAdmin',
    ));

  test('an id with a slash is refused', () =>
    expectErrorCode(
      admin.runCommand('createProject', {
        projectId: 'a/files/b',
        name: 'Nested',
      }),
      'serverError',
    ));

  test('a removed member can read no PDF, tile or attachment', async () => {
    const file = await addLargeSheet();
    const {mediaId} = await readServerFile(file);
    const [attachment] = selectAllMedia(admin.getState());
    const reads = [
      [mediaId, file],
      [getTileMediaId(mediaId, {level: 0, column: 0, row: 0}), file],
      [
        attachment.id,
        selectMediaGrant(admin.getState(), file.fileId, attachment.id),
      ],
    ];
    await Promise.all(reads.map(([id, grant]) => readMedia(member, id, grant)));

    await admin.runCommand('removeMember', {
      projectId: project.id,
      userId: member.user.id,
    });

    for (const [id, grant] of reads) {
      await expectErrorCode(readMedia(member, id, grant), 'notFound');
    }
  });
});

describe('locks', () => {
  test('20 simultaneous checkouts give exactly one holder', async () => {
    const file = await addProjectFile(admin, project);

    const results = await Promise.allSettled(
      Array.from({length: 20}, (_, index) =>
        checkOut(index % 2 ? admin : member, file),
      ),
    );

    const checkouts = results
      .filter(result => result.status === 'fulfilled')
      .map(result => result.value);
    expect(checkouts).toHaveLength(1);
    expect((await readServerFile(file)).lock.id).toBe(checkouts[0].checkoutId);
  }, 120_000);

  test('only the administrator releases a lock', async () => {
    const file = await addProjectFile(admin, project);
    const {checkoutId} = await checkOut(admin, file);

    await expectErrorCode(
      member.runCommand('releaseLock', {...file, lockId: checkoutId}),
      'notAdmin',
    );
  });

  test('a check-in cannot name a PDF that another user owns', async () => {
    const file = await addProjectFile(admin, project);
    const {mediaId, pageIds} = await readServerFile(
      await addProjectFile(admin, project),
    );
    const checkout = await checkOut(member, file);

    await expectErrorCode(
      member.runCommand('checkInFile', {
        ...checkout,
        mediaId,
        pageIds,
        lastPunchNumber: 0,
      }),
      'uploadIncomplete',
    );
  });

  test('a check-in without a page clears that page’s markups, whoever wrote them', async () => {
    const file = await addProjectFile(admin, project, {
      prepare: id => admin.addMarkup(id, {comment: 'Private'}),
    });
    const [markup] = await admin.readMarkups(file.fileId);
    const {mediaId, pageIds} = await readServerFile(file);

    await member.runCommand('checkInFile', {
      ...(await checkOut(member, file)),
      mediaId,
      pageIds: pageIds.slice(1),
      lastPunchNumber: 0,
    });

    const record = await readServerDocument(
      `${getFilePath(file)}/markups/${markup.id}`,
    );
    expect(record.deleted).toBe(true);
    expect(record.comment).toBeUndefined();
  });
});

describe('tiles', () => {
  test('a large sheet shows its overview tile before the PDF is downloaded', async () => {
    const file = await addLargeSheet();

    await member.dispatch(addProjectDocument(file));
    const [overview] = listVisibleTiles(SHEET_SIZE, [0, 0, 2592, 432], 0.3);
    const {mediaId} = await member.dispatch(fetchTile(file.fileId, overview));

    const {data, width} = PNG.sync.read(
      Buffer.from(await member.readBytes(`cache/tiles/${mediaId}.png`)),
    );
    expect(member.getDocument(file.fileId).filePath).toBeNull();
    expect([width, data[4 * 500], data[4 * 524]]).toEqual([1024, 0, 255]);
  });

  test('the PDF replaces the tiles and keeps the markups', async () => {
    const file = await addLargeSheet();
    await member.dispatch(addProjectDocument(file));

    await member.dispatch(syncDocument(file.fileId));

    expect(member.getDocument(file.fileId)).toMatchObject({
      filePath: expect.any(String),
      markupCount: 1,
    });
  });
});

describe('deleteAccount', () => {
  test('releases the user’s locks and passes the project to another member', async () => {
    const file = await addProjectFile(admin, project);
    await checkOut(admin, file);

    await admin.runCommand('deleteAccount', {});

    expect((await readServerFile(file)).lock).toBeNull();
    expect(await readServerDocument(`projects/${project.id}`)).toMatchObject({
      adminId: member.user.id,
      memberIds: [member.user.id],
    });
  });

  test('keeps the PDF that the user added to a shared project', async () => {
    const file = await addProjectFile(admin, project);

    await admin.runCommand('deleteAccount', {});

    const {mediaId, sizeBytes} = await readServerFile(file);
    expect(await readMedia(member, mediaId, file)).toMatchObject({sizeBytes});
  });

  test('removes the login, the profile and private media', async () => {
    const mediaId = randomUUID();
    await member.services.mediaStore.put(
      (await member.pickBytes(Buffer.from('private'))).path,
      {mediaId},
    );

    await member.runCommand('deleteAccount', {});

    expect(
      (await getAuth(getAdminApp()).getUsers([{uid: member.user.id}])).users,
    ).toEqual([]);
    expect(await readServerDocument(`users/${member.user.id}`)).toBeUndefined();
    expect(await readServerDocument(`media/${mediaId}`)).toBeUndefined();
  });
});
