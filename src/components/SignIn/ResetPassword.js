import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import ErrorBanner from 'common/ErrorBanner';
import Text from 'common/Text';
import {useActionForm} from 'hooks/useActionForm';
import {accountErrors, accountText} from 'localization/account';
import {requestPasswordReset} from 'store/account/thunks';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import EmailField from './EmailField';
import {resetPasswordSchema} from './schemas';

export default function ResetPassword({navigation, route}) {
  const dispatch = useDispatch();
  const [recipient, setRecipient] = useState(null);
  const {control, submit, isBusy, error} = useActionForm({
    schema: resetPasswordSchema,
    defaultValues: {email: route.params.email},
    onSubmit: async ({email}) => {
      setRecipient(null);
      await dispatch(requestPasswordReset(email));
      setRecipient(email);
    },
  });

  return (
    <AuthLayout title={accountText.resetTitle}>
      <Text isSecondary>{accountText.resetMessage}</Text>
      <EmailField
        control={control}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} messages={accountErrors} />
      {recipient && (
        <Banner tone="success" text={accountText.resetSent(recipient)} />
      )}
      <Button
        isLarge
        label={accountText.resetAction}
        isBusy={isBusy}
        onPress={submit}
      />
      <AuthLink
        label={accountText.backToSignIn}
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
