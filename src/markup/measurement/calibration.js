// A calibration is a page's scale and display units. `realPerPoint` is the real length, in
// `unit`, of one user space unit, so it already includes the page's /UserUnit.
import {z} from 'zod';
import {SCALE_PRESETS} from './scalePresets';
import {
  convertUnit,
  DEFAULT_DENOMINATOR,
  FRACTION_DENOMINATORS,
  getAreaUnits,
  getVolumeUnits,
  INCHES_PER_FOOT,
  isImperialUnit,
  LENGTH_UNITS,
  MILLIMETERS_PER_UNIT,
} from './units';

const POINTS_PER_INCH = 72;
// A scale this close to a preset is shown with the preset's name.
const PRESET_TOLERANCE = 0.0005;

const powerUnitSchema = z.enum(Object.keys(MILLIMETERS_PER_UNIT));

export const calibrationSchema = z.object({
  realPerPoint: z.number().positive(),
  unit: z.enum(LENGTH_UNITS),
  isFractional: z.boolean(),
  denominator: z.literal(FRACTION_DENOMINATORS),
  areaUnit: powerUnitSchema,
  volumeUnit: powerUnitSchema,
  label: z.string().max(60),
});

export function getPaperInchesPerPoint(page) {
  return (page.userUnit ?? 1) / POINTS_PER_INCH;
}

/** Returns real length divided by paper length. */
export function calculateRatio({realPerPoint, unit}, page) {
  return convertUnit(realPerPoint, unit, 'in') / getPaperInchesPerPoint(page);
}

export function findPreset(ratio, unit) {
  const {architectural, engineering, metric} = SCALE_PRESETS;
  const presets = isImperialUnit(unit)
    ? [...architectural, ...engineering]
    : metric;
  return presets.find(
    preset => Math.abs(ratio / preset.ratio - 1) < PRESET_TOLERANCE,
  );
}

function formatRatio(ratio, unit) {
  const round = value => Number(value.toPrecision(4));
  if (ratio < 1) {
    return `${round(1 / ratio)}:1`;
  }
  return isImperialUnit(unit)
    ? `1" = ${round(ratio / INCHES_PER_FOOT)}'`
    : `1:${round(ratio)}`;
}

/** Takes a preset, or any `ratio` with a display `unit`. */
export function createRatioCalibration(
  {ratio, unit, isFractional = false, label},
  page,
) {
  return {
    realPerPoint: convertUnit(ratio * getPaperInchesPerPoint(page), 'in', unit),
    unit,
    isFractional,
    denominator: DEFAULT_DENOMINATOR,
    areaUnit: getAreaUnits(unit)[0],
    volumeUnit: getVolumeUnits(unit)[0],
    label: label ?? findPreset(ratio, unit)?.label ?? formatRatio(ratio, unit),
  };
}

/** Takes a line of `lengthPoints` user space units whose real length is `realLength` in `unit`. */
export function createLineCalibration(
  {lengthPoints, realLength, unit, isFractional},
  page,
) {
  if (!(lengthPoints > 0 && realLength > 0)) {
    throw new RangeError(
      `lengthPoints ${lengthPoints} and realLength ${realLength} must be positive`,
    );
  }
  const realPerPoint = realLength / lengthPoints;
  const ratio = calculateRatio({realPerPoint, unit}, page);
  return {
    ...createRatioCalibration({ratio, unit, isFractional}, page),
    realPerPoint,
  };
}

/** Returns the same paper scale and units for a page whose /UserUnit may differ. */
export function transferCalibration(calibration, sourcePage, targetPage) {
  const factor =
    getPaperInchesPerPoint(targetPage) / getPaperInchesPerPoint(sourcePage);
  return {...calibration, realPerPoint: calibration.realPerPoint * factor};
}

/** Changes the length unit and keeps the scale. Area and volume follow into the other system. */
export function changeLengthUnit(calibration, {unit, isFractional}) {
  const isSameSystem =
    isImperialUnit(unit) === isImperialUnit(calibration.unit);
  return {
    ...calibration,
    realPerPoint: convertUnit(calibration.realPerPoint, calibration.unit, unit),
    unit,
    isFractional,
    areaUnit: isSameSystem ? calibration.areaUnit : getAreaUnits(unit)[0],
    volumeUnit: isSameSystem ? calibration.volumeUnit : getVolumeUnits(unit)[0],
  };
}

/** Gives a new scale the display units of the one that it replaces, when both are metric or both imperial. */
export function inheritDisplayUnits(calibration, previous) {
  if (
    !previous ||
    isImperialUnit(previous.unit) !== isImperialUnit(calibration.unit)
  ) {
    return calibration;
  }
  const {realPerPoint, label} = changeLengthUnit(calibration, previous);
  return {...previous, realPerPoint, label};
}

/** As inheritDisplayUnits, but lengths stay in the unit in which the new scale was typed. */
export function inheritOtherUnits(calibration, previous) {
  return changeLengthUnit(
    inheritDisplayUnits(calibration, previous),
    calibration,
  );
}
