import {PDFHexString, PDFName, PDFString} from 'pdf-lib';
import {createTextDocument} from './createTextPdf';

function addOutline({catalog, context}, pages) {
  const [root, plans, details, broken] = [0, 1, 2, 3].map(() =>
    context.nextRef(),
  );
  const addItem = (reference, title, entries) =>
    context.assign(
      reference,
      context.obj({Title: PDFHexString.fromText(title), ...entries}),
    );
  addItem(plans, 'Plans', {
    Parent: root,
    Next: broken,
    First: details,
    Last: details,
    Count: 1,
    Dest: [pages[1].ref, 'XYZ', 10, 20, 2],
  });
  addItem(details, 'Détails', {
    Parent: plans,
    A: {S: 'GoTo', D: PDFString.of('details')},
  });
  addItem(broken, 'Broken', {
    Parent: root,
    Prev: plans,
    Dest: PDFString.of('unknown'),
  });
  context.assign(
    root,
    context.obj({Type: 'Outlines', First: plans, Last: broken, Count: 3}),
  );
  catalog.set(PDFName.of('Outlines'), root);
}

/**
 * Resolves three pages labelled, with the text "`prefix` one" to "`prefix` three".
 * Bookmarks: Plans (page 2) > Détails (part of page 3, by name), and Broken. Page 1 links to page 3 by name.
 */
export async function createNavigationDocument(prefix = 'Sheet') {
  const pdfDocument = await createTextDocument(
    ['one', 'two', 'three'].map(word => `${prefix} ${word}`),
  );
  const {catalog, context} = pdfDocument;
  const pages = pdfDocument.getPages();
  const destination = [pages[2].ref, 'FitR', 10, 20, 110, 120];
  catalog.set(
    PDFName.of('Names'),
    context.obj({
      Dests: {Kids: [{Names: [PDFString.of('details'), destination]}]},
    }),
  );
  catalog.set(
    PDFName.of('PageLabels'),
    context.obj({Nums: [0, {S: 'D', P: PDFString.of('A-')}]}),
  );
  addAnnotation(pages[0], {Subtype: 'Link', Dest: PDFString.of('details')});
  addOutline(pdfDocument, pages);
  return pdfDocument;
}

export async function createNavigationPdf(prefix) {
  return (await createNavigationDocument(prefix)).save();
}

export function addAnnotation({node, ref}, entries) {
  const {context} = node;
  node.addAnnot(
    context.register(
      context.obj({Type: 'Annot', Rect: [10, 10, 60, 40], P: ref, ...entries}),
    ),
  );
}
