// pdf-lib's font embedder drops glyph positions, which Arabic, Thai and Devanagari marks need.
import {PDFString, toHexStringOfMinLength} from 'pdf-lib';
import {registerStream} from '../annotations/pdfValues';

export const GLYPH_UNITS_PER_EM = 1000;

const SYMBOLIC_FLAG = 4;
const MAX_CMAP_BLOCK_LENGTH = 100;

function formatCode(code) {
  return toHexStringOfMinLength(code, 4);
}

function formatUtf16(codePoints) {
  return String.fromCodePoint(...codePoints)
    .split('')
    .map(unit => formatCode(unit.charCodeAt(0)))
    .join('');
}

function createUnicodeMap(glyphsByCode) {
  const mappings = [...glyphsByCode]
    .filter(([code, glyph]) => code > 0 && glyph.codePoints.length > 0)
    .map(
      ([code, glyph]) =>
        `<${formatCode(code)}> <${formatUtf16(glyph.codePoints)}>`,
    );
  const blocks = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(start, start + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <FFFF> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** A subset's name starts with six capital letters that tell it from other subsets of the font. */
function createSubsetTag() {
  return Array.from({length: 6}, () =>
    String.fromCharCode(65 + Math.floor(Math.random() * 26)),
  ).join('');
}

/** Collects the glyphs that are shaped with a fontkit `font`; `embed` writes them to the reserved `ref`. */
export function createFontSubset(context, font) {
  const ref = context.nextRef();
  const subset = font.createSubset();
  const glyphsByCode = new Map();
  const scale = value =>
    Math.round((value * GLYPH_UNITS_PER_EM) / font.unitsPerEm);

  /** Returns the glyphs from left to right, with distances in glyph units. */
  function shapeRun(text, direction) {
    const run = font.layout(text, undefined, undefined, undefined, direction);
    return run.glyphs.map((glyph, index) => {
      const code = subset.includeGlyph(glyph);
      glyphsByCode.set(code, glyph);
      const {xAdvance, xOffset, yOffset} = run.positions[index];
      return {
        hexCode: formatCode(code),
        width: scale(glyph.advanceWidth),
        xAdvance: scale(xAdvance),
        xOffset: scale(xOffset),
        yOffset: scale(yOffset),
      };
    });
  }

  function embed() {
    const name = `${createSubsetTag()}+${font.postscriptName}`;
    const program = subset.encode();
    const {minX, minY, maxX, maxY} = font.bbox;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC_FLAG,
      FontBBox: [minX, minY, maxX, maxY].map(scale),
      ItalicAngle: 0,
      Ascent: scale(font.ascent),
      Descent: scale(font.descent),
      CapHeight: scale(font.capHeight || font.ascent),
      StemV: 0,
      FontFile2: registerStream(context, program, {Length1: program.length}),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: 'Identity',
      FontDescriptor: context.register(descriptor),
      W: [...glyphsByCode].flatMap(([code, glyph]) => [
        code,
        [scale(glyph.advanceWidth)],
      ]),
    });
    context.assign(
      ref,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: registerStream(context, createUnicodeMap(glyphsByCode)),
      }),
    );
  }

  return {ref, shapeRun, embed};
}
