import {PDFName, PDFNull, PDFPageLeaf} from 'pdf-lib';
import {createObjectCopier} from '../pdfLib/createObjectCopier';
import {getDictionary, getRawElements, getText} from '../pdfLib/readObjects';

// These lead to the source document's page tree, article threads and structure tree.
const DOCUMENT_LEVEL_KEYS = ['Parent', 'B', 'StructParents'];

/** Sets the attributes that `node` inherits from its page tree on `targetNode`. */
export function applyInheritedAttributes(node, targetNode) {
  for (const name of PDFPageLeaf.InheritableEntries.map(PDFName.of)) {
    const value = node.getInheritableAttribute(name);
    if (value) {
      targetNode.set(name, value);
    }
  }
}

function detachPageNode(node) {
  const detachedNode = node.clone();
  applyInheritedAttributes(node, detachedNode);
  DOCUMENT_LEVEL_KEYS.forEach(key => detachedNode.delete(PDFName.of(key)));
  return detachedNode;
}

function appendElements(dictionary, key, addedElements) {
  const elements = [...getRawElements(dictionary, key), ...addedElements];
  dictionary.set(PDFName.of(key), dictionary.context.obj(elements));
}

/** Returns the layers that the default configuration hides. */
function listHiddenLayers(properties) {
  const configuration = getDictionary(properties, 'D');
  if (getText(configuration, 'BaseState') !== 'OFF') {
    return getRawElements(configuration, 'OFF');
  }
  const visibleLayers = getRawElements(configuration, 'ON');
  return getRawElements(properties, 'OCGs').filter(
    layer => !visibleLayers.includes(layer),
  );
}

/** Without the catalog's /OCProperties, every hidden CAD layer of a copied page would become visible. */
function mergeLayers(pdfDocument, addedProperties) {
  const {catalog} = pdfDocument;
  const properties = getDictionary(catalog, 'OCProperties');
  const configuration = getDictionary(properties, 'D');
  if (!configuration) {
    catalog.set(PDFName.of('OCProperties'), addedProperties);
    return;
  }
  const addedLayers = getRawElements(addedProperties, 'OCGs');
  const hiddenLayers = listHiddenLayers(addedProperties);
  const visibleLayers = addedLayers.filter(
    layer => !hiddenLayers.includes(layer),
  );
  const addedConfiguration = getDictionary(addedProperties, 'D');
  appendElements(properties, 'OCGs', addedLayers);
  appendElements(configuration, 'OFF', hiddenLayers);
  appendElements(configuration, 'ON', visibleLayers);
  for (const key of ['Order', 'AS']) {
    appendElements(configuration, key, getRawElements(addedConfiguration, key));
  }
}

/**
 * Copies pages with their annotations and layers, and returns their references in `targetDocument`, outside its
 * page tree. References to the source's other pages become null. The source is not modified.
 */
export function copyPages(sourceDocument, pageIndexes, targetDocument) {
  const {context} = targetDocument;
  const sourcePages = sourceDocument.getPages();
  const copiedPages = pageIndexes.map(index => sourcePages[index]);
  const references = copiedPages.map(() => context.nextRef());
  const copyObject = createObjectCopier(sourceDocument.context, context, [
    [sourceDocument.context.trailerInfo.Root, PDFNull],
    ...sourcePages.map(page => [page.ref, PDFNull]),
    ...copiedPages.map((page, index) => [page.ref, references[index]]),
  ]);

  copiedPages.forEach((page, index) => {
    const entries = copyObject(detachPageNode(page.node)).asMap();
    context.assign(
      references[index],
      PDFPageLeaf.fromMapWithContext(entries, context),
    );
  });
  const layerProperties = getDictionary(sourceDocument.catalog, 'OCProperties');
  if (layerProperties) {
    mergeLayers(targetDocument, copyObject(layerProperties));
  }
  return references;
}
