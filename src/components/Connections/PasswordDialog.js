import {useDispatch} from 'react-redux';
import {z} from 'zod';
import PromptDialog from 'common/PromptDialog';
import {connectionsText} from 'localization/connections';
import {documentsText} from 'localization/documents';
import {retryWithPassword} from 'store/storageSync/decisions';

const passwordSchema = z.string().min(1, documentsText.passwordMissing);

export default function PasswordDialog({connectionId, fileName, onClose}) {
  const dispatch = useDispatch();

  return (
    <PromptDialog
      title={documentsText.passwordTitle}
      message={connectionsText.passwordMessage(fileName)}
      label={documentsText.password}
      schema={passwordSchema}
      fieldProps={{isPassword: true}}
      submitLabel={connectionsText.syncNow}
      onSubmit={password =>
        dispatch(retryWithPassword(connectionId, fileName, password))
      }
      onClose={onClose}
    />
  );
}
