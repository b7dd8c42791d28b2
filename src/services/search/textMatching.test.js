import fc from 'fast-check';
import {
  createQueryPattern,
  createSnippet,
  findMatches,
  foldCharacters,
} from './textMatching';

function findTexts(text, query) {
  return findMatches(foldCharacters(text), createQueryPattern(query), 10).map(
    ({start, length}) => text.slice(start, start + length),
  );
}

test.each([
  ['case', 'KITCHEN', 'kitchen'],
  ['accents in the text', 'Façade', 'facade'],
  ['accents in the query', 'Facade', 'façade'],
  ['decomposed accents', 'Cafe\u0301 bar', 'café bar'],
  ['strokes through letters', 'Łódź', 'lodz'],
  ['curly quotes in the text', '3’-6”', '3\'-6"'],
  ['curly quotes in the query', '3\'-6"', '3’-6”'],
  ['a line break between words', 'FIRE\r\nRATED', 'fire rated'],
  ['a hyphen at the end of a line', 'founda\u0002tion', 'foundation'],
  ['full-width forms', 'Ａ１０１', 'a101'],
  ['Arabic vowel marks', 'حَبيبي', 'حبيبي'],
  ['the visual order of right-to-left text', 'يبيبَح', 'حبيبي'],
  ['the Greek final sigma', 'ΟΔΟΣ', 'οδοσ'],
])('ignores %s', (_, text, query) => {
  expect(findTexts(`İ ${text} .`, query)).toEqual([text]);
});

test('treats regular expression characters as text', () => {
  expect(findTexts('A1.1 (TYP) A101 (TYP)', 'a1.1 (')).toEqual(['A1.1 (']);
});

test('a blank query has no pattern', () => {
  expect(createQueryPattern(' \n')).toBeNull();
});

test('folding keeps the length of any text', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary'}),
      text => foldCharacters(text).length === text.length,
    ),
    {seed: 7},
  );
});

test('a snippet starts at a word and shows line breaks as separators', () => {
  const text = 'GENERAL NOTES: PROVIDE BLOCKING AT KITCHEN\r\nCABINETS';

  expect(
    createSnippet(text, {start: text.indexOf('KITCHEN'), length: 7}),
  ).toEqual({
    before: '…PROVIDE BLOCKING AT ',
    match: 'KITCHEN',
    after: ' · CABINETS',
  });
});
