import {multiplyMatrices} from 'markup/geometry/matrix';
import {getDisplayMatrix} from 'markup/pageSpace';

/** Returns the matrix from user space to the screen at the camera's settled transform. */
export function getScreenMatrix({page, transform: {scale, offsetX, offsetY}}) {
  const displayToScreen = [scale, 0, 0, scale, offsetX, offsetY];
  return multiplyMatrices(getDisplayMatrix(page), displayToScreen);
}

/** Returns the intersection, grown to multiples of `gridSize`, or null when it is empty. */
export function clipBounds(bounds, limits, gridSize = 1) {
  const roundDown = value => Math.floor(value / gridSize) * gridSize;
  const roundUp = value => Math.ceil(value / gridSize) * gridSize;
  const minX = Math.max(roundDown(bounds[0]), limits[0]);
  const minY = Math.max(roundDown(bounds[1]), limits[1]);
  const maxX = Math.min(roundUp(bounds[2]), limits[2]);
  const maxY = Math.min(roundUp(bounds[3]), limits[3]);
  return minX < maxX && minY < maxY ? [minX, minY, maxX, maxY] : null;
}

export function getViewBounds({width, height}) {
  return [0, 0, Math.ceil(width), Math.ceil(height)];
}

export function formatPolygon(coordinates) {
  return `M${coordinates.slice(0, 2).join(' ')}L${coordinates.slice(2).join(' ')}Z`;
}

export function formatCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
