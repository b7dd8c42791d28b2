import {getDictionaries, getElements, getEntry} from './readObjects';

/** Returns the `[key, value]` pairs of a name tree (`entriesKey` 'Names') or a number tree ('Nums'). */
export function readTreeEntries(root, entriesKey) {
  const entries = [];
  // A Set visits nodes that are added during iteration, and each only once even if the tree has a cycle.
  const nodes = new Set(root ? [root] : []);
  for (const node of nodes) {
    getDictionaries(node, 'Kids').forEach(child => nodes.add(child));
    const elements = getElements(getEntry(node, entriesKey));
    for (let index = 0; index + 1 < elements.length; index += 2) {
      entries.push([elements[index], elements[index + 1]]);
    }
  }
  return entries;
}
