// A matrix is [a, b, c, d, e, f], as in PDF and SVG: x' = ax + cy + e, y' = bx + dy + f.

export const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

/** Returns the matrix that applies `first`, then `second`. */
export function multiplyMatrices(first, second) {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

export function invertMatrix([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint(matrix, x, y) {
  return [
    matrix[0] * x + matrix[2] * y + matrix[4],
    matrix[1] * x + matrix[3] * y + matrix[5],
  ];
}

/** `coordinates` is [x0, y0, x1, y1, ...]. */
export function transformCoordinates(matrix, coordinates) {
  const result = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    result.push(
      matrix[0] * x + matrix[2] * y + matrix[4],
      matrix[1] * x + matrix[3] * y + matrix[5],
    );
  }
  return result;
}

/** Rotates counterclockwise (y up) about the origin, then moves the origin to (x, y). */
export function createRotationMatrix(degrees, x = 0, y = 0) {
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [cosine, sine, -sine, cosine, x, y];
}

/** Returns the factor by which the matrix scales lengths, averaged over both axes. */
export function getMatrixScale([a, b, c, d]) {
  return Math.sqrt(Math.abs(a * d - b * c));
}
