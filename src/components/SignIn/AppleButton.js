import Button from 'common/Button';
import {useServices} from 'hooks/useServices';
import {accountText} from 'localization/account';

/** Only iOS has a system button, and that has no busy or disabled state. */
export default function AppleButton({isBusy, isDisabled, onPress}) {
  const {SystemAppleButton} = useServices();

  return SystemAppleButton && !isBusy && !isDisabled ? (
    <SystemAppleButton onPress={onPress} />
  ) : (
    <Button
      isLarge
      variant="dark"
      label={accountText.signInWithApple}
      isBusy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
