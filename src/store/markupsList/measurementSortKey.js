import {measureMarkup} from 'markup/measurement/measure';
import {parseLength} from 'markup/measurement/parseLength';
import {convertUnit, MILLIMETERS_PER_UNIT} from 'markup/measurement/units';
import {parseNumber} from './parseNumber';

const DIMENSIONS_BY_TYPE = {area: 2, volume: 3};
const UNIT_ALIASES = {sf: 'ft', cy: 'yd'};
const FEET_OR_INCHES = /\d[\d.,/ '-]{0,30}['"]/;
const LABEL_FORMAT = {unit: 'in', decimalSeparator: '.'};
const NUMBER_AND_UNIT = /(\d[\d.,]*)\s*(?:sq |cu )?([a-z]*)/i;

/** Other software stores only the label, such as `18'-11 1/2"` or `4,868.04 mm`. */
function parseLabel(label) {
  const [imperialText] = FEET_OR_INCHES.exec(label) ?? [];
  if (imperialText) {
    const length = parseLength(imperialText, LABEL_FORMAT);
    return length.error ? null : length;
  }
  const [, number = '', unit = ''] = NUMBER_AND_UNIT.exec(label) ?? [];
  const value = parseNumber(number);
  return value === null ? null : {value, unit: UNIT_ALIASES[unit] ?? unit};
}

/** Returns the row's measurement in metres, square metres or cubic metres, or null when it has none. */
export function getMeasurementSortKey({markup, calibration, measurementText}) {
  const quantity = markup.isForeign
    ? measurementText && parseLabel(measurementText)
    : measureMarkup(markup, calibration);
  if (!quantity) {
    return null;
  }
  const unit = quantity.unit.replace(/[²³]/, '');
  return unit in MILLIMETERS_PER_UNIT
    ? convertUnit(
        quantity.value,
        unit,
        'm',
        DIMENSIONS_BY_TYPE[markup.type] ?? 1,
      )
    : quantity.value;
}
