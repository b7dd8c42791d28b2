import {PRIORITIES} from 'services/pdfWorker/priorities';
import {createExportPath} from 'store/export/exportFiles';
import {fetchMedia} from './fetchMedia';

const MEDIA_EXTENSION =
  /\.(jpe?g|png|gif|webp|hei[cf]|avif|mp4|m4v|mov|3gp|webm)$/i;

/** A photo or video is stored in another format than its name may say. */
function getFileName(name, kind, path) {
  return kind === 'file'
    ? name
    : name.replace(MEDIA_EXTENSION, '') + path.slice(path.lastIndexOf('.'));
}

/** Shares an attachment or a media document. With `hasDrawings`, a photo is shared as drawn on. */
export const shareMedia =
  ({mediaId, name, drawings}, {documentId, hasDrawings}) =>
  async (dispatch, getState, {fileSystem, pdfWorker, shareSheet}) => {
    const media = await dispatch(fetchMedia(mediaId, {documentId}));
    const shareFile = (path, mimeType) =>
      shareSheet.shareFile({
        path,
        mimeType,
        fileName: getFileName(name, media.kind, path),
      });

    if (!hasDrawings) {
      await shareFile(media.path, media.mimeType);
      return;
    }
    const outputPath = createExportPath('jpg');
    try {
      await pdfWorker.request(
        'flattenPhoto',
        {media, drawings, outputPath},
        {priority: PRIORITIES.userAction},
      );
      await shareFile(outputPath, 'image/jpeg');
    } finally {
      await fileSystem.remove(outputPath);
    }
  };
