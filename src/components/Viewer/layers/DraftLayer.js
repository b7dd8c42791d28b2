import {G, Path} from 'react-native-svg';
import MarkupShapes from 'common/MarkupShapes';
import {formatMatrix} from 'common/MarkupShapes/formatMatrix';
import {
  calculateBounds,
  expandBounds,
  mergeBounds,
  transformBounds,
} from 'markup/geometry/bounds';
import {transformCoordinates, transformPoint} from 'markup/geometry/matrix';
import {colors} from 'theme';
import {batchPrimitives} from './batchPrimitives';
import {
  clipBounds,
  formatCircle,
  formatPolygon,
  getScreenMatrix,
  getViewBounds,
} from './screenSpace';
import SvgLayer from './SvgLayer';

const MARGIN = 16;
const OVERSCAN = 128;
// Each change of size allocates a new bitmap, so the layer grows in steps.
const SIZE_STEP = 128;

const HANDLE_STYLES = {
  resize: {radius: 6.5, fill: colors.surface},
  vertex: {radius: 6.5, fill: colors.surface},
  move: {radius: 6.5, fill: colors.surface},
  rotate: {radius: 10, fill: colors.selection},
  insert: {radius: 3.5, fill: colors.selection},
  point: {radius: 4, fill: colors.surface},
  eraser: {radius: 12, fill: 'none'},
};

// A clockwise arrow, in commands relative to the handle's centre.
const ROTATE_GLYPH = 'm5.2 1.2a5.3 5.3 0 1 1 -1.4 -5l1.6 1.6m0 -3.2v3.2h-3.2';

function RotateGlyph({handle, matrix}) {
  const [x, y] = transformPoint(matrix, handle.x, handle.y);
  return (
    <Path
      d={`M${x} ${y}${ROTATE_GLYPH}`}
      fill="none"
      stroke={colors.surface}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Handles({handles, matrix}) {
  return Object.entries(HANDLE_STYLES).map(([kind, {radius, fill}]) => {
    const d = handles
      .filter(handle => handle.kind === kind)
      .map(({x, y}) => formatCircle(...transformPoint(matrix, x, y), radius))
      .join('');
    return (
      d !== '' && (
        <Path
          key={kind}
          testID={`${kind}-handles`}
          d={d}
          fill={fill}
          stroke={colors.selection}
          strokeWidth={2}
        />
      )
    );
  });
}

/** Draws a scene from `buildDraftScene` in an Svg no larger than its content. */
export default function DraftLayer({camera, scene}) {
  const {primitives, outlines, handles, isMarquee} = scene;
  const contentBounds = [
    ...primitives.map(primitive => primitive.bounds),
    ...outlines.map(calculateBounds),
    ...handles.map(({x, y}) => [x, y, x, y]),
  ];
  if (contentBounds.length === 0) {
    return null;
  }
  const matrix = getScreenMatrix(camera);
  const rotateHandle = handles.find(({kind}) => kind === 'rotate');
  const screenBounds = clipBounds(
    expandBounds(transformBounds(matrix, mergeBounds(contentBounds)), MARGIN),
    expandBounds(getViewBounds(camera.size), OVERSCAN),
    SIZE_STEP,
  );
  return (
    screenBounds && (
      <SvgLayer
        testID="draft-layer"
        transform={camera.transform}
        screenBounds={screenBounds}>
        <G transform={formatMatrix(matrix)}>
          <MarkupShapes
            primitives={batchPrimitives(primitives, camera.transform.scale)}
          />
        </G>
        {outlines.length > 0 && (
          <Path
            testID="selection-outline"
            d={outlines
              .map(outline => transformCoordinates(matrix, outline))
              .map(formatPolygon)
              .join('')}
            fill={isMarquee ? colors.selection : 'none'}
            fillOpacity={0.06}
            stroke={colors.selection}
            strokeWidth={1.5}
          />
        )}
        <Handles handles={handles} matrix={matrix} />
        {rotateHandle && <RotateGlyph handle={rotateHandle} matrix={matrix} />}
      </SvgLayer>
    )
  );
}
