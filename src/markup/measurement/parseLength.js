import {
  convertUnit,
  INCHES_PER_FOOT,
  isImperialUnit,
  LENGTH_UNITS,
} from './units';

// Real use stays far below this: 100 km.
const MAX_MILLIMETERS = 1e8;
const MAX_INPUT_LENGTH = 60;

const UNIT_PATTERNS = {
  mm: 'mm|millimet(?:er|re)s?',
  cm: 'cm|centimet(?:er|re)s?',
  m: 'm|met(?:er|re)s?',
  in: '"|in\\.?|inch(?:es)?',
  ft: "'|ft\\.?|foot|feet",
};

const NUMBER = '(\\d+(?: | ?- ?)\\d+/\\d+|\\d+/\\d+|[\\d.,]+)';
const INCHES = `${NUMBER} ?(?:${UNIT_PATTERNS.in})?`;
const BARE_NUMBER = new RegExp(`^${NUMBER}$`);
const FEET_AND_INCHES = new RegExp(
  `^${NUMBER} ?(?:${UNIT_PATTERNS.ft})[ ,-]*${INCHES}$`,
);
const UNMARKED_FEET_AND_INCHES = new RegExp(`^(\\d+)(?: | ?- ?)${INCHES}$`);
const NUMBER_WITH_UNIT = Object.entries(UNIT_PATTERNS).map(
  ([unit, pattern]) => [unit, new RegExp(`^${NUMBER} ?(?:${pattern})$`)],
);

function normalizeText(text) {
  return (
    text
      // Copied text can carry invisible direction marks.
      .replace(/\p{Cf}/gu, '')
      .replace(/[’‘′‚´`]/g, "'")
      .replace(/[”“″„]|''/g, '"')
      .replace(/[‐‑–—−]/g, '-')
      // NFKC alone would join "6½" or "6¹⁄₂" into "61⁄2".
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/]/g, ' $&')
      .normalize('NFKC')
      .replace(/ ?[⁄/] ?/g, '/')
      .replace(/\s+/g, ' ')
      .replace(/(\d) (?=\d{3}(?![\d/]))/g, '$1')
      .trim()
      .toLowerCase()
  );
}

function parseDecimal(text, decimalSeparator) {
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  const isLocaleGrouped =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && text.includes(groupSeparator);
  if (isLocaleGrouped) {
    return Number(text.replace(groupSeparator, ''));
  }
  if (/^\d*[.,]?\d*$/.test(text)) {
    return Number(text.replace(',', '.'));
  }
  if (/^\d{1,3}(,\d{3})+(\.\d+)?$/.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  if (/^\d{1,3}(\.\d{3})+(,\d+)?$/.test(text)) {
    return Number(text.replace(/\./g, '').replace(',', '.'));
  }
  return NaN;
}

function parseNumber(text, decimalSeparator) {
  const fraction = text.match(/^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/);
  if (!fraction) {
    return parseDecimal(text, decimalSeparator);
  }
  const [, whole = 0, numerator, denominator] = fraction;
  return Number(whole) + numerator / denominator;
}

function matchLength(text, {unit, isFractional, decimalSeparator}) {
  const parse = number => parseNumber(number, decimalSeparator);
  if (BARE_NUMBER.test(text)) {
    return {value: parse(text), unit, isFractional};
  }
  for (const [typedUnit, pattern] of NUMBER_WITH_UNIT) {
    const match = text.match(pattern);
    if (match) {
      const value = parse(match[1]);
      const isFeetAndInches =
        text.endsWith("'") || (isFractional && isImperialUnit(typedUnit));
      return isFeetAndInches
        ? {
            value: convertUnit(value, typedUnit, 'ft'),
            unit: 'ft',
            isFractional: true,
          }
        : {value, unit: typedUnit, isFractional: false};
    }
  }
  const match =
    text.match(FEET_AND_INCHES) ??
    (isFractional ? text.match(UNMARKED_FEET_AND_INCHES) : null);
  if (!match) {
    return {error: 'unreadable'};
  }
  const inches = parse(match[2]);
  return inches >= INCHES_PER_FOOT
    ? {error: 'tooManyInches'}
    : {
        value: parse(match[1]) + inches / INCHES_PER_FOOT,
        unit: 'ft',
        isFractional: true,
      };
}

export function getDecimalSeparator(locale) {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/**
 * Reads a length as people type it. A bare number is in `unit`. Returns
 * {value, unit, isFractional} in the typed unit (feet, for feet and inches), or {error} with one of
 * 'empty', 'notPositive', 'unreadable', 'tooManyInches' and 'tooLarge'.
 */
export function parseLength(
  input,
  {unit, isFractional = false, decimalSeparator = getDecimalSeparator()},
) {
  const text = normalizeText(input);
  if (text === '') {
    return {error: 'empty'};
  }
  if (text.length > MAX_INPUT_LENGTH) {
    return {error: 'unreadable'};
  }
  if (/^- ?[\d.,]/.test(text)) {
    return {error: 'notPositive'};
  }
  const length = matchLength(text, {unit, isFractional, decimalSeparator});
  if (length.error) {
    return length;
  }
  if (!Number.isFinite(length.value)) {
    return {error: 'unreadable'};
  }
  if (length.value === 0) {
    return {error: 'notPositive'};
  }
  return convertUnit(length.value, length.unit, 'mm') > MAX_MILLIMETERS
    ? {error: 'tooLarge'}
    : length;
}

/** Returns the length unit that `name` spells, such as 'ft' for "feet", or undefined. */
export function findUnitByName(name) {
  const text = normalizeText(name);
  return LENGTH_UNITS.find(unit =>
    new RegExp(`^(?:${UNIT_PATTERNS[unit]})$`).test(text),
  );
}
