import {onCall} from 'firebase-functions/v2/https';
import {z} from 'zod';
import {createCommandRouter} from '../commands/createCommandRouter.js';
import {createRefusal} from '../commands/refusal.js';
import {FILE_SERVER_SECRETS} from '../media/fileServer.js';
import {MediaError} from '../media/MediaError.js';
import {mediaIdSchema} from '../shared/mediaProtocol.js';
import {OAUTH_PROVIDERS} from '../shared/storageProviders.js';
import * as authorizationCommands from './authorization.js';
import {listConnections, removeConnection} from './connections.js';
import {ENCRYPTION_SECRET} from './encryption.js';
import {OAUTH_SECRETS} from './providers.js';
import {StorageError} from './StorageError.js';
import * as transferCommands from './transfers.js';

const connectionId = z.string().regex(/^[0-9a-f]{64}$/);
const text = z.string().min(1).max(4000);

const routeCommand = createCommandRouter({
  commands: {
    ...authorizationCommands,
    ...transferCommands,
    listConnections,
    removeConnection,
  },
  schemas: {
    listConnections: z.object({}),
    startConnection: z.object({provider: z.enum(OAUTH_PROVIDERS)}),
    completeConnection: z.object({state: text, response: text}),
    connectWebdav: z.object({
      url: z.url({protocol: /^https?$/}).max(2000),
      username: z.string().min(1).max(256),
      password: z.string().min(1).max(256),
    }),
    removeConnection: z.object({connectionId}),
    listRemoteEntries: z.object({connectionId, directoryId: text.nullable()}),
    downloadRemoteFile: z.object({connectionId, entryId: text}),
    uploadRemoteFile: z.object({
      connectionId,
      mediaId: mediaIdSchema,
      target: z.union([
        z.object({entryId: text, expectedRevision: text}),
        z.object({
          parentId: text.nullable(),
          name: z.string().regex(/^[^/]{1,251}\.pdf$/i),
        }),
      ]),
    }),
  },
});

export const syncStorage = onCall(
  {
    secrets: [ENCRYPTION_SECRET, ...OAUTH_SECRETS, ...FILE_SERVER_SECRETS],
    // A transfer holds its file, of up to 300 MB, in memory twice.
    concurrency: 4,
    memory: '4GiB',
    timeoutSeconds: 540,
  },
  request =>
    routeCommand(request).catch(error => {
      if (error instanceof StorageError || error instanceof MediaError) {
        throw createRefusal(error.code, error.message);
      }
      throw error;
    }),
);
