import Video from 'react-native-video';

/** Plays at once, with the system's controls. `style` must give an explicit size. */
export default function VideoPlayer({uri, label, style, onError}) {
  return (
    <Video
      source={{uri}}
      accessibilityLabel={label}
      style={style}
      resizeMode="contain"
      controls
      paused={false}
      ignoreSilentSwitch="ignore"
      onError={onError}
    />
  );
}
