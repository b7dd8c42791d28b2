import {measureText} from './measureText';

// A line may break after spaces, after a hyphen and between ideographs, but not before
// ideographic closing punctuation.
const WORD =
  /[\u2E80-\u9FFF\uF900-\uFAFF][、。，．！？：；）」』】ー]* *|[^ \-\u2E80-\u9FFF\uF900-\uFAFF]+-* *|-+ *| +/g;
// A base character with its combining marks, skin tone and joined emoji.
const GRAPHEME = /.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

// Absorbs the rounding error of a box that was sized to its own text.
const WIDTH_TOLERANCE = 0.001;

function wrapParagraph(paragraph, maxWidth, measure) {
  const lines = [];
  let line = '';
  let lineWidth = 0;
  const doesFit = (text, offset) =>
    offset + measure(text.trimEnd()) <= maxWidth + WIDTH_TOLERANCE;
  const append = text => {
    if (line !== '' && text !== ' ' && !doesFit(text, lineWidth)) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += text;
    lineWidth += measure(text);
  };

  for (const word of paragraph.match(WORD) ?? []) {
    const parts = doesFit(word, 0) ? [word] : word.match(GRAPHEME);
    parts.forEach(append);
  }
  return [...lines, line.trimEnd()];
}

/** Returns the lines of `text`. A word wider than `maxWidth` is split between characters. */
export function wrapText(text, maxWidth, {fontSize, isBold}) {
  const measure = part => measureText(part, fontSize, isBold);
  return text
    .normalize('NFC')
    .replace(/\t/g, '    ')
    .split(LINE_BREAK)
    .flatMap(paragraph => wrapParagraph(paragraph, maxWidth, measure));
}
