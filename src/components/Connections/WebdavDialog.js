import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import {useActionForm} from 'hooks/useActionForm';
import {commonText} from 'localization/common';
import {connectionErrors, connectionsText} from 'localization/connections';
import {connectWebdav} from 'store/connections/thunks';

const MAX_LOGIN_LENGTH = 256;

/** People type an address without its scheme, or copy one with a file manager's. */
function completeUrl(text) {
  const url = text.replace(/^(web)?davs:\/\//i, 'https://');
  return url.includes('://') ? url : `https://${url}`;
}

const loginField = z
  .string()
  .min(1, commonText.required)
  .max(MAX_LOGIN_LENGTH, commonText.tooLong(MAX_LOGIN_LENGTH));

const loginSchema = z.object({
  url: z
    .string()
    .trim()
    .transform(completeUrl)
    .pipe(
      z
        .string()
        .max(2000, connectionsText.serverAddressInvalid)
        .regex(
          /^https?:\/\/[^\s/?#]+(\/[^?#]*)?$/i,
          connectionsText.serverAddressInvalid,
        ),
    ),
  username: z.string().trim().pipe(loginField),
  password: loginField,
});

const LITERAL_INPUT = {autoCapitalize: 'none', autoCorrect: false};

/** `connection` is set when an existing one is renewed. */
export default function WebdavDialog({connection, onConnected, onClose}) {
  const dispatch = useDispatch();
  const [savedConnection, setSavedConnection] = useState(null);
  const {control, formState, submit, isBusy, error} = useActionForm({
    schema: loginSchema,
    defaultValues: {
      url: connection?.url ?? '',
      username: connection?.username ?? '',
      password: '',
    },
    onSubmit: async login =>
      setSavedConnection(await dispatch(connectWebdav(login))),
  });

  // iOS can present the next dialog only after this one has closed.
  function handleClosed() {
    onClose();
    onConnected(savedConnection);
  }

  return (
    <Dialog
      title={connectionsText.connect('webdav')}
      isVisible={!savedConnection}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      onClosed={handleClosed}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {label: connectionsText.connectConfirm, isBusy, onPress: submit},
      ]}>
      <ErrorBanner error={error} messages={connectionErrors} />
      <FormField
        {...LITERAL_INPUT}
        control={control}
        name="url"
        label={connectionsText.serverAddress}
        placeholder={connectionsText.serverAddressExample}
        hint={connectionsText.serverAddressHint}
        inputMode="url"
        autoFocus={!connection}
      />
      <FormField
        {...LITERAL_INPUT}
        control={control}
        name="username"
        label={connectionsText.username}
      />
      <FormField
        control={control}
        name="password"
        label={connectionsText.password}
        hint={connectionsText.passwordHint}
        isPassword
        autoFocus={Boolean(connection)}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
