import {foldText} from 'localization/collation';

const COMBINING_MARKS = '\u0300-\u036f\u0591-\u05c7\u064b-\u065f';
// A soft hyphen, and the two codes that PDFium gives a hyphen at the end of a line.
const LINE_END_HYPHENS = '\u00ad\u0002\ufffe';

const COMBINING_MARK = new RegExp(`[${COMBINING_MARKS}]`, 'g');
const LINE_END_HYPHEN = new RegExp(`[${LINE_END_HYPHENS}]`, 'g');
const IGNORED_CHARACTERS = `[${COMBINING_MARKS}${LINE_END_HYPHENS}]*`;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
const RIGHT_TO_LEFT_TEXT = /^[\u0590-\u06ff ]+$/;
const CONTEXT_BEFORE_LENGTH = 24;
const CONTEXT_AFTER_LENGTH = 70;

// Equivalences that Unicode decomposition does not give.
const EQUIVALENT_CHARACTERS = {
  "'": '‘’‚′´',
  '"': '“”„″',
  '-': '‐‑‒–—−',
  d: 'đĐ',
  i: 'ı',
  l: 'łŁ',
  o: 'øØ⌀',
  σ: 'ς',
};
const foldedCharacters = new Map(
  Object.entries(EQUIVALENT_CHARACTERS).flatMap(([folded, characters]) =>
    Array.from(characters, character => [character, folded]),
  ),
);

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const base = foldText(character);
    foldedCharacters.set(character, base.length === 1 ? base : character);
  }
  return foldedCharacters.get(character);
}

/** Like `foldText`, but the length is unchanged, so that indexes apply to the original. */
export function foldCharacters(text) {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

function getCharacterPattern(character) {
  if (character === '-') {
    return `[-${LINE_END_HYPHENS}]`;
  }
  return character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
}

function getTextPattern(text) {
  return Array.from(text, character =>
    character === ' '
      ? '\\s+'
      : getCharacterPattern(character) + IGNORED_CHARACTERS,
  ).join('');
}

/** Returns a regular expression for folded text, or null for a blank query. A space also matches a line break. */
export function createQueryPattern(query) {
  const text = foldCharacters(query.normalize('NFC'))
    .replace(COMBINING_MARK, '')
    .replace(/\s+/g, ' ')
    .trim();
  // Some PDFs yield Arabic and Hebrew in visual order, from left to right.
  const variants = RIGHT_TO_LEFT_TEXT.test(text)
    ? [text, Array.from(text).reverse().join('')]
    : [text];
  return text ? new RegExp(variants.map(getTextPattern).join('|'), 'g') : null;
}

/** Returns up to `limit` matches as `{start, length}`. */
export function findMatches(foldedText, pattern, limit) {
  const matches = [];
  pattern.lastIndex = 0;
  let match;
  while (matches.length < limit && (match = pattern.exec(foldedText))) {
    matches.push({start: match.index, length: match[0].length});
  }
  return matches;
}

/** Lines of a drawing are separate labels more often than parts of a sentence, so their breaks stay visible. */
function cleanText(text) {
  return text
    .replace(LINE_END_HYPHEN, '')
    .replace(/\s*[\r\n]\s*/g, ' · ')
    .replace(/[^!-~\u00a1-\uffff]+/g, ' ');
}

/** Returns `{before, match, after}`: a match, the words before it on its line, and the text after it. */
export function createSnippet(text, {start, length}) {
  const end = start + length;
  const lineStart = text.lastIndexOf('\n', start) + 1;
  const contextStart = Math.max(lineStart, start - CONTEXT_BEFORE_LENGTH);
  const contextEnd = end + CONTEXT_AFTER_LENGTH;
  const before = cleanText(text.slice(contextStart, start));
  return {
    before:
      contextStart > lineStart
        ? `…${before.replace(/^\S* /, '')}`
        : before.trimStart(),
    match: cleanText(text.slice(start, end)),
    after:
      cleanText(text.slice(end, contextEnd)) +
      (contextEnd < text.length ? '…' : ''),
  };
}
