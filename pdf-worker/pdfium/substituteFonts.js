// PDFium has built-in Latin substitutes for fonts that a PDF does not embed. The others are worker assets.
import {convertWoffToSfnt} from './convertWoffToSfnt';

// By Windows character set, as in fpdf_sysfontinfo.h.
const FONT_NAMES_BY_CHARSET = {
  128: 'noto-sans-jp',
  129: 'noto-sans-kr',
  134: 'noto-sans-sc',
  136: 'noto-sans-tc',
};
const FONT_INFO_BYTES = 36;

const fontBytesByCharset = new Map();
const requestedCharsets = new Set();

/** The character set serves as the font's handle. PDFium cannot wait, so a font that is not loaded is only noted. */
function mapFont(_fontInfo, _weight, _isItalic, charset) {
  if (fontBytesByCharset.has(charset)) {
    return charset;
  }
  if (charset in FONT_NAMES_BY_CHARSET) {
    requestedCharsets.add(charset);
  }
  return 0;
}

export function installSubstituteFonts(pdfium) {
  const runtime = pdfium.pdfium;
  function getFontData(_fontInfo, charset, tableTag, pointer, byteCount) {
    if (tableTag !== 0) {
      return 0;
    }
    const bytes = fontBytesByCharset.get(charset);
    if (pointer && byteCount >= bytes.length) {
      runtime.HEAPU8.set(bytes, pointer);
    }
    return bytes.length;
  }

  // The fields of FPDF_SYSFONTINFO, in order.
  const fields = {
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: runtime.addFunction(mapFont, 'iiiiiiii'),
    getFont: 0,
    getFontData: runtime.addFunction(getFontData, 'iiiiii'),
    getFaceName: 0,
    getFontCharset: 0,
    deleteFont: 0,
  };
  const pointer = runtime.wasmExports.malloc(FONT_INFO_BYTES);
  runtime.HEAPU32.set(Object.values(fields), pointer / 4);
  pdfium.FPDF_SetSystemFontInfo(pointer);
}

/** Loads the fonts that PDFium has asked for. Resolves true if there were any: the document must then be reopened. */
export async function loadRequestedFonts(host) {
  const charsets = [...requestedCharsets];
  for (const charset of charsets) {
    const woffBytes = await host.readAsset(FONT_NAMES_BY_CHARSET[charset]);
    fontBytesByCharset.set(charset, convertWoffToSfnt(woffBytes));
    requestedCharsets.delete(charset);
  }
  return charsets.length > 0;
}
