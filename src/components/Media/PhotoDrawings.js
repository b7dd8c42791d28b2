import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import MarkupShapes from 'common/MarkupShapes';
import {formatMatrix} from 'common/MarkupShapes/formatMatrix';
import {getPhotoPage} from 'markup/attachments';
import {getPrimitives} from 'markup/markupTypes';
import {getDisplayMatrix, getDisplaySize} from 'markup/pageSpace';

/** Draws an attachment's drawings over a photo that covers the parent. */
function PhotoDrawings({attachment}) {
  if (!(attachment.drawings?.length > 0)) {
    return null;
  }
  const page = getPhotoPage(attachment);
  const {width, height} = getDisplaySize(page);
  const primitives = attachment.drawings.flatMap(drawing =>
    getPrimitives(drawing, {page}),
  );
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice">
        <G transform={formatMatrix(getDisplayMatrix(page))}>
          <MarkupShapes primitives={primitives} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});

export default memo(PhotoDrawings);
