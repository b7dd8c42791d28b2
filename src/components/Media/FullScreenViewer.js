import {StyleSheet} from 'react-native';
import Share from 'lucide-react-native/icons/share';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {describeItemTime, mediaText} from 'localization/media';
import {colors, spacing} from 'theme';
import FullScreenFrame from './FullScreenFrame';
import MediaCarousel from './MediaCarousel';
import ShareControl from './ShareControl';

/** Shows `items` (attachments, or photo and video documents) with swipe, zoom and playback. */
export default function FullScreenViewer({
  items,
  index,
  documentId,
  title,
  canShare = true,
  onIndexChange,
  onClose,
}) {
  const item = items[index];
  const position = mediaText.position(index, items.length);
  return (
    <FullScreenFrame
      title={title}
      subtitle={`${position} · ${describeItemTime(item)}`}
      onClose={onClose}
      actions={
        canShare && (
          <ShareControl
            item={item}
            documentId={documentId}
            renderTrigger={onPress => (
              <IconButton
                icon={Share}
                color={colors.textInverse}
                label={mediaText.share}
                onPress={onPress}
              />
            )}
          />
        )
      }>
      <MediaCarousel
        isZoomable
        items={items}
        index={index}
        documentId={documentId}
        onIndexChange={onIndexChange}
        style={styles.carousel}
      />
      {items.some(({caption}) => caption) && (
        <Text
          color={colors.textInverse}
          align="center"
          numberOfLines={3}
          style={styles.caption}>
          {item.caption}
        </Text>
      )}
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  carousel: {flex: 1},
  caption: {minHeight: 56, padding: spacing.lg},
});
