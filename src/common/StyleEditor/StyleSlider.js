import Slider from 'common/Slider';
import {styleText} from 'localization/style';

const PERCENTAGES = Array.from({length: 20}, (_, index) => (index + 1) / 20);

// Lengths grow by ratio, so that the common small values get as much of the track as the large ones.
const STEPS_BY_OPTION = {
  width: [
    0.25, 0.5, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 18, 24, 32, 48,
  ],
  fontSize: [
    4, 6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 32, 40, 48, 64, 96, 144,
  ],
  arcSize: [6, 8, 10, 12, 16, 20, 24, 32, 40, 48, 60, 72],
  size: [
    8, 12, 16, 20, 24, 28, 32, 36, 42, 48, 54, 64, 72, 96, 120, 144, 180, 216,
    288, 360, 540, 720,
  ],
  opacity: PERCENTAGES,
  fillOpacity: PERCENTAGES,
};

function findNearestIndex(steps, value) {
  const distances = steps.map(step => Math.abs(step - value));
  return distances.indexOf(Math.min(...distances));
}

export default function StyleSlider({
  option,
  label,
  value,
  onChange,
  onCommit,
}) {
  const steps = STEPS_BY_OPTION[option];
  const valueIndex = findNearestIndex(steps, value);
  const format = steps === PERCENTAGES ? styleText.percent : styleText.points;
  return (
    <Slider
      label={label}
      min={0}
      max={steps.length - 1}
      value={valueIndex}
      formatValue={index => format(index === valueIndex ? value : steps[index])}
      onChange={index => onChange(steps[index])}
      onCommit={onCommit}
    />
  );
}
