// Drawings on a photo use a page of this length, on which a tool's default size reads well.
const PHOTO_PAGE_LENGTH = 600;

export function createAttachmentFields(media, {markupId, order}) {
  const {kind, name, mimeType, sizeBytes, width, height} = media;
  return {
    markupId,
    mediaId: media.id,
    kind,
    name,
    mimeType,
    sizeBytes,
    width,
    height,
    durationSeconds: media.durationSeconds,
    capturedAt: media.capturedAt,
    caption: '',
    order,
    drawings: [],
  };
}

/** Returns the page that the photo fills, and in whose user space `attachment.drawings` lie. */
export function getPhotoPage({width, height}) {
  const scale = PHOTO_PAGE_LENGTH / Math.max(width, height);
  return {
    id: 'photo',
    label: '',
    box: [0, 0, width * scale, height * scale],
    rotation: 0,
    userUnit: 1,
  };
}

export function getNextOrder(attachments) {
  return (attachments.at(-1)?.order ?? -1) + 1;
}

/**
 * Returns the `order` that puts `attachmentId` at `index` of the sorted `attachments`. No other
 * record changes, because a colleague's attachments are not ours to write.
 */
export function getOrderAtIndex(attachments, attachmentId, index) {
  const others = attachments.filter(({id}) => id !== attachmentId);
  const [previous, next] = [others[index - 1], others[index]];
  if (!next) {
    return getNextOrder(others);
  }
  return previous ? (previous.order + next.order) / 2 : next.order - 1;
}
