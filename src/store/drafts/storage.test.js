import {closeAccount} from 'store/account/lifecycle';
import {loadDocument} from 'store/records/thunks';
import {selectReplyDraft} from 'store/review/selectors';
import {replyDraftChanged} from 'store/review/slice';
import {sendReplyDraft} from 'store/review/thunks';
import {changeChatDraft} from 'store/sessions/chat';
import {selectChatDraft} from 'store/sessions/selectors';
import {feedReceived, sessionEntered} from 'store/sessions/slice';
import {addTestDocument} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';
import {watchDrafts} from './storage';

const SESSION_ID = '123456789';

let app;

const dispatch = action => app.store.dispatch(action);
const typeReply = text =>
  dispatch(replyDraftChanged({markupId: 'markup-1', text}));

async function readStateAfterRelaunch() {
  const {draftWriteQueue, keyValueStorage} = app.services;
  await draftWriteQueue.runTask(() => {});
  const {store} = await createTestStore({keyValueStorage});
  return store.getState();
}

const readReplyAfterRelaunch = async () =>
  selectReplyDraft(await readStateAfterRelaunch(), 'markup-1');
const readChatAfterRelaunch = async () =>
  selectChatDraft(await readStateAfterRelaunch(), SESSION_ID);

beforeEach(async () => {
  app = await createTestStore();
  dispatch(watchDrafts());
});

test('an unsent reply survives closing the app', async () => {
  typeReply('Checked');
  typeReply('Checked on site');

  expect(await readReplyAfterRelaunch()).toBe('Checked on site');
});

test('an unsent reply survives signing out', async () => {
  typeReply('Checked on site');

  await dispatch(closeAccount());

  expect(await readReplyAfterRelaunch()).toBe('Checked on site');
});

test('a sent reply does not come back as a draft', async () => {
  const {id} = await addTestDocument(app);
  await dispatch(loadDocument(id));
  typeReply('Checked on site');

  await dispatch(sendReplyDraft(id, 'markup-1'));

  expect(await readReplyAfterRelaunch()).toBe('');
});

test('an unsent chat message keeps the id that prevents a second posting', async () => {
  dispatch(changeChatDraft(SESSION_ID, 'Look at grid C'));
  const {id} = selectChatDraft(app.store.getState(), SESSION_ID);

  expect(await readChatAfterRelaunch()).toEqual({id, text: 'Look at grid C'});
});

test('a delivered chat message does not come back as a draft', async () => {
  dispatch(sessionEntered(SESSION_ID));
  dispatch(changeChatDraft(SESSION_ID, 'Look at grid C'));
  const message = selectChatDraft(app.store.getState(), SESSION_ID);

  dispatch(feedReceived({feedName: 'messages', entries: [message]}));

  expect(await readChatAfterRelaunch()).toBeUndefined();
});
