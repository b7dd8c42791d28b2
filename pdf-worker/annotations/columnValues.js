// Bluebeam Revu keeps column definitions in the catalog and matches each annotation's values by array index.
import {PDFArray, PDFBool, PDFDict} from 'pdf-lib';
import {
  decodeText,
  getElements,
  getEntry,
  getText,
} from '../pdfLib/readObjects';
import {getPlainText} from './pdfValues';

export const COLUMNS_KEY = 'BSIAnnotColumns';
export const COLUMN_VALUES_KEY = 'BSIColumnData';
export const COLUMN_ID_KEY = 'KeelmarkId';

const KINDS_BY_SUBTYPE = {Number: 'number', Choice: 'choice'};

function readChoice(item) {
  return decodeText(item instanceof PDFArray ? item.lookup(0) : item);
}

/** Returns `{id, dictionary}` for every array index, deleted columns included. */
export function readColumnEntries(catalog) {
  return getElements(getEntry(catalog, COLUMNS_KEY)).map((item, index) => {
    const dictionary = item instanceof PDFDict ? item : undefined;
    const id = getPlainText(dictionary, COLUMN_ID_KEY) || `imported-${index}`;
    return {id, dictionary};
  });
}

export function isColumnDeleted({dictionary}) {
  return !dictionary || getEntry(dictionary, 'Deleted') === PDFBool.True;
}

export function readColumnDefinition({dictionary}) {
  return {
    name: getPlainText(dictionary, 'Name'),
    kind: KINDS_BY_SUBTYPE[getText(dictionary, 'Subtype')] ?? 'text',
    choices: getElements(getEntry(dictionary, 'Items'))
      .map(readChoice)
      .filter(Boolean),
  };
}

/** Returns the annotation's non-empty values by column id. */
export function readColumnValues(dictionary, columnEntries) {
  const values = getElements(getEntry(dictionary, COLUMN_VALUES_KEY)).map(
    decodeText,
  );
  return Object.fromEntries(
    columnEntries.flatMap((entry, index) =>
      values[index] && !isColumnDeleted(entry)
        ? [[entry.id, values[index]]]
        : [],
    ),
  );
}
