import {PDFDict, PDFHexString, PDFName} from 'pdf-lib';
import {
  decodeNumber,
  getDictionary,
  getNumber,
  getText,
} from '../pdfLib/readObjects';
import {readTreeEntries} from '../pdfLib/readTreeEntries';

/** Returns `{style, prefix, number}` for each page, or null for a page that is labelled with its position. */
export function readPageLabels(pdfDocument) {
  const tree = getDictionary(pdfDocument.catalog, 'PageLabels');
  const ranges = readTreeEntries(tree, 'Nums')
    .filter(([, range]) => range instanceof PDFDict)
    .map(([key, range]) => ({startIndex: decodeNumber(key), range}))
    .sort((first, second) => second.startIndex - first.startIndex);

  return pdfDocument.getPages().map((_, pageIndex) => {
    const entry = ranges.find(({startIndex}) => startIndex <= pageIndex);
    if (!entry) {
      return null;
    }
    const style = getText(entry.range, 'S');
    const prefix = getText(entry.range, 'P');
    const number =
      (getNumber(entry.range, 'St') ?? 1) + pageIndex - entry.startIndex;
    const isPosition = style === 'D' && !prefix && number === pageIndex + 1;
    return isPosition ? null : {style, prefix, number};
  });
}

/** /PageLabels is keyed by page index, so it must be rewritten for labels to follow their pages. */
export function writePageLabels({catalog, context}, labels) {
  if (labels.every(label => !label)) {
    catalog.delete(PDFName.of('PageLabels'));
    return;
  }
  const Nums = labels.flatMap((label, pageIndex) => {
    const {style, prefix, number} = label ?? {
      style: 'D',
      number: pageIndex + 1,
    };
    const P = prefix ? PDFHexString.fromText(prefix) : undefined;
    return [pageIndex, {S: style, P, St: number}];
  });
  catalog.set(PDFName.of('PageLabels'), context.obj({Nums}));
}
