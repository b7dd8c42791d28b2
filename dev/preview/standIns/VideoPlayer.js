import {StyleSheet} from 'react-native';

const VideoPlayer = ({uri, label, style, onError}) => (
  <video
    src={uri}
    aria-label={label}
    style={StyleSheet.flatten(style)}
    onError={onError}
    autoPlay
    controls
  />
);

export default VideoPlayer;
