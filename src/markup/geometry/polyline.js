// `coordinates` is always [x0, y0, x1, y1, ...].

export function getVertex(coordinates, vertexIndex) {
  return [coordinates[vertexIndex * 2], coordinates[vertexIndex * 2 + 1]];
}

export function getVertices(coordinates) {
  return Array.from({length: coordinates.length / 2}, (_, vertexIndex) =>
    getVertex(coordinates, vertexIndex),
  );
}

export function calculateDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint(start, end, fraction) {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Appends the first vertex, so that the last segment closes the outline. */
export function closePolyline(coordinates) {
  return [...coordinates, coordinates[0], coordinates[1]];
}

export function calculatePolylineLength(coordinates) {
  let length = 0;
  for (let index = 2; index < coordinates.length; index += 2) {
    length += Math.hypot(
      coordinates[index] - coordinates[index - 2],
      coordinates[index + 1] - coordinates[index - 1],
    );
  }
  return length;
}

/** Shoelace formula. The result is positive for a counterclockwise (y up) outline. */
export function calculateSignedArea(coordinates) {
  const [originX, originY] = coordinates;
  let sum = 0;
  for (let index = 4; index < coordinates.length; index += 2) {
    sum +=
      (coordinates[index - 2] - originX) * (coordinates[index + 1] - originY) -
      (coordinates[index] - originX) * (coordinates[index - 1] - originY);
  }
  return sum / 2;
}

export function calculateSegmentDistance(x, y, startX, startY, endX, endY) {
  const dx = endX - startX;
  const dy = endY - startY;
  const squaredLength = dx * dx + dy * dy;
  const projection =
    squaredLength === 0
      ? 0
      : ((x - startX) * dx + (y - startY) * dy) / squaredLength;
  const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
  const offsetX = x - startX - fraction * dx;
  const offsetY = y - startY - fraction * dy;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

export function isPointNearPolyline(coordinates, x, y, tolerance) {
  // Starting at index 0 also tests a polyline that has one vertex.
  for (let index = 0; index < coordinates.length; index += 2) {
    const startIndex = index === 0 ? 0 : index - 2;
    const distance = calculateSegmentDistance(
      x,
      y,
      coordinates[startIndex],
      coordinates[startIndex + 1],
      coordinates[index],
      coordinates[index + 1],
    );
    if (distance <= tolerance) {
      return true;
    }
  }
  return false;
}

/** Even-odd rule. */
export function isPointInPolygon(coordinates, x, y) {
  let isInside = false;
  let previousIndex = coordinates.length - 2;
  for (let index = 0; index < coordinates.length; index += 2) {
    const startX = coordinates[previousIndex];
    const startY = coordinates[previousIndex + 1];
    const endX = coordinates[index];
    const endY = coordinates[index + 1];
    if (
      startY > y !== endY > y &&
      x < startX + ((y - startY) / (endY - startY)) * (endX - startX)
    ) {
      isInside = !isInside;
    }
    previousIndex = index;
  }
  return isInside;
}

// Ramer-Douglas-Peucker takes quadratic time on hatching, so it runs on sections of bounded length.
const SECTION_COORDINATE_COUNT = 256;

/** Ramer-Douglas-Peucker: no removed vertex is further than `tolerance` from the result. */
export function simplifyPolyline(coordinates, tolerance) {
  const lastIndex = coordinates.length - 2;
  const keptIndexes = new Set([lastIndex]);
  const ranges = [];
  for (let index = 0; index < lastIndex; index += SECTION_COORDINATE_COUNT) {
    keptIndexes.add(index);
    ranges.push([index, Math.min(index + SECTION_COORDINATE_COUNT, lastIndex)]);
  }
  while (ranges.length > 0) {
    const [startIndex, endIndex] = ranges.pop();
    let farthestIndex = -1;
    let farthestDistance = tolerance;
    for (let index = startIndex + 2; index < endIndex; index += 2) {
      const distance = calculateSegmentDistance(
        coordinates[index],
        coordinates[index + 1],
        coordinates[startIndex],
        coordinates[startIndex + 1],
        coordinates[endIndex],
        coordinates[endIndex + 1],
      );
      if (distance > farthestDistance) {
        farthestIndex = index;
        farthestDistance = distance;
      }
    }
    if (farthestIndex !== -1) {
      keptIndexes.add(farthestIndex);
      ranges.push([startIndex, farthestIndex], [farthestIndex, endIndex]);
    }
  }
  return coordinates.filter((_, index) => keptIndexes.has(index - (index % 2)));
}

export function translateCoordinates(coordinates, dx, dy) {
  return coordinates.map((value, index) => value + (index % 2 === 0 ? dx : dy));
}

// User space units. Closer points are one vertex, as after a double tap.
const MIN_SEGMENT_LENGTH = 0.05;

export function removeRepeatedVertices(coordinates, isClosed) {
  const isApart = (first, second) =>
    calculateDistance(first, second) >= MIN_SEGMENT_LENGTH;
  const vertices = getVertices(coordinates).filter(
    (vertex, index, all) => index === 0 || isApart(vertex, all[index - 1]),
  );
  if (isClosed && !isApart(vertices[0], vertices[vertices.length - 1])) {
    vertices.pop();
  }
  return vertices.flat();
}
