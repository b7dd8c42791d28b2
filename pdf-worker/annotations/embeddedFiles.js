import {
  readDictionary,
  readName,
  readNumber,
  readStream,
  readText,
} from './pdfValues';

const DEFAULT_FILE_NAME = 'Attachment';
const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** Returns `{name, mimeType, sizeBytes, stream}` for a FileAttachment annotation that embeds its file. */
export function readEmbeddedFile(dictionary) {
  const specification = readDictionary(dictionary, 'FS');
  const streams = readDictionary(specification, 'EF');
  const stream = readStream(streams, 'F') ?? readStream(streams, 'UF');
  if (!stream) {
    return undefined;
  }
  const path = readText(specification, 'UF') || readText(specification, 'F');
  return {
    name: path.split(/[\\/]/).pop() || DEFAULT_FILE_NAME,
    mimeType: readName(stream.dict, 'Subtype') ?? DEFAULT_MIME_TYPE,
    sizeBytes:
      readNumber(readDictionary(stream.dict, 'Params'), 'Size') ??
      stream.contents.length,
    stream,
  };
}

export function listThreadFiles({root, members, replies}) {
  return [root, ...members, ...replies].map(readEmbeddedFile).filter(Boolean);
}
