import Send from 'lucide-react-native/icons/send';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import TextField from 'common/TextField';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {describeError} from 'localization/errors';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {MAX_MESSAGE_LENGTH} from 'services/sessions/schemas';
import {changeChatDraft, sendChatDraft} from 'store/sessions/chat';
import {selectChatDraft} from 'store/sessions/selectors';
import {colors, sizes} from 'theme';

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
    <TextField
      multiline
      rows={text === '' ? 1 : 2}
      aria-label={sessionsText.writeMessage}
      placeholder={sessionsText.writeMessage}
      maxLength={MAX_MESSAGE_LENGTH}
      error={
        error && !isEmpty ? describeError(error, sessionErrors) : undefined
      }
      value={text}
      // Typing while the message is in flight would turn it into a new draft.
      onChangeText={nextText =>
        !isBusy && dispatch(changeChatDraft(sessionId, nextText))
      }
      inputStyle={styles.input}
      trailing={
        <IconButton
          icon={Send}
          size={20}
          label={sessionsText.sendMessage}
          color={isEmpty ? colors.text : colors.accent}
          isDisabled={isEmpty || isBusy}
          onPress={() => run()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: sizes.touchTarget, maxHeight: 120},
});
