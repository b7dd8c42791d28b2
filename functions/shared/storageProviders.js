export const OAUTH_PROVIDERS = ['dropbox', 'box', 'sharefile'];
export const STORAGE_PROVIDERS = [...OAUTH_PROVIDERS, 'webdav'];

/** Info.plist and AndroidManifest.xml register this URL's scheme. */
export const APP_REDIRECT_URL = 'keelmark://oauth';

export const MAX_DIRECTORY_ENTRIES = 20_000;
export const MAX_CONNECTIONS = 20;
