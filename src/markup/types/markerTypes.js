import {getContrastColor, WHITE} from '../style';
import {drawSymbol} from '../symbols/drawSymbol';
import {
  createFill,
  createStroke,
  createSymbol,
  traceCircle,
} from '../symbols/shapes';
import {createFixedAspectBehavior} from './fixedAspectBehavior';

const SPEECH_BUBBLE =
  'M20 8H80Q94 8 94 22V60Q94 74 80 74H46L24 94V74H20Q6 74 6 60V22Q6 8 20 8Z';
const CAMERA =
  'M30 35H37L42 28H58L63 35H70Q75 35 75 40V64Q75 69 70 69H30Q25 69 25 64V40Q25 35 30 35Z';

function createMarkerType(outline, glyph) {
  const behavior = createFixedAspectBehavior({
    getAspectRatio: () => 1,
    canRotate: false,
  });
  const symbolsByGlyphColor = new Map();

  function getSymbol(glyphColor) {
    if (!symbolsByGlyphColor.has(glyphColor)) {
      const shapes = [
        {...createFill(outline), stroke: WHITE, strokeWidth: 4},
        {...createStroke(glyph, glyphColor), strokeWidth: 5.5},
      ];
      symbolsByGlyphColor.set(glyphColor, createSymbol(shapes));
    }
    return symbolsByGlyphColor.get(glyphColor);
  }

  return {
    ...behavior,
    styleOptions: ['color', 'size', 'opacity'],
    draw: (markup, style) =>
      drawSymbol(
        getSymbol(getContrastColor(style.color)),
        behavior.getFrame(markup),
        style,
        markup.properties,
      ),
  };
}

export const noteType = createMarkerType(SPEECH_BUBBLE, 'M26 32H74M26 50H58');

export const mediaType = createMarkerType(
  traceCircle(50, 50, 47),
  CAMERA + traceCircle(50, 51, 9),
);
