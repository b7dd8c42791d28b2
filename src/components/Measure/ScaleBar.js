import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import FloatingBar from 'components/Viewer/Sheet/FloatingBar';
import {measureText} from 'localization/measure';
import {formatMeasurement, getQuantities} from 'markup/measurement/measure';
import {SCALE_PANEL} from 'store/measure/slice';
import {panelOpened} from 'store/viewer/slice';
import {colors, sizes, spacing, tones} from 'theme';

function Value({markup, calibration}) {
  const {problem, area} = getQuantities(markup, calibration);
  const isCrossed = problem === 'crossedOutline';
  return (
    <Text
      variant={isCrossed ? 'caption' : 'subheading'}
      color={isCrossed ? tones.warning.text : colors.text}
      style={styles.value}>
      {/* A volume has no depth while its outline is being drawn. */}
      {problem === 'noDepth'
        ? area.text
        : formatMeasurement(markup, calibration)}
    </Text>
  );
}

/** Shows the value of `markup` (which may be null) beside the scale that it is measured at. */
export default function ScaleBar({markup, calibration}) {
  const dispatch = useDispatch();
  const isPanelOpen = useSelector(state => state.viewer.panel === SCALE_PANEL);
  if (!calibration && isPanelOpen) {
    return null;
  }
  const color = calibration ? colors.text : tones.warning.text;

  return (
    <FloatingBar label={measureText.measurement} style={styles.bar}>
      {markup && calibration && (
        <>
          <Value markup={markup} calibration={calibration} />
          <View style={styles.divider} />
        </>
      )}
      <Touchable
        aria-label={
          calibration
            ? measureText.changeScale(calibration.label)
            : measureText.calibrateFirst
        }
        onPress={() => dispatch(panelOpened(SCALE_PANEL))}
        style={styles.scale}>
        <Icon
          icon={calibration ? Ruler : TriangleAlert}
          size={18}
          color={color}
        />
        <Text variant="label" color={color}>
          {calibration?.label ?? measureText.calibrateFirst}
        </Text>
        <Icon icon={ChevronDown} size={14} color={colors.textSecondary} />
      </Touchable>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {maxWidth: '100%'},
  value: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    fontVariant: ['tabular-nums'],
  },
  divider: {width: 1, height: 24, backgroundColor: colors.border},
  scale: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
