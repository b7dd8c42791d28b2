import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {mediaText} from 'localization/media';
import {colors, spacing} from 'theme';
import MediaSlide from './MediaSlide';
import OverlayButton from './OverlayButton';
import {useCarouselGestures} from './useCarouselGestures';

function SlideFrame({index, isCurrent, width, position, zoom, children}) {
  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = isCurrent ? zoom.get() : {scale: 1, x: 0, y: 0};
    const translateX = (index - position.get()) * width + x;
    return {transform: [{translateX}, {translateY: y}, {scale}]};
  });
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.slide, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Swipes through `items` (see MediaThumbnail). It mounts the current slide and its two neighbours. */
export default function MediaCarousel({
  items,
  index,
  documentId,
  isZoomable = false,
  onIndexChange,
  onPhotoPress,
  style,
  children,
}) {
  const [frame, setFrame] = useState(null);
  const [playingId, setPlayingId] = useState(null);
  const current = items[index];
  const isPlaying = playingId === current.id;
  if (playingId !== null && !isPlaying) {
    setPlayingId(null);
  }
  const {gesture, position, zoom} = useCarouselGestures({
    index,
    count: items.length,
    frame,
    // The player's own scrubber needs horizontal drags.
    canSwipe: frame !== null && !isPlaying,
    canZoom: frame !== null && isZoomable && current.kind === 'photo',
    onIndexChange,
    onTap: current.kind === 'photo' ? onPhotoPress : undefined,
  });

  function renderSlide(item, itemIndex) {
    const isCurrent = itemIndex === index;
    return (
      Math.abs(itemIndex - index) <= 1 && (
        <SlideFrame
          key={item.id}
          index={itemIndex}
          isCurrent={isCurrent}
          width={frame.width}
          position={position}
          zoom={zoom}>
          <MediaSlide
            item={item}
            documentId={documentId}
            frame={frame}
            label={mediaText.itemLabel(item.kind, itemIndex, items.length)}
            isCurrent={isCurrent}
            isPlaying={isCurrent && isPlaying}
            onPlay={() => setPlayingId(item.id)}
          />
        </SlideFrame>
      )
    );
  }

  function handleLayout({nativeEvent: {layout}}) {
    setFrame({width: layout.width, height: layout.height});
  }

  return (
    <View style={[styles.stage, style]} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {frame && items.map(renderSlide)}
        </View>
      </GestureDetector>
      {index > 0 && (
        <OverlayButton
          icon={ChevronLeft}
          label={mediaText.previous}
          onPress={() => onIndexChange(index - 1)}
          style={styles.previous}
        />
      )}
      {index < items.length - 1 && (
        <OverlayButton
          icon={ChevronRight}
          label={mediaText.next}
          onPress={() => onIndexChange(index + 1)}
          style={styles.next}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.rail,
  },
  slide: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  previous: {left: spacing.sm},
  next: {right: spacing.sm},
});
