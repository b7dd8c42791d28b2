import {getFrameMatrix} from '../geometry/frame';
import {multiplyMatrices, transformPoint} from '../geometry/matrix';
import {parsePath, transformPath} from '../geometry/path';
import {createCenteredTextPrimitive, createPathPrimitive} from '../primitives';
import {fitFontSize} from '../text/measureText';
import {CURRENT_COLOR} from './shapes';

const pathsByShape = new WeakMap();

function getShapePath(shape) {
  if (!pathsByShape.has(shape)) {
    pathsByShape.set(shape, parsePath(shape.d));
  }
  return pathsByShape.get(shape);
}

function resolveColor(color, style) {
  return color === CURRENT_COLOR ? style.color : color;
}

function drawPathShape(shape, {matrix, scale, style}) {
  return createPathPrimitive(transformPath(matrix, getShapePath(shape)), {
    stroke: resolveColor(shape.stroke, style),
    strokeWidth: shape.strokeWidth * scale,
    strokeOpacity: (shape.strokeOpacity ?? 1) * style.opacity,
    dash: shape.dash?.map(length => length * scale),
    fill: resolveColor(shape.fill, style),
    fillOpacity: (shape.fillOpacity ?? 1) * style.opacity,
    fillRule: shape.fillRule,
  });
}

/** Text with a `rotation` of its own turns with the symbol; any other stays upright. */
function drawTextShape(shape, text, {matrix, scale, style, properties}) {
  const {rotation = 0, textRotation = 0, isFlipped} = properties;
  const {fontSize, isBold, maxWidth = Infinity} = shape;
  return createCenteredTextPrimitive(
    text,
    transformPoint(matrix, shape.x, shape.y),
    shape.rotation === undefined
      ? textRotation
      : rotation + (isFlipped ? -shape.rotation : shape.rotation),
    {
      fontSize: fitFontSize(text, fontSize, isBold, maxWidth) * scale,
      isBold,
      color: resolveColor(shape.color, style),
      opacity: style.opacity,
    },
  );
}

function createSymbolMatrix(symbol, frame, isFlipped) {
  const scale = frame.width / symbol.width;
  const scaleX = isFlipped ? -scale : scale;
  return multiplyMatrices(
    [scaleX, 0, 0, -scale, (-scaleX * symbol.width) / 2, frame.height / 2],
    getFrameMatrix(frame),
  );
}

/** Draws `symbol` to fill `frame`. `resolveText` replaces the fields in a text shape. */
export function drawSymbol(
  symbol,
  frame,
  style,
  properties,
  resolveText = text => text,
) {
  const scale = frame.width / symbol.width;
  const uprightFrame = {...frame, rotation: properties.textRotation ?? 0};
  const symbolMatrix = createSymbolMatrix(symbol, frame, properties.isFlipped);
  return symbol.shapes.flatMap(shape => {
    const matrix = shape.isUpright
      ? createSymbolMatrix(symbol, uprightFrame, false)
      : symbolMatrix;
    const placement = {matrix, scale, style, properties};
    if (shape.kind === 'path') {
      return [drawPathShape(shape, placement)];
    }
    const text = resolveText(shape.text).replace(/\s+/g, ' ').trim();
    return text === '' ? [] : [drawTextShape(shape, text, placement)];
  });
}
