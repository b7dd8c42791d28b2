import Send from 'lucide-react-native/icons/send';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import TextField from 'common/TextField';
import {showErrorToast} from 'common/Toast';
import {reviewText} from 'localization/review';
import {selectDocumentAccess} from 'store/documents/access';
import {selectReplyDraft} from 'store/review/selectors';
import {replyDraftChanged} from 'store/review/slice';
import {sendReplyDraft} from 'store/review/thunks';
import {colors, sizes} from 'theme';

const MAX_REPLY_LENGTH = 2000;

/** Draws nothing in a read-only document. */
export default function ReplyComposer({documentId, markupId, onSent}) {
  const dispatch = useDispatch();
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const draft = useSelector(state => selectReplyDraft(state, markupId));
  const isEmpty = draft.trim() === '';

  if (!canMarkup) {
    return null;
  }
  return (
    <TextField
      multiline
      rows={draft === '' ? 1 : 3}
      aria-label={reviewText.writeReply}
      placeholder={reviewText.writeReply}
      maxLength={MAX_REPLY_LENGTH}
      value={draft}
      onChangeText={text => dispatch(replyDraftChanged({markupId, text}))}
      inputStyle={styles.input}
      trailing={
        <IconButton
          icon={Send}
          size={20}
          label={reviewText.sendReply}
          color={isEmpty ? colors.text : colors.accent}
          isDisabled={isEmpty}
          onPress={() =>
            dispatch(sendReplyDraft(documentId, markupId)).then(
              onSent,
              showErrorToast,
            )
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: sizes.touchTarget, maxHeight: 120},
});
