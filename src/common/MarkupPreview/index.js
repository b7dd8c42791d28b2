import ImageIcon from 'lucide-react-native/icons/image';
import Stamp from 'lucide-react-native/icons/stamp';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import Icon from 'common/Icon';
import MarkupShapes from 'common/MarkupShapes';
import {formatMatrix} from 'common/MarkupShapes/formatMatrix';
import {getBoundsCenter, getBoundsSize} from 'markup/geometry/bounds';
import {getMarkupBounds, getPrimitives} from 'markup/markupTypes';
import {colors} from 'theme';
import {
  createMarkupSample,
  createToolSample,
  SAMPLE_CONTEXT,
} from './createSample';

const INSET = 1;
const MAX_DETAIL_ZOOM = 1.25;

function calculateFitMatrix(bounds, width, height, maxZoom) {
  const size = getBoundsSize(bounds);
  const [centerX, centerY] = getBoundsCenter(bounds);
  const zoom = Math.min(
    maxZoom,
    (width - 2 * INSET) / size.width,
    (height - 2 * INSET) / size.height,
  );
  return [
    zoom,
    0,
    0,
    -zoom,
    width / 2 - centerX * zoom,
    height / 2 + centerY * zoom,
  ];
}

/**
 * A picture of a `tool` or of a `markup`, ours or another program's. A thumbnail fills its box;
 * with `isDetailed` it is drawn near true size, so that changes of size and width show.
 */
function MarkupPreview({
  tool,
  markup,
  size = 40,
  width = size,
  height = size,
  isDetailed = false,
}) {
  const template = tool?.template;
  const sample = useMemo(
    () =>
      template
        ? createToolSample(template, isDetailed)
        : createMarkupSample(markup),
    [template, markup, isDetailed],
  );

  function renderSample() {
    const bounds = getMarkupBounds(sample, SAMPLE_CONTEXT);
    const matrix = calculateFitMatrix(
      bounds,
      width,
      height,
      isDetailed ? MAX_DETAIL_ZOOM : Infinity,
    );
    return (
      <Svg width={width} height={height}>
        <G transform={formatMatrix(matrix)}>
          <MarkupShapes primitives={getPrimitives(sample, SAMPLE_CONTEXT)} />
        </G>
      </Svg>
    );
  }

  return (
    <View aria-hidden style={[styles.frame, {width, height}]}>
      {sample ? (
        renderSample()
      ) : (
        <Icon
          icon={(template ?? markup).type === 'image' ? ImageIcon : Stamp}
          size={Math.min(48, height * 0.7)}
          color={colors.textSecondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default memo(MarkupPreview);
