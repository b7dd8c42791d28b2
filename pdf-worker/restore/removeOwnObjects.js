import {PDFName} from 'pdf-lib';
import {listPageAnnotations} from '../annotations/annotationThreads';
import {hasPrivateData, removePrivateData} from '../annotations/privateData';
import {
  getDictionaries,
  getDictionary,
  getRawElements,
} from '../pdfLib/readObjects';

/** Returns the catalog and every annotation and viewport that carries Keelmark's private data. */
export function listOwnDictionaries(pdfDocument) {
  const pageDictionaries = pdfDocument
    .getPages()
    .flatMap(({node}) => [
      ...getDictionaries(node, 'Annots'),
      ...getDictionaries(node, 'VP'),
    ]);
  return [pdfDocument.catalog, ...pageDictionaries].filter(hasPrivateData);
}

/** Another program's reply or state can refer to one of ours; it then refers to that one's parent. */
function reattachToThread(dictionary, removedDictionaries) {
  const visited = new Set();
  let parent = getDictionary(dictionary, 'IRT');
  while (removedDictionaries.has(parent) && !visited.has(parent)) {
    visited.add(parent);
    const parentRef = parent.get(PDFName.of('IRT'));
    if (parentRef) {
      dictionary.set(PDFName.of('IRT'), parentRef);
    } else {
      dictionary.delete(PDFName.of('IRT'));
    }
    parent = getDictionary(dictionary, 'IRT');
  }
  return visited.size > 0;
}

function removeElements(pageNode, key, isRemoved) {
  const {context} = pageNode;
  const elements = getRawElements(pageNode, key);
  const keptElements = elements.filter(
    element => !isRemoved(context.lookup(element)),
  );
  if (keptElements.length < elements.length) {
    pageNode.set(PDFName.of(key), context.obj(keptElements));
  }
  return keptElements.length < elements.length;
}

/** Removes `removedDictionaries`, their popups and all private data. Returns the set of modified objects. */
export function removeOwnObjects(pdfDocument, removedDictionaries) {
  const modifiedObjects = new Set(
    listOwnDictionaries(pdfDocument).filter(
      dictionary => !removedDictionaries.has(dictionary),
    ),
  );
  modifiedObjects.forEach(removePrivateData);

  for (const {node} of pdfDocument.getPages()) {
    const annotations = getDictionaries(node, 'Annots');
    const popups = new Set(
      annotations.filter(annotation =>
        removedDictionaries.has(getDictionary(annotation, 'Parent')),
      ),
    );
    const isRemoved = element =>
      removedDictionaries.has(element) || popups.has(element);
    for (const key of ['Annots', 'VP']) {
      if (removeElements(node, key, isRemoved)) {
        modifiedObjects.add(node);
      }
    }
    for (const {dictionary} of listPageAnnotations(node)) {
      if (reattachToThread(dictionary, removedDictionaries)) {
        modifiedObjects.add(dictionary);
      }
    }
  }
  // A structure tree or an action may still refer to a removed annotation and keep it in the file.
  removedDictionaries.forEach(dictionary =>
    dictionary.keys().forEach(key => dictionary.delete(key)),
  );
  return modifiedObjects;
}
