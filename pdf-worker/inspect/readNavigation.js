import {PDFArray, PDFNull} from 'pdf-lib';
import {createId} from 'services/createId';
import {
  getBounds,
  getDictionaries,
  getEntry,
  getText,
} from '../pdfLib/readObjects';
import {createTargetReader, locateDestination} from './destinations';
import {listOutlineItems} from './listOutlineItems';

export function listLinkAnnotations(page) {
  return getDictionaries(page.node, 'Annots').filter(
    annotation => getText(annotation, 'Subtype') === 'Link',
  );
}

/** Revit gives the heading above its sheets a destination with a null page. */
function hasDestination(item) {
  const destination = getEntry(...locateDestination(item));
  const isHeading =
    destination instanceof PDFArray &&
    destination.get(0) === PDFNull &&
    Boolean(getEntry(item, 'First'));
  return Boolean(destination) && !isHeading;
}

function readOutline(pdfDocument, readTarget) {
  const items = listOutlineItems(pdfDocument);
  const ids = items.map(() => createId());
  return items.map(({dictionary, parentIndex}, index) => {
    const target = readTarget(dictionary);
    return {
      id: ids[index],
      parentId: ids[parentIndex] ?? null,
      title: (getText(dictionary, 'Title') ?? '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
      ...target,
      isPageMissing: hasDestination(dictionary) && target.pageId === null,
    };
  });
}

function readPageLinks(page, pageId, readTarget) {
  return listLinkAnnotations(page)
    .map(annotation => {
      const {uri, ...destination} = readTarget(annotation);
      return {
        pageId,
        bounds: getBounds(annotation, 'Rect'),
        destination: destination.pageId ? destination : null,
        uri,
      };
    })
    .filter(link => link.bounds && (link.destination || link.uri));
}

/** Returns the `outline` and `links` of a structure. */
export function readNavigation(pdfDocument, pages) {
  const readTarget = createTargetReader(pdfDocument, pages);
  return {
    outline: readOutline(pdfDocument, readTarget),
    links: pdfDocument
      .getPages()
      .flatMap((page, index) =>
        readPageLinks(page, pages[index].id, readTarget),
      ),
  };
}
