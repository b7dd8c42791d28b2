import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import Card from 'common/Card';
import Text from 'common/Text';
import {showErrorToast, showToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {accountErrors, accountText} from 'localization/account';
import {
  checkEmailVerification,
  sendVerificationEmail,
} from 'store/account/thunks';
import {spacing} from 'theme';

const ACTION_OPTIONS = {onError: error => showErrorToast(error, accountErrors)};

export default function VerificationCard({email}) {
  const dispatch = useDispatch();
  const resend = useAsyncAction(
    () => dispatch(sendVerificationEmail()),
    ACTION_OPTIONS,
  );
  const check = useAsyncAction(async () => {
    const isVerified = await dispatch(checkEmailVerification());
    showToast(
      isVerified
        ? {text: accountText.emailVerified}
        : {tone: 'warning', text: accountText.verifyPending},
    );
  }, ACTION_OPTIONS);

  return (
    <Card title={accountText.verifyTitle} style={styles.card}>
      <Text isSecondary>{accountText.verifyMessage(email)}</Text>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          label={accountText.verifyCheck}
          isBusy={check.isBusy}
          onPress={check.run}
        />
        <Button
          variant="secondary"
          label={accountText.verifyResend}
          isBusy={resend.isBusy}
          onPress={resend.run}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
