// The geometry is the outline's vertices: four corners when `properties.isRectangular`.
// With `properties.hasNote`, the comment is shown in a box beside the cloud.
import {getBoundsCorners} from '../geometry/bounds';
import {
  calculateDirection,
  getFrameCorners,
  resizeFrame,
} from '../geometry/frame';
import {
  calculateDistance,
  calculatePolylineLength,
  calculateSignedArea,
  closePolyline,
  getVertices,
  interpolatePoint,
} from '../geometry/polyline';
import {createPathPrimitive, getShapePaint} from '../primitives';
import {WHITE} from '../style';
import {drawTextBox, getTextBoxFrame} from '../text/textBox';
import {createDraggedBounds, getBoxHandles} from './boxTypes';
import {drawOpenLine} from './lineEnds';
import {
  calculateLeader,
  createAdjacentNoteProperties,
  getNoteHandles,
  isNoteHandle,
  layoutNoteBox,
  moveNoteHandle,
} from './noteBox';
import {FILL_OPTIONS, FONT_OPTIONS, STROKE_OPTIONS} from './styleOptions';
import {polygonType} from './vertexTypes';

const MAX_ARC_COUNT = 1000;
// Control point offsets as fractions of an arc's chord: outwards, and along the chord.
const ARC_BULGE = 0.52;
const ARC_SHOULDER = 0.1;

function createCloudPath(geometry, arcSize) {
  const outline = closePolyline(geometry);
  const chordLength = Math.max(
    arcSize,
    calculatePolylineLength(outline) / MAX_ARC_COUNT,
  );
  const bulge = calculateSignedArea(geometry) >= 0 ? ARC_BULGE : -ARC_BULGE;
  const coordinates = [outline[0], outline[1]];
  for (let index = 2; index < outline.length; index += 2) {
    const edgeX = outline[index] - outline[index - 2];
    const edgeY = outline[index + 1] - outline[index - 1];
    const arcCount = Math.round(Math.hypot(edgeX, edgeY) / chordLength) || 1;
    const dx = edgeX / arcCount;
    const dy = edgeY / arcCount;
    for (let arcIndex = 0; arcIndex < arcCount; arcIndex++) {
      const x = outline[index - 2] + dx * arcIndex;
      const y = outline[index - 1] + dy * arcIndex;
      coordinates.push(
        x + dx * ARC_SHOULDER + dy * bulge,
        y + dy * ARC_SHOULDER - dx * bulge,
        x + dx * (1 - ARC_SHOULDER) + dy * bulge,
        y + dy * (1 - ARC_SHOULDER) - dx * bulge,
        x + dx,
        y + dy,
      );
    }
  }
  return {
    commands: `M${'C'.repeat((coordinates.length - 2) / 6)}Z`,
    coordinates,
  };
}

function findNearestArcEnd(cloudPath, point) {
  return getVertices(cloudPath.coordinates)
    .filter((_, index) => index % 3 === 0)
    .reduce((nearest, vertex) =>
      calculateDistance(vertex, point) < calculateDistance(nearest, point)
        ? vertex
        : nearest,
    );
}

function drawNote(markup, cloudPath, style) {
  const box = layoutNoteBox(markup);
  const {x, y} = getTextBoxFrame(box);
  const leader = calculateLeader(box, findNearestArcEnd(cloudPath, [x, y]));
  const noteStyle = {
    ...style,
    dash: 'solid',
    startStyle: 'none',
    endStyle: 'none',
    hasBorder: true,
    fillColor: WHITE,
    fillOpacity: 1,
  };
  return [
    ...(leader ? drawOpenLine(leader, noteStyle) : []),
    ...drawTextBox(box, noteStyle),
  ];
}

function createGeometry(points, template, context) {
  if (!template.properties.isRectangular) {
    return polygonType.create(points).geometry;
  }
  const bounds = createDraggedBounds(points, template, context);
  return bounds.length > 0 ? getBoundsCorners(bounds) : [];
}

function getFrame(markup) {
  if (!markup.properties.isRectangular) {
    return polygonType.getFrame(markup);
  }
  const [first, second, third] = getVertices(markup.geometry);
  const [x, y] = interpolatePoint(first, third, 0.5);
  return {
    x,
    y,
    width: calculateDistance(first, second),
    height: calculateDistance(second, third),
    rotation: calculateDirection(first, second),
  };
}

function isNoteVisible(markup) {
  return Boolean(markup.properties.hasNote) && markup.comment.trim() !== '';
}

const CLOUD_OPTIONS = [...STROKE_OPTIONS, 'arcSize', ...FILL_OPTIONS];

export const cloudType = {
  ...polygonType,
  getGesture: ({properties}) =>
    properties.isRectangular ? 'drag' : 'vertices',
  getStyleOptions: ({properties}) =>
    properties.hasNote ? [...CLOUD_OPTIONS, ...FONT_OPTIONS] : CLOUD_OPTIONS,
  create(points, template, context) {
    const geometry = createGeometry(points, template, context);
    const properties =
      template.properties.hasNote && geometry.length > 0
        ? createAdjacentNoteProperties(template, geometry, context.page)
        : {};
    return {geometry, properties};
  },
  draw(markup, style) {
    const path = createCloudPath(markup.geometry, style.arcSize);
    const cloud = createPathPrimitive(path, getShapePaint(style));
    return isNoteVisible(markup)
      ? [cloud, ...drawNote(markup, path, style)]
      : [cloud];
  },
  getTextFrame: markup =>
    markup.properties.hasNote
      ? {...layoutNoteBox(markup), fillColor: WHITE}
      : null,
  getFrame,
  getHandles(markup, context) {
    const handles = markup.properties.isRectangular
      ? getBoxHandles(getFrame(markup), context)
      : polygonType.getHandles(markup, context);
    return isNoteVisible(markup)
      ? [...handles, ...getNoteHandles(layoutNoteBox(markup))]
      : handles;
  },
  moveHandle(markup, handle, point) {
    if (isNoteHandle(handle)) {
      return moveNoteHandle(markup, handle, point);
    }
    if (handle.kind === 'resize') {
      const frame = resizeFrame(getFrame(markup), handle.values, point);
      return {...markup, geometry: getFrameCorners(frame)};
    }
    return polygonType.moveHandle(markup, handle, point);
  },
};
