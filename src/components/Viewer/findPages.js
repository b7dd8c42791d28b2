/** Sheet numbers are typed as "a101", "A-101" or "A1.01". */
function normalizeLabel(text) {
  return text.toLowerCase().replace(/[\s._-]/g, '');
}

/** Returns the indexes of the matching pages: an exact label first, then the page number, then partial labels. */
export function findPageIndexes(pages, query) {
  const normalizedQuery = normalizeLabel(query);
  const labels = pages.map(page => normalizeLabel(page.label));
  const findIndexes = isMatch =>
    labels.flatMap((label, index) => (isMatch(label, index) ? [index] : []));
  return [
    ...new Set([
      ...findIndexes(label => label === normalizedQuery),
      ...findIndexes((label, index) => String(index + 1) === normalizedQuery),
      ...findIndexes(label => label.includes(normalizedQuery)),
    ]),
  ];
}
