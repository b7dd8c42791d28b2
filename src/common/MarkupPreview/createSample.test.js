import {getMarkupBounds, getPrimitives} from 'markup/markupTypes';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {
  createMarkupSample,
  createToolSample,
  SAMPLE_CONTEXT,
} from './createSample';

const TOOLS = [
  ...Object.values(BUILT_IN_TOOLS).filter(tool => tool.id !== 'image'),
  ...SYMBOL_SETS.flatMap(set => set.tools),
];

test.each([
  ['thumbnail', false],
  ['detailed sample', true],
])('every built-in tool has a %s with an area', (_, isDetailed) => {
  const emptyTools = TOOLS.filter(({template}) => {
    const [minX, minY, maxX, maxY] = getMarkupBounds(
      createToolSample(template, isDetailed),
      SAMPLE_CONTEXT,
    );
    return !(maxX > minX && maxY > minY);
  });

  expect(emptyTools).toEqual([]);
});

test("a punch item's sample shows its own number", () => {
  const fields = createMarkupFields(
    SYMBOL_SETS[0].tools[0],
    [0, 0],
    SAMPLE_CONTEXT,
  );
  const markup = {
    ...fields,
    properties: {...fields.properties, punchNumber: 12},
  };

  const primitives = getPrimitives(createMarkupSample(markup), SAMPLE_CONTEXT);

  expect(primitives.flatMap(primitive => primitive.text ?? [])).toEqual([
    'GC',
    '12',
  ]);
});

test("another program's annotation is drawn in its own colour", () => {
  const sample = createMarkupSample({
    isForeign: true,
    type: 'cloud',
    color: '#00AA00',
  });

  expect(getPrimitives(sample, SAMPLE_CONTEXT)[0].stroke).toBe('#00AA00');
});
