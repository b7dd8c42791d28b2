import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from 'common/Button';
import ProgressBar from 'common/ProgressBar';
import Text from 'common/Text';
import {commonText} from 'localization/common';
import {pagesText} from 'localization/pages';
import {colors, spacing} from 'theme';

export default function SavingBar({progress, onCancel}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom + 10}]}>
      <View style={styles.progress}>
        <Text variant="label">{pagesText.saving}</Text>
        <ProgressBar progress={progress} label={pagesText.saving} />
      </View>
      <Button
        label={commonText.cancel}
        variant="secondary"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: 10,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  progress: {flex: 1, gap: spacing.xs},
});
