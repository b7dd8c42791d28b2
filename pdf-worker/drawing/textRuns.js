import createBidi from 'bidi-js';

const bidi = createBidi();

const CLUSTER = /\P{M}[\p{M}\u200c\u200d]*/gu;

// fontkit selects one shaper for a whole run, from its first letter.
const SHAPED_SCRIPTS = [
  /\p{Script=Arabic}/u,
  /\p{Script=Devanagari}/u,
  /\p{Script=Hebrew}/u,
];

/**
 * Splits one line wherever the font, the script or the direction changes.
 * Resolves `{text, fontName, direction}` runs from left to right; each run's text is in logical order.
 */
export async function splitTextRuns(text, selectFont) {
  const embedding = bidi.getEmbeddingLevels(text);
  const runs = [];
  for (const {0: source, index} of text.matchAll(CLUSTER)) {
    const level = embedding.levels[index];
    const direction = level % 2 === 1 ? 'rtl' : 'ltr';
    const cluster =
      (direction === 'rtl' && bidi.getMirroredCharacter(source)) || source;
    const fontName = await selectFont(cluster);
    const scriptIndex = SHAPED_SCRIPTS.findIndex(script =>
      script.test(cluster),
    );
    const key = [fontName, level, scriptIndex].join();
    const lastRun = runs[runs.length - 1];
    if (lastRun?.key === key) {
      lastRun.text += cluster;
    } else {
      runs.push({key, index, text: cluster, fontName, direction});
    }
  }
  const visualOrder = bidi.getReorderedIndices(text, embedding);
  return runs.sort(
    (first, second) =>
      visualOrder.indexOf(first.index) - visualOrder.indexOf(second.index),
  );
}
