import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ColorPicker from 'common/ColorPicker';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import Switch from 'common/Switch';
import {styleText} from 'localization/style';
import {createId} from 'services/createId';
import {spacing} from 'theme';
import LineEndPicker from './LineEndPicker';
import {listControls} from './listControls';
import StyleSlider from './StyleSlider';

const NAMES_BY_OPTION = {
  dash: styleText.dashNames,
  textAlign: styleText.alignmentNames,
};

function StyleControl({option, value, isMixed, onChange, onCommit}) {
  const label = styleText.options[option];
  const pickerProps = {
    label,
    value: isMixed ? undefined : value,
    onChange,
    onCommit,
  };

  function chooseValue(nextValue) {
    onChange(nextValue);
    onCommit();
  }

  switch (option) {
    case 'color':
    case 'fillColor':
      return (
        <ColorPicker isOptional={option === 'fillColor'} {...pickerProps} />
      );
    case 'startStyle':
    case 'endStyle':
      return <LineEndPicker option={option} {...pickerProps} />;
    case 'isBold':
    case 'hasBorder':
      return (
        <Switch
          label={label}
          value={value && !isMixed}
          onChange={chooseValue}
        />
      );
    case 'dash':
    case 'textAlign':
      return (
        <View style={styles.segments}>
          <SectionLabel aria-hidden>{label}</SectionLabel>
          <SegmentedControl
            label={label}
            options={Object.entries(NAMES_BY_OPTION[option]).map(
              ([key, name]) => ({value: key, label: name}),
            )}
            value={pickerProps.value}
            onChange={chooseValue}
          />
        </View>
      );
    default:
      return <StyleSlider option={option} {...pickerProps} value={value} />;
  }
}

/**
 * One control for each style option of `items`, which are markups or templates. In
 * `onChange(stylePatch, gestureId)`, the calls of one drag share a `gestureId`.
 */
export default function StyleEditor({items, onChange}) {
  const [gestureId, setGestureId] = useState(createId);
  return (
    <View style={styles.editor}>
      {listControls(items).map(control => (
        <StyleControl
          key={control.option}
          {...control}
          onChange={value => onChange({[control.option]: value}, gestureId)}
          onCommit={() => setGestureId(createId())}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: spacing.md},
  segments: {gap: 6, paddingBottom: spacing.xs},
});
