// A PDF can declare the scale of regions of a page in /VP; `page.viewports` lists them.
import {isPointInBounds} from '../geometry/bounds';
import {
  calculateRatio,
  createRatioCalibration,
  findPreset,
} from './calibration';
import {findUnitByName} from './parseLength';
import {isImperialUnit} from './units';

// AutoCAD does not store its drawing unit. These are the ones in use.
const DRAWING_UNITS = ['mm', 'in', 'm', 'ft'];
const PAPER_UNITS = ['mm', 'in'];
const SAME_SCALE_TOLERANCE = 0.005;

function isSameRatio(first, second) {
  return Math.abs(first / second - 1) < SAME_SCALE_TOLERANCE;
}

function createScale({realPerPoint}, unit, page) {
  const ratio = calculateRatio({realPerPoint, unit}, page);
  const preset = findPreset(ratio, unit);
  const isImperial = isImperialUnit(unit);
  return {
    ratio,
    isPreset: preset !== undefined,
    calibration: createRatioCalibration(
      preset ?? {
        ratio,
        unit: isImperial ? 'ft' : 'm',
        isFractional: isImperial,
      },
      page,
    ),
  };
}

/** Returns one scale when the viewport names its unit, and otherwise one per plausible unit. */
function listViewportScales(viewport, page) {
  const unit = findUnitByName(viewport.unitLabel);
  if (unit) {
    return [{...createScale(viewport, unit, page), assumedUnit: null}];
  }
  const isPaperSpace = PAPER_UNITS.some(paperUnit =>
    isSameRatio(createScale(viewport, paperUnit, page).ratio, 1),
  );
  if (isPaperSpace || viewport.unitLabel !== '') {
    return [];
  }
  const scales = DRAWING_UNITS.map(assumedUnit => ({
    ...createScale(viewport, assumedUnit, page),
    assumedUnit,
  }));
  const presetScales = scales.filter(scale => scale.isPreset);
  return presetScales.length > 0 ? presetScales : scales;
}

/** Returns {scales: [{calibration, assumedUnit}], hasSeveral}, without repeats. */
export function listEmbeddedScales(page) {
  const scaleLists = page.viewports
    .map(viewport => listViewportScales(viewport, page))
    .filter(scales => scales.length > 0);
  const distinctLists = [
    ...new Map(
      scaleLists.map(scales => [scales[0].calibration.label, scales]),
    ).values(),
  ];
  return {scales: distinctLists.flat(), hasSeveral: distinctLists.length > 1};
}

/** Returns the label of the scale that the PDF declares at (x, y), when `calibration` differs from it. */
export function findConflictingScale(page, [x, y], calibration) {
  const viewport = page.viewports
    .filter(({bounds}) => isPointInBounds(bounds, x, y))
    .pop();
  const scales = viewport ? listViewportScales(viewport, page) : [];
  const ratio = calculateRatio(calibration, page);
  return scales.length === 1 && !isSameRatio(scales[0].ratio, ratio)
    ? scales[0].calibration.label
    : null;
}
