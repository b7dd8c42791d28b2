import {getDisplaySize} from '../pageSpace';
import {getPaperInchesPerPoint} from './calibration';
import {convertUnit} from './units';

// Inches. US sheet sizes are multiples of half an inch; ISO sizes are not.
const HALF_INCH_TOLERANCE = 0.02;

/** Returns the printed size as {width, height, unit}, in 'in' for a US size and otherwise in 'mm'. */
export function getPaperSize(page) {
  const {width, height} = getDisplaySize(page);
  const inches = [width, height].map(
    length => length * getPaperInchesPerPoint(page),
  );
  const halfInches = inches.map(length => Math.round(length * 2) / 2);
  const isImperial = inches.every(
    (length, index) =>
      Math.abs(length - halfInches[index]) < HALF_INCH_TOLERANCE,
  );
  const [paperWidth, paperHeight] = isImperial
    ? halfInches
    : inches.map(length => Math.round(convertUnit(length, 'in', 'mm')));
  return {
    width: paperWidth,
    height: paperHeight,
    unit: isImperial ? 'in' : 'mm',
  };
}

export function isSamePaperSize(firstPage, secondPage) {
  const [first, second] = [firstPage, secondPage].map(getPaperSize);
  return (
    Math.max(first.width, first.height) ===
      Math.max(second.width, second.height) &&
    Math.min(first.width, first.height) ===
      Math.min(second.width, second.height)
  );
}
