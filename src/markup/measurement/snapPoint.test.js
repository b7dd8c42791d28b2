import {
  drawMarkup,
  expectCloseTo,
  LETTER_PAGE,
} from '../../../test/markupFixtures';
import {BUILT_IN_TOOLS} from '../tools';
import {snapPoint} from './snapPoint';

const rectangle = drawMarkup(BUILT_IN_TOOLS.rectangle, [300, 300, 400, 400], {
  id: 'rectangle',
});

function createOptions({zoom = 1, selection = []} = {}) {
  return {markups: [rectangle], selection, context: {page: LETTER_PAGE, zoom}};
}

test.each([
  ['horizontal', [100, 3], [100, 0]],
  ['vertical', [-3, -100], [0, -100]],
  ['diagonal', [98, 102], [100, 100]],
])('straightens a nearly %s segment', (_, point, expectedPoint) => {
  expectCloseTo(snapPoint(point, [0, 0], createOptions()), expectedPoint);
});

test('leaves a long segment that is 2 degrees off the horizontal', () => {
  expect(snapPoint([600, 21], [0, 0], createOptions())).toEqual([600, 21]);
});

test('prefers another markup’s vertex to a 45 degree step', () => {
  expect(snapPoint([395, 305], [0, 306], createOptions())).toEqual([400, 300]);
});

test('zooming in reaches a point beside a vertex', () => {
  expect(snapPoint([395, 305], null, createOptions({zoom: 4}))).toEqual([
    395, 305,
  ]);
});

test('a dragged vertex does not snap to its own markup', () => {
  expect(
    snapPoint([395, 305], null, createOptions({selection: [rectangle]})),
  ).toEqual([395, 305]);
});
