import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {reduceEdit} from './editReducer';

const CONTEXT = {
  page: {id: 'page', box: [0, 0, 612, 792], rotation: 0},
  calibration: null,
  zoom: 1,
};

function buildMarkup(id, toolId, points, fields) {
  return {
    id,
    ...createMarkupFields(BUILT_IN_TOOLS[toolId], points, CONTEXT),
    ...fields,
  };
}

const tap = (x, y, isDoubleTap = false) => ({
  type: 'tap',
  point: [x, y],
  isDoubleTap,
});
const drag = (start, end) => [
  {type: 'dragStart', point: start},
  {type: 'dragMove', point: end},
  {type: 'dragEnd', point: end},
];

function collectEffects(events, options) {
  const environment = {
    tool: null,
    markups: [],
    foreignAnnotations: [],
    selection: [],
    canEdit: markup => !markup.isLocked && !markup.isForeign,
    snapPoint: point => point,
    context: CONTEXT,
    ...options,
  };
  let draft = null;
  return events.flatMap(event => {
    const result = reduceEdit(draft, event, environment);
    draft = result.draft;
    return result.effect ?? [];
  });
}

function collectGeometries(toolId, events, options) {
  return collectEffects(events, {tool: BUILT_IN_TOOLS[toolId], ...options}).map(
    effect => effect.fields.geometry,
  );
}

describe('drawing', () => {
  test('a drag draws a line between its ends', () => {
    expect(collectGeometries('line', drag([10, 10], [200, 90]))).toEqual([
      [10, 10, 200, 90],
    ]);
  });

  test('two taps draw the same line', () => {
    expect(collectGeometries('line', [tap(10, 10), tap(200, 90)])).toEqual([
      [10, 10, 200, 90],
    ]);
  });

  test('a drag after a tap positions the second end', () => {
    expect(
      collectGeometries('length', [tap(10, 10), ...drag([180, 80], [200, 90])]),
    ).toEqual([[10, 10, 200, 90]]);
  });

  test('a drag on the tapped first end adjusts it', () => {
    const events = [tap(10, 10), ...drag([12, 12], [30, 20]), tap(200, 90)];

    expect(collectGeometries('length', events)).toEqual([[30, 20, 200, 90]]);
  });

  test('a pinch between two taps keeps the first end where it was', () => {
    const [start, move] = drag([12, 12], [30, 20]);
    const events = [
      tap(10, 10),
      start,
      move,
      {type: 'dragCancel'},
      tap(200, 90),
    ];

    expect(collectGeometries('length', events)).toEqual([[10, 10, 200, 90]]);
  });

  test('a drag that ends beside the last vertex adds a short side', () => {
    const events = [
      tap(0, 0),
      tap(100, 0),
      tap(100, 80),
      ...drag([60, 80], [92, 80]),
      tap(92, 120),
      {type: 'finish'},
    ];

    expect(collectGeometries('area', events)).toEqual([
      [0, 0, 100, 0, 100, 80, 92, 80, 92, 120],
    ]);
  });

  test('a stroke that leaves the page stops at its edge', () => {
    expect(collectGeometries('line', drag([10, 10], [900, -50]))).toEqual([
      [10, 10, 612, 0],
    ]);
  });

  test('a cancelled stroke draws nothing', () => {
    const [start, move, end] = drag([10, 10], [200, 90]);

    expect(
      collectGeometries('pen', [start, move, {type: 'dragCancel'}, end]),
    ).toEqual([]);
  });

  test('tapping the last point again finishes a polyline', () => {
    expect(
      collectGeometries('polyline', [
        tap(0, 0),
        tap(100, 0),
        tap(100, 80),
        tap(102, 81),
      ]),
    ).toEqual([[0, 0, 100, 0, 100, 80]]);
  });

  test('tapping the first point closes a polygon', () => {
    expect(
      collectGeometries('polygon', [
        tap(0, 0),
        tap(100, 0),
        tap(100, 80),
        tap(3, 2),
      ]),
    ).toEqual([[0, 0, 100, 0, 100, 80]]);
  });

  test('a polygon does not close with two points', () => {
    expect(
      collectGeometries('polygon', [tap(0, 0), tap(100, 0), tap(0, 0)]),
    ).toEqual([]);
  });

  test('a pinch between points keeps the points already placed', () => {
    const events = [
      tap(0, 0),
      {type: 'dragStart', point: [50, 50]},
      {type: 'dragCancel'},
      tap(100, 0),
      {type: 'finish'},
    ];

    expect(collectGeometries('polyline', events)).toEqual([[0, 0, 100, 0]]);
  });

  test('a point is snapped with the previous point as its reference', () => {
    const snapPoint = (point, previous) => [point[0], (previous ?? point)[1]];

    expect(
      collectGeometries('line', drag([10, 10], [200, 14]), {snapPoint}),
    ).toEqual([[10, 10, 200, 10]]);
  });
});

describe('erasing', () => {
  const eraseAcross = markups =>
    collectEffects(drag([50, 0], [50, 200]), {
      tool: BUILT_IN_TOOLS.eraser,
      markups,
    });

  test('one drag removes every stroke that it crosses, as one edit', () => {
    const markups = [
      buildMarkup('a', 'pen', [0, 50, 100, 50]),
      buildMarkup('b', 'pen', [0, 150, 100, 150]),
    ];

    expect(eraseAcross(markups)).toEqual([
      {
        type: 'replace',
        replacements: new Map([
          ['a', null],
          ['b', null],
        ]),
      },
    ]);
  });

  test('shapes and strokes that the user cannot edit are left alone', () => {
    const markups = [
      buildMarkup('a', 'line', [0, 50, 100, 50]),
      buildMarkup('b', 'pen', [0, 150, 100, 150], {isLocked: true}),
    ];

    expect(eraseAcross(markups)).toEqual([]);
  });
});

describe('selecting', () => {
  const cloud = buildMarkup('cloud', 'cloud', [100, 100, 500, 500]);
  const line = buildMarkup('line', 'line', [200, 200, 400, 200]);
  const markups = [line, cloud];

  test('a tap inside a cloud reaches the markup that it surrounds', () => {
    expect(collectEffects([tap(300, 203)], {markups})).toEqual([
      {type: 'select', ids: ['line']},
    ]);
  });

  test('a tap selects the smallest annotation from other software under it', () => {
    const foreignAnnotations = [
      {id: 'large', isForeign: true, bounds: [0, 0, 300, 300]},
      {id: 'small', isForeign: true, bounds: [40, 40, 60, 60]},
    ];

    expect(collectEffects([tap(50, 50)], {foreignAnnotations})).toEqual([
      {type: 'select', ids: ['small']},
    ]);
  });

  test('a tap on a selected annotation from other software deselects it', () => {
    const selection = [
      {id: 'large', isForeign: true, bounds: [0, 0, 600, 700]},
    ];

    expect(
      collectEffects([tap(50, 50)], {foreignAnnotations: selection, selection}),
    ).toEqual([{type: 'select', ids: []}]);
  });

  test('a tap on a selected text edits it', () => {
    const text = buildMarkup('text', 'text', [100, 100], {
      comment: 'Check this',
    });

    expect(
      collectEffects([tap(125, 92)], {markups: [text], selection: [text]}),
    ).toEqual([{type: 'editText', markup: text}]);
  });

  test('dragging a handle off centre moves its vertex by the same distance', () => {
    const [{replacements}] = collectEffects(drag([410, 205], [460, 305]), {
      markups,
      selection: [line],
    });

    expect(replacements.get('line').geometry).toEqual([200, 200, 450, 300]);
  });

  test('dragging the note of a callout leaves its tip in place', () => {
    const callout = buildMarkup('callout', 'callout', [100, 100, 300, 300], {
      comment: 'Check this door',
    });

    const [{replacements}] = collectEffects(drag([360, 300], [380, 400]), {
      markups: [callout],
      selection: [callout],
    });

    expect(replacements.get('callout').geometry).toEqual([100, 100]);
  });

  test('dragging a selection leaves its locked markups in place', () => {
    const selection = [line, {...cloud, isLocked: true}];

    const [{replacements}] = collectEffects(drag([300, 200], [310, 220]), {
      markups,
      selection,
    });

    expect([...replacements.values()].map(({geometry}) => geometry)).toEqual([
      [210, 220, 410, 220],
    ]);
  });

  test('a marquee inside a cloud selects what the cloud surrounds', () => {
    expect(collectEffects(drag([150, 150], [450, 300]), {markups})).toEqual([
      {type: 'select', ids: ['line']},
    ]);
  });

  test('with Select several, a tap on a selected markup removes it from the selection', () => {
    expect(
      collectEffects([tap(300, 200)], {
        markups,
        selection: markups,
        isMultiSelect: true,
      }),
    ).toEqual([{type: 'select', ids: ['cloud']}]);
  });
});
