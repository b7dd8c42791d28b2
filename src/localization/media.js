import {format} from 'date-fns/format';
import {MAX_VIDEO_SECONDS} from 'services/media/limits';
import {describeError} from './errors';
import {formatCount, formatDateTime, formatFileSize} from './format';

const KIND_NAMES = {photo: 'Photo', video: 'Video', file: 'File'};

export const mediaText = {
  sectionTitle: 'Photos and videos',
  sheetTitle: 'Attachments',
  add: 'Add',
  addAttachment: 'Add photo, video or file',
  addToDocuments: 'Add photos or videos',
  sources: {
    photo: 'Take photo',
    video: 'Record video',
    library: 'Photo library',
    files: 'Files',
    documents: 'Documents',
  },
  videoLimit: `Up to ${MAX_VIDEO_SECONDS / 60} minutes`,
  captureName: (kind, time) =>
    `${KIND_NAMES[kind]} ${format(time, 'yyyy-MM-dd HH.mm.ss')}`,
  recoveredName: 'Recovered from the camera',
  preparing: 'Adding',
  position: (index, count) => `${index + 1} of ${count}`,
  itemLabel: (kind, index, count) =>
    `${KIND_NAMES[kind]} ${index + 1} of ${count}`,
  showAll: count => `Show all ${count} attachments`,
  moreCount: count => `+${count}`,
  caption: 'Caption',
  captionPlaceholder: 'Add a caption',
  previous: 'Previous',
  next: 'Next',
  play: 'Play video',
  fullScreen: 'Full screen',
  draw: 'Draw',
  share: 'Share',
  shareDrawn: 'With drawing',
  shareOriginal: 'Original photo',
  moreActions: 'More actions',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  deleted: kind => `${KIND_NAMES[kind]} deleted`,
  emptyTitle: 'Nothing attached yet',
  emptyMessage:
    'Photos, videos and files stay with this markup, online or off.',
  missing: {
    loading: 'Downloading…',
    offline: 'Offline — reconnect to continue',
    unavailable: 'Not available yet. It appears once it has been uploaded.',
  },
  playbackFailed:
    'This video can’t be played here. Share it to open it in another app.',

  uploadStates: {
    queued: 'Queued',
    compressing: 'Compressing',
    uploading: 'Uploading',
    done: 'Uploaded',
    failed: 'failed — tap to retry',
  },
  withProgress: (label, progress) => `${label} ${Math.round(progress * 100)}%`,
  uploadsFailed: count => `${formatCount(count, 'upload')} failed.`,
  uploadsWaiting: count => `${count} queued until you’re back online`,
  quotaExceeded: 'Your cloud storage is full.',
  retryAll: 'Retry all',
  capturesRecovered: count =>
    `Added ${formatCount(count, 'photo or video', 'photos or videos')} from before Keelmark closed.`,

  permissions: {
    cameraDenied: {
      title: 'Allow camera access',
      message:
        'Keelmark uses the camera only when you take a photo or video for a markup. Turn on Camera for Keelmark in Settings, then try again.',
    },
    photosDenied: {
      title: 'Allow photo access',
      message:
        'Keelmark reads only the photos and videos that you choose. Turn on Photos for Keelmark in Settings, then try again.',
    },
  },
  openSettings: 'Open Settings',
  notNow: 'Not now',

  chooseFromDocuments: 'Choose from Documents',
  searchDocuments: 'Search documents',
  addCount: count => (count > 1 ? `Add ${count}` : 'Add'),
  noDocumentsTitle: 'Nothing to choose yet',
  noDocumentsMessage:
    'Photos and videos that you add to Documents appear here.',
  noMatches: 'No documents match your search.',

  crop: 'Crop',
  cropTitle: 'Crop image',
  cropReset: 'Reset',
  cropArea: 'Crop area',
  cropHandles: {
    topLeft: 'Top left corner',
    topRight: 'Top right corner',
    bottomLeft: 'Bottom left corner',
    bottomRight: 'Bottom right corner',
  },

  drawTitle: 'Draw on photo',
  drawingSurface: 'Photo',
  originalKept: 'The original is kept',
  deleteDrawing: 'Delete drawing',
  drawingTools: 'Drawing tools',
  selectedDrawing: 'Selected drawing',
  tooManyDrawings: 'This photo can’t hold more drawings. Delete some first.',

  photoSummary: ({sizeBytes}) => `Photo · ${formatFileSize(sizeBytes)}`,
  videoSummary: ({durationSeconds}) =>
    `Video · ${formatDuration(durationSeconds)}`,
  pendingAtSignOut: count =>
    `${formatCount(count, 'photo or file hasn’t', 'photos and files haven’t')} been uploaded yet. Nothing is deleted: uploading continues when you sign in again on this device.`,
};

export const mediaErrors = {
  unsupportedMedia: 'This type of file can’t be used here.',
  unreadableMedia: 'The file is damaged or empty.',
  unreadableFile: 'The file couldn’t be read.',
  videoTooLong: `Videos can be up to ${MAX_VIDEO_SECONDS / 60} minutes long.`,
  photoTooLarge: 'Photos can have up to 65 megapixels.',
  fileTooLarge: 'Files can be up to 250 MB, and videos up to 1 GB.',
  cameraUnavailable: 'No camera is available on this device.',
  pickerFailed: 'That couldn’t be opened. Please try again.',
  captureDeferred:
    'This device is out of storage. Free up some space, and it will be added the next time you open Keelmark.',
  captureInDocuments:
    'Its markup isn’t available, so it was saved in Documents instead.',
};

/** Names each refused file of `[{name, error}]`, grouped by cause. */
export function describeRefusals(refusals) {
  const namesByCause = new Map();
  for (const {name, error} of refusals) {
    const cause = describeError(error, mediaErrors);
    namesByCause.set(cause, [...(namesByCause.get(cause) ?? []), `“${name}”`]);
  }
  return Array.from(
    namesByCause,
    ([cause, names]) => `Couldn’t add ${names.join(', ')}. ${cause}`,
  ).join('\n');
}

/** A time is called the capture time only when the camera or the photo's EXIF data gave it. */
export function describeItemTime({capturedAt, createdAt}) {
  const time = formatDateTime(capturedAt ?? createdAt).replace(
    /^(Today|Yesterday)/,
    word => word.toLowerCase(),
  );
  return `${capturedAt ? 'Taken' : 'Added'} ${time}`;
}

/** Formats seconds as "1:05". */
export function formatDuration(durationSeconds) {
  const seconds = Math.max(1, Math.round(durationSeconds));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
