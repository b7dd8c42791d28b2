import {useDispatch, useSelector} from 'react-redux';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Shrink from 'lucide-react-native/icons/shrink';
import {showErrorToast} from 'common/Toast';
import {mediaText} from 'localization/media';
import {selectMedia, selectMediaTask} from 'store/media/selectors';
import {retryUploads} from 'store/media/thunks';

const APPEARANCES = {
  queued: {icon: Clock, tone: 'warning'},
  compressing: {icon: Shrink, tone: 'information'},
  uploading: {icon: CloudUpload, tone: 'information'},
  done: {icon: CloudCheck, tone: 'success'},
  failed: {icon: CircleAlert, tone: 'error'},
};

/** Returns `{state, label, icon, tone, progress, retry}`, or null for media that this device did not add. */
export function useUploadStatus(mediaId) {
  const dispatch = useDispatch();
  const media = useSelector(state => selectMedia(state, mediaId));
  const task = useSelector(state => selectMediaTask(state, mediaId));
  if (!media || media.isDownloaded) {
    return null;
  }
  const state = task?.stage ?? media.uploadState;
  const label = mediaText.uploadStates[state];
  return {
    ...APPEARANCES[state],
    state,
    label: task ? mediaText.withProgress(label, task.progress) : label,
    progress: task?.progress ?? null,
    retry: () => dispatch(retryUploads([mediaId])).catch(showErrorToast),
  };
}
