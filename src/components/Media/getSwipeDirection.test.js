import {getSwipeDirection} from './getSwipeDirection';

test.each([
  ['a long drag forward opens the next slide', 0.4, 0, 1],
  ['a long drag back opens the previous slide', -0.4, 0, -1],
  ['a short, slow drag keeps the slide', 0.1, 0.2, 0],
  ['a short fling opens the next slide', 0.05, 3, 1],
  ['a fling without a drag keeps the slide', 0, 3, 0],
  ['a fling against a short drag keeps the slide', 0.1, -5, 0],
  ['a fling against a long drag does not undo it', 0.4, -5, 1],
])('%s', (description, offset, velocity, expectedDirection) => {
  expect(getSwipeDirection(offset, velocity)).toBe(expectedDirection);
});
