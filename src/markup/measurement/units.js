export const MILLIMETERS_PER_UNIT = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  ft: 304.8,
  yd: 914.4,
};

export const LENGTH_UNITS = ['mm', 'cm', 'm', 'in', 'ft'];
export const FRACTION_DENOMINATORS = [1, 2, 4, 8, 16, 32];
export const DEFAULT_DENOMINATOR = 8;
export const INCHES_PER_FOOT = 12;

const EXPONENT_SUFFIXES = {1: '', 2: '²', 3: '³'};

export function isImperialUnit(unit) {
  return unit === 'in' || unit === 'ft' || unit === 'yd';
}

/** Returns the units in which a sheet measured in `unit` can show areas; the first is the default. */
export function getAreaUnits(unit) {
  return isImperialUnit(unit) ? ['ft', 'in', 'yd'] : ['m', 'cm', 'mm'];
}

/** Returns the units in which a sheet measured in `unit` can show volumes; the first is the default. */
export function getVolumeUnits(unit) {
  return isImperialUnit(unit) ? ['ft', 'yd'] : ['m', 'cm', 'mm'];
}

/** `dimension` is 1 for a length, 2 for an area and 3 for a volume. */
export function convertUnit(value, sourceUnit, targetUnit, dimension = 1) {
  const factor =
    MILLIMETERS_PER_UNIT[sourceUnit] / MILLIMETERS_PER_UNIT[targetUnit];
  return value * factor ** dimension;
}

export function getUnitSymbol(unit, dimension) {
  return unit + EXPONENT_SUFFIXES[dimension];
}

export function formatDecimal(value, unitSymbol) {
  return `${value.toFixed(2)} ${unitSymbol}`;
}

function formatFraction(numerator, denominator) {
  return numerator % 2 === 0
    ? formatFraction(numerator / 2, denominator / 2)
    : `${numerator}/${denominator}`;
}

/** Rounds once, before splitting into feet and inches, so that 11.99 in carries into the feet. */
export function formatFeetAndInches(inches, denominator = DEFAULT_DENOMINATOR) {
  const stepCount = Math.round(inches * denominator);
  const wholeInches = Math.floor(stepCount / denominator);
  const numerator = stepCount % denominator;
  const feet = Math.floor(wholeInches / INCHES_PER_FOOT);
  const fraction =
    numerator === 0 ? '' : ` ${formatFraction(numerator, denominator)}`;
  return `${feet}'-${wholeInches % INCHES_PER_FOOT}${fraction}"`;
}

/** `length` is in `unit`. `isFractional` selects feet and inches. */
export function formatLength(length, {unit, isFractional, denominator}) {
  return isFractional
    ? formatFeetAndInches(convertUnit(length, unit, 'in'), denominator)
    : formatDecimal(length, unit);
}
