import {LETTER_PAGE} from '../../../test/markupFixtures';
import {findConflictingScale, listEmbeddedScales} from './embeddedScales';

function createPage(...viewports) {
  return {
    ...LETTER_PAGE,
    viewports: viewports.map(
      ([realPerPoint, unitLabel, bounds = LETTER_PAGE.box]) => ({
        realPerPoint,
        unitLabel,
        bounds,
      }),
    ),
  };
}

function listOffers(page) {
  return listEmbeddedScales(page).scales.map(({calibration, assumedUnit}) => [
    calibration.label,
    assumedUnit,
  ]);
}

test.each([
  [0.05555556, "'", `1/4" = 1'-0"`],
  [0.111111, 'ft.', `1/8" = 1'-0"`],
  [0.03527778, 'm', '1:100'],
])('names %d %s per point as %s', (realPerPoint, unitLabel, label) => {
  expect(listOffers(createPage([realPerPoint, unitLabel]))).toEqual([
    [label, null],
  ]);
});

test('skips AutoCAD’s paper viewport, and states the unit that it assumes for a view', () => {
  expect(listOffers(createPage([0.3528, ''], [35.275, '']))).toEqual([
    ['1:100', 'mm'],
  ]);
});

test('offers every drawing unit when none gives a standard scale', () => {
  expect(listOffers(createPage([7.77, ''])).map(([, unit]) => unit)).toEqual([
    'mm',
    'in',
    'm',
    'ft',
  ]);
});

test('two views at one scale are not several scales', () => {
  expect(
    listEmbeddedScales(createPage([1 / 9, 'ft'], [4 / 3, 'in'])).hasSeveral,
  ).toBe(false);
});

test('reports the scale of an enlarged view only inside that view', () => {
  const page = createPage([1 / 9, 'ft'], [1 / 18, 'ft', [0, 0, 100, 100]]);
  const calibration = {realPerPoint: 1 / 9, unit: 'ft'};

  expect(findConflictingScale(page, [50, 50], calibration)).toBe(
    `1/4" = 1'-0"`,
  );
  expect(findConflictingScale(page, [200, 50], calibration)).toBeNull();
});
