import {PDFDict, PDFName, PDFPageLeaf, PDFPageTree, PDFRef} from 'pdf-lib';
import {getRawElements} from './readObjects';

/** Some producers omit /Type from page tree nodes. PDFium accepts that; pdf-lib would not see the pages. */
export function restorePageTypes({catalog, context}) {
  const references = new Set([catalog.get(PDFName.of('Pages'))]);
  for (const reference of references) {
    const node = context.lookup(reference);
    if (reference instanceof PDFRef && node?.constructor === PDFDict) {
      const isLeaf = !node.has(PDFName.of('Kids'));
      const NodeClass = isLeaf ? PDFPageLeaf : PDFPageTree;
      node.set(PDFName.of('Type'), PDFName.of(isLeaf ? 'Page' : 'Pages'));
      context.assign(
        reference,
        NodeClass.fromMapWithContext(node.asMap(), context),
      );
    }
    if (node instanceof PDFDict) {
      getRawElements(node, 'Kids').forEach(child => references.add(child));
    }
  }
}
