const MIN_WRAPPED_LINE_LENGTH = 50;
const PARAGRAPH_START = /^(\d+\.\s|\(\w\)\s|[*-]\s|Copyright\s)/;
const HORIZONTAL_RULE = /^[-=*_]{3,}$/;

/** Joins the lines of hard-wrapped `text`, which a phone would otherwise wrap a second time. */
function splitIntoParagraphs(text) {
  const paragraphs = [];
  let previousLine = '';
  for (const rawLine of text.split(/\r?\n/)) {
    const line = rawLine
      .replace(/^\/\//, '')
      .trim()
      .replace(HORIZONTAL_RULE, '');
    const isContinuation =
      previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
      !PARAGRAPH_START.test(line);
    if (line) {
      paragraphs.push(isContinuation ? `${paragraphs.pop()} ${line}` : line);
    }
    previousLine = line;
  }
  return paragraphs;
}

module.exports = {splitIntoParagraphs};
