import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import Icon from 'common/Icon';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {useMedia} from 'hooks/useMedia';
import {useServices} from 'hooks/useServices';
import {formatFileSize} from 'localization/format';
import {mediaText} from 'localization/media';
import {colors, radii, spacing} from 'theme';
import {fitSize} from './fitSize';
import PhotoDrawings from './PhotoDrawings';
import PhotoImage from './PhotoImage';

function SlideMessage({icon, text, detail}) {
  return (
    <View style={styles.message}>
      {icon ? (
        <Icon
          icon={icon}
          size={44}
          strokeWidth={1.4}
          color={colors.railContent}
        />
      ) : (
        <ActivityIndicator color={colors.railContent} />
      )}
      <Text color={colors.textInverse} align="center" numberOfLines={3}>
        {text}
      </Text>
      {detail && (
        <Text variant="caption" color={colors.railContent}>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** One attachment, fitted in `frame`. Only the current slide loads the full photo or a player. */
export default function MediaSlide({
  item,
  documentId,
  frame,
  label,
  isCurrent,
  isPlaying,
  onPlay,
}) {
  const {VideoPlayer} = useServices();
  const [failedUri, setFailedUri] = useState(null);
  const {media, uri, thumbnailUri, status} = useMedia(item.mediaId, {
    documentId: isCurrent ? documentId : undefined,
  });

  if (!media) {
    const icon = status === 'loading' ? null : CloudOff;
    return <SlideMessage icon={icon} text={mediaText.missing[status]} />;
  }
  if (media.kind === 'file') {
    const detail = formatFileSize(media.sizeBytes);
    return <SlideMessage icon={FileText} text={item.name} detail={detail} />;
  }
  if (uri === failedUri) {
    return <SlideMessage icon={VideoOff} text={mediaText.playbackFailed} />;
  }
  const isVideo = media.kind === 'video';
  if (isVideo && isPlaying) {
    return (
      <VideoPlayer
        uri={uri}
        label={label}
        style={frame}
        onError={() => setFailedUri(uri)}
      />
    );
  }

  const size = fitSize(media, frame);
  return (
    <View style={[styles.centered, size]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}>
        <View style={StyleSheet.absoluteFill}>
          <PhotoImage uri={thumbnailUri} pixelWidth={0} size={size} />
        </View>
        {isCurrent && !isVideo && (
          <PhotoImage uri={uri} pixelWidth={media.width} size={size} />
        )}
        <PhotoDrawings attachment={item} />
      </View>
      {isVideo && (
        <IconButton
          icon={Play}
          size={30}
          color={colors.textInverse}
          label={mediaText.play}
          onPress={onPlay}
          style={styles.play}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  message: {
    maxWidth: 360,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 60,
  },
  play: {
    width: 72,
    height: 72,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
});
