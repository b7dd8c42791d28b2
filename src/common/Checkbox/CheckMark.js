import {StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Icon from 'common/Icon';
import {colors, radii} from 'theme';

export default function CheckMark({isChecked, isRound = false}) {
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        isChecked && styles.checked,
      ]}>
      {isChecked && (
        <Icon
          icon={Check}
          size={14}
          strokeWidth={3}
          color={colors.textInverse}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  round: {borderRadius: radii.round},
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
});
