import {AppleButton} from '@invertase/react-native-apple-authentication';
import {StyleSheet} from 'react-native';
import {radii} from 'theme';

/** iOS only. App Review requires Apple's logo and lettering, which this native button draws. */
export default function SystemAppleButton({onPress}) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={radii.card}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {height: 50},
});
