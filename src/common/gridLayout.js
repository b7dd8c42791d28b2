/** Returns how many columns of at least `minColumnWidth` fit in `width`, and at least one. */
export function calculateColumnCount(width, minColumnWidth, gap) {
  return Math.max(1, Math.floor((width + gap) / (minColumnWidth + gap)));
}

export function calculateColumnWidth(width, columnCount, gap) {
  return (width - gap * (columnCount - 1)) / columnCount;
}
