import {StyleSheet, View} from 'react-native';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, sizes, spacing} from 'theme';

export default function AuthLink({prompt, label, onPress, style}) {
  return (
    <View style={[styles.row, style]}>
      {prompt ? <Text isSecondary>{prompt}</Text> : null}
      <Touchable role="link" onPress={onPress} style={styles.link}>
        <Text variant="label" color={colors.accentText}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  link: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
