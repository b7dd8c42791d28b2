import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import Text from 'common/Text';
import {measureText} from 'localization/measure';
import {formatDepth, getQuantities} from 'markup/measurement/measure';
import {isOwnMeasurement, selectCalibration} from 'store/measure/selectors';
import {depthRequestChanged} from 'store/measure/slice';
import {colors, radii, spacing} from 'theme';

function listRows({properties}, quantities, calibration) {
  return [
    ...Object.entries(quantities).map(([name, {text}]) => [
      measureText.quantityNames[name],
      text,
    ]),
    properties.depth && [measureText.depth, formatDepth(properties)],
    calibration && [measureText.scale, calibration.label],
  ].filter(Boolean);
}

/** A measurement's values and the scale behind them. It shows nothing for any other markup. */
export default function MeasurementDetails({documentId, markup, canEdit}) {
  const dispatch = useDispatch();
  const calibration = useSelector(state =>
    selectCalibration(state, documentId, markup.pageId),
  );
  if (!isOwnMeasurement(markup)) {
    return null;
  }
  const {problem, ...quantities} = getQuantities(markup, calibration);
  const rows = listRows(markup, quantities, calibration);

  return (
    <View
      role="group"
      aria-label={measureText.measurement}
      style={styles.details}>
      {problem && (
        <Banner tone="warning" text={measureText.problemAdvice[problem]} />
      )}
      {rows.length > 0 && (
        <View style={styles.card}>
          {rows.map(([name, text], index) => (
            <View key={name} style={styles.row}>
              <Text isSecondary>{name}</Text>
              <Text variant={index === 0 && !problem ? 'heading' : 'label'}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      {canEdit && markup.type === 'volume' && (
        <Button
          variant="secondary"
          label={
            markup.properties.depth
              ? measureText.changeDepth
              : measureText.setDepth
          }
          onPress={() => dispatch(depthRequestChanged(markup.id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.sm},
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
