import {calculateToolbarPosition} from '../Sheet/calculateToolbarPosition';
import {
  calculateFocusArea,
  recenterPage,
  uncoverBounds,
  uncoverPage,
} from './dockedView';
import {convertDisplayToScreen, focusBounds} from './viewTransform';

const PAGE_SIZE = {width: 360, height: 270};
const SIZE = {width: 390, height: 680};
const VISIBLE_SIZE = {width: 390, height: 370};

const createTransform = (offsetY, scale = 1) => ({scale, offsetX: 15, offsetY});

test('a page that a dock half covers moves wholly into view', () => {
  const {offsetY} = uncoverPage(createTransform(205), PAGE_SIZE, VISIBLE_SIZE);

  expect(offsetY).toBeGreaterThanOrEqual(0);
  expect(offsetY + PAGE_SIZE.height).toBeLessThanOrEqual(VISIBLE_SIZE.height);
});

test('a page that fills the view stays where it is', () => {
  const transform = createTransform(-100, 4);

  expect(uncoverPage(transform, PAGE_SIZE, VISIBLE_SIZE)).toBe(transform);
});

test('a page that the dock does not reach stays where it is', () => {
  const transform = createTransform(200, 0.6);

  expect(uncoverPage(transform, PAGE_SIZE, VISIBLE_SIZE)).toBe(transform);
});

test('a page that moved above a dock returns to the centre without it', () => {
  const uncovered = uncoverPage(createTransform(205), PAGE_SIZE, VISIBLE_SIZE);

  expect(recenterPage(uncovered, PAGE_SIZE, SIZE).offsetY).toBe(205);
});

test('a zoomed page stays where it is when a dock closes', () => {
  const transform = createTransform(20, 4);

  expect(recenterPage(transform, PAGE_SIZE, SIZE)).toBe(transform);
});

test('a selection under the page control of a docked view moves above it', () => {
  const {offsetY} = uncoverBounds(createTransform(0), [20, 320, 50, 350], {
    size: SIZE,
    visibleSize: VISIBLE_SIZE,
  });

  // The page control is 44 pt high, and 16 pt above the dock.
  expect(350 + offsetY).toBeLessThanOrEqual(VISIBLE_SIZE.height - 60);
});

test('the toolbar of a markup that is focused in a short view lies below it', () => {
  const viewSize = {width: 390, height: 290};
  const transform = focusBounds(
    [100, 100, 160, 160],
    PAGE_SIZE,
    calculateFocusArea(viewSize),
  );
  const bounds = [
    ...convertDisplayToScreen(transform, 100, 100),
    ...convertDisplayToScreen(transform, 160, 160),
  ];

  const {top} = calculateToolbarPosition(
    bounds,
    {width: 230, height: 44},
    viewSize,
  );

  expect(top).toBeGreaterThan(bounds[3]);
});
