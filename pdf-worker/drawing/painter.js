import {multiplyMatrices} from 'markup/geometry/matrix';
import {GLYPH_UNITS_PER_EM} from './fontSubset';
import {
  formatColor,
  formatGlyphs,
  formatMatrix,
  formatNumbers,
  formatPathOperators,
  getPaintOperator,
  roundCoordinate,
} from './operators';
import {createTextShaper} from './textShaper';

const ROUND_CAPS_AND_JOINS = '1 J 1 j';

// The fallback fonts have one weight, so bold text strokes their outlines.
const SYNTHETIC_BOLD_STROKE_EM = 0.025;

/** Adds `ref` to a resource dictionary and returns its name. */
export function addResource(resources, category, ref) {
  const name = `K${ref.objectNumber}`;
  resources[category] = {...resources[category], [name]: ref};
  return `/${name}`;
}

/** Maps the upright image's unit square so that the cropped part fills the unit square. */
function getCropMatrix({x, y, width, height}) {
  return [1 / width, 0, 0, 1 / height, -x / width, (y + height - 1) / height];
}

/**
 * Draws markup primitives as PDF content. `getImage(mediaId)` resolves `{ref, orientationMatrix}`.
 * Call `embedFonts` once, after the last drawing.
 */
export function createPainter(context, host, getImage) {
  const textShaper = createTextShaper(context, host);
  const opacityRefsByKey = new Map();

  function formatOpacity(resources, strokeOpacity = 1, fillOpacity = 1) {
    const key = `${strokeOpacity} ${fillOpacity}`;
    if (!opacityRefsByKey.has(key)) {
      const state = context.obj({CA: strokeOpacity, ca: fillOpacity});
      opacityRefsByKey.set(key, context.register(state));
    }
    return `${addResource(resources, 'ExtGState', opacityRefsByKey.get(key))} gs`;
  }

  function paintPath(primitive, resources) {
    const {stroke, strokeWidth, strokeOpacity, dash, fill, fillOpacity} =
      primitive;
    return [
      formatOpacity(resources, strokeOpacity, fillOpacity),
      stroke && `${formatColor(stroke)} RG ${roundCoordinate(strokeWidth)} w`,
      stroke && dash && `[${formatNumbers(dash)}] 0 d`,
      fill && `${formatColor(fill)} rg`,
      formatPathOperators(primitive.path) + getPaintOperator(primitive),
    ];
  }

  async function paintText(primitive, resources) {
    const {text, matrix, fontSize, width, isBold, color, opacity} = primitive;
    const {runs, widthEm} = await textShaper.shapeLine(text, isBold);
    // The layout only estimates the width of characters outside Poppins; a wider line is condensed to fit.
    const shapedWidth = widthEm * fontSize;
    const horizontalScale = shapedWidth > width ? width / shapedWidth : 1;
    return [
      formatOpacity(resources, opacity, opacity),
      `${formatColor(color)} rg ${formatColor(color)} RG`,
      `${roundCoordinate(fontSize * SYNTHETIC_BOLD_STROKE_EM)} w`,
      `BT ${formatMatrix(matrix)} Tm ${roundCoordinate(horizontalScale * 100)} Tz`,
      ...runs.flatMap(({fontRef, glyphs, isSyntheticBold}) => [
        `${addResource(resources, 'Font', fontRef)} ${roundCoordinate(fontSize)} Tf`,
        `${isSyntheticBold ? 2 : 0} Tr`,
        formatGlyphs(glyphs, fontSize / GLYPH_UNITS_PER_EM),
      ]),
      'ET',
    ];
  }

  async function paintImage({mediaId, matrix, crop, opacity}, resources) {
    const {ref, orientationMatrix} = await getImage(mediaId);
    const cropMatrix = getCropMatrix(crop);
    return [
      formatOpacity(resources, opacity, opacity),
      `${formatMatrix(matrix)} cm 0 0 1 1 re W n`,
      `${formatMatrix(multiplyMatrices(orientationMatrix, cropMatrix))} cm`,
      `${addResource(resources, 'XObject', ref)} Do`,
    ];
  }

  const paintersByKind = {path: paintPath, text: paintText, image: paintImage};

  return {
    /** Resolves the operators, and adds what they refer to to `resources`, a plain object. */
    async paintPrimitives(primitives, resources) {
      let contents = `${ROUND_CAPS_AND_JOINS}\n`;
      for (const primitive of primitives) {
        const lines = await paintersByKind[primitive.kind](
          primitive,
          resources,
        );
        contents += `q\n${lines.filter(Boolean).join('\n')}\nQ\n`;
      }
      return contents;
    },

    embedFonts: textShaper.embedFonts,
  };
}
