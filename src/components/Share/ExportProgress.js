import {StyleSheet, View} from 'react-native';
import IconTile from 'common/IconTile';
import ProgressBar from 'common/ProgressBar';
import Text from 'common/Text';
import {exportText} from 'localization/export';
import {spacing} from 'theme';

export default function ExportProgress({icon, title, progress}) {
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.labels}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" isSecondary>
            {exportText.preparing}
          </Text>
        </View>
      </View>
      <ProgressBar progress={progress} label={exportText.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.lg, paddingVertical: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {flex: 1},
});
