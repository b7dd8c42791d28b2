// The wire format between the app and the worker page. docs/pdf-worker.md lists the messages.
import {AppError} from '../errors';

/** A multiple of 3, so that each chunk is complete base64: 1 MiB of it. */
export const CHUNK_BYTES = 768 * 1024;
export const CHUNK_BASE64_LENGTH = (CHUNK_BYTES / 3) * 4;

const MAX_FRAME_LENGTH = CHUNK_BASE64_LENGTH + 4096;
const PARTIAL_FRAME = '+';
const FINAL_FRAME = '.';

function endsInsideSurrogatePair(text, endIndex) {
  return text.codePointAt(endIndex - 1) > 0xffff;
}

/** Returns a message as strings that are small enough for the WebView bridge. */
export function encodeFrames(message) {
  const json = JSON.stringify(message);
  const frames = [];
  let startIndex = 0;
  while (json.length - startIndex > MAX_FRAME_LENGTH) {
    const limit = startIndex + MAX_FRAME_LENGTH;
    const endIndex = endsInsideSurrogatePair(json, limit) ? limit - 1 : limit;
    frames.push(PARTIAL_FRAME + json.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...frames, FINAL_FRAME + json.slice(startIndex)];
}

/** Returns a function that takes frames in order and calls `onMessage` with each complete message. */
export function createFrameReader(onMessage) {
  let parts = [];
  return frame => {
    parts.push(frame.slice(1));
    if (frame[0] === FINAL_FRAME) {
      const json = parts.join('');
      parts = [];
      onMessage(JSON.parse(json));
    }
  };
}

export function serializeError(error) {
  if (!(error instanceof AppError)) {
    return {code: 'workerFailed', message: String(error?.stack ?? error)};
  }
  return {code: error.code, message: error.message, details: error.details};
}

export function deserializeError({code, message, details}) {
  return new AppError(code, message, details);
}
