// A length input is a form value {text, format}. `format` is 'ft-in' or a length unit, and
// applies when the text names no unit.
import {z} from 'zod';
import {measureText} from 'localization/measure';
import {getDecimalSeparator, parseLength} from 'markup/measurement/parseLength';
import {
  convertUnit,
  formatFeetAndInches,
  isImperialUnit,
} from 'markup/measurement/units';

const FEET_AND_INCHES = 'ft-in';

// A value is echoed more precisely than it is displayed on the sheet, so that a typing error shows.
const ECHO_DENOMINATOR = 64;
const ECHO_DECIMAL_COUNT = 5;

export const LENGTH_FORMAT_OPTIONS = [
  {value: FEET_AND_INCHES, label: measureText.feetAndInches},
  ...['ft', 'in', 'm', 'cm', 'mm'].map(unit => ({value: unit, label: unit})),
];

export function parseFormat(format) {
  return format === FEET_AND_INCHES
    ? {unit: 'ft', isFractional: true}
    : {unit: format, isFractional: false};
}

export function getFormat({unit, isFractional}) {
  return isFractional ? FEET_AND_INCHES : unit;
}

export function isImperialFormat(format) {
  return isImperialUnit(parseFormat(format).unit);
}

/** Returns {value, unit, isFractional}, or {error}. */
export function parseLengthInput({text, format}) {
  return parseLength(text, parseFormat(format));
}

/** Writes the device's decimal separator, so that the text reads back as the same number. */
export function formatInputNumber(value) {
  return String(Number(value.toFixed(ECHO_DECIMAL_COUNT))).replace(
    '.',
    getDecimalSeparator(),
  );
}

export function formatParsedLength({value, unit, isFractional}) {
  return isFractional
    ? formatFeetAndInches(convertUnit(value, unit, 'in'), ECHO_DENOMINATOR)
    : `${formatInputNumber(value)} ${unit}`;
}

/** A bare number takes the new format. A length that names another unit is converted to it. */
export function changeInputFormat(text, format) {
  const length = parseLengthInput({text, format});
  if (length.error || getFormat(length) === format) {
    return {text, format};
  }
  const {unit, isFractional} = parseFormat(format);
  const value = convertUnit(length.value, length.unit, unit);
  return {
    text: isFractional
      ? formatParsedLength({value, unit, isFractional})
      : formatInputNumber(value),
    format,
  };
}

export const lengthInputSchema = z
  .object({text: z.string(), format: z.string()})
  .superRefine((input, context) => {
    const {error} = parseLengthInput(input);
    if (error) {
      context.addIssue({
        code: 'custom',
        message: measureText.lengthErrors[error],
      });
    }
  });
