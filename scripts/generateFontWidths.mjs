// Writes the advance widths that markup text layout uses. Run it after replacing a font.
import {readFileSync, writeFileSync} from 'node:fs';
import fontkit from '@cantoo/fontkit';

const OUTPUT_PATH = 'src/markup/text/poppinsWidths.json';
const DEVANAGARI = /\p{Script=Devanagari}/u;

function loadFont(name) {
  return fontkit.create(readFileSync(`src/assets/fonts/${name}.ttf`));
}

function getWidths(font, characters) {
  return characters.map(character => {
    const glyph = font.glyphForCodePoint(character.codePointAt(0));
    return Math.round((glyph.advanceWidth * 1000) / font.unitsPerEm);
  });
}

const regularFont = loadFont('Poppins-Regular');
// Devanagari is shaped into conjuncts, so its per-character advances are not usable.
const characters = regularFont.characterSet
  .filter(codePoint => codePoint >= 0x20 && codePoint < 0xf000)
  .map(codePoint => String.fromCodePoint(codePoint))
  .filter(character => !DEVANAGARI.test(character));

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    characters: characters.join(''),
    regular: getWidths(regularFont, characters),
    semibold: getWidths(loadFont('Poppins-SemiBold'), characters),
  }),
);
