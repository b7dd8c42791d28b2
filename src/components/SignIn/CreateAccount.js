import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import {useActionForm} from 'hooks/useActionForm';
import {accountErrors, accountText} from 'localization/account';
import {createAccount} from 'store/account/thunks';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import EmailField from './EmailField';
import {createAccountSchema, MIN_PASSWORD_LENGTH} from './schemas';

export default function CreateAccount({navigation, route}) {
  const dispatch = useDispatch();
  const {control, setFocus, submit, isBusy, error} = useActionForm({
    schema: createAccountSchema,
    defaultValues: {displayName: '', email: route.params.email, password: ''},
    onSubmit: fields => dispatch(createAccount(fields)),
  });

  return (
    <AuthLayout title={accountText.createAccount}>
      <FormField
        control={control}
        name="displayName"
        label={accountText.name}
        placeholder={accountText.namePlaceholder}
        hint={accountText.nameHint}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={accountText.password}
        hint={accountText.passwordRule(MIN_PASSWORD_LENGTH)}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} messages={accountErrors} />
      <Button
        isLarge
        label={accountText.createAccount}
        isBusy={isBusy}
        onPress={submit}
      />
      <AuthLink
        prompt={accountText.haveAccount}
        label={accountText.signIn}
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
