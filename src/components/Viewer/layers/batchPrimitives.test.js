import {getPrimitives} from 'markup/markupTypes';
import {
  BUILT_IN_TOOLS,
  createImageTool,
  createMarkupFields,
} from 'markup/tools';
import {batchPrimitives} from './batchPrimitives';

const CONTEXT = {page: {id: 'page', box: [0, 0, 612, 792], rotation: 0}};
const IMAGE_TOOL = createImageTool({id: 'photo', width: 4, height: 3});

function drawMarkups(tool, count, getColor = () => '#E0261B') {
  return Array.from({length: count}, (_, index) => {
    const fields = createMarkupFields(
      tool,
      [index, 0, index + 20, 20],
      CONTEXT,
    );
    const style = {...fields.style, color: getColor(index)};
    return getPrimitives({...fields, style, comment: 'Note'}, CONTEXT);
  }).flat();
}

const getDistinctColor = index =>
  `#${(index * 8191).toString(16).padStart(6, '0')}`;

test('a sheet with few markups keeps their stacking order', () => {
  const primitives = [
    ...drawMarkups(BUILT_IN_TOOLS.text, 20),
    ...drawMarkups(BUILT_IN_TOOLS.line, 20),
  ];

  expect(batchPrimitives(primitives, 1)).toEqual(primitives);
});

test('2,000 lines of one style become one path that holds them all', () => {
  const batches = batchPrimitives(drawMarkups(BUILT_IN_TOOLS.line, 2000), 1);

  expect(batches.map(({d}) => d.match(/M/g).length)).toEqual([2000]);
});

test('distinct colours, text and images together stay under 500 elements', () => {
  const primitives = [
    BUILT_IN_TOOLS.line,
    BUILT_IN_TOOLS.text,
    IMAGE_TOOL,
  ].flatMap(tool => drawMarkups(tool, 2000, getDistinctColor));

  const batches = batchPrimitives(primitives, 1);

  const imageCount = batches.filter(({kind}) => kind === 'image').length;
  expect(batches.length + 3 * imageCount).toBeLessThan(500);
});

test('text beyond the element budget still shows as a bar', () => {
  const batches = batchPrimitives(drawMarkups(BUILT_IN_TOOLS.text, 1000), 1);

  const [bars, ...texts] = batches;
  expect(bars.d.match(/M/g).length + texts.length).toBe(1000);
});
