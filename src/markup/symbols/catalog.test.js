import {
  drawMarkup,
  expectCloseTo,
  LETTER_PAGE,
} from '../../../test/markupFixtures';
import {getBoundsCenter} from '../geometry/bounds';
import {getPrimitives, rotateMarkup} from '../markupTypes';
import {templateSchema} from '../schemas';
import {BUILT_IN_TOOLS, createImageTool} from '../tools';
import {createCustomSymbolTool, createStampTool, SYMBOL_SETS} from './catalog';
import {createSymbolFromMarkups} from './createSymbolFromMarkups';

const context = {page: LETTER_PAGE};
const tools = SYMBOL_SETS.flatMap(set => set.tools);

const findTool = label => tools.find(tool => tool.label === label);
const getTextRuns = markup =>
  getPrimitives(markup, context).filter(({kind}) => kind === 'text');
const getTexts = markup => getTextRuns(markup).map(({text}) => text);

test('has 73 symbols with distinct ids in seven sets', () => {
  expect(SYMBOL_SETS.map(set => set.tools.length)).toEqual([
    12, 10, 10, 13, 13, 9, 6,
  ]);
  expect(new Set(tools.map(tool => tool.id)).size).toBe(73);
});

test('every symbol is a valid template', () => {
  expect(
    tools.filter(tool => !templateSchema.safeParse(tool.template).success),
  ).toEqual([]);
});

test('every field of every symbol has a default value', () => {
  expect(
    tools.flatMap(tool => getTexts(drawMarkup(tool, [0, 0]))).join(),
  ).not.toContain('{');
});

test('a punch symbol shows its code and number', () => {
  const markup = drawMarkup(findTool('Drywall'), [0, 0], {
    properties: {punchNumber: 12},
  });

  expect(getTexts(markup)).toEqual(['DW', '12']);
});

test('a long field shrinks to stay inside its symbol', () => {
  const markup = drawMarkup(findTool('Door tag'), [0, 0], {
    style: {size: 100},
    properties: {fields: {door: '1204-B EAST'}},
  });

  expect(getTextRuns(markup)[0].width).toBeLessThan(72);
});

test('text stays upright and unmirrored in a rotated, flipped symbol', () => {
  const markup = drawMarkup(findTool('Fire damper'), [0, 0], {
    properties: {isFlipped: true},
  });

  expectCloseTo(
    getTextRuns(rotateMarkup(markup, 120))[0].matrix.slice(0, 4),
    [1, 0, 0, 1],
  );
});

test('a safety sign keeps its colours in any tool colour', () => {
  const markup = drawMarkup(findTool('First aid'), [0, 0], {
    style: {color: '#1668DC'},
  });

  expect(getPrimitives(markup, context).map(({fill}) => fill)).toEqual([
    '#237F52',
    '#FFFFFF',
  ]);
});

test('a stamp shows its author and the date where it was placed', () => {
  const stamp = drawMarkup(
    createStampTool({title: 'Hold', color: '#E0261B'}),
    [0, 0],
  );
  const markup = {
    ...stamp,
    authorName: 'Dana Ruiz',
    createdAt: Date.UTC(2027, 0, 10, 3),
    properties: {...stamp.properties, timezoneOffset: 480},
  };

  expect(getTexts(markup)).toEqual(['HOLD', 'Dana Ruiz · 2027-01-09']);
});

test('a symbol made from markups draws them at the same size and position', () => {
  const markups = [
    drawMarkup(BUILT_IN_TOOLS.rectangle, [100, 100, 300, 200], {zIndex: 1}),
    drawMarkup(BUILT_IN_TOOLS.text, [120, 180], {zIndex: 2, comment: 'RFI'}),
  ];
  const listBounds = list =>
    list
      .flatMap(markup => getPrimitives(markup, context))
      .flatMap(({bounds}) => bounds);

  const tool = createCustomSymbolTool({
    id: 'a',
    label: 'RFI',
    ...createSymbolFromMarkups(markups, context),
  });

  const symbol = drawMarkup(tool, getBoundsCenter([100, 100, 300, 200]));
  expectCloseTo(listBounds([symbol]), listBounds(markups), 1);
});

test('refuses to make a symbol from an image', () => {
  const image = drawMarkup(
    createImageTool({id: 'a', width: 4, height: 3}),
    [0, 0],
  );

  expect(() => createSymbolFromMarkups([image], context)).toThrow(
    expect.objectContaining({code: 'imageInSymbol'}),
  );
});
