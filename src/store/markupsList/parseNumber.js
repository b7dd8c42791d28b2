const SYMBOLS = /[$€£¥%]/g;
const GROUP_SEPARATORS = /[\s'’](?=\d{3}\b)/g;
const COMMA_GROUPED = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED = /^[-+]?[1-9]\d{0,2}(\.\d{3})+(,\d*|\.\d{3})$/;
const UNGROUPED = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number as people type it ("1,250.50", "12,5", "$40"), or returns null. "1,250" is 1250. */
export function parseNumber(text) {
  const compactText = text
    .normalize('NFKC')
    .replace(SYMBOLS, '')
    .trim()
    .replace(GROUP_SEPARATORS, '')
    .replace('−', '-');
  if (COMMA_GROUPED.test(compactText)) {
    return Number(compactText.replaceAll(',', ''));
  }
  if (DOT_GROUPED.test(compactText)) {
    return Number(compactText.replaceAll('.', '').replace(',', '.'));
  }
  return UNGROUPED.test(compactText)
    ? Number(compactText.replace(',', '.'))
    : null;
}
