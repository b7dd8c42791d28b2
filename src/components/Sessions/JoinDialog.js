import Users from 'lucide-react-native/icons/users-round';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Card from 'common/Card';
import Dialog from 'common/Dialog';
import IconTile from 'common/IconTile';
import ListRow from 'common/ListRow';
import TextField from 'common/TextField';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {AppError} from 'services/errors';
import {parseSessionId} from 'services/sessions/sessionId';
import {joinSession, previewSession} from 'store/sessions/thunks';
import {colors, spacing, typography} from 'theme';

const ERROR_MESSAGES = {...sessionErrors, invalidId: sessionsText.idInvalid};

/** Shows the session's name before joining. Calls `onJoined(sessionId)` after it has closed. */
export default function JoinDialog({onJoined, onClose}) {
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const [lastPreview, setLastPreview] = useState(null);
  const [hasJoined, setHasJoined] = useState(false);
  const sessionId = parseSessionId(text);
  const preview = lastPreview?.id === sessionId ? lastPreview : null;

  const {run, isBusy, error, clearError} = useAsyncAction(async id => {
    if (!id) {
      throw new AppError('invalidId', 'The text does not have 9 digits');
    }
    if (id === preview?.id) {
      await dispatch(joinSession(id));
      setHasJoined(true);
    } else {
      setLastPreview({...(await dispatch(previewSession(id))), id});
    }
  });

  function changeText(nextText) {
    const nextId = parseSessionId(nextText);
    setText(nextText);
    clearError();
    if (nextId && nextId !== lastPreview?.id) {
      run(nextId);
    }
  }

  return (
    <Dialog
      title={sessionsText.join}
      width={440}
      isVisible={!hasJoined}
      onClosed={() => onJoined(sessionId)}
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {
          label: preview ? sessionsText.joinShort : sessionsText.find,
          isBusy,
          onPress: () => run(sessionId),
        },
      ]}>
      <TextField
        label={sessionsText.sessionId}
        hint={preview ? undefined : sessionsText.idHint}
        error={error && describeError(error, ERROR_MESSAGES)}
        placeholder={sessionsText.idPlaceholder}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => run(sessionId)}
        inputMode="numeric"
        autoFocus
        inputStyle={styles.input}
      />
      {preview && (
        <Card isPadded={false} style={styles.preview}>
          <ListRow
            leading={<IconTile icon={Users} />}
            title={preview.name}
            subtitle={`${sessionsText.hostedBy(preview.hostName)} · ${sessionsText.documentCount(preview.fileCount)}`}
          />
        </Card>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.title,
    minHeight: 64,
    textAlign: 'center',
    letterSpacing: 2,
  },
  preview: {padding: spacing.xs, backgroundColor: colors.accentWash},
});
