import fc from 'fast-check';
import {
  coordinateArbitrary,
  drawMarkup,
  PROPERTY_OPTIONS,
} from '../../test/markupFixtures';
import {getVertices, isPointNearPolyline} from './geometry/polyline';
import {
  appendStroke,
  createStrokePath,
  eraseStrokes,
  getStrokes,
  simplifyStroke,
} from './ink';
import {BUILT_IN_TOOLS} from './tools';

const LOWER_STROKE = [0, 0, 100, 0];
const UPPER_STROKE = [0, 50, 100, 50];
const markup = appendStroke(
  drawMarkup(BUILT_IN_TOOLS.pen, LOWER_STROKE),
  UPPER_STROKE,
  {},
);

test('keeps each stroke of a markup separate', () => {
  expect(getStrokes(markup)).toEqual([LOWER_STROKE, UPPER_STROKE]);
});

test('a simplified stroke stays within a screen point of the drawn one', () => {
  const pointsArbitrary = fc.array(
    fc.tuple(coordinateArbitrary, coordinateArbitrary),
    {minLength: 1, maxLength: 40},
  );
  fc.assert(
    fc.property(
      pointsArbitrary,
      fc.constantFrom(0.05, 1, 16),
      (points, zoom) => {
        const stroke = simplifyStroke(points.flat(), {zoom});
        return points.every(([x, y]) =>
          isPointNearPolyline(stroke, x, y, 1 / zoom),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('keeps every turn of a hatching of 1,001 samples', () => {
  // Each leg has 10 samples and is 50 points high.
  const getHeight = x => 5 * Math.abs((x % 20) - 10);
  const points = Array.from({length: 1001}, (_, x) => [x, getHeight(x)]);
  const isTurn = ([x]) => x % 10 === 0;

  const vertices = getVertices(simplifyStroke(points.flat(), {zoom: 100}));

  expect(vertices.filter(isTurn)).toEqual(points.filter(isTurn));
});

test('a straight stroke of many samples is stored as its two ends', () => {
  const points = Array.from({length: 101}, (_, x) => [x, 0]).flat();

  expect(simplifyStroke(points, {zoom: 1})).toEqual(LOWER_STROKE);
});

test('smoothing keeps a right angle sharp', () => {
  expect(createStrokePath([0, 0, 90, 0, 90, 90]).coordinates).toEqual([
    0, 0, 0, 0, 90, 0, 90, 0, 90, 0, 90, 90, 90, 90,
  ]);
});

test('a fast swipe erases only the stroke that it crosses', () => {
  expect(getStrokes(eraseStrokes(markup, [50, -30, 50, 25], 4))).toEqual([
    UPPER_STROKE,
  ]);
});

test('erasing every stroke returns null', () => {
  expect(eraseStrokes(markup, [50, -30, 50, 80], 4)).toBeNull();
});

test('a swipe between strokes returns the same markup', () => {
  expect(eraseStrokes(markup, [0, 25, 100, 25], 4)).toBe(markup);
});
