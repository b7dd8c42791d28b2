import {PDFArray, PDFDict, PDFNull, PDFRawStream, PDFRef} from 'pdf-lib';

/**
 * Returns a function that copies an object, and all that it refers to, between two pdf-lib contexts.
 * `replacements` maps source references to the objects to use in their place. pdf-lib's own copier has no such
 * limit, so one link or /P entry makes it copy other pages.
 */
export function createObjectCopier(source, target, replacements) {
  const copies = new Map(replacements);
  const pendingReferences = [];

  function copyReference(reference) {
    if (!copies.has(reference)) {
      copies.set(reference, target.nextRef());
      pendingReferences.push(reference);
    }
    return copies.get(reference);
  }

  function copyDirectly(object) {
    if (object instanceof PDFRef) {
      return copyReference(object);
    }
    if (object instanceof PDFArray) {
      return target.obj(object.asArray().map(copyDirectly));
    }
    if (object instanceof PDFDict) {
      const entries = object
        .entries()
        .map(([key, value]) => [key, copyDirectly(value)]);
      return PDFDict.fromMapWithContext(new Map(entries), target);
    }
    if (object instanceof PDFRawStream) {
      return PDFRawStream.of(copyDirectly(object.dict), object.contents);
    }
    return object ?? PDFNull;
  }

  return object => {
    const copy = copyDirectly(object);
    while (pendingReferences.length > 0) {
      const reference = pendingReferences.pop();
      target.assign(
        copies.get(reference),
        copyDirectly(source.lookup(reference)),
      );
    }
    return copy;
  };
}
