// Font names are worker assets. Each loads only when a character needs it.

export const REGULAR_FONT = 'poppins-regular';
export const BOLD_FONT = 'poppins-semibold';

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const EAST_ASIAN = /[\u2460-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u;

// In order of preference. Poppins covers Latin and Devanagari; DejaVu Sans covers
// technical symbols, Vietnamese, Greek, Cyrillic, Hebrew and Arabic.
const FALLBACK_FONTS = [
  {name: 'noto-sans-thai', pattern: /\p{Script=Thai}/u},
  {name: 'noto-sans-kr', pattern: /\p{Script=Hangul}/u},
  {name: 'dejavu-sans', pattern: /./su},
  {name: 'noto-emoji', pattern: /\p{Emoji}/u},
  {name: 'noto-sans-sc', pattern: EAST_ASIAN},
  {name: 'noto-sans-jp', pattern: EAST_ASIAN},
  {name: 'noto-sans-tc', pattern: EAST_ASIAN},
];

/** Returns the fonts that may contain `cluster`, a character with its marks, in the line `text`. */
export function listCandidateFonts(cluster, text, isBold) {
  // Japanese and Chinese draw the same ideograph differently, and only kana identify the language.
  const isJapanese = EAST_ASIAN.test(cluster) && KANA.test(text);
  return [
    isBold ? BOLD_FONT : REGULAR_FONT,
    ...(isJapanese ? ['noto-sans-jp'] : []),
    ...FALLBACK_FONTS.filter(({pattern}) => pattern.test(cluster)).map(
      ({name}) => name,
    ),
  ];
}
