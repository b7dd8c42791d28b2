import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import ConfirmDialog from 'common/ConfirmDialog';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import PermissionSwitches from 'components/Sessions/PermissionSwitches';
import {commonText} from 'localization/common';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {removeAttendee, setAttendeePermissions} from 'store/sessions/thunks';

export default function PermissionsDialog({sessionId, attendee, onClose}) {
  const dispatch = useDispatch();
  const [requestedPermissions, setRequestedPermissions] = useState({});
  const [error, setError] = useState(null);
  const [isRemoving, setIsRemoving] = useState(false);

  async function changePermission(change) {
    setError(null);
    setRequestedPermissions(permissions => ({...permissions, ...change}));
    try {
      await dispatch(
        setAttendeePermissions(sessionId, attendee.userId, change),
      );
    } catch (requestError) {
      setError(requestError);
      setRequestedPermissions({});
    }
  }

  async function confirmRemoval() {
    await dispatch(removeAttendee(sessionId, attendee.userId));
    onClose();
  }

  return (
    <Dialog
      title={sessionsText.permissionsOf(attendee.displayName)}
      subtitle={sessionsText.permissionsMessage}
      width={440}
      onClose={onClose}
      actions={[{label: commonText.done, onPress: onClose}]}>
      <PermissionSwitches
        permissions={{...attendee.permissions, ...requestedPermissions}}
        onChange={changePermission}
      />
      <ErrorBanner error={error} messages={sessionErrors} />
      <Button
        variant="secondary"
        icon={UserMinus}
        label={sessionsText.remove}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <ConfirmDialog
          title={sessionsText.removeTitle(attendee.displayName)}
          message={sessionsText.removeMessage}
          confirmLabel={sessionsText.remove}
          isDestructive
          errorMessages={sessionErrors}
          onConfirm={confirmRemoval}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Dialog>
  );
}
