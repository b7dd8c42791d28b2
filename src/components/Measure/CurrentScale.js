import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button';
import Text from 'common/Text';
import {measureText} from 'localization/measure';
import {selectPages} from 'store/records/selectors';
import {colors, radii, spacing} from 'theme';
import ApplyScaleDialog from './ApplyScaleDialog';

export default function CurrentScale({documentId, page, calibration, canEdit}) {
  const pages = useSelector(state => selectPages(state, documentId));
  const [isApplyOpen, setIsApplyOpen] = useState(false);

  return (
    <View style={styles.card}>
      <View aria-live="polite" style={styles.scale}>
        <Text variant="caption" isSecondary>
          {measureText.scaleInUse}
        </Text>
        <Text variant="heading">{calibration.label}</Text>
      </View>
      {canEdit && pages.length > 1 && (
        <Button
          variant="secondary"
          label={measureText.applyToOthers}
          onPress={() => setIsApplyOpen(true)}
        />
      )}
      {isApplyOpen && (
        <ApplyScaleDialog
          documentId={documentId}
          pages={pages}
          page={page}
          calibration={calibration}
          onClose={() => setIsApplyOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  scale: {flexGrow: 1},
});
