import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import {AuthType, createClient} from 'webdav';
import {
  createUnreachableError,
  REQUEST_TIMEOUT_MS,
  retryRequest,
} from '../http.js';
import {createStatusError, StorageError} from '../StorageError.js';

// The agents check the resolved address of every connection, redirects included. The client
// would create an unfiltered agent for a scheme that has none.
const PUBLIC_HTTPS_AGENTS = {
  httpAgent: new RequestFilteringHttpAgent({filter: () => false}),
  httpsAgent: new RequestFilteringHttpsAgent({keepAlive: true}),
};

function getAgents(url, trustedOrigins) {
  const {origin, protocol, username, password} = new URL(url);
  const isTrusted = trustedOrigins.includes(origin);
  if (username || password || (!isTrusted && protocol !== 'https:')) {
    throw new StorageError(
      'urlNotAllowed',
      'url must be HTTPS, without a login',
    );
  }
  return isTrusted ? {} : PUBLIC_HTTPS_AGENTS;
}

/** The client encodes Basic credentials as Latin-1; servers expect UTF-8. */
const convertToUtf8Bytes = text => Buffer.from(text).toString('latin1');

function convertRequestError(error) {
  if (error.response) {
    return error.response;
  }
  if (/is not allowed\. Because/.test(error.message)) {
    throw new StorageError('urlNotAllowed', 'url is not a public address');
  }
  throw createUnreachableError(error);
}

/** Returns a function that sends one WebDAV request and rejects unless it succeeds. */
export function createWebdavSender({url, username, password}, trustedOrigins) {
  const client = createClient(url, {
    ...getAgents(url, trustedOrigins),
    authType: AuthType.Auto,
    username: convertToUtf8Bytes(username),
    password: convertToUtf8Bytes(password),
  });

  return async (path, {timeoutMs = REQUEST_TIMEOUT_MS, ...options}) => {
    if (path.split('/').includes('..')) {
      throw new StorageError('invalidName', 'path leaves the root directory');
    }
    const response = await retryRequest(() =>
      client
        .customRequest(path, {
          ...options,
          signal: AbortSignal.timeout(timeoutMs),
        })
        .catch(convertRequestError),
    );
    if (!response.ok) {
      // WebDAV answers 409 when the parent directory is missing.
      const isParentMissing = response.status === 409;
      throw createStatusError(isParentMissing ? 404 : response.status);
    }
    return response;
  };
}
