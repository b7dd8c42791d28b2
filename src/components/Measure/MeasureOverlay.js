import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Banner from 'common/Banner';
import {useSheet} from 'components/Viewer/Sheet/SheetContext';
import {commonText} from 'localization/common';
import {measureText} from 'localization/measure';
import {findConflictingScale} from 'markup/measurement/embeddedScales';
import {
  isOwnMeasurement,
  selectIsMeasuring,
  selectShownMeasurement,
} from 'store/measure/selectors';
import {CALIBRATION_TOOL, endLineCalibration} from 'store/measure/thunks';
import {shadows, sizes, spacing} from 'theme';
import ScaleBar from './ScaleBar';

const TOOL_OPTIONS_HEIGHT = sizes.touchTarget + spacing.sm + spacing.sm;

/** Keeps the scale in view while measuring, and gives the instruction while calibrating. */
export default function MeasureOverlay({documentId}) {
  const dispatch = useDispatch();
  const {
    draftMarkups,
    context: {page, calibration},
  } = useSheet();
  const isCalibrating = useSelector(
    state => state.viewer.tool?.id === CALIBRATION_TOOL.id,
  );
  const isMeasuring = useSelector(selectIsMeasuring);
  const shownMarkup = useSelector(state =>
    selectShownMeasurement(state, documentId),
  );

  if (isCalibrating) {
    return (
      <View style={styles.frame}>
        <Banner
          icon={RulerDimensionLine}
          text={measureText.drawInstruction}
          action={{
            label: commonText.cancel,
            onPress: () => dispatch(endLineCalibration(null)),
          }}
          style={styles.banner}
        />
      </View>
    );
  }
  if (!isMeasuring && !shownMarkup) {
    return null;
  }
  const markup = draftMarkups.find(isOwnMeasurement) ?? shownMarkup;
  const conflictingScale =
    markup &&
    calibration &&
    findConflictingScale(page, markup.geometry, calibration);

  return (
    <View style={[styles.frame, isMeasuring && styles.belowToolOptions]}>
      <ScaleBar markup={markup} calibration={calibration} />
      {conflictingScale ? (
        <Banner
          tone="warning"
          text={measureText.conflictingScale(conflictingScale)}
          style={[styles.banner, styles.warning]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  belowToolOptions: {marginTop: TOOL_OPTIONS_HEIGHT},
  banner: {width: '100%', maxWidth: 560, ...shadows.floating},
  warning: {maxWidth: 380, pointerEvents: 'none'},
});
