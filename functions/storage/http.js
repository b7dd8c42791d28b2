import {setTimeout as delay} from 'node:timers/promises';
import {MAX_PDF_BYTES} from '../shared/pdfLimits.js';
import {MAX_DIRECTORY_ENTRIES} from '../shared/storageProviders.js';
import {StorageError} from './StorageError.js';

export const CHUNK_BYTES = 8 * 1024 * 1024;
export const REQUEST_TIMEOUT_MS = 30_000;
export const TRANSFER_TIMEOUT_MS = 480_000;

const MAX_ATTEMPTS = 4;
const MAX_RETRY_DELAY_SECONDS = 20;
// Box answers 202 while an upload is still being processed.
const RETRIED_STATUSES = [202, 429, 500, 502, 503, 504];

/** Repeats `sendRequest` while its status asks for that, and resolves the last response. */
export async function retryRequest(sendRequest) {
  for (let attempt = 1; ; attempt += 1) {
    const response = await sendRequest();
    const retryAfter = parseInt(response.headers.get('Retry-After'), 10);
    const delaySeconds = Number.isNaN(retryAfter) ? attempt : retryAfter;
    if (
      !RETRIED_STATUSES.includes(response.status) ||
      attempt === MAX_ATTEMPTS ||
      delaySeconds > MAX_RETRY_DELAY_SECONDS
    ) {
      return response;
    }
    await delay(delaySeconds * 1000);
  }
}

export function createUnreachableError(cause) {
  return new StorageError('hostUnreachable', 'The request got no answer', {
    cause,
  });
}

/** For configured hosts only: `fetch` ignores the agents that filter user-supplied hosts. */
export function sendRequest(url, {timeoutMs = REQUEST_TIMEOUT_MS, ...options}) {
  return retryRequest(() =>
    fetch(url, {...options, signal: AbortSignal.timeout(timeoutMs)}).catch(
      cause => {
        throw createUnreachableError(cause);
      },
    ),
  );
}

export function assertTransferSize(sizeBytes, maxBytes = MAX_PDF_BYTES) {
  if (sizeBytes > maxBytes) {
    throw new StorageError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${maxBytes}`,
    );
  }
}

export function assertEntryCount(entries) {
  if (entries.length > MAX_DIRECTORY_ENTRIES) {
    throw new StorageError(
      'directoryTooLarge',
      `A directory has more than ${MAX_DIRECTORY_ENTRIES} entries`,
    );
  }
}

/** Resolves the body as a Buffer, and stops reading after `maxBytes`. */
export async function readBody(response, maxBytes) {
  const chunks = [];
  let sizeBytes = 0;
  try {
    for await (const chunk of response.body ?? []) {
      sizeBytes += chunk.length;
      assertTransferSize(sizeBytes, maxBytes);
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof StorageError ? error : createUnreachableError(error);
  }
  return Buffer.concat(chunks);
}

/** Resolves the body as JSON, or `{}` for an error page that is not JSON. */
export async function readJson(response) {
  const text = (await readBody(response)).toString();
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (response.ok) {
      throw new StorageError('providerFailed', 'The body is not JSON', {cause});
    }
    return {};
  }
}

export function splitIntoChunks(bytes, chunkBytes = CHUNK_BYTES) {
  return Array.from(
    {length: Math.ceil(bytes.length / chunkBytes)},
    (_, index) => {
      const offset = index * chunkBytes;
      return {
        index,
        offset,
        chunk: bytes.subarray(offset, offset + chunkBytes),
      };
    },
  );
}
