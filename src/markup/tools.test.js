import {
  drawMarkup,
  expectCloseTo,
  LETTER_PAGE,
  SAMPLE_TOOLS,
} from '../../test/markupFixtures';
import {getMarkupBounds, getPrimitives, getTextFrame} from './markupTypes';
import {markupFieldsSchema, templateSchema} from './schemas';
import {getDrawnStyle} from './style';
import {
  BUILT_IN_TOOLS,
  createDraftFields,
  createMarkupFields,
  createTemplate,
} from './tools';

const {arrow, callout, cloud, cloudWithNote, pen, polygon, rectangle, text} =
  BUILT_IN_TOOLS;
const context = {page: LETTER_PAGE};
const ARCH_D_PAGE = {...LETTER_PAGE, box: [0, 0, 2592, 1728]};
const POINTS = [100, 100, 300, 120, 200, 260];

test.each(SAMPLE_TOOLS.map(tool => [tool.label, tool]))(
  'a %s markup saved as a tool gives a valid template with the same style',
  (_, tool) => {
    const template = createTemplate(drawMarkup(tool, POINTS), LETTER_PAGE);

    expect(templateSchema.parse(template)).toEqual({
      ...template,
      style: tool.template.style,
    });
  },
);

test.each([
  ['an arrow of zero length', arrow, [5, 5, 5, 5]],
  ['a flat rectangle', rectangle, [5, 5, 90, 5]],
  ['a tapped cloud', cloud, [5, 5]],
  ['a polygon with a repeated vertex', polygon, [5, 5, 50, 50, 50, 50]],
])('creates nothing from %s', (_, tool, points) => {
  expect(createMarkupFields(tool, points, context)).toBeNull();
});

test('the template schema refuses a note on a type that cannot show one', () => {
  const template = {...arrow.template, properties: {hasNote: true}};

  expect(templateSchema.safeParse(template).success).toBe(false);
});

test('a volume with the largest depth that can be typed is a valid record', () => {
  const markup = drawMarkup(BUILT_IN_TOOLS.volume, POINTS, {
    properties: {depth: 1e8, depthUnit: 'mm'},
  });

  expect(markupFieldsSchema.safeParse(markup).success).toBe(true);
});

test('the draft of an area with two vertices is the length of its first side', () => {
  expect(
    createDraftFields(BUILT_IN_TOOLS.area, [0, 0, 90, 0], context),
  ).toMatchObject({type: 'length', geometry: [0, 0, 90, 0]});
});

test('a tap with a saved rectangle places one of the saved size', () => {
  const template = createTemplate(
    drawMarkup(rectangle, [0, 0, 80, 40]),
    LETTER_PAGE,
  );

  expectCloseTo(
    createMarkupFields({template}, [300, 300], context).geometry,
    [260, 280, 340, 320],
  );
});

test('text on a 36 x 24 in sheet is twice the size that it has on a letter page', () => {
  const getFontSize = page =>
    getDrawnStyle(drawMarkup(text, [9, 9], {page})).fontSize;

  expect([LETTER_PAGE, ARCH_D_PAGE].map(getFontSize)).toEqual([14, 28]);
});

test('text on a page cropped to 4 x 2 in is half the size that it has on a letter page', () => {
  const page = {...LETTER_PAGE, box: [0, 0, 288, 144]};

  expect(getDrawnStyle(drawMarkup(text, [9, 99], {page})).fontSize).toBe(7);
});

test.each([
  ['tapped at the right edge', [600, 780]],
  ['dragged towards the left edge', [200, 400, 150, 400]],
])('the box of a callout %s leaves its tip uncovered', (_, points) => {
  const {x, width} = getTextFrame(
    drawMarkup(callout, points, {comment: 'Check sill'}),
  );

  expect(x + width).toBeLessThan(points[0]);
});

test('a cloud with a note shows its comment', () => {
  const markup = drawMarkup(cloudWithNote, POINTS, {comment: 'Move door'});

  expect(
    getPrimitives(markup, context).map(primitive => primitive.text),
  ).toContain('Move door');
});

test.each([
  ['a cloud', cloudWithNote, [500, 700, 600, 780]],
  ['a callout', callout, [600, 780]],
])(
  'the note of %s in the page’s top right corner stays on the page',
  (_, tool, points) => {
    const markup = drawMarkup(tool, points, {
      comment: 'Check the sill height here',
    });

    const [, , right, top] = getMarkupBounds(markup, context);

    expect(right).toBeLessThanOrEqual(613);
    expect(top).toBeLessThanOrEqual(793);
  },
);

test.each([
  ['a coordinate that is not finite', {geometry: [0, 0, NaN, 1]}],
  ['half a point', {geometry: [0, 0, 1]}],
  ['a stroke offset past the geometry', {properties: {strokeOffsets: [0, 40]}}],
  ['a colour that is not #RRGGBB', {style: {color: 'url(#a)'}}],
  ['a comment of 4,001 characters', {comment: 'a'.repeat(4001)}],
  [
    'an unknown symbol',
    {type: 'symbol', geometry: [0, 0], properties: {symbolId: 'missing'}},
  ],
  [
    'a callout with no box',
    {type: 'callout', geometry: [0, 0], properties: {}},
  ],
])('the schema refuses %s', (_, overrides) => {
  const markup = {...drawMarkup(pen, POINTS), ...overrides};

  expect(markupFieldsSchema.safeParse(markup).success).toBe(false);
});
