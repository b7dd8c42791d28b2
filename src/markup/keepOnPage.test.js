import {
  drawMarkup,
  expectCloseTo,
  LETTER_PAGE,
} from '../../test/markupFixtures';
import {keepTextOnPage} from './keepOnPage';
import {getMarkupBounds} from './markupTypes';
import {createStampTool} from './symbols/catalog';
import {BUILT_IN_TOOLS} from './tools';

const STAMP = createStampTool({title: 'APPROVED', color: '#1E8A4C'});
const LONG_COMMENT = 'Confirm the sill height with the architect. '.repeat(5);

test.each([
  [0, [612 - 108, 36]],
  [90, [612 - 36, 108]],
])(
  'a 216 x 72 pt stamp placed in a corner of a page with rotation %d is moved onto the page',
  (rotation, expectedCenter) => {
    const page = {...LETTER_PAGE, rotation};

    expectCloseTo(drawMarkup(STAMP, [600, 5], {page}).geometry, expectedCenter);
  },
);

test('a stamp wider than the page stays centred on the tap', () => {
  const markup = drawMarkup(STAMP, [300, 400], {style: {size: 720}});

  expect(markup.geometry).toEqual([300, 400]);
});

test('a text box that grows past the bottom right corner is moved onto the page', () => {
  const markup = drawMarkup(BUILT_IN_TOOLS.text, [500, 60], {
    comment: LONG_COMMENT,
  });

  const [, bottom, right] = getMarkupBounds(
    keepTextOnPage(markup, LETTER_PAGE),
    {page: LETTER_PAGE},
  );

  expectCloseTo([bottom, right], [0, 612], 0);
});

test('a callout that grows past the bottom edge moves its box and not its tip', () => {
  const markup = drawMarkup(BUILT_IN_TOOLS.callout, [100, 20, 200, 20], {
    comment: LONG_COMMENT,
  });

  const result = keepTextOnPage(markup, LETTER_PAGE);

  expect(result.geometry).toEqual([100, 20]);
  expect(getMarkupBounds(result, {page: LETTER_PAGE})[1]).toBeGreaterThan(-1);
});
