import {createRefusal} from '../commands/refusal.js';
import {getManifest} from '../media/manifests.js';
import {getPunchCounterReference} from './projectDocuments.js';

/** Resolves the size of a PDF that `userId` has uploaded completely, and refuses any other object. */
export async function readPdfSize(transaction, mediaId, userId) {
  const manifest = await getManifest(mediaId, transaction);
  if (
    manifest?.state !== 'complete' ||
    manifest.ownerId !== userId ||
    manifest.isTemporary
  ) {
    throw createRefusal(
      'uploadIncomplete',
      `Media ${mediaId} is not a complete, permanent upload of user ${userId}`,
    );
  }
  return manifest.sizeBytes;
}

export function createVersion(transaction, versionReference, fields) {
  const version = {...fields, createdAt: Date.now()};
  transaction.create(versionReference, version);
  return version;
}

export function createFile(
  transaction,
  fileReference,
  {lastPunchNumber, ...fields},
) {
  const file = {
    ...fields,
    version: 1,
    revision: 1,
    tiles: null,
    updatedAt: Date.now(),
  };
  const {version, mediaId, sizeBytes, pageIds, creatorId} = file;
  transaction.create(fileReference, file);
  transaction.create(getPunchCounterReference(fileReference), {
    value: lastPunchNumber,
    initialValue: lastPunchNumber,
    creatorId,
  });
  createVersion(
    transaction,
    fileReference.collection('versions').doc('first'),
    {
      version,
      mediaId,
      sizeBytes,
      pageIds,
      removedPageIds: [],
      authorId: creatorId,
    },
  );
  return file;
}
