import {PDFHexString, PDFName, PDFNull, PDFRef} from 'pdf-lib';
import {listOutlineItems} from '../inspect/listOutlineItems';
import {getNumber} from '../pdfLib/readObjects';

const TREE_KEYS = ['Parent', 'Prev', 'Next', 'First', 'Last', 'Count'];

function createTarget({pageIndex, bounds, uri, isPageMissing}, pageReferences) {
  if (uri) {
    const hex = Array.from(new TextEncoder().encode(uri), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
    return {A: {S: 'URI', URI: PDFHexString.of(hex)}};
  }
  const view = bounds ? ['FitR', ...bounds] : ['Fit'];
  const page = isPageMissing ? PDFNull : pageReferences[pageIndex];
  return page ? {Dest: [page, ...view]} : {};
}

function createNode(context, entry, sourceItem, pageReferences) {
  const dictionary =
    sourceItem?.dictionary ?? context.obj(createTarget(entry, pageReferences));
  const node = {
    dictionary,
    reference:
      sourceItem?.reference instanceof PDFRef
        ? sourceItem.reference
        : context.register(dictionary),
    originalText: dictionary.toString(),
    isOpen: !(getNumber(dictionary, 'Count') < 0),
    children: [],
    visibleCount: 0,
  };
  if (entry.title !== undefined) {
    dictionary.set(PDFName.of('Title'), PDFHexString.fromText(entry.title));
  }
  return node;
}

function setTreeEntries({dictionary}, entries) {
  for (const key of TREE_KEYS.filter(name => name in entries)) {
    if (entries[key]) {
      dictionary.set(PDFName.of(key), dictionary.context.obj(entries[key]));
    } else {
      dictionary.delete(PDFName.of(key));
    }
  }
}

/** The children's own counts must be final. */
function linkChildren(node) {
  const {children} = node;
  children.forEach((child, index) => {
    node.visibleCount += 1 + (child.isOpen ? child.visibleCount : 0);
    setTreeEntries(child, {
      Parent: node.reference,
      Prev: children[index - 1]?.reference,
      Next: children[index + 1]?.reference,
    });
  });
  setTreeEntries(node, {
    First: children[0]?.reference,
    Last: children[children.length - 1]?.reference,
    Count: node.isOpen ? node.visibleCount : -node.visibleCount,
  });
}

/**
 * Replaces the outline with `entries`, in reading order, and returns the set of dictionaries that changed.
 * An entry has a `parentIndex`, and either a `sourceIndex` in the current outline, whose destination and style are
 * kept, or `{pageIndex, bounds, uri, isPageMissing}`. Its `title` is written when present.
 */
export function writeOutline(pdfDocument, entries, pageReferences) {
  const {catalog, context} = pdfDocument;
  const sourceItems = listOutlineItems(pdfDocument);
  const root = createNode(context, {}, undefined, pageReferences);
  root.dictionary.set(PDFName.of('Type'), PDFName.of('Outlines'));
  const nodes = entries.map(entry =>
    createNode(context, entry, sourceItems[entry.sourceIndex], pageReferences),
  );
  entries.forEach(({parentIndex}, index) =>
    (nodes[parentIndex] ?? root).children.push(nodes[index]),
  );
  [root, ...nodes].reverse().forEach(linkChildren);
  catalog.set(PDFName.of('Outlines'), root.reference);

  const changedNodes = nodes.filter(
    ({dictionary, originalText}) => dictionary.toString() !== originalText,
  );
  return new Set([catalog, ...changedNodes.map(node => node.dictionary)]);
}
