import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chip from 'common/Chip';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {measureText} from 'localization/measure';
import {createRatioCalibration} from 'markup/measurement/calibration';
import {getPaperSize} from 'markup/measurement/paperSize';
import {SCALE_PRESETS} from 'markup/measurement/scalePresets';
import {spacing} from 'theme';
import {isImperialFormat} from './lengthInput';

const GROUP_OPTIONS = Object.keys(SCALE_PRESETS).map(group => ({
  value: group,
  label: measureText.presetGroups[group],
}));

function findGroup(scaleLabel, format) {
  const group = Object.keys(SCALE_PRESETS).find(name =>
    SCALE_PRESETS[name].some(({label}) => label === scaleLabel),
  );
  return group ?? (isImperialFormat(format) ? 'architectural' : 'metric');
}

export default function PresetPicker({
  page,
  scaleLabel,
  format,
  onChoose,
  onChooseCustom,
}) {
  const [group, setGroup] = useState(() => findGroup(scaleLabel, format));
  const presets = SCALE_PRESETS[group];
  const {layout} = useLayout();
  const columnCount =
    (group === 'architectural' ? 2 : 3) * (layout === 'portrait' ? 2 : 1);
  const chipStyle = [
    styles.chip,
    {minWidth: `${Math.floor(100 / columnCount)}%`},
  ];

  return (
    <View style={styles.section}>
      <SectionLabel>{measureText.presets}</SectionLabel>
      <SegmentedControl
        label={measureText.presets}
        options={GROUP_OPTIONS}
        value={group}
        onChange={setGroup}
      />
      <View
        role="radiogroup"
        aria-label={measureText.presets}
        style={styles.chips}>
        {presets.map(preset => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.label === scaleLabel}
            onPress={() => onChoose(createRatioCalibration(preset, page))}
            style={chipStyle}
          />
        ))}
        <Chip
          label={measureText.customScale}
          onPress={onChooseCustom}
          style={chipStyle}
        />
      </View>
      <Text variant="caption" isSecondary>
        {measureText.presetCaution(getPaperSize(page))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  chip: {paddingHorizontal: spacing.xs},
});
