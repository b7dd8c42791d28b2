import {z} from 'zod';
import PromptDialog from 'common/PromptDialog';
import {documentsText} from 'localization/documents';
import {viewerText} from 'localization/viewer';

const passwordSchema = z.string().min(1, documentsText.passwordMissing);

/** Asks for the password of the PDF called `name`. Other props go to PromptDialog. */
export default function PasswordDialog({name, ...promptProps}) {
  return (
    <PromptDialog
      title={viewerText.passwordTitle}
      message={viewerText.passwordMessage(name)}
      label={viewerText.passwordLabel}
      submitLabel={viewerText.unlockDocument}
      schema={passwordSchema}
      fieldProps={{isPassword: true}}
      {...promptProps}
    />
  );
}
