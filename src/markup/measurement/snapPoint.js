import {expandBounds} from '../geometry/bounds';
import {calculateDirection} from '../geometry/frame';
import {calculateDistance, getVertices} from '../geometry/polyline';
import {getSelectionOutline} from '../markupTypes';
import {findMarkupsInBounds} from '../spatialIndex';
import {MEASUREMENT_TYPES} from './measure';

// Screen points, so that zooming in reaches a point that would otherwise snap.
const VERTEX_SNAP_DISTANCE = 12;
const ANGLE_SNAP_DISTANCE = 8;
const ANGLE_SNAP_DEGREES = 4;
const ANGLE_STEP_DEGREES = 45;

const VERTEX_TYPES = new Set([
  ...MEASUREMENT_TYPES,
  'line',
  'arrow',
  'polyline',
  'polygon',
  'cloud',
]);

function listSnapVertices(markup) {
  if (markup.type === 'rectangle') {
    return getVertices(getSelectionOutline(markup));
  }
  return VERTEX_TYPES.has(markup.type) ? getVertices(markup.geometry) : [];
}

function findNearestVertex(point, {markups, selection, context}) {
  const maxDistance = VERTEX_SNAP_DISTANCE / context.zoom;
  const bounds = expandBounds([...point, ...point], maxDistance);
  const getDistance = vertex => calculateDistance(vertex, point);
  return findMarkupsInBounds(markups, bounds, context)
    .filter(markup => !selection.some(({id}) => id === markup.id))
    .flatMap(listSnapVertices)
    .filter(vertex => getDistance(vertex) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function snapDirection(point, origin, zoom) {
  const degrees = calculateDirection(origin, point);
  const snappedDegrees =
    Math.round(degrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES;
  const unitX = Math.cos((snappedDegrees * Math.PI) / 180);
  const unitY = Math.sin((snappedDegrees * Math.PI) / 180);
  const length =
    (point[0] - origin[0]) * unitX + (point[1] - origin[1]) * unitY;
  const projection = [origin[0] + unitX * length, origin[1] + unitY * length];
  const isNear =
    Math.abs(degrees - snappedDegrees) <= ANGLE_SNAP_DEGREES &&
    calculateDistance(projection, point) * zoom <= ANGLE_SNAP_DISTANCE;
  return isNear ? projection : point;
}

/**
 * Returns another markup's vertex near `point`, or else `point` moved onto a 45 degree step
 * from `previousPoint` (which may be null). `options` is {markups, selection, context}.
 */
export function snapPoint(point, previousPoint, options) {
  const vertex = findNearestVertex(point, options);
  if (vertex) {
    return vertex;
  }
  return previousPoint
    ? snapDirection(point, previousPoint, options.context.zoom)
    : point;
}
