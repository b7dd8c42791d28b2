import fc from 'fast-check';
import {
  coordinateArbitrary,
  drawMarkup,
  expectCloseTo,
  LETTER_PAGE,
  pageArbitrary,
  PROPERTY_OPTIONS,
  SAMPLE_TOOLS,
  trianglePointsArbitrary,
} from '../../test/markupFixtures';
import {calculateBounds, getBoundsSize} from './geometry/bounds';
import {multiplyMatrices} from './geometry/matrix';
import {translateCoordinates} from './geometry/polyline';
import {
  getAdjacentVertex,
  getHandles,
  getMarkupBounds,
  getPrimitives,
  getSelectionOutline,
  isMarkupHit,
  moveHandle,
  removeVertex,
  rotateMarkup,
  transferMarkup,
  translateMarkup,
} from './markupTypes';
import {convertBoundsToDisplay, getDisplayMatrix} from './pageSpace';
import {markupFieldsSchema} from './schemas';
import {BUILT_IN_TOOLS, createImageTool} from './tools';
import {cropImage} from './types/imageType';

const {cloud, ellipse, polygon, rectangle} = BUILT_IN_TOOLS;
const context = {page: LETTER_PAGE};

const placementArbitrary = fc
  .tuple(
    fc.constantFrom(...SAMPLE_TOOLS),
    trianglePointsArbitrary,
    pageArbitrary,
  )
  .map(([tool, points, page]) => ({
    markup: drawMarkup(tool, points, {page, comment: 'Verify on site'}),
    page,
  }));

function assertForAnyMarkup(arbitraries, predicate) {
  fc.assert(
    fc.property(placementArbitrary, ...arbitraries, predicate),
    PROPERTY_OPTIONS,
  );
}

describe('any markup', () => {
  test('moves its bounds by the distance that it is translated', () => {
    assertForAnyMarkup(
      [coordinateArbitrary, coordinateArbitrary],
      ({markup, page}, dx, dy) => {
        expectCloseTo(
          getMarkupBounds(translateMarkup(markup, dx, dy), {page}),
          translateCoordinates(getMarkupBounds(markup, {page}), dx, dy),
        );
      },
    );
  });

  test('stays a valid record wherever a handle is dragged', () => {
    assertForAnyMarkup(
      [coordinateArbitrary, coordinateArbitrary],
      ({markup, page}, x, y) => {
        for (const {id} of getHandles(markup, {page})) {
          const result = moveHandle(markup, id, [x, y], {page});
          expect(markupFieldsSchema.parse(result)).toEqual(result);
        }
      },
    );
  });

  test('keeps its outline when a handle is touched but not moved', () => {
    assertForAnyMarkup([], ({markup, page}) => {
      for (const {id, x, y} of getHandles(markup, {page})) {
        const result = moveHandle(markup, id, [x, y], {page});
        expectCloseTo(
          getSelectionOutline(result),
          getSelectionOutline(markup),
          1,
        );
      }
    });
  });

  test('is hit where each of its paths starts', () => {
    assertForAnyMarkup([], ({markup, page}) => {
      const paths = getPrimitives(markup, {page}).filter(({path}) => path);
      for (const {path} of paths) {
        expect(
          isMarkupHit(markup, path.coordinates.slice(0, 2), 0.1, {page}),
        ).toBe(true);
      }
    });
  });

  test('has upright text on the page where it was placed', () => {
    assertForAnyMarkup([], ({markup, page}) => {
      const lines = getPrimitives(markup, {page}).filter(({text}) => text);
      for (const {matrix} of lines) {
        const displayMatrix = multiplyMatrices(matrix, getDisplayMatrix(page));
        expectCloseTo(displayMatrix.slice(0, 4), [1, 0, 0, -1]);
      }
    });
  });

  test('has the same size on screen after a transfer to a page with another rotation', () => {
    const getDisplayedSize = (markup, page) =>
      Object.values(
        getBoundsSize(
          convertBoundsToDisplay(page, getMarkupBounds(markup, {page})),
        ),
      );

    assertForAnyMarkup([pageArbitrary], ({markup, page}, targetPage) => {
      const result = transferMarkup(markup, page, targetPage, [0, 0]);
      expectCloseTo(
        getDisplayedSize(result, targetPage),
        getDisplayedSize(markup, page),
      );
    });
  });
});

describe('hit testing', () => {
  const points = [100, 100, 300, 300];

  test.each([
    ['no fill', {fillColor: null}, false],
    ['a light fill', {fillColor: '#E0261B', fillOpacity: 0.2}, false],
    ['a solid fill', {fillColor: '#E0261B', fillOpacity: 1}, true],
  ])('the inside of a cloud with %s', (_, style, isHit) => {
    expect(
      isMarkupHit(drawMarkup(cloud, points, {style}), [200, 200], 4, context),
    ).toBe(isHit);
  });

  test('misses the corner of an ellipse’s bounds', () => {
    expect(
      isMarkupHit(drawMarkup(ellipse, points), [105, 105], 4, context),
    ).toBe(false);
  });

  test('follows a rectangle’s rotation', () => {
    const markup = rotateMarkup(drawMarkup(rectangle, points), 45);

    expect(isMarkupHit(markup, [200, 200 + 100 * Math.SQRT2], 1, context)).toBe(
      true,
    );
  });
});

describe('handles', () => {
  const triangle = drawMarkup(polygon, [0, 0, 200, 0, 100, 200]);

  test('resizing a rotated rectangle keeps the opposite corner', () => {
    const markup = rotateMarkup(drawMarkup(rectangle, [0, 0, 100, 50]), 30);

    const result = moveHandle(markup, 'resize:1:1', [200, 200], context);

    expectCloseTo(
      getSelectionOutline(result).slice(0, 2),
      getSelectionOutline(markup).slice(0, 2),
    );
    expectCloseTo(getSelectionOutline(result).slice(4, 6), [200, 200]);
  });

  test('rotation snaps to a nearby right angle', () => {
    const markup = drawMarkup(rectangle, [-50, -20, 50, 20]);

    expect(
      moveHandle(markup, 'rotate', [-100, 3], context).properties.rotation,
    ).toBe(90);
  });

  test('dragging the middle of a segment adds a vertex', () => {
    expect(
      moveHandle(triangle, 'insert:1', [100, -50], context).geometry,
    ).toEqual([0, 0, 100, -50, 200, 0, 100, 200]);
  });

  test.each([
    ['vertex:0', [200, 0]],
    ['insert:3', [100, 200]],
    ['rotate', null],
  ])('handle %s snaps its direction from %j', (handleId, expectedVertex) => {
    expect(getAdjacentVertex(triangle, handleId)).toEqual(expectedVertex);
  });

  test('removes a vertex', () => {
    const square = drawMarkup(polygon, [0, 0, 9, 0, 9, 9, 0, 9]);

    expect(removeVertex(square, 'vertex:1').geometry).toEqual([
      0, 0, 9, 9, 0, 9,
    ]);
  });

  test('a triangle keeps its three vertices', () => {
    expect(removeVertex(triangle, 'vertex:0')).toBeNull();
  });

  test('a short segment has no insert handle until the view is zoomed in', () => {
    const countInsertHandles = zoom =>
      getHandles(triangle, {...context, zoom}).filter(
        ({kind}) => kind === 'insert',
      ).length;

    expect([0.1, 1].map(countInsertHandles)).toEqual([0, 3]);
  });
});

describe('images', () => {
  const tool = createImageTool({id: 'media-1', width: 400, height: 300});
  const markup = drawMarkup(tool, [100, 75], {style: {size: 200}});
  const getOutlineBounds = image => calculateBounds(getSelectionOutline(image));

  test('resizing keeps the aspect ratio', () => {
    const {width, height} = getBoundsSize(
      getOutlineBounds(moveHandle(markup, 'resize:1:1', [500, 160], context)),
    );

    expect(width / height).toBeCloseTo(4 / 3);
  });

  test('cropping to the top right quarter leaves that quarter where it was', () => {
    const result = cropImage(markup, {x: 0.5, y: 0, width: 0.5, height: 0.5});

    expectCloseTo(getOutlineBounds(result), [100, 75, 200, 150]);
  });
});

test.each([
  ['clockwise', [0, 0, 0, 100, 100, 100, 100, 0]],
  ['counterclockwise', [0, 0, 100, 0, 100, 100, 0, 100]],
])('the arcs of a cloud drawn %s bulge outwards', (_, points) => {
  const markup = drawMarkup(BUILT_IN_TOOLS.polygonCloud, points);

  expect(getMarkupBounds(markup, context)[0]).toBeLessThan(-5);
});
