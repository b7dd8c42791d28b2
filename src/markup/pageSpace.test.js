import fc from 'fast-check';
import {
  coordinateArbitrary,
  expectCloseTo,
  pageArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/markupFixtures';
import {
  convertBoundsToDisplay,
  convertToDisplay,
  convertToUser,
  getDisplaySize,
} from './pageSpace';

test.each([
  [0, [100, 2392]],
  [90, [200, 100]],
  [180, [1628, 200]],
  [270, [1528, 2492]],
])(
  'converts display point (100, 200) on a page rotated %i degrees',
  (rotation, expectedPoint) => {
    const page = {box: [0, 0, 1728, 2592], rotation};

    expectCloseTo(convertToUser(page, 100, 200), expectedPoint);
  },
);

test('converts a display point on a page whose origin is its centre', () => {
  const page = {box: [-1685, -1192, 1685, 1192], rotation: 0};

  expectCloseTo(convertToUser(page, 100, 200), [-1585, 992]);
});

test('converting to user space and back returns the point', () => {
  fc.assert(
    fc.property(
      pageArbitrary,
      coordinateArbitrary,
      coordinateArbitrary,
      (page, x, y) => {
        expectCloseTo(convertToDisplay(page, ...convertToUser(page, x, y)), [
          x,
          y,
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the page box fills display space from its origin', () => {
  fc.assert(
    fc.property(pageArbitrary, page => {
      const {width, height} = getDisplaySize(page);
      expectCloseTo(convertBoundsToDisplay(page, page.box), [
        0,
        0,
        width,
        height,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});
