import {onRequest} from 'firebase-functions/v2/https';
import {FILE_SERVER_SECRETS} from './fileServer.js';
import {handleMediaRequest} from './handleMediaRequest.js';

export const serveMedia = onRequest(
  {
    secrets: FILE_SERVER_SECRETS,
    // Each request buffers one 8 MiB part, and a part can take minutes on a site's connection.
    concurrency: 20,
    memory: '1GiB',
    timeoutSeconds: 540,
  },
  handleMediaRequest,
);
