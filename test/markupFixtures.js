import fc from 'fast-check';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {
  BUILT_IN_TOOLS,
  createImageTool,
  createMarkupFields,
} from 'markup/tools';

export const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 150};

export const LETTER_PAGE = {
  id: 'page-1',
  label: '1',
  box: [0, 0, 612, 792],
  rotation: 0,
  userUnit: 1,
};

const {eraser, image, ...drawingTools} = BUILT_IN_TOOLS;

/** Every built-in tool that makes a markup, with one symbol of each set. */
export const SAMPLE_TOOLS = [
  ...Object.values(drawingTools),
  createImageTool({id: 'media-1', width: 400, height: 300}),
  ...SYMBOL_SETS.map(set => set.tools[0]),
];

/** `style` and `properties` change the tool; any other override changes the markup. */
export function drawMarkup(
  tool,
  points,
  {page = LETTER_PAGE, style, properties, ...overrides} = {},
) {
  const template = {
    ...tool.template,
    style: {...tool.template.style, ...style},
    properties: {...tool.template.properties, ...properties},
  };
  return {
    ...createMarkupFields({...tool, template}, points, {page}),
    ...overrides,
  };
}

export const pageArbitrary = fc
  .record({
    left: fc.integer({min: -2000, max: 200}),
    bottom: fc.integer({min: -2000, max: 200}),
    width: fc.integer({min: 600, max: 3500}),
    height: fc.integer({min: 600, max: 3500}),
    rotation: fc.constantFrom(0, 90, 180, 270),
  })
  .map(({left, bottom, width, height, rotation}) => ({
    ...LETTER_PAGE,
    box: [left, bottom, left + width, bottom + height],
    rotation,
  }));

export const coordinateArbitrary = fc
  .integer({min: -20_000, max: 20_000})
  .map(value => value / 10);

/** The three vertices of a triangle that has an area and no side along an axis. */
export const trianglePointsArbitrary = fc
  .tuple(
    coordinateArbitrary,
    coordinateArbitrary,
    fc.integer({min: 20, max: 400}),
    fc.integer({min: 20, max: 400}),
  )
  .map(([x, y, width, height]) => [
    x,
    y,
    x + width,
    y + 5,
    x + width / 2,
    y + height,
  ]);

export function expectCloseTo(actualNumbers, expectedNumbers, digitCount = 4) {
  expect(actualNumbers).toEqual(
    expectedNumbers.map(number => expect.closeTo(number, digitCount)),
  );
}
