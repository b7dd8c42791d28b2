/** Returns an object of `items` by id, for Redux state. */
export function indexById(items) {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

export function createMapById(items) {
  return new Map(items.map(item => [item.id, item]));
}

/** Returns a Map from each value of `key` to the items that have it, in their order. */
export function groupBy(items, key) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item[key])) {
      groups.set(item[key], []);
    }
    groups.get(item[key]).push(item);
  }
  return groups;
}
