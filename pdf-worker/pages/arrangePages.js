import {PDFName} from 'pdf-lib';
import {applyInheritedAttributes} from './copyPages';
import {erasePages} from './erasePages';
import {readPageLabels, writePageLabels} from './pageLabels';
import {makeDestinationsExplicit, removeBrokenLinks} from './pageReferences';
import {replacePageTree} from './replacePageTree';

/**
 * Makes `entries` the document's pages, and returns their references. Labels, links and bookmarks follow.
 * An entry is `{pageIndex}` for one of its pages or `{reference, label}` for a new one, with an optional `rotation`.
 * Save with `savePdf`, which drops what the other pages leave behind. pdf-lib's `getPages()` is stale afterwards.
 */
export function arrangePages(pdfDocument, entries) {
  const {context} = pdfDocument;
  const pages = pdfDocument.getPages();
  const labels = readPageLabels(pdfDocument);
  makeDestinationsExplicit(pdfDocument);
  pages.forEach(({node}) => applyInheritedAttributes(node, node));

  const references = entries.map(
    entry => entry.reference ?? pages[entry.pageIndex].ref,
  );
  const nodes = references.map(reference => context.lookup(reference));
  entries.forEach(({rotation}, index) => {
    if (rotation !== undefined) {
      nodes[index].set(PDFName.of('Rotate'), context.obj(rotation));
    }
  });
  replacePageTree(pdfDocument, references);
  writePageLabels(
    pdfDocument,
    entries.map(entry => entry.label ?? labels[entry.pageIndex]),
  );
  removeBrokenLinks(pdfDocument, references);

  const keptReferences = new Set(references);
  const erasedPages = pages.filter(page => !keptReferences.has(page.ref));
  if (erasedPages.length > 0) {
    erasePages(pdfDocument, erasedPages, nodes);
  }
  return references;
}
