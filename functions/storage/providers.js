import {createBoxAdapter} from './adapters/box.js';
import {createDropboxAdapter} from './adapters/dropbox.js';
import {
  createSharefileAdapter,
  parseSharefileAccount,
} from './adapters/sharefile.js';
import {createWebdavAdapter} from './adapters/webdav.js';
import {revokeBoxGrant, revokeDropboxGrant} from './revocation.js';

export const OAUTH_SECRETS = [
  'BOX_CLIENT_SECRET',
  'DROPBOX_CLIENT_SECRET',
  'SHAREFILE_CLIENT_SECRET',
];

const splitList = (text = '') => text.split(/[\s,]+/).filter(Boolean);

/**
 * Describes each provider from the function's environment; no address comes from a request.
 * `parseAccount(query)` returns the account's own URLs from the query of the OAuth redirect.
 * `revokeGrant({client, credential})` is absent where the provider has no endpoint for that.
 * docs/storage-sync.md describes the adapter that `createAdapter` returns.
 */
export function describeProviders(environment = process.env) {
  const dropboxSettings = {
    apiUrl: environment.DROPBOX_API_URL ?? 'https://api.dropboxapi.com',
    contentUrl:
      environment.DROPBOX_CONTENT_URL ?? 'https://content.dropboxapi.com',
  };
  const boxSettings = {
    apiUrl: environment.BOX_API_URL ?? 'https://api.box.com',
    uploadUrl: environment.BOX_UPLOAD_URL ?? 'https://upload.box.com',
  };
  const sharefileSettings = {
    accountUrlTemplate:
      environment.SHAREFILE_ACCOUNT_URL ?? 'https://{subdomain}.{domain}',
    domains: splitList(
      environment.SHAREFILE_DOMAINS ??
        'sharefile.com sf-api.com sharefile.eu sf-api.eu',
    ),
  };
  const webdavSettings = {
    trustedOrigins: splitList(environment.WEBDAV_TRUSTED_ORIGINS),
  };

  const describeClient = prefix => ({
    isConfigured: Boolean(environment[`${prefix}_CLIENT_ID`]),
    client: {
      clientId: environment[`${prefix}_CLIENT_ID`],
      clientSecret: environment[`${prefix}_CLIENT_SECRET`],
    },
  });

  return {
    dropbox: {
      ...describeClient('DROPBOX'),
      authorizeUrl:
        environment.DROPBOX_AUTHORIZE_URL ??
        'https://www.dropbox.com/oauth2/authorize',
      authorizeParameters: {token_access_type: 'offline'},
      parseAccount: () => ({
        tokenUrl: `${dropboxSettings.apiUrl}/oauth2/token`,
      }),
      createAdapter: access =>
        createDropboxAdapter({...access, settings: dropboxSettings}),
      revokeGrant: grant =>
        revokeDropboxGrant({...grant, apiUrl: dropboxSettings.apiUrl}),
    },
    box: {
      ...describeClient('BOX'),
      authorizeUrl:
        environment.BOX_AUTHORIZE_URL ??
        'https://account.box.com/api/oauth2/authorize',
      parseAccount: () => ({tokenUrl: `${boxSettings.apiUrl}/oauth2/token`}),
      createAdapter: access =>
        createBoxAdapter({...access, settings: boxSettings}),
      revokeGrant: grant =>
        revokeBoxGrant({...grant, apiUrl: boxSettings.apiUrl}),
    },
    sharefile: {
      ...describeClient('SHAREFILE'),
      authorizeUrl:
        environment.SHAREFILE_AUTHORIZE_URL ??
        'https://secure.sharefile.com/oauth/authorize',
      parseAccount: query => parseSharefileAccount(sharefileSettings, query),
      createAdapter: createSharefileAdapter,
    },
    webdav: {
      isConfigured: true,
      createAdapter: access =>
        createWebdavAdapter({...access, settings: webdavSettings}),
    },
  };
}
