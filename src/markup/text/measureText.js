import poppinsWidths from './poppinsWidths.json';

// Characters outside Poppins are drawn in a fallback font. These estimates, in thousandths
// of the font size, lean wide so that such text stays inside its box.
const FALLBACK_WIDTHS = [
  [/[\p{Mn}\p{Me}\p{Cf}\u{1F3FB}-\u{1F3FF}]/u, 0],
  [/\p{Emoji_Presentation}/u, 1250],
  [/[\u1100-\u11FF\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFF60]/, 1000],
  [/[\u{20000}-\u{3FFFF}]/u, 1000],
  [/[\u0590-\u08FF]/, 580],
  [/[\u0900-\u0E7F]/, 700],
  [/\p{Lu}/u, 740],
  [/\p{L}/u, 630],
];
const FALLBACK_SYMBOL_WIDTH = 900;

function createWidthTable(widths) {
  const characters = [...poppinsWidths.characters];
  return new Map(
    characters.map((character, index) => [character, widths[index]]),
  );
}

const regularWidths = createWidthTable(poppinsWidths.regular);
const semiboldWidths = createWidthTable(poppinsWidths.semibold);

function estimateWidth(character) {
  const entry = FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry ? entry[1] : FALLBACK_SYMBOL_WIDTH;
}

/** Returns the advance width of one line. Poppins has no kerning, so widths add up. */
export function measureText(text, fontSize, isBold) {
  const widths = isBold ? semiboldWidths : regularWidths;
  let width = 0;
  for (const character of text) {
    width += widths.get(character) ?? estimateWidth(character);
  }
  return (width * fontSize) / 1000;
}

/** Returns `fontSize`, reduced when the line would be wider than `maxWidth`. */
export function fitFontSize(text, fontSize, isBold, maxWidth) {
  const width = measureText(text, fontSize, isBold);
  return width > maxWidth ? (fontSize * maxWidth) / width : fontSize;
}
