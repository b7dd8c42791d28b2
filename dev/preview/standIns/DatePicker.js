import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {colors, radii, sizes, spacing, typography} from 'theme';

export default function DatePicker({value, onChange, label}) {
  function handleChange({target}) {
    if (target.value) {
      onChange(parseISO(target.value));
    }
  }

  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={format(value, 'yyyy-MM-dd')}
      onChange={handleChange}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.field,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
