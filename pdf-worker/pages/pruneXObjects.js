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

/**
 * Some producers give all pages one resource dictionary, and draw each sheet as a form or an image in it.
 * Removes from `xObjects` what none of `pageNodes` draws; otherwise other sheets' content would stay in the file.
 */
export function pruneXObjects(xObjects, pageNodes) {
  const users = pageNodes.filter(node => getXObjects(node) === xObjects);
  if (users.length > 0) {
    const drawnNames = findDrawnNames(xObjects, users);
    xObjects
      .keys()
      .filter(name => !drawnNames.has(name))
      .forEach(name => xObjects.delete(name));
  }
}
