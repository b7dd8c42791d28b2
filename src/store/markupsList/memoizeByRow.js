/** A row keeps its identity until its markup changes, so what is derived from it is computed once. */
export function memoizeByRow(calculateValue) {
  const valuesByRow = new WeakMap();
  return row => {
    let value = valuesByRow.get(row);
    if (value === undefined) {
      value = calculateValue(row);
      valuesByRow.set(row, value);
    }
    return value;
  };
}
