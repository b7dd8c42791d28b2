import {StyleSheet, View} from 'react-native';
import Card from 'common/Card';
import Skeleton from 'common/Skeleton';
import {projectsText} from 'localization/projects';
import {spacing} from 'theme';

const TITLE_WIDTHS = ['45%', '60%', '35%'];

export default function LoadingRows() {
  return (
    <View
      role="progressbar"
      aria-label={projectsText.loading}
      style={styles.rows}>
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width={width} height={16} />
            <Skeleton width="25%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
