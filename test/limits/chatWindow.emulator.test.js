// docs/guide/sessions.md: the panel shows the latest 1,000 messages.
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {waitForPendingWrites} from 'firebase/firestore';
import {
  changeChatDraft,
  markChatRead,
  sendChatDraft,
} from 'store/sessions/chat';
import {
  selectChatDraft,
  selectFeed,
  selectUnreadCount,
} from 'store/sessions/selectors';
import {sessionLeft} from 'store/sessions/slice';
import {getAdminApp} from '../../dev/backend/createAccount';
import {
  closeCloudDevices,
  createCloudDevice,
  waitUntil,
} from '../createCloudDevice';
import {createLiveSession, enterLiveSession} from '../createLiveSession';

const firestore = getFirestore(getAdminApp());

let device;
let session;

const listTexts = () =>
  selectFeed(device.getState(), 'messages').map(({text}) => text);

/** Returns the texts "first" to "last", both included. */
const listNumbers = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => `${first + index}`);

const getMessages = () =>
  firestore.collection(`sessions/${session.sessionId}/messages`);

const buildMessage = number => ({
  authorId: 'architect',
  text: number,
  updatedAt: Timestamp.fromMillis(Number(number)),
});

/** Enters a session whose chat has the messages "1" to `messageCount`. */
async function enterChat(messageCount) {
  device = await createCloudDevice();
  session = await createLiveSession(device);
  const batch = firestore.batch();
  for (const number of listNumbers(1, messageCount)) {
    batch.set(getMessages().doc(), buildMessage(number));
  }
  await batch.commit();
  await enterLiveSession(device, session);
  await waitUntil(() => listTexts().length > 0);
  await device.waitForListeners();
}

afterEach(async () => {
  // The timeout of an unacknowledged presence write would delay Jest's exit.
  device.dispatch(sessionLeft());
  await waitForPendingWrites(device.services.firebase.firestore);
  await closeCloudDevices();
});

test('a chat of 1,000 messages shows all of them', async () => {
  await enterChat(1000);

  expect(listTexts()).toEqual(listNumbers(1, 1000));
});

test('a chat of 1,001 messages leaves out the oldest', async () => {
  await enterChat(1001);

  expect(listTexts()).toEqual(listNumbers(2, 1001));
});

test('sending message 1,001 replaces the oldest', async () => {
  await enterChat(1000);
  device.dispatch(changeChatDraft(session.sessionId, '1001'));

  await device.dispatch(sendChatDraft(session.sessionId));
  await waitUntil(() => !selectChatDraft(device.getState(), session.sessionId));

  expect(listTexts()).toEqual(listNumbers(2, 1001));
});

test('a colleague’s message 1,001 counts as unread', async () => {
  await enterChat(1000);
  await device.dispatch(markChatRead());

  await getMessages().add(buildMessage('1001'));
  await waitUntil(() => listTexts().includes('1001'));

  expect(selectUnreadCount(device.getState())).toBe(1);
});
