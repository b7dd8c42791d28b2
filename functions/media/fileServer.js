import {MediaError} from './MediaError.js';

const REQUEST_TIMEOUT_MS = 120_000;

/** Every function that reads or writes media bytes lists these in its `secrets` option. */
export const FILE_SERVER_SECRETS = ['MEDIA_SERVER_AUTHORIZATION'];

export function assertFileServerConfigured() {
  if (!process.env.MEDIA_SERVER_URL) {
    throw new MediaError('mediaNotConfigured', 'MEDIA_SERVER_URL is not set');
  }
}

async function sendRequest(method, mediaId, partIndex, body) {
  assertFileServerConfigured();
  const baseUrl = process.env.MEDIA_SERVER_URL.replace(/\/$/, '');
  const key = `${mediaId}-${partIndex}`;
  try {
    const response = await fetch(`${baseUrl}/${key}`, {
      method,
      body,
      headers: {
        Authorization: process.env.MEDIA_SERVER_AUTHORIZATION ?? '',
        'Content-Type': 'application/octet-stream',
      },
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isAlreadyDeleted = method === 'DELETE' && response.status === 404;
    if (!response.ok && !isAlreadyDeleted) {
      throw new Error(`HTTP status ${response.status}`);
    }
    return bytes;
  } catch (cause) {
    throw new MediaError('fileServerFailed', `${method} ${key} failed`, {
      cause,
    });
  }
}

export async function putPart(mediaId, partIndex, bytes) {
  await sendRequest('PUT', mediaId, partIndex, bytes);
}

export function getPart(mediaId, partIndex) {
  return sendRequest('GET', mediaId, partIndex);
}

export async function deletePart(mediaId, partIndex) {
  await sendRequest('DELETE', mediaId, partIndex);
}
