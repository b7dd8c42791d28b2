import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';

/** The sources of media, in menu order. */
export const SOURCE_ICONS = {
  photo: Camera,
  video: Video,
  library: Images,
  files: FolderOpen,
  documents: Files,
};
