/**
 * A provider's refusal or failure. `code` is one of: accountFull, authExpired, conflict,
 * directoryTooLarge, fileTooLarge, hostUnreachable, invalidLogin, invalidName, notFound,
 * notWebdav, permissionDenied, providerFailed, rateLimited, urlNotAllowed.
 */
export class StorageError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}

const CODES_BY_STATUS = {
  401: 'authExpired',
  403: 'permissionDenied',
  404: 'notFound',
  409: 'conflict',
  412: 'conflict',
  413: 'fileTooLarge',
  423: 'permissionDenied',
  429: 'rateLimited',
  507: 'accountFull',
};

/** The message never includes the response body, which a user-supplied host controls. */
export function createStatusError(status, code = CODES_BY_STATUS[status]) {
  return new StorageError(
    code ?? 'providerFailed',
    `The provider answered with HTTP status ${status}`,
  );
}

/** Awaits `promise`, for which a missing file means that somebody else has deleted it. */
export async function treatMissingAsConflict(promise) {
  try {
    return await promise;
  } catch (cause) {
    if (cause.code === 'notFound') {
      throw new StorageError('conflict', 'The file no longer exists', {cause});
    }
    throw cause;
  }
}

export function assertRevision(entry, expectedRevision) {
  if (entry.revision !== expectedRevision) {
    throw new StorageError(
      'conflict',
      `revision ${entry.revision} is not expectedRevision ${expectedRevision}`,
    );
  }
}

/** Rejects with a conflict when `lookup`, a request for a file's metadata, finds the file. */
export async function assertMissing(lookup) {
  try {
    await lookup;
  } catch (error) {
    if (error.code === 'notFound') {
      return;
    }
    throw error;
  }
  throw new StorageError('conflict', 'A file with this name exists');
}
