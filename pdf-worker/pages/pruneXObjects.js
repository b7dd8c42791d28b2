import {
  decodePDFRawStream,
  PDFDict,
  PDFName,
  PDFPageLeaf,
  PDFRawStream,
} from 'pdf-lib';
import {
  getDictionary,
  getElements,
  getEntry,
  getText,
} from '../pdfLib/readObjects';

const DO_OPERATOR = /\/([^\s/<>[\]()%]+)\s*Do\b/g;

/** `dictionary` is a page or a form. */
export function getXObjects(dictionary) {
  const resources =
    dictionary instanceof PDFPageLeaf
      ? dictionary.context.lookup(
          dictionary.getInheritableAttribute(PDFName.Resources),
        )
      : getEntry(dictionary, 'Resources');
  return resources instanceof PDFDict
    ? getDictionary(resources, 'XObject')
    : undefined;
}

function listDrawnNames(streams) {
  const content = streams
    .filter(stream => stream instanceof PDFRawStream)
    .map(stream =>
      new TextDecoder('latin1').decode(decodePDFRawStream(stream).decode()),
    )
    .join('\n');
  return [...content.matchAll(DO_OPERATOR)].map(match => PDFName.of(match[1]));
}

/** Returns the names in `xObjects` that the pages draw, directly or through forms. */
function findDrawnNames(xObjects, pageNodes) {
  const names = new Set(
    pageNodes.flatMap(node => {
      const contents = getEntry(node, 'Contents');
      return listDrawnNames([contents, ...getElements(contents)]);
    }),
  );
  for (const name of names) {
    const xObject = xObjects.lookup(name);
    const isForm = getText(xObject?.dict, 'Subtype') === 'Form';
    if (isForm && (getXObjects(xObject.dict) ?? xObjects) === xObjects) {
      listDrawnNames([xObject]).forEach(nestedName => names.add(nestedName));
    }
  }
  return names;
}

/** Removes from `xObjects` what none of `pageNodes` draws; with `candidates`, only XObjects in that set. */
export function pruneXObjects(xObjects, pageNodes, candidates) {
  const users = pageNodes.filter(node => getXObjects(node) === xObjects);
  const drawnNames = findDrawnNames(xObjects, users);
  for (const [name, xObject] of xObjects.entries()) {
    if (!drawnNames.has(name) && (candidates?.has(xObject) ?? true)) {
      xObjects.delete(name);
    }
  }
}

/**
 * Some producers draw each sheet as a form or an image, and list all of them in every page's resources.
 * Removes those of `erasedNodes` from `keptNodes`, or the erased sheets' content would stay in the file.
 */
export function pruneErasedXObjects(erasedNodes, keptNodes) {
  const erasedDictionaries = new Set(erasedNodes.map(getXObjects));
  const candidates = new Set(
    [...erasedDictionaries].flatMap(xObjects => xObjects?.values() ?? []),
  );
  for (const xObjects of new Set(keptNodes.map(getXObjects))) {
    if (xObjects?.values().some(xObject => candidates.has(xObject))) {
      pruneXObjects(xObjects, keptNodes, candidates);
      // What a kept page draws stays anyway, so a shared logo does not have every sheet decoded.
      xObjects.values().forEach(xObject => candidates.delete(xObject));
    }
  }
}
