import {PDFDict, PDFName, PDFNull, PDFRef} from 'pdf-lib';
import {getDictionary, getRawElements} from '../pdfLib/readObjects';
import {pruneErasedXObjects} from './pruneXObjects';

/** Structure elements can repeat a page's text as alternate descriptions. */
function listStructureElements(context, pageReferences) {
  return context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object instanceof PDFDict &&
        pageReferences.has(object.get(PDFName.of('Pg'))),
    )
    .map(([reference]) => reference);
}

/** Returns the fields that keep a widget. A field without one would still hold its value. */
function filterFields(context, fields, erasedReferences, visited = new Set()) {
  return fields.filter(reference => {
    const field = context.lookup(reference);
    if (
      erasedReferences.has(reference) ||
      !(field instanceof PDFDict) ||
      visited.has(field)
    ) {
      return false;
    }
    visited.add(field);
    const children = getRawElements(field, 'Kids');
    if (children.length === 0) {
      return true;
    }
    const keptChildren = filterFields(
      context,
      children,
      erasedReferences,
      visited,
    );
    field.set(PDFName.of('Kids'), context.obj(keptChildren));
    return keptChildren.length > 0;
  });
}

/**
 * Makes the content of `erasedPages` unreachable, whatever still refers to them.
 * Their objects become null and are not deleted: a later update could give a dangling number to a new object.
 */
export function erasePages({catalog, context}, erasedPages, keptNodes) {
  const pageReferences = new Set(erasedPages.map(page => page.ref));
  const listAnnotations = node => getRawElements(node, 'Annots');
  const keptAnnotations = new Set(keptNodes.flatMap(listAnnotations));
  const erasedReferences = new Set([
    ...pageReferences,
    ...listStructureElements(context, pageReferences),
    ...erasedPages
      .flatMap(page => listAnnotations(page.node))
      .filter(
        element => element instanceof PDFRef && !keptAnnotations.has(element),
      ),
  ]);

  const form = getDictionary(catalog, 'AcroForm');
  form?.set(
    PDFName.of('Fields'),
    context.obj(
      filterFields(context, getRawElements(form, 'Fields'), erasedReferences),
    ),
  );
  pruneErasedXObjects(
    erasedPages.map(page => page.node),
    keptNodes,
  );
  erasedReferences.forEach(reference => context.assign(reference, PDFNull));
}
