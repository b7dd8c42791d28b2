import {PDFArray, PDFDict, PDFNumber} from 'pdf-lib';
import {calculateBounds} from 'markup/geometry/bounds';
import {
  decodeNumber,
  decodeText,
  getDictionary,
  getEntry,
  getText,
} from '../pdfLib/readObjects';
import {readTreeEntries} from '../pdfLib/readTreeEntries';

// A PDF can also name files, scripts and other apps' schemes, which the app must not open.
const SAFE_URI = /^(https?:\/\/|mailto:|tel:)/i;

function readNamedDestinations(catalog) {
  const dictionary = getDictionary(catalog, 'Dests');
  const tree = getDictionary(getDictionary(catalog, 'Names'), 'Dests');
  const entries = [
    ...(dictionary?.keys() ?? []).map(key => [key, dictionary.lookup(key)]),
    ...readTreeEntries(tree, 'Names'),
  ];
  return new Map(entries.map(([key, value]) => [decodeText(key), value]));
}

/** Returns the dictionary and key that hold the destination of a link or an outline item. */
export function locateDestination(owner) {
  const action = getDictionary(owner, 'A');
  return getText(action, 'S') === 'GoTo' ? [action, 'D'] : [owner, 'Dest'];
}

/** Returns a function that gives the explicit destination array of a link or an outline item, if it has one. */
export function createDestinationResolver(pdfDocument) {
  const namedDestinations = readNamedDestinations(pdfDocument.catalog);
  return owner => {
    const target = getEntry(...locateDestination(owner));
    const value = namedDestinations.get(decodeText(target)) ?? target;
    const array = value instanceof PDFDict ? getEntry(value, 'D') : value;
    return array instanceof PDFArray && array.size() > 0 ? array : undefined;
  };
}

function readDestinationBounds(array) {
  if (array.size() < 6 || decodeText(array.lookup(1)) !== 'FitR') {
    return null;
  }
  const corners = [2, 3, 4, 5].map(index => decodeNumber(array.lookup(index)));
  return corners.includes(undefined) ? null : calculateBounds(corners);
}

/** Returns a function that gives `{pageId, bounds, uri}` for a link or an outline item; each may be null. */
export function createTargetReader(pdfDocument, pages) {
  const resolveDestination = createDestinationResolver(pdfDocument);
  const pageIndexes = new Map(
    pdfDocument.getPages().map((page, index) => [page.ref, index]),
  );
  return owner => {
    const array = resolveDestination(owner);
    const page = array?.get(0);
    const pageIndex =
      page instanceof PDFNumber ? page.asNumber() : pageIndexes.get(page);
    const uri = getText(getDictionary(owner, 'A'), 'URI')?.trim() ?? '';
    return {
      pageId: pages[pageIndex]?.id ?? null,
      bounds: array ? readDestinationBounds(array) : null,
      uri: SAFE_URI.test(uri) ? uri : null,
    };
  };
}
