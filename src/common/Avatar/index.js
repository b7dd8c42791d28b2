import {StyleSheet, View} from 'react-native';
import Text from 'common/Text';
import {colors, radii} from 'theme';

export default function Avatar({
  initials,
  color = colors.textSecondary,
  size = 32,
  label,
}) {
  const fontSize = size * (initials.length > 2 ? 0.32 : 0.38);
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: color},
      ]}>
      <Text
        weight="semibold"
        color={colors.textInverse}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.5}}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
