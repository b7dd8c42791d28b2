import fc from 'fast-check';
import {adjustCrop} from './crop';
import {FULL_CROP} from './types/imageType';

test('moves the top left corner and keeps the opposite one', () => {
  expect(adjustCrop(FULL_CROP, ['start', 'start'], 0.25, 0.5)).toEqual({
    x: 0.25,
    y: 0.5,
    width: 0.75,
    height: 0.5,
  });
});

test('stops a moved crop at the edge of the image', () => {
  const crop = {x: 0.25, y: 0.25, width: 0.5, height: 0.5};

  expect(adjustCrop(crop, ['both', 'both'], 1, -1)).toEqual({
    ...crop,
    x: 0.5,
    y: 0,
  });
});

test('keeps a crop inside the image and not empty, for any drags', () => {
  const edge = fc.constantFrom('start', 'end', 'both');
  const distance = fc.double({min: -2, max: 2, noNaN: true});
  const drags = fc.array(fc.tuple(fc.tuple(edge, edge), distance, distance));

  fc.assert(
    fc.property(drags, steps => {
      const {x, y, width, height} = steps.reduce(
        (crop, step) => adjustCrop(crop, ...step),
        FULL_CROP,
      );

      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThan(0.049);
      expect(Math.max(x + width, y + height)).toBeLessThan(1 + 1e-9);
    }),
    {seed: 4},
  );
});
