import fc from 'fast-check';
import {applyNavigation, planDoubleTap, planRelease} from './navigation';
import {
  convertDisplayToScreen,
  convertFromViewport,
  convertScreenToDisplay,
  convertToViewport,
  fitPage,
  revealBounds,
} from './viewTransform';

const PAGE_SIZE = {width: 48 * 72, height: 36 * 72};
const VIEW_SIZE = {width: 1114, height: 770};
const OPTIONS = {seed: 2, numRuns: 200};

const between = (min, max) => fc.double({min, max, noNaN: true});
const viewports = fc.record({
  x: between(0, PAGE_SIZE.width),
  y: between(0, PAGE_SIZE.height),
  zoom: between(1, 64),
});
const showViewport = viewport =>
  convertFromViewport(viewport, PAGE_SIZE, VIEW_SIZE);

test('a pinch keeps the drawing under the fingers', () => {
  const steps = fc.record({
    x: between(0, 1114),
    y: between(0, 770),
    changeX: between(-50, 50),
    changeY: between(-50, 50),
    scaleChange: between(0.2, 5),
  });
  fc.assert(
    fc.property(viewports, steps, (viewport, step) => {
      const before = showViewport(viewport);
      const point = convertScreenToDisplay(before, step.x, step.y);

      const after = applyNavigation(before, step, PAGE_SIZE, VIEW_SIZE);

      const [x, y] = convertDisplayToScreen(after, ...point);
      expect(x).toBeCloseTo(step.x + step.changeX);
      expect(y).toBeCloseTo(step.y + step.changeY);
    }),
    OPTIONS,
  );
});

test.each([
  [63.9, 63.9],
  [64.1, 64],
])(
  'a pinch to %d times the whole sheet stops at %d',
  (scaleChange, expectedZoom) => {
    const step = {x: 500, y: 400, changeX: 0, changeY: 0, scaleChange};
    const before = fitPage(PAGE_SIZE, VIEW_SIZE);

    const after = applyNavigation(before, step, PAGE_SIZE, VIEW_SIZE);

    expect(after.scale / before.scale).toBeCloseTo(expectedZoom);
  },
);

test('a viewport shows the same centre and zoom on a phone as on a tablet', () => {
  const phoneSize = {width: 390, height: 680};
  fc.assert(
    fc.property(viewports, viewport => {
      const transform = convertFromViewport(viewport, PAGE_SIZE, phoneSize);

      const {x, y, zoom} = convertToViewport(transform, PAGE_SIZE, phoneSize);

      expect([x, y, zoom]).toEqual(
        [viewport.x, viewport.y, viewport.zoom].map(value =>
          expect.closeTo(value),
        ),
      );
    }),
    OPTIONS,
  );
});

test('no fling throws the page out of view', () => {
  const velocity = between(-20_000, 20_000);
  fc.assert(
    fc.property(
      viewports,
      velocity,
      velocity,
      (viewport, velocityX, velocityY) => {
        const {target} = planRelease(
          showViewport(viewport),
          {velocityX, velocityY},
          PAGE_SIZE,
          VIEW_SIZE,
        );

        const {x, y} = convertToViewport(target, PAGE_SIZE, VIEW_SIZE);
        expect(
          Math.min(x, y, PAGE_SIZE.width - x, PAGE_SIZE.height - y),
        ).toBeGreaterThan(0);
      },
    ),
    OPTIONS,
  );
});

test('a fling continues in its direction', () => {
  const transform = showViewport({x: 1728, y: 1296, zoom: 8});

  const {target} = planRelease(
    transform,
    {velocityX: 2000, velocityY: 0},
    PAGE_SIZE,
    VIEW_SIZE,
  );

  expect(target.offsetX - transform.offsetX).toBeGreaterThan(300);
});

test.each([
  ['a fitted page left turns to the next', 1, -3000, true, 1],
  ['a fitted page right turns to the previous', 1, 3000, true, -1],
  ['a fitted page gently stays on it', 1, -600, true, 0],
  ['a zoomed page stays on it', 3, -30_000, true, 0],
  ['with two fingers stays on the page', 1, -3000, false, 0],
])('throwing %s', (_, zoom, velocityX, isSwipe, expected) => {
  const transform = showViewport({x: 1728, y: 1296, zoom});

  const plan = planRelease(
    transform,
    {velocityX, velocityY: 0, isSwipe},
    PAGE_SIZE,
    VIEW_SIZE,
  );

  expect(plan.pageStep).toBe(expected);
});

test('a double tap in a close view returns to the whole page', () => {
  const transform = showViewport({x: 100, y: 100, zoom: 16});

  expect(planDoubleTap(transform, [5, 5], PAGE_SIZE, VIEW_SIZE)).toEqual(
    fitPage(PAGE_SIZE, VIEW_SIZE),
  );
});

describe('revealBounds', () => {
  const transform = {scale: 1, offsetX: 0, offsetY: 0};
  const visibleSize = {width: 700, height: 700};

  test('leaves the page still when the bounds are visible', () => {
    expect(
      revealBounds(transform, [600, 10, 690, 50], visibleSize, 40),
    ).toEqual(transform);
  });

  test('pans covered bounds to the margin and no further', () => {
    expect(
      revealBounds(transform, [800, 100, 900, 150], visibleSize, 40),
    ).toEqual({...transform, offsetX: -240});
  });
});
