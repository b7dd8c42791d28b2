import {exportText} from 'localization/export';

const RANGE_SEPARATOR = /\s*(?:[-–—]|\sto\s)\s*/gi;

/** A sheet's label takes precedence over a page number, as it does on the screen. */
function findPageIndex(pages, text) {
  const labelIndex = pages.findIndex(
    page => page.label.toLowerCase() === text.toLowerCase(),
  );
  if (labelIndex >= 0) {
    return labelIndex;
  }
  return /^\d+$/.test(text) && Number(text) <= pages.length
    ? Number(text) - 1
    : -1;
}

/** Returns the first and last index. Labels such as A-101 contain the separator, so each one is tried. */
function findIndexRange(pages, text) {
  const candidates = [
    [text, text],
    ...Array.from(text.matchAll(RANGE_SEPARATOR), match => [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ]),
  ];
  return candidates
    .map(ends => ends.map(end => findPageIndex(pages, end)))
    .find(indices => !indices.includes(-1))
    ?.sort((first, second) => first - second);
}

/** Parses text such as "1-3, 5, A101". Returns `{pageIds}` in document order, or `{errorText}`. */
export function parsePageRange(text, pages) {
  const parts = text
    .split(/[,;]/)
    .map(part => part.trim())
    .filter(Boolean);
  if (parts.length === 0) {
    return {errorText: exportText.pageRangeEmpty};
  }
  const ranges = parts.map(part => findIndexRange(pages, part));
  const unknownPart = parts[ranges.indexOf(undefined)];
  if (unknownPart) {
    return {errorText: exportText.pageRangeUnknown(unknownPart, pages.length)};
  }
  const isChosen = (page, index) =>
    ranges.some(([first, last]) => index >= first && index <= last);
  return {pageIds: pages.filter(isChosen).map(page => page.id)};
}
