import {useDispatch, useSelector} from 'react-redux';
import MessageComposer from 'common/MessageComposer';
import {showErrorToast} from 'common/Toast';
import {reviewText} from 'localization/review';
import {selectDocumentAccess} from 'store/documents/access';
import {selectReplyDraft} from 'store/review/selectors';
import {replyDraftChanged} from 'store/review/slice';
import {sendReplyDraft} from 'store/review/thunks';

const MAX_REPLY_LENGTH = 2000;

/** Draws nothing in a read-only document. */
export default function ReplyComposer({documentId, markupId, onSent}) {
  const dispatch = useDispatch();
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const draft = useSelector(state => selectReplyDraft(state, markupId));

  if (!canMarkup) {
    return null;
  }
  return (
    <MessageComposer
      label={reviewText.writeReply}
      sendLabel={reviewText.sendReply}
      rows={3}
      maxLength={MAX_REPLY_LENGTH}
      value={draft}
      onChangeText={text => dispatch(replyDraftChanged({markupId, text}))}
      onSend={() =>
        dispatch(sendReplyDraft(documentId, markupId)).then(
          onSent,
          showErrorToast,
        )
      }
    />
  );
}
