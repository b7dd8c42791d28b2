import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import Text from 'common/Text';
import {useActionForm} from 'hooks/useActionForm';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {accountErrors, accountText} from 'localization/account';
import {ROUTES} from 'navigation/routes';
import {signInWithApple, signInWithPassword} from 'store/account/thunks';
import {spacing} from 'theme';
import AppleButton from './AppleButton';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import EmailField from './EmailField';
import {signInSchema} from './schemas';

export default function SignIn({navigation}) {
  const dispatch = useDispatch();
  const apple = useAsyncAction(() => {
    form.clearError();
    return dispatch(signInWithApple());
  });
  const form = useActionForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: credentials => {
      apple.clearError();
      return dispatch(signInWithPassword(credentials));
    },
  });
  const openForm = routeName =>
    navigation.navigate(routeName, {email: form.getValues('email')});

  return (
    <AuthLayout title={accountText.signIn}>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={accountText.password}
        placeholder={accountText.passwordPlaceholder}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <AuthLink
        label={accountText.forgotPassword}
        onPress={() => openForm(ROUTES.resetPassword)}
        style={styles.forgotPassword}
      />
      <ErrorBanner error={form.error ?? apple.error} messages={accountErrors} />
      <Button
        isLarge
        label={accountText.signIn}
        isBusy={form.isBusy}
        isDisabled={apple.isBusy}
        onPress={form.submit}
      />
      <Text variant="caption" isSecondary align="center">
        {accountText.or}
      </Text>
      <AppleButton
        isBusy={apple.isBusy}
        isDisabled={form.isBusy}
        onPress={apple.run}
      />
      <AuthLink
        prompt={accountText.newHere}
        label={accountText.createAnAccount}
        onPress={() => openForm(ROUTES.createAccount)}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {alignSelf: 'flex-end', marginVertical: -spacing.sm},
});
