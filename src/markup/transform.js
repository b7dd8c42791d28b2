import {normalizeDegrees} from './geometry/frame';
import {
  createRotationMatrix,
  multiplyMatrices,
  transformCoordinates,
} from './geometry/matrix';
import {translateCoordinates} from './geometry/polyline';
import {getSheetScale} from './style';

export function withProperties(markup, properties) {
  return {...markup, properties: {...markup.properties, ...properties}};
}

/** Applies `convert` to every stored position: the geometry and the note box's corner. */
function mapPositions(markup, convert) {
  const {notePosition} = markup.properties;
  const result = {...markup, geometry: convert(markup.geometry)};
  return notePosition
    ? withProperties(result, {notePosition: convert(notePosition)})
    : result;
}

export function translateMarkup(markup, dx, dy) {
  return mapPositions(markup, points => translateCoordinates(points, dx, dy));
}

/** Scales the whole markup, strokes and text included, about the origin. */
export function scaleMarkup(markup, factor) {
  return withProperties(
    mapPositions(markup, points => points.map(value => value * factor)),
    {sheetScale: getSheetScale(markup) * factor},
  );
}

export function rotateCoordinates(coordinates, degrees, {x, y}) {
  const matrix = multiplyMatrices(
    [1, 0, 0, 1, -x, -y],
    createRotationMatrix(degrees, x, y),
  );
  return transformCoordinates(matrix, coordinates);
}

export function rotateGeometry(markup, degrees, center) {
  return {
    ...markup,
    geometry: rotateCoordinates(markup.geometry, degrees, center),
  };
}

export function addRotation(markup, degrees) {
  const rotation = normalizeDegrees(
    (markup.properties.rotation ?? 0) + degrees,
  );
  return withProperties(markup, {rotation});
}
