// User space is the unrotated PDF page, y up. Display space is the rotated page,
// origin top left, y down. Both count PDF units; only measurements apply /UserUnit.
import {getBoundsSize, transformBounds} from './geometry/bounds';
import {invertMatrix, transformPoint} from './geometry/matrix';

export function getDisplaySize(page) {
  const {width, height} = getBoundsSize(page.box);
  return page.rotation % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

/** Returns the matrix from user space to display space. */
export function getDisplayMatrix(page) {
  const [left, bottom, right, top] = page.box;
  switch (page.rotation) {
    case 0:
      return [1, 0, 0, -1, -left, top];
    case 90:
      return [0, 1, 1, 0, -bottom, -left];
    case 180:
      return [-1, 0, 0, 1, right, -bottom];
    case 270:
      return [0, -1, -1, 0, top, right];
    default:
      throw new RangeError(
        `page.rotation ${page.rotation} is not 0, 90, 180 or 270`,
      );
  }
}

/** Returns the matrix from display space to user space. */
export function getUserMatrix(page) {
  return invertMatrix(getDisplayMatrix(page));
}

export function convertToDisplay(page, x, y) {
  return transformPoint(getDisplayMatrix(page), x, y);
}

export function convertToUser(page, x, y) {
  return transformPoint(getUserMatrix(page), x, y);
}

export function convertBoundsToDisplay(page, bounds) {
  return transformBounds(getDisplayMatrix(page), bounds);
}
