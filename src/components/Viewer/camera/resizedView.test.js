import {planResize} from './resizedView';

const PAGE_SIZE = {width: 1000, height: 500};
const WITHOUT_RAIL = {width: 824, height: 1000};
const WITH_RAIL = {width: 744, height: 1000};
const ZOOMED = {scale: 3, offsetX: -900, offsetY: -200};

test('the rail does not move a zoomed-in page in the window', () => {
  expect(planResize(ZOOMED, PAGE_SIZE, WITHOUT_RAIL, WITH_RAIL)).toEqual({
    start: {scale: 3, offsetX: -980, offsetY: -200},
    target: null,
  });
});

test('a fitted page that the rail would crop animates to the new fit', () => {
  const fitted = {scale: 0.8, offsetX: 12, offsetY: 300};

  expect(planResize(fitted, PAGE_SIZE, WITHOUT_RAIL, WITH_RAIL)).toEqual({
    start: {scale: 0.8, offsetX: -68, offsetY: 300},
    target: {scale: 0.72, offsetX: 12, offsetY: 320},
  });
});

test('a fitted page does not move when the rail disappears', () => {
  const fitted = {scale: 0.72, offsetX: 12, offsetY: 320};

  expect(planResize(fitted, PAGE_SIZE, WITH_RAIL, WITHOUT_RAIL)).toEqual({
    start: {scale: 0.72, offsetX: 92, offsetY: 320},
    target: null,
  });
});

test('a rotation refits a fitted page at once', () => {
  const fitted = {scale: 0.72, offsetX: 12, offsetY: 320};
  const rotatedSize = {width: 1024, height: 700};

  expect(planResize(fitted, PAGE_SIZE, WITH_RAIL, rotatedSize)).toEqual({
    start: {scale: 1, offsetX: 12, offsetY: 100},
    target: null,
  });
});
