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
    const start = appendPoint([], point, environment);
    return continueDrawing([...start, ...start], true);
  }
  const nextPoints = replaceLastPoint(points, point, environment);
  return type === 'dragEnd'
    ? completeDrawing(nextPoints, environment)
    : continueDrawing(nextPoints, true);
}

export function canFinishDrawing(points, tool) {
  return points.length >= getMinimumPointCount(tool) * 2;
}

function addVertex(points, point, environment) {
  const {tool} = environment;
  const isAtVertex = index =>
    points.length > 0 &&
    isNearVertex(points, index, point, CLOSE_DISTANCE, environment);
  const isClosedShape = getMinimumPointCount(tool) > 2;
  if (!isAtVertex(-1) && !(isClosedShape && isAtVertex(0))) {
    return continueDrawing(appendPoint(points, point, environment), false);
  }
  return canFinishDrawing(points, tool)
    ? completeDrawing(points, environment)
    : continueDrawing(points, false);
}

function reduceVertices(points, {type, point}, environment) {
  switch (type) {
    case 'dragStart':
      return continueDrawing(appendPoint(points, point, environment), true);
    case 'dragMove':
      return continueDrawing(
        replaceLastPoint(points, point, environment),
        true,
      );
    case 'dragEnd':
      return addVertex(points.slice(0, -2), point, environment);
    default:
      return addVertex(points, point, environment);
  }
}

const GESTURE_REDUCERS = {
  tap: reducePlacement,
  freehand: reduceFreehand,
  drag: reduceDrag,
  vertices: reduceVertices,
};

function removeLastVertex(points) {
  return points.length > 2
    ? continueDrawing(points.slice(0, -2), false)
    : {draft: null};
}

export function reduceDrawing(draft, event, environment) {
  const points = draft?.points ?? [];
  const gesture = getToolGesture(environment.tool);
  switch (event.type) {
    case 'finish':
      return completeDrawing(points, environment);
    case 'removeVertex':
      return removeLastVertex(points);
    case 'dragCancel':
      // A pinch between vertices keeps the ones already placed.
      return gesture === 'vertices' ? removeLastVertex(points) : {draft: null};
    default:
      return GESTURE_REDUCERS[gesture](points, event, environment);
  }
}
