import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import Badge from 'common/Badge';
import Button from 'common/Button';
import ConfirmDialog from 'common/ConfirmDialog';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import IconButton from 'common/IconButton';
import ListRow from 'common/ListRow';
import {useActionForm} from 'hooks/useActionForm';
import {projectErrors, projectsText} from 'localization/projects';
import {createEmailSchema} from 'shared/commandSchemas';
import {selectUser} from 'store/account/selectors';
import {addMember, removeMember} from 'store/projects/thunks';
import {spacing} from 'theme';
import MemberAvatar from '../MemberAvatar';
import {useProfile} from '../useProfile';
import {ProjectConfirmDialog} from './DocumentDialogs';

const memberSchema = z.object({
  email: createEmailSchema(projectsText.invalidEmail),
});

function AddMemberForm({projectId}) {
  const dispatch = useDispatch();
  const form = useActionForm({
    schema: memberSchema,
    defaultValues: {email: ''},
    async onSubmit({email}) {
      await dispatch(addMember(projectId, email));
      form.reset();
    },
  });

  return (
    <>
      <View style={styles.form}>
        <View style={styles.field}>
          <FormField
            control={form.control}
            name="email"
            label={projectsText.memberEmail}
            placeholder={projectsText.memberPlaceholder}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </View>
        <Button
          label={projectsText.addMember}
          isBusy={form.isBusy}
          onPress={form.submit}
          style={styles.submit}
        />
      </View>
      <ErrorBanner error={form.error} messages={projectErrors} />
    </>
  );
}

function MemberRow({project, memberId, onLeave}) {
  const userId = useSelector(state => selectUser(state)?.id);
  const name = useProfile(memberId)?.displayName ?? projectsText.unknownMember;
  const [isConfirming, setIsConfirming] = useState(false);
  const isSelf = memberId === userId;

  function renderTrailing() {
    if (memberId === project.adminId) {
      return <Badge label={projectsText.administrator} style={styles.badge} />;
    }
    if (isSelf) {
      return (
        <Button variant="ghost" label={projectsText.leave} onPress={onLeave} />
      );
    }
    return (
      userId === project.adminId && (
        <IconButton
          icon={UserMinus}
          label={projectsText.removeMember(name)}
          onPress={() => setIsConfirming(true)}
        />
      )
    );
  }

  return (
    <>
      <ListRow
        title={isSelf ? projectsText.you(name) : name}
        leading={<MemberAvatar userId={memberId} size={36} />}
        trailing={renderTrailing()}
      />
      {isConfirming && (
        <ProjectConfirmDialog
          title={projectsText.removeMemberTitle(name)}
          message={projectsText.removeMemberMessage}
          confirmLabel={projectsText.remove}
          isDestructive
          createThunk={() => removeMember(project.id, memberId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function MembersDialog({project, onClose}) {
  const dispatch = useDispatch();
  const userId = useSelector(state => selectUser(state)?.id);
  const [isLeaving, setIsLeaving] = useState(false);

  async function leaveProject() {
    await dispatch(removeMember(project.id, userId));
    onClose();
  }

  return (
    <Dialog
      title={projectsText.members}
      subtitle={project.name}
      onClose={onClose}>
      {userId === project.adminId && <AddMemberForm projectId={project.id} />}
      <View>
        {project.memberIds.map(memberId => (
          <MemberRow
            key={memberId}
            project={project}
            memberId={memberId}
            onLeave={() => setIsLeaving(true)}
          />
        ))}
      </View>
      {isLeaving && (
        <ConfirmDialog
          title={projectsText.leaveTitle(project.name)}
          message={projectsText.leaveMessage}
          confirmLabel={projectsText.leave}
          isDestructive
          errorMessages={projectErrors}
          onConfirm={leaveProject}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  form: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  field: {flex: 1},
  // Level with the input, below the field's label.
  submit: {marginTop: 26},
  badge: {alignSelf: 'center'},
});
