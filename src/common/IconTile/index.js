import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon';
import {radii, sizes, tones} from 'theme';

/** An icon on a tinted square, which leads a card or a row. */
export default function IconTile({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
}) {
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: tones[tone].tint},
      ]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
