import {PDFName, PDFPageTree} from 'pdf-lib';

/**
 * Makes `pageReferences` the document's pages. They must carry their inherited attributes themselves.
 * pdf-lib's `getPages()` is stale afterwards.
 */
export function replacePageTree({catalog, context}, pageReferences) {
  const tree = PDFPageTree.withContext(context);
  const treeReference = context.register(tree);
  tree.set(PDFName.of('Kids'), context.obj(pageReferences));
  tree.set(PDFName.of('Count'), context.obj(pageReferences.length));
  pageReferences.forEach(reference =>
    context.lookup(reference).setParent(treeReference),
  );
  catalog.set(PDFName.of('Pages'), treeReference);
}
