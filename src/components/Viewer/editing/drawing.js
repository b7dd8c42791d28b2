// The state machine of the drawing tools. See editReducer.js for events, effects and the environment.
import {
  createMarkupFields,
  getMinimumPointCount,
  getToolGesture,
} from 'markup/tools';

const CLOSE_DISTANCE = 14;
const MIN_SAMPLE_DISTANCE = 1.5;

function isNearVertex(points, index, [x, y], distance, {context}) {
  const offsetX = points.at(index * 2) - x;
  const offsetY = points.at(index * 2 + 1) - y;
  return Math.hypot(offsetX, offsetY) * context.zoom < distance;
}

function continueDrawing(points, isDragging) {
  return {draft: {kind: 'drawing', points, isDragging}};
}

function completeDrawing(points, {tool, context}) {
  const fields = createMarkupFields(tool, points, context);
  return fields
    ? {draft: null, effect: {type: 'create', fields, points}}
    : {draft: null, isEmpty: true};
}

function appendPoint(points, point, {snapPoint}) {
  const previousPoint = points.length > 0 ? points.slice(-2) : null;
  return [...points, ...snapPoint(point, previousPoint)];
}

function replaceLastPoint(points, point, environment) {
  return appendPoint(points.slice(0, -2), point, environment);
}

function reducePlacement(points, {type, point}, environment) {
  return type === 'tap' || type === 'dragEnd'
    ? completeDrawing(point, environment)
    : continueDrawing(point, true);
}

function reduceFreehand(points, {type, point}, environment) {
  if (type === 'tap') {
    return completeDrawing([...point, ...point], environment);
  }
  const isRedundant =
    points.length > 0 &&
    isNearVertex(points, -1, point, MIN_SAMPLE_DISTANCE, environment);
  const nextPoints = isRedundant ? points : [...points, ...point];
  return type === 'dragEnd'
    ? completeDrawing(nextPoints, environment)
    : continueDrawing(nextPoints, true);
}

/** After a tap has placed the first point, a drag on that point adjusts it, and any other drag positions the second. */
function startSegmentDrag(points, point, environment) {
  if (points.length === 0) {
    const start = appendPoint([], point, environment);
    return [...start, ...start];
  }
  return isNearVertex(points, 0, point, CLOSE_DISTANCE, environment)
    ? points
    : appendPoint(points, point, environment);
}

function reduceDrag(points, {type, point}, environment) {
  if (type === 'tap') {
    // Two taps place a long line or a large box precisely, with a pan or zoom between them.
    const nextPoints = appendPoint(points, point, environment);
    const result = completeDrawing(nextPoints, environment);
    return result.effect || points.length > 0
      ? result
      : continueDrawing(nextPoints, false);
  }
  if (type === 'dragStart') {
    return continueDrawing(startSegmentDrag(points, point, environment), true);
  }
  const nextPoints = replaceLastPoint(points, point, environment);
  return type === 'dragEnd' && nextPoints.length > 2
    ? completeDrawing(nextPoints, environment)
    : continueDrawing(nextPoints, type === 'dragMove');
}

export function canFinishDrawing(points, tool) {
  return points.length >= getMinimumPointCount(tool) * 2;
}

/** Returns the fields of the markup that an interrupted draft's placed points make, or null. */
export function createInterruptedFields(draft, {tool, context}) {
  if (draft?.kind !== 'drawing') {
    return null;
  }
  const points = draft.isDragging ? draft.pointsBeforeDrag : draft.points;
  return getToolGesture(tool) === 'vertices' && canFinishDrawing(points, tool)
    ? createMarkupFields(tool, points, context)
    : null;
}

function addVertex(points, {type, point}, environment) {
  const {tool} = environment;
  const isAtVertex = index =>
    points.length > 0 &&
    isNearVertex(points, index, point, CLOSE_DISTANCE, environment);
  // A drag is precise, so one that ends beside the last vertex draws a short side.
  const isRepeatedTap = type === 'tap' && isAtVertex(-1);
  const isClosing = getMinimumPointCount(tool) > 2 && isAtVertex(0);
  if (!isRepeatedTap && !isClosing) {
    return continueDrawing(appendPoint(points, point, environment), false);
  }
  return canFinishDrawing(points, tool)
    ? completeDrawing(points, environment)
    : continueDrawing(points, false);
}

function reduceVertices(points, event, environment) {
  const {type, point} = event;
  switch (type) {
    case 'dragStart':
      return continueDrawing(appendPoint(points, point, environment), true);
    case 'dragMove':
      return continueDrawing(
        replaceLastPoint(points, point, environment),
        true,
      );
    case 'dragEnd':
      return addVertex(points.slice(0, -2), event, environment);
    default:
      return addVertex(points, event, environment);
  }
}

const GESTURE_REDUCERS = {
  tap: reducePlacement,
  freehand: reduceFreehand,
  drag: reduceDrag,
  vertices: reduceVertices,
};

function restorePoints(points) {
  return points.length > 0 ? continueDrawing(points, false) : {draft: null};
}

export function reduceDrawing(draft, event, environment) {
  const points = draft?.points ?? [];
  const pointsBeforeDrag = draft?.isDragging ? draft.pointsBeforeDrag : points;
  switch (event.type) {
    case 'finish':
      return completeDrawing(points, environment);
    case 'removeVertex':
      return restorePoints(points.slice(0, -2));
    case 'dragCancel':
      // A pinch starts as a drag when one finger lands first.
      return restorePoints(pointsBeforeDrag);
    default: {
      const reduceGesture = GESTURE_REDUCERS[getToolGesture(environment.tool)];
      const result = reduceGesture(points, event, environment);
      return result.draft?.isDragging
        ? {draft: {...result.draft, pointsBeforeDrag}}
        : result;
    }
  }
}
