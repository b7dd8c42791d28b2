import {
  getDictionary,
  getEntry,
  getNumber,
  getText,
} from '../pdfLib/readObjects';
import {getPlainText, getStream} from './pdfValues';

const DEFAULT_FILE_NAME = 'Attachment';
const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** Returns `{name, mimeType, sizeBytes, stream}` for a FileAttachment annotation that embeds its file. The size can be null. */
export function readEmbeddedFile(dictionary) {
  const specification = getDictionary(dictionary, 'FS');
  const streams = getDictionary(specification, 'EF');
  const stream = getStream(streams, 'F') ?? getStream(streams, 'UF');
  if (!stream) {
    return undefined;
  }
  const path =
    getPlainText(specification, 'UF') || getPlainText(specification, 'F');
  return {
    name: path.split(/[\\/]/).pop() || DEFAULT_FILE_NAME,
    mimeType: getText(stream.dict, 'Subtype') ?? DEFAULT_MIME_TYPE,
    sizeBytes:
      getNumber(getDictionary(stream.dict, 'Params'), 'Size') ??
      (getEntry(stream.dict, 'Filter') ? null : stream.contents.length),
    stream,
  };
}

export function listThreadFiles({root, members, replies}) {
  return [root, ...members, ...replies].map(readEmbeddedFile).filter(Boolean);
}
