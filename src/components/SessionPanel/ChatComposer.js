import {useDispatch, useSelector} from 'react-redux';
import MessageComposer from 'common/MessageComposer';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {describeError} from 'localization/errors';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {MAX_MESSAGE_LENGTH} from 'services/sessions/schemas';
import {changeChatDraft, sendChatDraft} from 'store/sessions/chat';
import {selectChatDraft} from 'store/sessions/selectors';

export default function ChatComposer({sessionId}) {
  const dispatch = useDispatch();
  const text = useSelector(
    state => selectChatDraft(state, sessionId)?.text ?? '',
  );
  const {run, isBusy, error} = useAsyncAction(() =>
    dispatch(sendChatDraft(sessionId)),
  );
  const isEmpty = text.trim() === '';

  return (
    <MessageComposer
      label={sessionsText.writeMessage}
      sendLabel={sessionsText.sendMessage}
      rows={2}
      maxLength={MAX_MESSAGE_LENGTH}
      error={
        error && !isEmpty ? describeError(error, sessionErrors) : undefined
      }
      value={text}
      // Typing while the message is in flight would turn it into a new draft.
      onChangeText={nextText =>
        !isBusy && dispatch(changeChatDraft(sessionId, nextText))
      }
      isSending={isBusy}
      onSend={() => run()}
    />
  );
}
