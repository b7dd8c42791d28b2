import {StyleSheet, View} from 'react-native';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import {measureText} from 'localization/measure';
import {changeLengthUnit} from 'markup/measurement/calibration';
import {
  FRACTION_DENOMINATORS,
  getAreaUnits,
  getUnitSymbol,
  getVolumeUnits,
} from 'markup/measurement/units';
import {spacing} from 'theme';
import {getFormat, LENGTH_FORMAT_OPTIONS, parseFormat} from './lengthInput';

const FRACTION_OPTIONS = FRACTION_DENOMINATORS.map(value => ({
  value,
  label: measureText.fraction(value),
}));

function listUnitOptions(units, dimension) {
  return units.map(value => ({value, label: getUnitSymbol(value, dimension)}));
}

function Option(props) {
  return (
    <View style={styles.option}>
      <SectionLabel>{props.label}</SectionLabel>
      <SegmentedControl {...props} />
    </View>
  );
}

/** Edits the units in which a page shows its measurements. */
export default function UnitOptions({calibration, onChange}) {
  const {unit, isFractional, denominator, areaUnit, volumeUnit} = calibration;
  const createSetter = key => value => onChange({...calibration, [key]: value});

  return (
    <>
      <Option
        label={measureText.lengthUnit}
        options={LENGTH_FORMAT_OPTIONS}
        value={getFormat(calibration)}
        onChange={format =>
          onChange(changeLengthUnit(calibration, parseFormat(format)))
        }
      />
      {isFractional && (
        <Option
          label={measureText.precision}
          options={FRACTION_OPTIONS}
          value={denominator}
          onChange={createSetter('denominator')}
        />
      )}
      <Option
        label={measureText.areaUnit}
        options={listUnitOptions(getAreaUnits(unit), 2)}
        value={areaUnit}
        onChange={createSetter('areaUnit')}
      />
      <Option
        label={measureText.volumeUnit}
        options={listUnitOptions(getVolumeUnits(unit), 3)}
        value={volumeUnit}
        onChange={createSetter('volumeUnit')}
      />
    </>
  );
}

const styles = StyleSheet.create({option: {gap: spacing.xs}});
