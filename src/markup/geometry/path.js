// A path is {commands, coordinates}: a string of M, L, C and Z, and their absolute coordinates in order.
import svgpath from 'svgpath';
import {transformCoordinates} from './matrix';

export const COORDINATE_COUNTS = {M: 2, L: 2, C: 6, Z: 0};

// Control point distance, as a fraction of the radius, of a cubic that approximates a quarter circle.
const QUARTER_ARC_CONTROL = 0.5522847498;
const CURVE_SEGMENT_COUNT = 8;

export function createPolylinePath(coordinates) {
  return {commands: `M${'L'.repeat(coordinates.length / 2 - 1)}`, coordinates};
}

export function createPolygonPath(coordinates) {
  return {
    commands: `${createPolylinePath(coordinates).commands}Z`,
    coordinates,
  };
}

/** The rectangle is centred on the origin. Radii of half its size give an ellipse. */
export function createRoundedRectanglePath(
  width,
  height,
  radiusX,
  radiusY = radiusX,
) {
  const x = width / 2;
  const y = height / 2;
  const arcX = x - radiusX;
  const arcY = y - radiusY;
  const controlX = arcX + radiusX * QUARTER_ARC_CONTROL;
  const controlY = arcY + radiusY * QUARTER_ARC_CONTROL;
  return {
    commands: 'MCLCLCLCZ',
    // prettier-ignore
    coordinates: [
      x, arcY, x, controlY, controlX, y, arcX, y,
      -arcX, y, -controlX, y, -x, controlY, -x, arcY,
      -x, -arcY, -x, -controlY, -controlX, -y, -arcX, -y,
      arcX, -y, controlX, -y, x, -controlY, x, -arcY,
    ],
  };
}

/** The ellipse is centred on the origin. */
export function createEllipsePath(width, height) {
  return createRoundedRectanglePath(width, height, width / 2, height / 2);
}

export function createCirclePath(x, y, radius) {
  return transformPath(
    [1, 0, 0, 1, x, y],
    createEllipsePath(radius * 2, radius * 2),
  );
}

export function transformPath(matrix, path) {
  return {
    commands: path.commands,
    coordinates: transformCoordinates(matrix, path.coordinates),
  };
}

export function joinPaths(paths) {
  return {
    commands: paths.map(path => path.commands).join(''),
    coordinates: paths.flatMap(path => path.coordinates),
  };
}

/** Returns SVG path data, rounded to 0.01. */
export function formatPath({commands, coordinates}) {
  // `+=` would make a rope in V8, which the markup layer would traverse on every join.
  const parts = [];
  let index = 0;
  for (let commandIndex = 0; commandIndex < commands.length; commandIndex++) {
    let prefix = commands[commandIndex];
    const endIndex = index + COORDINATE_COUNTS[prefix];
    if (prefix === 'Z') {
      parts.push(prefix);
    }
    for (; index < endIndex; index++) {
      parts.push(prefix, Math.round(coordinates[index] * 100) / 100);
      prefix = ' ';
    }
  }
  return parts.join('');
}

function convertSegment([command, ...values], x, y) {
  switch (command) {
    case 'H':
      return ['L', values[0], y];
    case 'V':
      return ['L', x, values[0]];
    case 'Q': {
      const [controlX, controlY, endX, endY] = values;
      return [
        'C',
        (x + 2 * controlX) / 3,
        (y + 2 * controlY) / 3,
        (endX + 2 * controlX) / 3,
        (endY + 2 * controlY) / 3,
        endX,
        endY,
      ];
    }
    default:
      return [command, ...values];
  }
}

/** Converts any SVG path data. Invalid data gives a path with no commands. */
export function parsePath(data) {
  const path = {commands: '', coordinates: []};
  svgpath(data)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _, x, y) => {
      const [command, ...values] = convertSegment(segment, x, y);
      path.commands += command;
      path.coordinates.push(...values);
    });
  return path;
}

function appendCurve(polyline, coordinates, index) {
  const startX = polyline[polyline.length - 2];
  const startY = polyline[polyline.length - 1];
  for (let step = 1; step <= CURVE_SEGMENT_COUNT; step++) {
    const t = step / CURVE_SEGMENT_COUNT;
    const u = 1 - t;
    const startWeight = u * u * u;
    const firstWeight = 3 * u * u * t;
    const secondWeight = 3 * u * t * t;
    const endWeight = t * t * t;
    polyline.push(
      startWeight * startX +
        firstWeight * coordinates[index] +
        secondWeight * coordinates[index + 2] +
        endWeight * coordinates[index + 4],
      startWeight * startY +
        firstWeight * coordinates[index + 1] +
        secondWeight * coordinates[index + 3] +
        endWeight * coordinates[index + 5],
    );
  }
}

/** Returns one polyline per subpath, with curves replaced by segments. */
export function flattenPath({commands, coordinates}) {
  const polylines = [];
  let polyline;
  let index = 0;
  for (const command of commands) {
    if (command === 'M') {
      polyline = [coordinates[index], coordinates[index + 1]];
      polylines.push(polyline);
    } else if (command === 'L') {
      polyline.push(coordinates[index], coordinates[index + 1]);
    } else if (command === 'C') {
      appendCurve(polyline, coordinates, index);
    } else {
      polyline.push(polyline[0], polyline[1]);
    }
    index += COORDINATE_COUNTS[command];
  }
  return polylines;
}
