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

function readOutline(pdfDocument, readTarget) {
  const items = listOutlineItems(pdfDocument);
  const ids = items.map(() => createId());
  return items.map(({dictionary, parentIndex}, index) => {
    const target = readTarget(dictionary);
    const hasDestination = Boolean(getEntry(...locateDestination(dictionary)));
    return {
      id: ids[index],
      parentId: ids[parentIndex] ?? null,
      title: (getText(dictionary, 'Title') ?? '').replace(/\s+/g, ' ').trim(),
      ...target,
      isPageMissing: hasDestination && target.pageId === null,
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
