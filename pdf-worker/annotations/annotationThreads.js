import {PDFDict, PDFRef} from 'pdf-lib';
import {
  getDictionary,
  getEntry,
  getRawElements,
  getText,
} from '../pdfLib/readObjects';
import {getPlainText} from './pdfValues';

const NON_MARKUP_SUBTYPES = new Set([
  'Link',
  'Popup',
  'PrinterMark',
  'TrapNet',
  'Watermark',
  'Widget',
]);
export const SHX_TEXT_AUTHOR = 'AutoCAD SHX Text';

function isMarkupAnnotation(dictionary) {
  const subtype = getText(dictionary, 'Subtype');
  return (
    subtype !== undefined &&
    !NON_MARKUP_SUBTYPES.has(subtype) &&
    getPlainText(dictionary, 'T') !== SHX_TEXT_AUTHOR
  );
}

/** Returns `{dictionary, ref}` for each dictionary in the page's /Annots; a direct one has no `ref`. */
export function listPageAnnotations(pageNode) {
  return getRawElements(pageNode, 'Annots')
    .map(item => ({
      dictionary: pageNode.context.lookup(item),
      ref: item instanceof PDFRef ? item : undefined,
    }))
    .filter(({dictionary}) => dictionary instanceof PDFDict);
}

/** Follows /IRT. An annotation whose parent is missing, or whose chain is cyclic, is its own root. */
function findRoot(dictionary, pageDictionaries) {
  const visited = new Set([dictionary]);
  let current = dictionary;
  for (;;) {
    const parent = getDictionary(current, 'IRT');
    if (!pageDictionaries.has(parent)) {
      return current;
    }
    if (visited.has(parent)) {
      return dictionary;
    }
    visited.add(parent);
    current = parent;
  }
}

function getThreadRole(dictionary) {
  if (getText(dictionary, 'RT') === 'Group') {
    return 'members';
  }
  return getEntry(dictionary, 'State') ? 'states' : 'replies';
}

/**
 * Returns one `{root, ref, members, replies, states}` per Markups List row, in /Annots order.
 * `root` and the items of the three lists are annotation dictionaries.
 */
export function readPageThreads(pageNode) {
  const refsByDictionary = new Map(
    listPageAnnotations(pageNode)
      .filter(({dictionary}) => isMarkupAnnotation(dictionary))
      .map(({dictionary, ref}) => [dictionary, ref]),
  );
  const threadsByRoot = new Map();
  const children = [];
  for (const [dictionary, ref] of refsByDictionary) {
    const root = findRoot(dictionary, refsByDictionary);
    if (root === dictionary) {
      threadsByRoot.set(root, {
        root,
        ref,
        members: [],
        replies: [],
        states: [],
      });
    } else {
      children.push({root, dictionary});
    }
  }
  for (const {root, dictionary} of children) {
    threadsByRoot.get(root)[getThreadRole(dictionary)].push(dictionary);
  }
  return [...threadsByRoot.values()];
}

/**
 * /NM is optional and not unique, and a full save renumbers objects, so the id is the
 * annotation's index among the threads of its page in the stored PDF.
 */
export function getForeignAnnotationId(pageId, threadIndex) {
  return `${pageId}-${threadIndex}`;
}

/** Returns the stored PDF's threads with their `id`, `pageId` and `pageIndex`. */
export function readForeignThreads(pdfDocument, pages) {
  return pdfDocument.getPages().flatMap((pdfPage, pageIndex) => {
    const pageId = pages[pageIndex].id;
    return readPageThreads(pdfPage.node).map((thread, threadIndex) => ({
      ...thread,
      id: getForeignAnnotationId(pageId, threadIndex),
      pageId,
      pageIndex,
    }));
  });
}
