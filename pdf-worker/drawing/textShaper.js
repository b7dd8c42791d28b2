import {create as parseFont} from '@cantoo/fontkit';
import {BOLD_FONT, listCandidateFonts, REGULAR_FONT} from './fontFallback';
import {createFontSubset, GLYPH_UNITS_PER_EM} from './fontSubset';
import {splitTextRuns} from './textRuns';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const CONTROL_CHARACTERS = /\p{Cc}/gu;

function canDrawCluster(font, cluster) {
  return [...cluster.replace(INVISIBLE_CHARACTERS, '')].every(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

/** Shapes lines of text for one PDF. Call `embedFonts` once, after the last line. */
export function createTextShaper(context, host) {
  const fontsByName = new Map();
  const subsetsByName = new Map();
  const linesByKey = new Map();
  const missingCharacters = new Set();

  async function loadFont(name) {
    if (!fontsByName.has(name)) {
      fontsByName.set(name, parseFont(await host.readAsset(name)));
    }
    return fontsByName.get(name);
  }

  async function getSubset(name) {
    if (!subsetsByName.has(name)) {
      subsetsByName.set(name, createFontSubset(context, await loadFont(name)));
    }
    return subsetsByName.get(name);
  }

  async function selectFont(cluster, text, isBold) {
    for (const name of listCandidateFonts(cluster, text, isBold)) {
      if (canDrawCluster(await loadFont(name), cluster)) {
        return name;
      }
    }
    missingCharacters.add(cluster);
    return REGULAR_FONT;
  }

  async function shapeNewLine(sourceText, isBold) {
    const text = sourceText.normalize('NFC').replace(CONTROL_CHARACTERS, ' ');
    const textRuns = await splitTextRuns(text, cluster =>
      selectFont(cluster, text, isBold),
    );
    const runs = [];
    for (const {text: runText, fontName, direction} of textRuns) {
      const subset = await getSubset(fontName);
      runs.push({
        fontRef: subset.ref,
        glyphs: subset.shapeRun(runText, direction),
        isSyntheticBold: isBold && fontName !== BOLD_FONT,
      });
    }
    const advance = runs
      .flatMap(run => run.glyphs)
      .reduce((sum, glyph) => sum + glyph.xAdvance, 0);
    return {runs, widthEm: advance / GLYPH_UNITS_PER_EM};
  }

  return {
    async shapeLine(text, isBold) {
      const key = `${Boolean(isBold)}:${text}`;
      if (!linesByKey.has(key)) {
        linesByKey.set(key, await shapeNewLine(text, Boolean(isBold)));
      }
      return linesByKey.get(key);
    },

    /** Returns the characters that no font has. They are drawn as empty boxes. */
    embedFonts() {
      subsetsByName.forEach(subset => subset.embed());
      return [...missingCharacters];
    },
  };
}
