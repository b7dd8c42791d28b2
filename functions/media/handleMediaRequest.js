import {getAuth} from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {
  MEDIA_ERROR_STATUSES,
  manifestSchema,
  mediaIdSchema,
} from '../shared/mediaProtocol.js';
import {getManifest} from './manifests.js';
import {canReadMedia} from './mediaAccess.js';
import {MediaError} from './MediaError.js';
import {
  declareMedia,
  deleteMedia,
  readMediaPart,
  writeMediaPart,
} from './mediaObjects.js';

const partIndexSchema = z
  .string()
  .regex(/^\d{1,4}$/)
  .transform(Number);
const pathSchema = z.tuple([mediaIdSchema, partIndexSchema.optional()]);
const grantSchema = z.record(z.string(), z.string().max(200));

function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new MediaError('invalidRequest', z.prettifyError(result.error));
  }
  return result.data;
}

async function authenticateRequest(request) {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    const {uid} = await getAuth().verifyIdToken(idToken);
    return uid;
  } catch (cause) {
    throw new MediaError('unauthenticated', 'ID token is missing or invalid', {
      cause,
    });
  }
}

// One error for a missing and a forbidden object, so that ids cannot be probed by reading.
async function getReadableManifest({request, mediaId, userId}) {
  const grant = parseInput(grantSchema, {...request.query});
  const manifest = await getManifest(mediaId);
  if (
    manifest?.state !== 'complete' ||
    !(await canReadMedia({manifest, userId, grant}))
  ) {
    throw new MediaError('notFound', `media ${mediaId} is not readable`);
  }
  return manifest;
}

async function sendManifest(call, response) {
  const {sizeBytes, mimeType, partHashes} = await getReadableManifest(call);
  response.json({sizeBytes, mimeType, partHashes});
}

async function sendPart(call, response) {
  const manifest = await getReadableManifest(call);
  const bytes = await readMediaPart(manifest, call.partIndex);
  response.type('application/octet-stream').end(bytes);
}

async function receiveManifest({request, mediaId, userId}, response) {
  const content = parseInput(manifestSchema, request.body);
  response.json({missingParts: await declareMedia(mediaId, userId, content)});
}

async function receivePart({request, mediaId, userId, partIndex}, response) {
  // rawBody is undefined when the request has no Content-Type header.
  const bytes = request.rawBody ?? Buffer.alloc(0);
  await writeMediaPart({mediaId, ownerId: userId, partIndex, bytes});
  response.json({});
}

async function removeObject({mediaId, userId}, response) {
  if (!(await deleteMedia(mediaId, userId))) {
    throw new MediaError('mediaReferenced', `media ${mediaId} is still in use`);
  }
  response.json({});
}

const OBJECT_HANDLERS = {
  GET: sendManifest,
  PUT: receiveManifest,
  DELETE: removeObject,
};
const PART_HANDLERS = {GET: sendPart, PUT: receivePart};

/** Routes `/{mediaId}` (the manifest) and `/{mediaId}/{partIndex}` (bytes). */
export async function handleMediaRequest(request, response) {
  response.set('Cache-Control', 'no-store');
  try {
    const userId = await authenticateRequest(request);
    const segments = request.path.split('/').slice(1);
    const [mediaId, partIndex] = parseInput(pathSchema, segments);
    const handlers = partIndex === undefined ? OBJECT_HANDLERS : PART_HANDLERS;
    const handler = handlers[request.method];
    if (!handler) {
      throw new MediaError(
        'invalidRequest',
        `method ${request.method} is not supported`,
      );
    }
    await handler({request, userId, mediaId, partIndex}, response);
  } catch (error) {
    if (!(error instanceof MediaError)) {
      throw error;
    }
    if (error.code === 'fileServerFailed') {
      logger.error(error.message, error.cause);
    }
    response
      .status(MEDIA_ERROR_STATUSES[error.code])
      .json({code: error.code, message: error.message});
  }
}
