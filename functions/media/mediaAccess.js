import {getFirestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  getFileReference,
  getProjectReference,
} from '../projects/projectDocuments.js';
import {
  getAttendeeReference,
  getSessionReference,
} from '../sessions/sessionDocuments.js';
import {idSchema} from '../shared/commandSchemas.js';
import {getSourceMediaId} from '../shared/tileGrid.js';

const MEDIA_RECORD_KINDS = ['markups', 'attachments'];

const grantSchema = z.object({
  projectId: idSchema,
  fileId: idSchema,
  sessionId: idSchema.optional(),
  recordKind: z.enum(MEDIA_RECORD_KINDS).optional(),
  recordId: idSchema.optional(),
});

async function isMember(projectId, userId) {
  const project = await getProjectReference(projectId).get();
  return project.exists && project.get('memberIds').includes(userId);
}

async function isAttendee(sessionId, userId) {
  return (
    Boolean(sessionId) &&
    (await getAttendeeReference(getSessionReference(sessionId), userId).get())
      .exists
  );
}

/** A member reads the current PDF, and an attendee the one that the session pinned. Tiles follow their PDF. */
async function canReadPdf({manifest, userId, grant}) {
  const {projectId, fileId, sessionId} = grant;
  const pdfMediaId = getSourceMediaId(manifest.id);
  if (await isAttendee(sessionId, userId)) {
    const session = await getSessionReference(sessionId).get();
    return session.get('files')[fileId]?.mediaId === pdfMediaId;
  }
  const [hasMembership, file] = await Promise.all([
    isMember(projectId, userId),
    getFileReference(projectId, fileId).get(),
  ]);
  return hasMembership && file.get('mediaId') === pdfMediaId;
}

/** Mirrors the read rule for records in firestore.rules. */
async function canReadRecordMedia({manifest, userId, grant}) {
  const {projectId, fileId, recordKind, recordId} = grant;
  const fileReference = getFileReference(projectId, fileId);
  const [file, record] = await getFirestore().getAll(
    fileReference,
    fileReference.collection(recordKind).doc(recordId),
  );
  // Otherwise anyone could read an object by naming its id in a record of their own.
  const isSharedByOwner =
    record.get('authorId') === manifest.ownerId &&
    record.get('mediaId') === manifest.id;
  if (!isSharedByOwner) {
    return false;
  }
  const lock = file.get('lock');
  return (
    (await isMember(projectId, userId)) ||
    (lock?.kind === 'session' && (await isAttendee(lock.id, userId))) ||
    isAttendee(record.get('lockId'), userId)
  );
}

/**
 * Resolves whether `userId` may read the object of `manifest`. `grant` holds the request's query
 * parameters, with which a caller other than the owner names the file or record that uses the object.
 */
export async function canReadMedia({manifest, userId, grant: query}) {
  if (manifest.ownerId === userId) {
    return true;
  }
  const {success, data: grant} = grantSchema.safeParse(query);
  if (!success) {
    return false;
  }
  const canRead =
    grant.recordKind && grant.recordId ? canReadRecordMedia : canReadPdf;
  return canRead({manifest, userId, grant});
}

/** Resolves whether a version or a live record uses the object of `manifest`, which forbids its deletion. */
export async function isMediaReferenced({manifest, transaction}) {
  const firestore = getFirestore();
  const queries = [
    firestore
      .collectionGroup('versions')
      .where('mediaId', '==', getSourceMediaId(manifest.id)),
    ...MEDIA_RECORD_KINDS.map(kind =>
      firestore
        .collectionGroup(kind)
        .where('authorId', '==', manifest.ownerId)
        .where('mediaId', '==', manifest.id),
    ),
  ];
  const results = await Promise.all(
    queries.map(query => transaction.get(query.limit(1))),
  );
  return results.some(result => !result.empty);
}
