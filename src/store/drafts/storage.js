// Unsent replies and chat messages are stored as they are typed, each as a record `{id, draft}`.
import {selectUser} from 'store/account/selectors';
import {subscribeToSelector} from 'store/listeners';
import {replyDraftChanged} from 'store/review/slice';
import {draftChanged} from 'store/sessions/slice';

const DRAFT_KINDS = [
  {
    collection: 'replyDrafts',
    selectDrafts: state => state.review.replyDraftsByMarkupId,
    restoreDraft: (markupId, text) => replyDraftChanged({markupId, text}),
  },
  {
    collection: 'chatDrafts',
    selectDrafts: state => state.sessions.drafts,
    restoreDraft: (sessionId, draft) => draftChanged({sessionId, ...draft}),
  },
];

export const loadDrafts =
  () =>
  (dispatch, getState, {recordStorage}) =>
    Promise.all(
      DRAFT_KINDS.map(async ({collection, restoreDraft}) => {
        for (const {id, draft} of await recordStorage.load(collection)) {
          dispatch(restoreDraft(id, draft));
        }
      }),
    );

/** After a failure the draft is still in its field, and the next keystroke tries again. */
const storeDraft =
  (collection, id, draft) => async (dispatch, getState, services) => {
    const {recordStorage, draftWriteQueue, crashReporter} = services;
    try {
      await draftWriteQueue.runTask(() =>
        draft
          ? recordStorage.save([{collection, record: {id, draft}}])
          : recordStorage.remove([{collection, id}]),
      );
    } catch (error) {
      if (error.code !== 'storageFull' && error.code !== 'cancelled') {
        crashReporter.notify(error);
      }
    }
  };

const watchDraftKind =
  ({collection, selectDrafts}) =>
  (dispatch, getState) => {
    let previousDrafts = selectDrafts(getState());

    function storeChangedDrafts(drafts) {
      // Signing out empties the store.
      if (!selectUser(getState())) {
        return;
      }
      for (const id of Object.keys({...previousDrafts, ...drafts})) {
        if (drafts[id] !== previousDrafts[id]) {
          dispatch(storeDraft(collection, id, drafts[id]));
        }
      }
      previousDrafts = drafts;
    }

    return dispatch(subscribeToSelector(selectDrafts, storeChangedDrafts));
  };

export const watchDrafts = () => dispatch => {
  const stopFunctions = DRAFT_KINDS.map(kind => dispatch(watchDraftKind(kind)));
  return () => stopFunctions.forEach(stop => stop());
};
