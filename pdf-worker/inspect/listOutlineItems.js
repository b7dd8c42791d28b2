import {PDFDict, PDFName} from 'pdf-lib';
import {getDictionary} from '../pdfLib/readObjects';

/** Returns `[{dictionary, reference, parentIndex}]` in reading order. A top-level item has parentIndex -1. */
export function listOutlineItems({catalog, context}) {
  const getLink = (dictionary, key) => dictionary?.get(PDFName.of(key));
  const root = getDictionary(catalog, 'Outlines');
  const items = [];
  const visited = new Set();
  const pending = [{reference: getLink(root, 'First'), parentIndex: -1}];
  while (pending.length > 0) {
    const {reference, parentIndex} = pending.pop();
    const dictionary = context.lookup(reference);
    if (dictionary instanceof PDFDict && !visited.has(dictionary)) {
      visited.add(dictionary);
      pending.push(
        {reference: getLink(dictionary, 'Next'), parentIndex},
        {reference: getLink(dictionary, 'First'), parentIndex: items.length},
      );
      items.push({dictionary, reference, parentIndex});
    }
  }
  return items;
}
