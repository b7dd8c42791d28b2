import {useDispatch} from 'react-redux';
import PasswordDialog from 'common/PasswordDialog';
import {connectionsText} from 'localization/connections';
import {retryWithPassword} from 'store/storageSync/decisions';

export default function SyncPasswordDialog({connectionId, fileName, onClose}) {
  const dispatch = useDispatch();

  return (
    <PasswordDialog
      message={connectionsText.passwordMessage(fileName)}
      submitLabel={connectionsText.syncNow}
      onSubmit={password =>
        dispatch(retryWithPassword(connectionId, fileName, password))
      }
      onClose={onClose}
    />
  );
}
