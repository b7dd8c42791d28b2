// Every SVG element is a native view, so a crowded sheet trades exact stacking for a bounded count.
import {transformCoordinates} from 'markup/geometry/matrix';
import {colors} from 'theme';
import {formatPolygon} from './screenSpace';

const MAX_ELEMENT_COUNT = 440;
const MAX_STYLE_COUNT = 120;
const MAX_PLACEHOLDER_STYLE_COUNT = 12;
const MAX_IMAGE_COUNT = 20;
// An image is a group, a clip path, its rectangle and the bitmap.
const ELEMENTS_PER_IMAGE = 4;
const SIMPLIFIED_STYLE_COUNT = 27;
const MIN_TEXT_HEIGHT = 2.5;

const styleKeyCache = new WeakMap();
const placeholderCache = new WeakMap();

function getCached(cache, primitive, calculate) {
  let value = cache.get(primitive);
  if (value === undefined) {
    value = calculate(primitive);
    cache.set(primitive, value);
  }
  return value;
}

function formatStyleKey(path) {
  const {stroke, strokeWidth, strokeOpacity, dash} = path;
  const {fill, fillOpacity, fillRule} = path;
  return `${stroke} ${strokeWidth} ${strokeOpacity} ${dash} ${fill} ${fillOpacity} ${fillRule}`;
}

/** Text too small to read becomes a bar, and an image beyond the limit a grey panel. */
function createPlaceholder({kind, matrix, width, fontSize, color}) {
  const [right, top] = kind === 'text' ? [width, fontSize * 0.6] : [1, 1];
  const corners = [0, 0, right, 0, right, top, 0, top];
  return {
    kind: 'path',
    d: formatPolygon(transformCoordinates(matrix, corners)),
    fill: color ?? colors.textSecondary,
    fillOpacity: 0.45,
  };
}

/** Reduces any style to an outline with three levels per colour channel. */
function simplifyStyle(path, zoom) {
  const channels = (path.stroke ?? path.fill).slice(1, 7).match(/../g);
  const stroke = channels
    .map(hex => ['00', '80', 'FF'][Math.round(parseInt(hex, 16) / 127.5)])
    .join('');
  return {kind: 'path', stroke: `#${stroke}`, strokeWidth: 1 / zoom};
}

function mergePaths(paths, zoom, maxStyleCount) {
  const batches = new Map();
  for (const path of paths) {
    let style = path;
    let key = getCached(styleKeyCache, path, formatStyleKey);
    if (batches.size >= maxStyleCount && !batches.has(key)) {
      style = simplifyStyle(path, zoom);
      key = style.stroke;
    }
    const batch = batches.get(key);
    if (batch) {
      batch.parts.push(path.d);
    } else {
      batches.set(key, {style, parts: [path.d]});
    }
  }
  const merged = Array.from(batches.values(), ({style, parts}) => ({
    ...style,
    d: parts.join(''),
  }));
  // Fills go beneath the outlines that they would otherwise hide.
  return [
    ...merged.filter(path => path.fill),
    ...merged.filter(path => !path.fill),
  ];
}

function groupByKind(primitives) {
  const groups = {path: [], image: [], text: []};
  for (const primitive of primitives) {
    groups[primitive.kind].push(primitive);
  }
  return groups;
}

/** Returns primitives that draw `primitives` at `zoom` with at most MAX_ELEMENT_COUNT elements. */
export function batchPrimitives(primitives, zoom) {
  const {path: paths, image: images, text: texts} = groupByKind(primitives);
  const countImageElements = list => list.length * ELEMENTS_PER_IMAGE;
  const exactCount =
    primitives.length - images.length + countImageElements(images);
  if (exactCount <= MAX_ELEMENT_COUNT) {
    return primitives;
  }
  const getPlaceholder = primitive =>
    getCached(placeholderCache, primitive, createPlaceholder);

  const shownImages = images.slice(-MAX_IMAGE_COUNT);
  const mergedPaths = mergePaths(paths, zoom, MAX_STYLE_COUNT);
  const textBudget =
    MAX_ELEMENT_COUNT -
    countImageElements(shownImages) -
    mergedPaths.length -
    (MAX_PLACEHOLDER_STYLE_COUNT + SIMPLIFIED_STYLE_COUNT);
  const shownTexts = texts
    .filter(text => text.fontSize * zoom >= MIN_TEXT_HEIGHT)
    .sort((first, second) => first.fontSize - second.fontSize)
    .slice(-textBudget);
  const shown = new Set([...shownImages, ...shownTexts]);
  const placeholders = [...images, ...texts]
    .filter(primitive => !shown.has(primitive))
    .map(getPlaceholder);
  return [
    ...shownImages,
    ...mergedPaths,
    ...mergePaths(placeholders, zoom, MAX_PLACEHOLDER_STYLE_COUNT),
    ...shownTexts,
  ];
}
