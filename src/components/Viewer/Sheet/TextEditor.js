import {useEffect} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Button from 'common/Button';
import Text from 'common/Text';
import {useBackHandler} from 'hooks/useBackHandler';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {commonText} from 'localization/common';
import {viewerText} from 'localization/viewer';
import {transformBounds} from 'markup/geometry/bounds';
import {createRotationMatrix} from 'markup/geometry/matrix';
import {getTextFrame} from 'markup/markupTypes';
import {convertBoundsToDisplay, convertToDisplay} from 'markup/pageSpace';
import {MAX_COMMENT_LENGTH} from 'markup/schemas';
import {colors, fonts, spacing} from 'theme';
import {
  convertDisplayToScreen,
  revealBounds,
  zoomAboutPoint,
} from '../camera/viewTransform';
import FloatingBar from './FloatingBar';
import {useSheet} from './SheetContext';

// The field is laid out at one font size and scaled by a transform, so that zooming never rewraps it.
const LAYOUT_FONT_SIZE = 20;
const MIN_READABLE_FONT_SIZE = 9;
const ZOOMED_FONT_SIZE = 14;
const REVEAL_MARGIN = 24;
const DONE_BAR_HEIGHT = 72;
const COUNTER_THRESHOLD = 0.9 * MAX_COMMENT_LENGTH;

/** Keeps the last lines of the text legible and above the keyboard. */
function useRevealText(camera, frame) {
  const {page, visibleSize, live} = camera;
  const revealText = useLatestCallback(() => {
    const {x, y, rotation, width, height, fontSize, lineHeight} = frame;
    const lastLines = [0, -height, width, Math.min(lineHeight * 4 - height, 0)];
    const bounds = convertBoundsToDisplay(
      page,
      transformBounds(createRotationMatrix(rotation, x, y), lastLines),
    );
    const current = live.current.get();
    const scale =
      fontSize * current.scale < MIN_READABLE_FONT_SIZE
        ? ZOOMED_FONT_SIZE / fontSize
        : current.scale;
    const anchor = convertDisplayToScreen(current, bounds[0], bounds[1]);
    const zoomed = zoomAboutPoint(current, scale, ...anchor);
    const area = {...visibleSize, height: visibleSize.height - DONE_BAR_HEIGHT};
    live.settleAt(revealBounds(zoomed, bounds, area, REVEAL_MARGIN));
  });
  useEffect(revealText, [visibleSize, frame.width, frame.height, revealText]);
}

export default function TextEditor({
  text: {markup, changeText, finishEditing},
}) {
  const {camera} = useSheet();
  const {current: liveTransform} = camera.live;
  const frame = getTextFrame(markup);
  useRevealText(camera, frame);
  useBackHandler(true, finishEditing);

  const layoutScale = LAYOUT_FONT_SIZE / frame.fontSize;
  const [x, y] = convertToDisplay(camera.page, frame.x, frame.y);
  const rotate = `${camera.page.rotation - frame.rotation}deg`;
  const frameStyle = useAnimatedStyle(() => {
    const {scale, offsetX, offsetY} = liveTransform.get();
    return {
      transform: [
        {translateX: x * scale + offsetX},
        {translateY: y * scale + offsetY},
        {rotate},
        {scale: scale / layoutScale},
      ],
    };
  });

  // A left-aligned field has room to grow, so that a new character does not wrap before the box widens.
  const width = frame.textAlign === 'left' ? frame.maxWidth : frame.width + 1;
  const fieldStyle = {
    width: width * layoutScale,
    height: frame.height * layoutScale + 2,
    padding: frame.padding * layoutScale,
    color: frame.color,
    fontFamily: frame.isBold ? fonts.semibold : fonts.regular,
    lineHeight: frame.lineHeight * layoutScale,
    textAlign: frame.textAlign,
  };

  return (
    <>
      <Animated.View style={[styles.frame, frameStyle]}>
        <TextInput
          aria-label={viewerText.textField}
          autoFocus
          multiline
          allowFontScaling={false}
          scrollEnabled={false}
          maxLength={MAX_COMMENT_LENGTH}
          selectionColor={colors.selection}
          value={markup.comment}
          onChangeText={changeText}
          style={[styles.field, fieldStyle]}
        />
      </Animated.View>
      <FloatingBar label={viewerText.textBar} style={styles.bar}>
        {markup.comment.length > COUNTER_THRESHOLD && (
          <Text isSecondary style={styles.counter}>
            {`${markup.comment.length} / ${MAX_COMMENT_LENGTH}`}
          </Text>
        )}
        <Button icon={Check} label={commonText.done} onPress={finishEditing} />
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', left: 0, top: 0, transformOrigin: 'left top'},
  field: {
    fontSize: LAYOUT_FONT_SIZE,
    textAlignVertical: 'top',
    includeFontPadding: false,
    outlineWidth: 0,
    overflow: 'hidden',
  },
  bar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 0,
  },
  counter: {paddingHorizontal: spacing.md},
});
