import {CUSTOM_FIELD_PREFIX} from 'markup/review';
import {PDFName} from 'pdf-lib';
import {
  COLUMN_ID_KEY,
  COLUMN_VALUES_KEY,
  COLUMNS_KEY,
  isColumnDeleted,
  readColumnEntries,
  readColumnValues,
} from '../annotations/columnValues';
import {createText} from '../annotations/pdfValues';

const SUBTYPES_BY_KIND = {text: 'Text', number: 'Number', choice: 'Choice'};

function createColumnDictionary(context, {targetId, value}, index, stored) {
  if (value.isDeleted) {
    return context.obj({Subtype: 'Text', Deleted: true, DisplayOrder: -1});
  }
  const dictionary = stored?.clone() ?? context.obj({DisplayOrder: index});
  const entries = context.obj({
    [COLUMN_ID_KEY]: createText(targetId),
    Name: createText(value.name),
    Subtype: SUBTYPES_BY_KIND[value.kind],
    Items: value.kind === 'choice' ? value.choices.map(createText) : undefined,
  });
  entries.entries().forEach(([key, entry]) => dictionary.set(key, entry));
  return dictionary;
}

/** Applies `column` changes to the catalog's column list and returns its entries. A stored column keeps its index. */
export function writeColumns(catalog, columnChanges, modifiedObjects) {
  const entries = readColumnEntries(catalog);
  if (columnChanges.length === 0) {
    return entries;
  }
  for (const change of columnChanges) {
    const storedIndex = entries.findIndex(({id}) => id === change.targetId);
    const index = storedIndex >= 0 ? storedIndex : entries.length;
    entries[index] = {
      id: change.targetId,
      dictionary: createColumnDictionary(
        catalog.context,
        change,
        index,
        entries[index]?.dictionary,
      ),
    };
  }
  catalog.set(
    PDFName.of(COLUMNS_KEY),
    catalog.context.obj(entries.map(({dictionary}) => dictionary ?? null)),
  );
  modifiedObjects.add(catalog);
  return entries;
}

/** Returns the changes that set a value in one of the existing columns. */
export function listCustomChanges(changes, columnEntries) {
  return changes.filter(({field}) =>
    columnEntries.some(
      entry =>
        field === CUSTOM_FIELD_PREFIX + entry.id && !isColumnDeleted(entry),
    ),
  );
}

export function writeColumnValues(dictionary, customChanges, columnEntries) {
  const storedValues = readColumnValues(dictionary, columnEntries);
  const values = columnEntries.map(({id}) => {
    const change = customChanges.find(
      ({field}) => field === CUSTOM_FIELD_PREFIX + id,
    );
    return createText(String(change?.value ?? storedValues[id] ?? ''));
  });
  dictionary.set(PDFName.of(COLUMN_VALUES_KEY), dictionary.context.obj(values));
}
