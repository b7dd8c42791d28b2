import fc from 'fast-check';
import {
  coordinateArbitrary,
  drawMarkup,
  LETTER_PAGE,
  pageArbitrary,
  PROPERTY_OPTIONS,
  trianglePointsArbitrary,
} from '../../../test/markupFixtures';
import {getBoundsCorners} from '../geometry/bounds';
import {transformCoordinates} from '../geometry/matrix';
import {isPointInPolygon} from '../geometry/polyline';
import {getPrimitives, translateMarkup} from '../markupTypes';
import {getUserMatrix} from '../pageSpace';
import {BUILT_IN_TOOLS, createMarkupFields} from '../tools';
import {
  changeLengthUnit,
  createLineCalibration,
  createRatioCalibration,
  inheritDisplayUnits,
  inheritOtherUnits,
  transferCalibration,
} from './calibration';
import {
  calculateTotals,
  formatMeasurement,
  MEASUREMENT_TYPES,
  measureMarkup,
} from './measure';
import {findInteriorPoint} from './outline';
import {SCALE_PRESETS} from './scalePresets';

const METER_PER_100_POINTS = createLineCalibration(
  {lengthPoints: 100, realLength: 1, unit: 'm'},
  LETTER_PAGE,
);

function calibrate(label, page = LETTER_PAGE) {
  const preset = Object.values(SCALE_PRESETS)
    .flat()
    .find(candidate => candidate.label === label);
  return createRatioCalibration(preset, page);
}

const draw = (type, points, properties) =>
  drawMarkup(BUILT_IN_TOOLS[type], points, {properties});
const traceLine = length => [0, 0, length, 0];
const traceRectangle = (width, height) =>
  getBoundsCorners([0, 0, width, height]);

const QUARTER_INCH = `1/4" = 1'-0"`;
const IMPERIAL_ROOM = traceRectangle(360, 270);
const METRIC_ROOM = traceRectangle(283.4646, 141.7323);
const FOUR_INCHES = {depth: 4, depthUnit: 'in'};

test.each(
  [
    [QUARTER_INCH, 'length', `12'-6 1/2"`, traceLine(225.75)],
    [QUARTER_INCH, 'area', '300.00 ft²', IMPERIAL_ROOM],
    [QUARTER_INCH, 'perimeter', `70'-0"`, IMPERIAL_ROOM],
    [QUARTER_INCH, 'volume', '100.00 ft³', IMPERIAL_ROOM, FOUR_INCHES],
    [`1" = 20'`, 'length', `50'-0"`, traceLine(180)],
    ['1:100', 'length', '3.53 m', traceLine(100)],
    ['1:100', 'area', '50.00 m²', METRIC_ROOM],
    ['1:100', 'perimeter', '30.00 m', METRIC_ROOM],
    ['1:100', 'volume', '10.00 m³', METRIC_ROOM, {depth: 200, depthUnit: 'mm'}],
    ['1:100', 'polylength', '15.00 m', METRIC_ROOM.slice(0, 6)],
    ['1:100', 'radius', '10.00 m', traceLine(283.4646)],
  ].map(([scale, type, text, points, properties = {}]) => ({
    scale,
    type,
    text,
    points,
    properties,
  })),
)(
  'at $scale the $type reads $text',
  ({scale, type, text, points, properties}) => {
    expect(
      formatMeasurement(draw(type, points, properties), calibrate(scale)),
    ).toBe(text);
  },
);

test('shows a volume in cubic yards', () => {
  const calibration = {...calibrate(QUARTER_INCH), volumeUnit: 'yd'};

  expect(
    formatMeasurement(draw('volume', IMPERIAL_ROOM, FOUR_INCHES), calibration),
  ).toBe('3.70 yd³');
});

test('a millimetre sheet shows lengths in mm and areas in m²', () => {
  const calibration = changeLengthUnit(calibrate('1:100'), {
    unit: 'mm',
    isFractional: false,
  });

  expect(formatMeasurement(draw('length', traceLine(100)), calibration)).toBe(
    '3527.78 mm',
  );
  expect(formatMeasurement(draw('area', METRIC_ROOM), calibration)).toBe(
    '50.00 m²',
  );
});

test('a new scale keeps the units that the sheet was shown in', () => {
  const previous = changeLengthUnit(calibrate('1:50'), {
    unit: 'mm',
    isFractional: false,
  });

  const calibration = inheritDisplayUnits(calibrate('1:100'), previous);

  expect(formatMeasurement(draw('length', traceLine(100)), calibration)).toBe(
    '3527.78 mm',
  );
});

test('a typed scale has its own length unit and keeps the sheet’s area unit', () => {
  const previous = {...calibrate('1:50'), areaUnit: 'cm'};
  const typedScale = createRatioCalibration(
    {ratio: 75, unit: 'mm'},
    LETTER_PAGE,
  );

  expect(inheritOtherUnits(typedScale, previous)).toMatchObject({
    label: '1:75',
    unit: 'mm',
    areaUnit: 'cm',
  });
});

test('every architectural ratio is 12 divided by the inches in its label', () => {
  for (const {label, ratio} of SCALE_PRESETS.architectural) {
    const inches = label
      .split('"')[0]
      .split(' ')
      .map(part => part.split('/'))
      .reduce(
        (sum, [numerator, denominator = 1]) => sum + numerator / denominator,
        0,
      );
    expect(ratio).toBe(12 / inches);
  }
});

test('a preset honours the page’s UserUnit', () => {
  const calibration = calibrate('1:100', {...LETTER_PAGE, userUnit: 2});

  expect(formatMeasurement(draw('length', traceLine(50)), calibration)).toBe(
    '3.53 m',
  );
});

test('a scale applied to a page with another UserUnit keeps its paper ratio', () => {
  const page = {...LETTER_PAGE, userUnit: 10};

  const calibration = transferCalibration(
    calibrate('1:100'),
    LETTER_PAGE,
    page,
  );

  expect(formatMeasurement(draw('length', traceLine(10)), calibration)).toBe(
    '3.53 m',
  );
});

test('a line calibration that equals a preset takes the preset’s name', () => {
  expect(
    createLineCalibration(
      {lengthPoints: 180, realLength: 10, unit: 'ft'},
      LETTER_PAGE,
    ).label,
  ).toBe(QUARTER_INCH);
});

test('the label on the sheet follows a new calibration', () => {
  const markup = draw('length', traceLine(250));
  const getLabel = calibration =>
    getPrimitives(markup, {page: LETTER_PAGE, calibration}).at(-1).text;

  expect(
    [METER_PER_100_POINTS, calibrate('1:100'), null].map(getLabel),
  ).toEqual(['2.50 m', '8.82 m', 'No scale']);
});

test.each([
  ['that has crossing edges', [0, 0, 100, 100, 100, 0, 0, 100]],
  [
    'that crosses at a vertex',
    [0, 0, 50, 50, 100, 100, 100, 0, 50, 50, 0, 100],
  ],
])('an outline %s has no area and says why', (_, points) => {
  const markup = draw('area', points);

  expect(measureMarkup(markup, METER_PER_100_POINTS)).toBeNull();
  expect(formatMeasurement(markup, METER_PER_100_POINTS)).toBe(
    'No area: outline crosses itself',
  );
});

describe('a U-shaped room', () => {
  const points = [
    0, 0, 300, 0, 300, 300, 200, 300, 200, 100, 100, 100, 100, 300, 0, 300,
  ];

  test('has an area although two of its edges are collinear', () => {
    expect(formatMeasurement(draw('area', points), METER_PER_100_POINTS)).toBe(
      '7.00 m²',
    );
  });

  test('has its label inside the room', () => {
    expect(isPointInPolygon(points, ...findInteriorPoint(points))).toBe(true);
  });
});

test('totals sum unrounded values, by unit', () => {
  const markups = [
    ...Array(3).fill(draw('length', traceLine(100.4))),
    draw('area', traceRectangle(1000, 500)),
    draw('line', traceLine(100)),
  ];

  expect(calculateTotals(markups, () => METER_PER_100_POINTS)).toMatchObject([
    {count: 3, text: '3.01 m'},
    {count: 1, text: '50.00 m²'},
  ]);
});

describe('a value does not change', () => {
  const properties = {depth: 2, depthUnit: 'm'};
  const getValue = markup =>
    measureMarkup({...markup, properties}, METER_PER_100_POINTS).value;
  const assertSameValue = (arbitrary, drawVariant) =>
    fc.assert(
      fc.property(
        fc.constantFrom(...MEASUREMENT_TYPES),
        trianglePointsArbitrary,
        arbitrary,
        (type, points, variation) => {
          expect(
            getValue(drawVariant(BUILT_IN_TOOLS[type], points, variation)),
          ).toBeCloseTo(getValue(draw(type, points)), 8);
        },
      ),
      PROPERTY_OPTIONS,
    );

  test('with zoom', () => {
    assertSameValue(
      fc.double({min: 0.05, max: 64, noNaN: true}),
      (tool, points, zoom) =>
        createMarkupFields(tool, points, {page: LETTER_PAGE, zoom}),
    );
  });

  test('with translation', () => {
    assertSameValue(
      fc.tuple(coordinateArbitrary, coordinateArbitrary),
      (tool, points, [dx, dy]) =>
        translateMarkup(drawMarkup(tool, points), dx, dy),
    );
  });

  test('with page rotation and origin', () => {
    assertSameValue(pageArbitrary, (tool, displayPoints, page) =>
      drawMarkup(
        tool,
        transformCoordinates(getUserMatrix(page), displayPoints),
        {page},
      ),
    );
  });
});
