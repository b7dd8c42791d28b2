// `context` is {page, calibration, zoom}; `zoom` is screen points per user space unit.
// Functions that edit a markup return a new one.
import {calculateBounds, isPointInBounds, mergeBounds} from './geometry/bounds';
import {
  calculateDirection,
  getFrameCorners,
  normalizeDegrees,
  snapDegrees,
} from './geometry/frame';
import {getVertex, isPointInPolygon} from './geometry/polyline';
import {isPrimitiveHit} from './primitives';
import {getDrawnStyle} from './style';
import {getTextBoxFrame} from './text/textBox';
import {rotateCoordinates, translateMarkup, withProperties} from './transform';
import {TYPE_DEFINITIONS} from './types';
import {parseHandleId} from './types/handles';

export {translateMarkup};

export const MARKUP_TYPES = Object.keys(TYPE_DEFINITIONS);

const ROTATION_SNAP_DEGREES = 4;

// Records are immutable, so a drawing stays valid for as long as its record is referenced.
const drawingsByMarkup = new WeakMap();

function getDrawing(markup, context) {
  const cachedDrawing = drawingsByMarkup.get(markup);
  if (
    cachedDrawing &&
    (!cachedDrawing.dependsOnContext ||
      (cachedDrawing.calibration === context.calibration &&
        cachedDrawing.pageRotation === context.page.rotation))
  ) {
    return cachedDrawing;
  }
  const definition = TYPE_DEFINITIONS[markup.type];
  const primitives = definition.draw(markup, getDrawnStyle(markup), context);
  const boundsList = primitives.map(primitive => primitive.bounds);
  if (markup.type === 'text' || definition.isFrameHit) {
    boundsList.push(calculateBounds(getSelectionOutline(markup)));
  }
  const drawing = {
    primitives,
    bounds: boundsList.length === 1 ? boundsList[0] : mergeBounds(boundsList),
    dependsOnContext: definition.dependsOnContext,
    calibration: context.calibration,
    pageRotation: context.page.rotation,
  };
  drawingsByMarkup.set(markup, drawing);
  return drawing;
}

export function getPrimitives(markup, context) {
  return getDrawing(markup, context).primitives;
}

/** Returns bounds that contain everything the markup draws. */
export function getMarkupBounds(markup, context) {
  return getDrawing(markup, context).bounds;
}

/** Returns the four corners of the rectangle that shows the markup as selected. */
export function getSelectionOutline(markup) {
  return getFrameCorners(TYPE_DEFINITIONS[markup.type].getFrame(markup));
}

/** Unlike the centre of its bounds, this does not depend on where a measurement's label fits. */
export function getMarkupCenter(markup) {
  const {x, y} = TYPE_DEFINITIONS[markup.type].getFrame(markup);
  return [x, y];
}

export function hasHandlesOnStroke(markup) {
  return Boolean(TYPE_DEFINITIONS[markup.type].hasHandlesOnStroke);
}

/** Returns the layout of the box that shows the comment on the sheet, or null when it has none. */
export function getTextFrame(markup) {
  return TYPE_DEFINITIONS[markup.type].getTextFrame?.(markup) ?? null;
}

/** Returns the keys of `style` that affect a markup or a template. */
export function getStyleOptions(markup) {
  const definition = TYPE_DEFINITIONS[markup.type];
  return definition.getStyleOptions?.(markup) ?? definition.styleOptions;
}

function isFrameHit(markup, x, y) {
  if (TYPE_DEFINITIONS[markup.type].isFrameHit) {
    return isPointInPolygon(getSelectionOutline(markup), x, y);
  }
  const textFrame = getTextFrame(markup);
  return (
    textFrame !== null &&
    isPointInPolygon(getFrameCorners(getTextBoxFrame(textFrame)), x, y)
  );
}

/** An outline with no fill, or a light one, is hit only near its stroke. */
export function isMarkupHit(markup, [x, y], tolerance, context) {
  const {primitives, bounds} = getDrawing(markup, context);
  return (
    isPointInBounds(bounds, x, y, tolerance) &&
    (isFrameHit(markup, x, y) ||
      primitives.some(primitive => isPrimitiveHit(primitive, x, y, tolerance)))
  );
}

export function getHandles(markup, context) {
  return TYPE_DEFINITIONS[markup.type].getHandles(markup, context);
}

/** Rotates counterclockwise about the markup's centre. Upright text stays upright. */
export function rotateMarkup(markup, degrees) {
  const definition = TYPE_DEFINITIONS[markup.type];
  return definition.rotate(markup, degrees, definition.getFrame(markup));
}

function moveRotateHandle(markup, point, context) {
  const frame = TYPE_DEFINITIONS[markup.type].getFrame(markup);
  const handle = getHandles(markup, context).find(({id}) => id === 'rotate');
  const center = [frame.x, frame.y];
  const draggedDegrees =
    calculateDirection(center, point) -
    calculateDirection(center, [handle.x, handle.y]);
  const rotation = snapDegrees(
    frame.rotation + draggedDegrees,
    ROTATION_SNAP_DEGREES,
  );
  return rotateMarkup(markup, rotation - frame.rotation);
}

/** `markup` must be as it was when the drag began, on every call. */
export function moveHandle(markup, handleId, point, context) {
  const handle = parseHandleId(handleId);
  return handle.kind === 'rotate'
    ? moveRotateHandle(markup, point, context)
    : TYPE_DEFINITIONS[markup.type].moveHandle(markup, handle, point);
}

/** Returns null when the handle is not a vertex, or the shape needs all of its vertices. */
export function removeVertex(markup, handleId) {
  const {kind, values} = parseHandleId(handleId);
  const {minPointCount} = TYPE_DEFINITIONS[markup.type];
  if (kind !== 'vertex' || markup.geometry.length / 2 <= minPointCount) {
    return null;
  }
  const geometry = [...markup.geometry];
  geometry.splice(values[0] * 2, 2);
  return {...markup, geometry};
}

function rotateWithText(markup, degrees) {
  const {notePosition, textRotation} = markup.properties;
  const frame = TYPE_DEFINITIONS[markup.type].getFrame(markup);
  const properties = {};
  if (textRotation !== undefined) {
    properties.textRotation = normalizeDegrees(textRotation + degrees);
  }
  if (notePosition) {
    properties.notePosition = rotateCoordinates(notePosition, degrees, frame);
  }
  return withProperties(rotateMarkup(markup, degrees), properties);
}

/**
 * Returns the markup for another page, looking on screen as it did on `sourcePage`. It is
 * centred on `center` when that is given, and otherwise keeps its user space position.
 */
export function transferMarkup(markup, sourcePage, targetPage, center) {
  const degrees = targetPage.rotation - sourcePage.rotation;
  const rotatedMarkup =
    degrees === 0 ? markup : rotateWithText(markup, degrees);
  const result = {...rotatedMarkup, pageId: targetPage.id};
  if (!center) {
    return result;
  }
  const [x, y] = getMarkupCenter(result);
  return translateMarkup(result, center[0] - x, center[1] - y);
}

/** Returns the vertex next to a vertex or insert handle, from which its direction is snapped; otherwise null. */
export function getAdjacentVertex(markup, handleId) {
  const {
    kind,
    values: [vertexIndex],
  } = parseHandleId(handleId);
  const isOnOutline = kind === 'vertex' || kind === 'insert';
  return isOnOutline && markup.geometry.length > 2
    ? getVertex(markup.geometry, vertexIndex === 0 ? 1 : vertexIndex - 1)
    : null;
}
