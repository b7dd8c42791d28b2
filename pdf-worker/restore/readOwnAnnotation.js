import {readEmbeddedFile} from '../annotations/embeddedFiles';
import {decodeStream, getStream} from '../annotations/pdfValues';
import {
  isSnapshotCurrent,
  PRIVATE_IMAGE_KEY,
  readPrivateData,
} from '../annotations/privateData';
import {getText} from '../pdfLib/readObjects';
import {attachmentDataSchema, markupDataSchema} from './privateDataSchemas';

/** Returns the private data of an annotation that Keelmark wrote and no other program has changed. */
export function readOwnAnnotation(dictionary, schema) {
  const data = readPrivateData(dictionary, schema);
  return data && isSnapshotCurrent(dictionary, data.snapshot)
    ? data
    : undefined;
}

function addMediaBytes(data, stream) {
  const isJpegImage = stream && getText(stream.dict, 'Filter') === 'DCTDecode';
  const bytes = isJpegImage ? stream.contents : stream && decodeStream(stream);
  return bytes && {...data, media: {...data.media, bytes}};
}

/** Returns `{markup, media}`; `media`, with its `bytes`, is there only for an image. */
export function readOwnMarkup(dictionary) {
  const data = readOwnAnnotation(dictionary, markupDataSchema);
  const mediaId = data?.markup.properties.mediaId;
  if (!mediaId) {
    return data && {markup: data.markup};
  }
  return mediaId === data.media?.id
    ? addMediaBytes(data, getStream(dictionary, PRIVATE_IMAGE_KEY))
    : undefined;
}

/** Returns `{attachment, media}`, with the file's `bytes` and `mimeType` in `media`. */
export function readOwnAttachment(dictionary) {
  const data = readOwnAnnotation(dictionary, attachmentDataSchema);
  const file = data && readEmbeddedFile(dictionary);
  return (
    file &&
    addMediaBytes(
      {...data, media: {...data.media, mimeType: file.mimeType}},
      file.stream,
    )
  );
}
