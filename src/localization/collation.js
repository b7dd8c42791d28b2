const NON_ASCII = /[^ -~]/;
const FOLDED_CHARACTERS = /[\u0300-\u036f\t\n\r‘’“”]/g;
const REPLACEMENTS = {
  '\t': ' ',
  '\n': ' ',
  '\r': ' ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const DIGIT_RUN = /0*(\d+)/g;

/** Two file or directory names collide when their folded forms are equal. */
export const foldName = name => name.normalize('NFC').toLowerCase();

/** Removes case, accents, typographic quotes and compatibility forms, so that "cafe" finds "Café". */
export function foldText(text) {
  const plainText = NON_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .replace(FOLDED_CHARACTERS, character => REPLACEMENTS[character] ?? '')
    : text;
  return plainText.toLowerCase();
}

/**
 * Returns a key that orders "Item 2" before "Item 10" under `<`, by prefixing each number with
 * its length. Intl.Collator crosses into native code for every comparison on Hermes.
 */
export function getNaturalSortKey(text) {
  return foldText(text.trim()).replace(
    DIGIT_RUN,
    (run, digits) => `0${String.fromCharCode(digits.length)}${digits}`,
  );
}

/** Returns a stably sorted copy. `getKey` runs once per item, and a null key sorts last in both directions. */
export function sortByKey(items, getKey, isDescending = false) {
  const itemsByKey = new Map();
  const keylessItems = [];
  for (const item of items) {
    const key = getKey(item);
    if (key === null) {
      keylessItems.push(item);
    } else if (itemsByKey.has(key)) {
      itemsByKey.get(key).push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  // Neither sort takes a comparator: without a JIT, calling one dominates the time.
  const keys = Array.from(itemsByKey.keys());
  const sortedKeys =
    typeof keys[0] === 'number'
      ? Array.from(Float64Array.from(keys).sort())
      : keys.sort();
  if (isDescending) {
    sortedKeys.reverse();
  }
  return sortedKeys.flatMap(key => itemsByKey.get(key)).concat(keylessItems);
}

/** Returns a test of whether folded text contains every word of `query`. */
export function createTextMatcher(query) {
  const words = foldText(query).split(' ').filter(Boolean);
  return foldedText => words.every(word => foldedText.includes(word));
}
