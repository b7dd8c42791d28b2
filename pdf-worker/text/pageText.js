import {calculateBounds} from 'markup/geometry/bounds';
import {SHX_TEXT_AUTHOR} from '../annotations/annotationThreads';
import {openDocument} from '../pdfium/documentCache';
import {readUtf16String, readValues, withBuffer} from '../pdfium/memory';

const FPDF_ANNOT_SQUARE = 5;
const REPLACEMENT_CHARACTER = 0xfffd;

function withTextPage(pdfium, pageHandle, callback) {
  const textPage = pdfium.FPDFText_LoadPage(pageHandle);
  try {
    return callback(textPage);
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

/** Returns one UTF-16 unit per PDFium character, so that an index in the text locates its glyph. */
function readCharacters(pdfium, textPage) {
  const characterCount = Math.max(0, pdfium.FPDFText_CountChars(textPage));
  return Array.from({length: characterCount}, (_, index) => {
    const code = pdfium.FPDFText_GetUnicode(textPage, index);
    return String.fromCharCode(code > 0xffff ? REPLACEMENT_CHARACTER : code);
  }).join('');
}

function readShxText(pdfium, annotation) {
  const readString = key =>
    readUtf16String(pdfium, (buffer, byteCount) =>
      pdfium.FPDFAnnot_GetStringValue(annotation, key, buffer, byteCount),
    );
  if (
    pdfium.FPDFAnnot_GetSubtype(annotation) !== FPDF_ANNOT_SQUARE ||
    readString('T') !== SHX_TEXT_AUTHOR
  ) {
    return null;
  }
  const corners = withBuffer(pdfium, 16, pointer => {
    pdfium.FPDFAnnot_GetRect(annotation, pointer);
    return readValues(pdfium, pointer, 'float', 4);
  });
  return {text: readString('Contents'), bounds: calculateBounds(corners)};
}

/** AutoCAD draws SHX fonts as lines, and stores each string in an invisible annotation. */
function listShxTexts(pdfium, pageHandle) {
  return Array.from(
    {length: pdfium.FPDFPage_GetAnnotCount(pageHandle)},
    (_, index) => {
      const annotation = pdfium.FPDFPage_GetAnnot(pageHandle, index);
      const shxText = readShxText(pdfium, annotation);
      pdfium.FPDFPage_CloseAnnot(annotation);
      return shxText;
    },
  ).filter(Boolean);
}

/** Resolves `{text, shxTexts: [{text, bounds}], isScan}`. A blank page is not a scan. */
export async function readPageText({source, pageIndex}, host) {
  const document = await openDocument(source, host);
  const {pdfium} = document;
  return document.withPage(pageIndex, pageHandle => {
    const text = withTextPage(pdfium, pageHandle, textPage =>
      readCharacters(pdfium, textPage),
    );
    const shxTexts = listShxTexts(pdfium, pageHandle);
    const hasText = text.trim() !== '' || shxTexts.length > 0;
    return {
      text,
      shxTexts,
      isScan: !hasText && pdfium.FPDFPage_CountObjects(pageHandle) > 0,
    };
  });
}

function readRangeBounds(pdfium, textPage, {start, length}) {
  const rectangleCount = pdfium.FPDFText_CountRects(textPage, start, length);
  return withBuffer(pdfium, 32, pointer =>
    Array.from({length: Math.max(0, rectangleCount)}, (_, index) => {
      pdfium.FPDFText_GetRect(
        textPage,
        index,
        pointer,
        pointer + 8,
        pointer + 16,
        pointer + 24,
      );
      return calculateBounds(readValues(pdfium, pointer, 'double', 4));
    }),
  );
}

/** Resolves, for each `{start, length}` in the page's text, the user-space bounds of its parts. */
export async function locateText({source, pageIndex, ranges}, host) {
  const document = await openDocument(source, host);
  const {pdfium} = document;
  return withTextPage(pdfium, document.loadPage(pageIndex), textPage =>
    ranges.map(range => readRangeBounds(pdfium, textPage, range)),
  );
}
