import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Icon from 'common/Icon';
import SectionLabel from 'common/SectionLabel';
import Touchable from 'common/Touchable';
import {accountText} from 'localization/account';
import {PROFILE_COLORS} from 'services/firebase/profile';
import {colors, radii, sizes} from 'theme';

export default function ProfileColorPicker({control}) {
  const {field} = useController({control, name: 'color'});
  return (
    <View role="radiogroup" aria-label={accountText.color}>
      <SectionLabel aria-hidden>{accountText.color}</SectionLabel>
      <View style={styles.row}>
        {Object.entries(PROFILE_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={accountText.colorNames[name]}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={styles.target}>
            <View style={[styles.swatch, {backgroundColor: color}]}>
              {color === field.value && (
                <Icon
                  icon={Check}
                  size={18}
                  strokeWidth={2.5}
                  color={colors.textInverse}
                />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
