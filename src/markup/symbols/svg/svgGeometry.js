import svgpath from 'svgpath';
import {
  createEllipsePath,
  createPolygonPath,
  createPolylinePath,
  createRoundedRectanglePath,
  parsePath,
  transformPath,
} from '../../geometry/path';
import {getBoundsCorners} from '../../geometry/bounds';
import {SymbolError} from '../SymbolError';
import {parseNumberList, parseSvgLength} from './svgStyles';

/** Returns the matrix of a `transform` attribute, found by applying it to the unit vectors. */
export function parseTransform(transform = '') {
  const data = svgpath('M0 0L1 0L0 1').transform(transform).toString();
  const [e, f, x1, y1, x2, y2] = parsePath(data).coordinates;
  return [x1 - e, y1 - f, x2 - e, y2 - f, e, f];
}

/** Returns the matrix that centres a `viewBox` in the element's `width` and `height`. */
export function getViewBoxMatrix({viewBox, width, height}, viewport) {
  const [x, y, boxWidth, boxHeight] = parseNumberList(viewBox);
  if (!(boxWidth > 0 && boxHeight > 0)) {
    return [1, 0, 0, 1, 0, 0];
  }
  const targetWidth = parseSvgLength(width ?? '100%', viewport.width);
  const targetHeight = parseSvgLength(height ?? '100%', viewport.height);
  const scale = Math.min(targetWidth / boxWidth, targetHeight / boxHeight);
  const offsetX = (targetWidth - boxWidth * scale) / 2 - x * scale;
  const offsetY = (targetHeight - boxHeight * scale) / 2 - y * scale;
  return [scale, 0, 0, scale, offsetX, offsetY];
}

function createRectangle(attributes, readX, readY) {
  const [x, y] = [readX('x'), readY('y')];
  const [width, height] = [readX('width'), readY('height')];
  if (width <= 0 || height <= 0) {
    return null;
  }
  const radiusX = Math.min(readX(attributes.rx ? 'rx' : 'ry'), width / 2);
  const radiusY = Math.min(readY(attributes.ry ? 'ry' : 'rx'), height / 2);
  return radiusX > 0 && radiusY > 0
    ? transformPath(
        [1, 0, 0, 1, x + width / 2, y + height / 2],
        createRoundedRectanglePath(width, height, radiusX, radiusY),
      )
    : createPolygonPath(getBoundsCorners([x, y, x + width, y + height]));
}

function parsePathAttribute(data = '') {
  const path = parsePath(data);
  if (path.commands === '' && data.trim() !== '') {
    throw new SymbolError('notSvg', `Invalid path data ${data.slice(0, 40)}`);
  }
  return path;
}

/** Returns the path of a shape element in its own coordinates, or null when it has none. */
export function createElementPath({name, attributes}, viewport) {
  const readX = key => parseSvgLength(attributes[key], viewport.width);
  const readY = key => parseSvgLength(attributes[key], viewport.height);
  const createEllipse = (radiusX, radiusY) =>
    radiusX > 0 && radiusY > 0
      ? transformPath(
          [1, 0, 0, 1, readX('cx'), readY('cy')],
          createEllipsePath(radiusX * 2, radiusY * 2),
        )
      : null;
  const numbers = parseNumberList(attributes.points);
  const points = numbers.slice(0, numbers.length - (numbers.length % 2));

  switch (name) {
    case 'path': {
      const path = parsePathAttribute(attributes.d);
      return path.commands.length > 1 ? path : null;
    }
    case 'rect':
      return createRectangle(attributes, readX, readY);
    case 'circle':
      return createEllipse(readX('r'), readX('r'));
    case 'ellipse':
      return createEllipse(readX('rx'), readY('ry'));
    case 'line':
      return createPolylinePath([
        readX('x1'),
        readY('y1'),
        readX('x2'),
        readY('y2'),
      ]);
    case 'polyline':
      return points.length >= 4 ? createPolylinePath(points) : null;
    case 'polygon':
      return points.length >= 4 ? createPolygonPath(points) : null;
    default:
      return null;
  }
}
