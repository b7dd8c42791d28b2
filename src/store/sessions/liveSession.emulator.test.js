import {waitForPendingWrites} from 'firebase/firestore';
import {undoEdit} from 'store/records/thunks';
import {panelOpened} from 'store/viewer/slice';
import {closeCloudDevices, waitUntil} from '../../../test/createCloudDevice';
import {
  createSessionWithGuest,
  getAccess,
  getMarkups,
  isSettled,
} from '../../../test/createLiveSession';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {changeChatDraft, sendChatDraft} from './chat';
import {
  selectActivity,
  selectAttendee,
  selectChatDraft,
  selectSession,
  selectUnreadCount,
} from './selectors';
import {sessionLeft} from './slice';
import {
  addDocumentToSession,
  endSession,
  prepareSessionDocument,
  removeAttendee,
  setAttendeePermissions,
} from './thunks';
import {SESSION_PANEL} from './watchLiveSession';

let host;
let guest;
let session;

beforeEach(async () => {
  ({host, guest, session} = await createSessionWithGuest());
});

afterEach(closeCloudDevices);

const setPermissions = (device, permissions) =>
  host.dispatch(
    setAttendeePermissions(session.sessionId, device.user.id, permissions),
  );

async function addMarkups(device, count, fields) {
  for (let index = 0; index < count; index += 1) {
    await device.addMarkup(session.fileId, fields);
  }
}

const waitForMarkupCount = (count, devices = [host, guest]) =>
  waitUntil(() =>
    devices.every(
      device =>
        isSettled(device, session) &&
        getMarkups(device, session).length === count,
    ),
  );

test('fault case 7: A adds 3 offline, B adds 2 online, A reconnects, and both show 5', async () => {
  guest.setOnline(false);
  await addMarkups(guest, 3);
  await addMarkups(host, 2);

  guest.setOnline(true);

  await waitForMarkupCount(5);
  expect(
    getMarkups(guest, session)
      .map(({id}) => id)
      .sort(),
  ).toEqual(
    getMarkups(host, session)
      .map(({id}) => id)
      .sort(),
  );
});

test('punch items added at the same time get different numbers', async () => {
  await Promise.all(
    [host, guest].map(device =>
      addMarkups(device, 2, {properties: {punchNumber: null}}),
    ),
  );

  await waitForMarkupCount(4);

  expect(
    new Set(
      getMarkups(guest, session).map(markup => markup.properties.punchNumber),
    ).size,
  ).toBe(4);
});

test('undo removes only the user’s own markup', async () => {
  await guest.addMarkup(session.fileId, {comment: 'Mine'});
  await host.addMarkup(session.fileId, {comment: 'Theirs'});
  await waitForMarkupCount(2);

  await guest.dispatch(undoEdit(session.fileId));

  await waitForMarkupCount(1);
  expect(getMarkups(host, session)[0].comment).toBe('Theirs');
});

test('turning off save and print reaches the attendee’s document', async () => {
  await setPermissions(guest, {save: false, print: false});

  await waitUntil(() => !getAccess(guest, session).canSave);
  expect(getAccess(guest, session)).toMatchObject({
    canMarkup: true,
    canPrint: false,
    canEditPages: false,
  });
});

test('a refused change is rolled back and kept in a local copy', async () => {
  guest.setOnline(false);
  await guest.addMarkup(session.fileId, {comment: 'Unsent'});
  await setPermissions(guest, {markup: false});

  guest.setOnline(true);

  await waitForMarkupCount(0);
  expect(await guest.readMarkups(guest.findConflictCopy().id)).toMatchObject([
    {comment: 'Unsent'},
  ]);
});

test('a refused change leaves no local copy when saving is not permitted', async () => {
  await setPermissions(guest, {save: false});
  await waitUntil(() => !getAccess(guest, session).canSave);
  guest.setOnline(false);
  await guest.addMarkup(session.fileId);
  await setPermissions(guest, {markup: false});

  guest.setOnline(true);

  await waitForMarkupCount(0);
  expect(guest.findConflictCopy()).toBeUndefined();
});

test('an ended session is read-only and its markups stay in the project’s file', async () => {
  await guest.addMarkup(session.fileId);
  await waitForMarkupCount(1);

  await host.dispatch(endSession(session.sessionId));

  await waitUntil(() =>
    [host, guest].every(
      device =>
        !getAccess(device, session).canMarkup &&
        device.getDocument(session.fileId).remote.revision !== null,
    ),
  );
  expect([
    getMarkups(host, session).length,
    getMarkups(guest, session).length,
  ]).toEqual([1, 1]);
  expect(host.getDocument(session.fileId).remote.lock).toBeNull();
});

test('a removed guest loses the session’s file', async () => {
  await host.dispatch(removeAttendee(session.sessionId, guest.user.id));

  await waitUntil(() => !guest.getDocument(session.fileId));
  expect(guest.getState().notices.latest.text).toBe(
    'You no longer have access to “Plans”.',
  );
});

test('a guest adds a local PDF with its markups, and keeps the original', async () => {
  const document = await guest.importBytes(await createTextPdf(['Detail']), {
    name: 'Sketch',
  });
  await guest.addMarkup(document.id, {
    comment: 'Mine',
    properties: {punchNumber: 7},
  });

  await guest.dispatch(
    addDocumentToSession(
      selectSession(guest.getState(), session.sessionId),
      document.id,
    ),
  );

  const findAddedId = () =>
    Object.keys(selectSession(host.getState(), session.sessionId).files).find(
      id => id !== session.fileId,
    );
  await waitUntil(
    () => findAddedId() && guest.getDocument(findAddedId()).pendingCount === 0,
  );
  await host.dispatch(
    prepareSessionDocument(session.sessionId, {fileId: findAddedId()}),
  );
  expect(await host.readMarkups(findAddedId())).toMatchObject([
    {comment: 'Mine', properties: {punchNumber: 7}},
  ]);
  expect(guest.getDocument(document.id).remote).toBeNull();
});

test('adding a local PDF again after a lost response adds it once', async () => {
  const {id} = await guest.importBytes(await createTextPdf(['Detail']));
  const getSession = () => selectSession(guest.getState(), session.sessionId);
  const sendRequest = global.fetch;
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options);
      return String(options?.body).includes('addSessionFile')
        ? Promise.reject(new TypeError('The response was lost'))
        : response;
    });
  await Promise.allSettled([
    guest.dispatch(addDocumentToSession(getSession(), id)),
  ]);
  fetchSpy.mockRestore();

  await guest.dispatch(addDocumentToSession(getSession(), id));

  const {fileCount} = await guest.runCommand('previewSession', {
    sessionId: session.sessionId,
  });
  expect(fileCount).toBe(2);
});

test('a chat message counts as unread for the others only', async () => {
  guest.dispatch(changeChatDraft(session.sessionId, 'Look at grid C'));

  await guest.dispatch(sendChatDraft(session.sessionId));

  await waitUntil(
    () =>
      selectUnreadCount(host.getState()) === 1 &&
      !selectChatDraft(guest.getState(), session.sessionId),
  );
  expect(selectUnreadCount(guest.getState())).toBe(0);
});

test('a message that cannot be sent keeps its text', async () => {
  guest.dispatch(changeChatDraft(session.sessionId, 'Look at grid C'));
  guest.setOnline(false);

  await expect(
    guest.dispatch(sendChatDraft(session.sessionId)),
  ).rejects.toMatchObject({code: 'offline'});

  expect(selectChatDraft(guest.getState(), session.sessionId).text).toBe(
    'Look at grid C',
  );
});

describe('the Session panel', () => {
  beforeEach(async () => {
    await Promise.all(
      [host, guest].map(({services}) =>
        waitForPendingWrites(services.firebase.firestore),
      ),
    );
    host.dispatch(panelOpened(SESSION_PANEL));
    await host.waitForListeners();
  });

  test('shows an attendee as online until they leave', async () => {
    const isGuestOnline = () =>
      selectAttendee(host.getState(), guest.user.id).isOnline;
    await waitUntil(isGuestOnline);

    guest.dispatch(sessionLeft());

    await waitUntil(() => !isGuestOnline());
  });

  test('records who started, joined, marked up and changed permissions, newest first', async () => {
    const listActivity = () =>
      selectActivity(host.getState(), session.fileId).map(
        ({actorName, kind}) => `${actorName} ${kind}`,
      );
    await guest.addMarkup(session.fileId);
    await waitForMarkupCount(1);

    await setPermissions(guest, {print: false});

    await waitUntil(() => listActivity().length === 4);
    expect(listActivity()).toEqual([
      'Site lead permissionsChanged',
      'Architect markupAdded',
      'Architect joined',
      'Site lead started',
    ]);
  });
});
