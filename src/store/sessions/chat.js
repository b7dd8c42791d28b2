import {createId} from 'services/createId';
import {writeSessionEntry} from 'services/sessions/sessionGateway';
import {selectUser} from 'store/account/selectors';
import {callServer} from 'store/cloud/callServer';
import {selectChatDraft, selectFeed, selectLive} from './selectors';
import {draftChanged, readTimesChanged} from './slice';

const READ_MARKS_COLLECTION = 'chatReadMarks';

export const loadChatReadMarks =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    dispatch(readTimesChanged(await recordStorage.load(READ_MARKS_COLLECTION)));
  };

export const markChatRead =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const lastMessage = selectFeed(getState(), 'messages').at(-1);
    if (lastMessage) {
      const record = {
        id: selectLive(getState()).sessionId,
        readAt: lastMessage.updatedAt,
      };
      dispatch(readTimesChanged([record]));
      await recordStorage.save([{collection: READ_MARKS_COLLECTION, record}]);
    }
  };

/** The draft's id becomes the message's, so sending the same text again after a timeout cannot post it twice. */
export const changeChatDraft = (sessionId, text) =>
  draftChanged({sessionId, id: createId(), text});

/** The draft keeps its text until the message comes back from the server. */
export const sendChatDraft = sessionId => (dispatch, getState) => {
  const {id, text} = selectChatDraft(getState(), sessionId);
  const fields = {authorId: selectUser(getState()).id, text: text.trim()};
  return dispatch(
    callServer(({firebase}) =>
      writeSessionEntry(
        firebase,
        {sessionId, collectionName: 'messages', id},
        fields,
      ),
    ),
  );
};
