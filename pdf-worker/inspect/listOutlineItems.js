import {getDictionary} from '../pdfLib/readObjects';

/** Returns `[{dictionary, parentIndex}]` for every outline item in reading order. A top-level item has parentIndex -1. */
export function listOutlineItems(pdfDocument) {
  const root = getDictionary(pdfDocument.catalog, 'Outlines');
  const items = [];
  const visited = new Set();
  const pending = [{dictionary: getDictionary(root, 'First'), parentIndex: -1}];
  while (pending.length > 0) {
    const item = pending.pop();
    const {dictionary, parentIndex} = item;
    if (dictionary && !visited.has(dictionary)) {
      visited.add(dictionary);
      pending.push(
        {dictionary: getDictionary(dictionary, 'Next'), parentIndex},
        {
          dictionary: getDictionary(dictionary, 'First'),
          parentIndex: items.length,
        },
      );
      items.push(item);
    }
  }
  return items;
}
