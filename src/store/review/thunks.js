import {addReply, setFieldValues} from 'store/records/thunks';
import {selectReplyDraft} from './selectors';
import {replyDraftChanged} from './slice';

export const setStatus = (documentId, markupIds, status) =>
  setFieldValues(
    documentId,
    markupIds.map(targetId => ({targetId, field: 'status', value: status})),
  );

/** Sends the markup's draft. A refused reply becomes the draft again. */
export const sendReplyDraft =
  (documentId, markupId) => async (dispatch, getState) => {
    const text = selectReplyDraft(getState(), markupId);
    if (text.trim() === '') {
      return;
    }
    dispatch(replyDraftChanged({markupId, text: ''}));
    try {
      await dispatch(addReply(documentId, markupId, text.trim()));
    } catch (error) {
      dispatch(replyDraftChanged({markupId, text}));
      throw error;
    }
  };
