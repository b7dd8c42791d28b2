export function formatMatrix(matrix) {
  return `matrix(${matrix.join(' ')})`;
}
