// A quantity is {value, unit, text}: the unrounded value, its unit symbol and its display text.
// Quantities are never stored; they follow from the geometry and the page's calibration.
import {markupText} from 'localization/markup';
import {
  calculatePolylineLength,
  calculateSignedArea,
  closePolyline,
} from '../geometry/polyline';
import {isSelfIntersecting} from './outline';
import {
  convertUnit,
  formatDecimal,
  formatLength,
  getAreaUnits,
  getUnitSymbol,
  getVolumeUnits,
} from './units';

export const MEASUREMENT_TYPES = [
  'length',
  'polylength',
  'area',
  'perimeter',
  'radius',
  'volume',
];

export function isMeasurementType(type) {
  return MEASUREMENT_TYPES.includes(type);
}

function measureLength(coordinates, calibration) {
  const value = calculatePolylineLength(coordinates) * calibration.realPerPoint;
  return {
    value,
    unit: calibration.unit,
    text: formatLength(value, calibration),
  };
}

function createQuantity(valueInSheetUnit, sheetUnit, displayUnit, dimension) {
  const value = convertUnit(
    valueInSheetUnit,
    sheetUnit,
    displayUnit,
    dimension,
  );
  const unit = getUnitSymbol(displayUnit, dimension);
  return {value, unit, text: formatDecimal(value, unit)};
}

function measureRegion({type, geometry, properties}, calibration) {
  const {
    realPerPoint,
    unit,
    areaUnit = getAreaUnits(unit)[0],
    volumeUnit = getVolumeUnits(unit)[0],
  } = calibration;
  const squareUnits =
    Math.abs(calculateSignedArea(geometry)) * realPerPoint ** 2;
  const area = createQuantity(squareUnits, unit, areaUnit, 2);
  if (type === 'area' || properties.depth === undefined) {
    return {area};
  }
  const depth = convertUnit(properties.depth, properties.depthUnit, unit);
  return {
    volume: createQuantity(squareUnits * depth, unit, volumeUnit, 3),
    area,
  };
}

/**
 * Returns the quantities that apply, out of `length`, `radius`, `perimeter`, `area` and
 * `volume`, and a `problem` ('noScale', 'crossedOutline' or 'noDepth') when the main one is missing.
 */
export function getQuantities(markup, calibration) {
  const {type, geometry} = markup;
  if (!calibration) {
    return {problem: 'noScale'};
  }
  if (type === 'length' || type === 'polylength') {
    return {length: measureLength(geometry, calibration)};
  }
  if (type === 'radius') {
    return {radius: measureLength(geometry, calibration)};
  }
  const perimeter = measureLength(closePolyline(geometry), calibration);
  if (type === 'perimeter') {
    return {perimeter};
  }
  if (isSelfIntersecting(geometry)) {
    return {perimeter, problem: 'crossedOutline'};
  }
  const quantities = {...measureRegion(markup, calibration), perimeter};
  return quantities[type] ? quantities : {...quantities, problem: 'noDepth'};
}

/** Returns the markup's main quantity, or null when it is not a measurement or has no value. */
export function measureMarkup(markup, calibration) {
  if (!isMeasurementType(markup.type)) {
    return null;
  }
  const name = markup.type === 'polylength' ? 'length' : markup.type;
  return getQuantities(markup, calibration)[name] ?? null;
}

/** Returns the measurement's value as text, or the reason that it has none. */
export function formatMeasurement(markup, calibration) {
  return (
    measureMarkup(markup, calibration)?.text ??
    markupText.measurementProblems[getQuantities(markup, calibration).problem]
  );
}

/** A depth is shown as it was entered, not rounded to two decimals. */
export function formatDepth({depth, depthUnit}) {
  return `${Number(depth.toFixed(5))} ${depthUnit}`;
}

/**
 * Sums unrounded values by unit. `getCalibration(pageId)` returns a page's calibration.
 * Returns [{unit, value, count, text}], in the order in which the units first occur.
 */
export function calculateTotals(markups, getCalibration) {
  const totalsByUnit = new Map();
  for (const markup of markups) {
    const calibration = getCalibration(markup.pageId);
    const quantity = markup.isForeign
      ? null
      : measureMarkup(markup, calibration);
    if (quantity) {
      const {unit} = quantity;
      const total = totalsByUnit.get(unit) ?? {value: 0, count: 0, calibration};
      total.value += quantity.value;
      total.count += 1;
      totalsByUnit.set(unit, total);
    }
  }
  return [...totalsByUnit].map(([unit, {value, count, calibration}]) => ({
    unit,
    value,
    count,
    text:
      unit === calibration.unit
        ? formatLength(value, calibration)
        : formatDecimal(value, unit),
  }));
}
