import {StyleSheet, View} from 'react-native';
import FileLock from 'lucide-react-native/icons/file-lock';
import X from 'lucide-react-native/icons/x';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import Button from 'common/Button';
import Card from 'common/Card';
import FormField from 'common/FormField';
import IconButton from 'common/IconButton';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import {useActionForm} from 'hooks/useActionForm';
import {documentsText, importErrors} from 'localization/documents';
import {retryImport} from 'store/imports/thunks';
import {colors, spacing} from 'theme';

const schema = z.object({
  password: z.string().min(1, documentsText.passwordMissing),
});

/** Not a dialog: an import can reach this file while a menu or picker is open, when iOS cannot present one. */
export default function ImportPasswordForm({job, onSkip}) {
  const dispatch = useDispatch();
  const {control, formState, submit} = useActionForm({
    schema,
    defaultValues: {password: ''},
    onSubmit: ({password}) => dispatch(retryImport(job.id, password)),
  });
  const wasRejected = job.error.code === 'wrongPassword';

  return (
    <Card
      role="form"
      aria-label={documentsText.passwordTitle}
      style={styles.card}>
      <View style={styles.group}>
        <IconTile icon={FileLock} tone="warning" />
        <View style={styles.flexible}>
          <Text variant="label" numberOfLines={1}>
            {job.file.name}
          </Text>
          <Text role="status" variant="caption" isSecondary>
            {documentsText.passwordMessage}
          </Text>
        </View>
      </View>
      <View style={[styles.group, styles.controls]}>
        <FormField
          control={control}
          name="password"
          aria-label={documentsText.password}
          placeholder={documentsText.password}
          isPassword
          autoFocus={wasRejected}
          onSubmitEditing={submit}
          style={styles.flexible}
          {...(wasRejected &&
            !formState.isDirty && {error: importErrors.wrongPassword})}
        />
        <Button label={documentsText.unlock} onPress={submit} />
        <IconButton
          icon={X}
          size={20}
          color={colors.textSecondary}
          label={documentsText.skip}
          onPress={onSkip}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    padding: spacing.md,
  },
  group: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  controls: {alignItems: 'flex-start', gap: spacing.sm},
  flexible: {flex: 1},
});
