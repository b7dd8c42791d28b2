import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Icon from 'common/Icon';
import Text from 'common/Text';
import {useMedia} from 'hooks/useMedia';
import {formatDuration} from 'localization/media';
import {colors, radii, spacing} from 'theme';
import PhotoDrawings from './PhotoDrawings';

const KIND_ICONS = {photo: ImageIcon, video: Play, file: FileText};

/**
 * Fills its parent with the small preview of `item`: an attachment, or anything with `mediaId` and
 * `kind`. With `documentId`, a colleague's photo is downloaded; videos and files wait until opened.
 */
export default function MediaThumbnail({item, documentId, hasLabel = true}) {
  const {kind, mediaId, name} = item;
  const {media, thumbnailUri, status} = useMedia(mediaId, {
    documentId: kind === 'photo' ? documentId : undefined,
  });
  const durationSeconds = media?.durationSeconds ?? item.durationSeconds;

  if (!thumbnailUri) {
    return (
      <View style={styles.frame}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Icon icon={KIND_ICONS[kind]} color={colors.textSecondary} />
        )}
        {kind === 'file' && hasLabel && (
          <Text
            variant="rail"
            numberOfLines={2}
            align="center"
            style={styles.name}>
            {name}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <Image
        source={{uri: thumbnailUri}}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      <PhotoDrawings attachment={item} />
      {kind === 'video' && (
        <View style={styles.play}>
          <Icon icon={Play} size={16} color={colors.textInverse} />
        </View>
      )}
      {kind === 'video' && hasLabel && (
        <View style={styles.duration}>
          <Text variant="rail" color={colors.textInverse}>
            {formatDuration(durationSeconds)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.background,
  },
  name: {maxWidth: '100%', paddingHorizontal: spacing.xs},
  play: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.rail,
  },
});
