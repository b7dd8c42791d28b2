import {PDFName, PDFNumber} from 'pdf-lib';
import {
  createDestinationResolver,
  locateDestination,
} from '../inspect/destinations';
import {listOutlineItems} from '../inspect/listOutlineItems';
import {listLinkAnnotations} from '../inspect/readNavigation';
import {getRawElements} from '../pdfLib/readObjects';

/** Makes links and bookmarks refer to page objects, not to names or page numbers, so that they follow their pages. */
export function makeDestinationsExplicit(pdfDocument) {
  const pages = pdfDocument.getPages();
  const resolveDestination = createDestinationResolver(pdfDocument);
  const owners = [
    ...pages.flatMap(listLinkAnnotations),
    ...listOutlineItems(pdfDocument).map(item => item.dictionary),
  ];
  for (const owner of owners) {
    const array = resolveDestination(owner);
    if (array) {
      const page = array.get(0);
      if (page instanceof PDFNumber && pages[page.asNumber()]) {
        array.set(0, pages[page.asNumber()].ref);
      }
      const [dictionary, key] = locateDestination(owner);
      dictionary.set(PDFName.of(key), array);
    }
  }
}

/** Removes the links on `pageReferences` that lead to any other page. */
export function removeBrokenLinks(pdfDocument, pageReferences) {
  const {context} = pdfDocument;
  const resolveDestination = createDestinationResolver(pdfDocument);
  const keptReferences = new Set(pageReferences);
  for (const node of pageReferences.map(reference =>
    context.lookup(reference),
  )) {
    const brokenLinks = new Set(
      listLinkAnnotations({node}).filter(link => {
        const array = resolveDestination(link);
        return array && !keptReferences.has(array.get(0));
      }),
    );
    if (brokenLinks.size > 0) {
      const annotations = getRawElements(node, 'Annots').filter(
        element => !brokenLinks.has(context.lookup(element)),
      );
      node.set(PDFName.of('Annots'), context.obj(annotations));
    }
  }
}
