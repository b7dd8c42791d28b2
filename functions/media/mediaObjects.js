import {getFirestore} from 'firebase-admin/firestore';
import {createHash, randomUUID} from 'node:crypto';
import {
  MAX_MEDIA_BYTES,
  countParts,
  getPartRange,
} from '../shared/mediaProtocol.js';
import {
  assertFileServerConfigured,
  deletePart,
  getPart,
  putPart,
} from './fileServer.js';
import {
  assertOwner,
  declareManifest,
  deleteManifest,
  getManifest,
  listExpiredMediaIds,
  markDeleting,
  markPartStored,
} from './manifests.js';
import {isMediaReferenced} from './mediaAccess.js';
import {MediaError} from './MediaError.js';

function calculateHash(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function assertPartIndex(manifest, partIndex) {
  if (partIndex >= manifest.partHashes.length) {
    throw new MediaError(
      'invalidRequest',
      `partIndex ${partIndex} is outside media ${manifest.id}`,
    );
  }
}

/** Resolves false, and deletes nothing, when shared data still references the object. */
export async function deleteMedia(mediaId, ownerId) {
  const {isReferenced, partCount} = await getFirestore().runTransaction(
    async transaction => {
      const manifest = await getManifest(mediaId, transaction);
      if (!manifest) {
        return {partCount: 0};
      }
      assertOwner(manifest, ownerId);
      if (await isMediaReferenced({manifest, transaction})) {
        return {isReferenced: true};
      }
      markDeleting(mediaId, transaction);
      return {partCount: manifest.partHashes.length};
    },
  );
  if (isReferenced) {
    return false;
  }
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    await deletePart(mediaId, partIndex);
  }
  await deleteManifest(mediaId);
  return true;
}

/** Starts or resumes an upload. Resolves the indexes of the parts that are still missing. */
export async function declareMedia(mediaId, ownerId, content) {
  assertFileServerConfigured();
  for (const expiredId of await listExpiredMediaIds(ownerId)) {
    await deleteMedia(expiredId, ownerId);
  }
  return declareManifest(mediaId, ownerId, content);
}

export async function writeMediaPart({mediaId, ownerId, partIndex, bytes}) {
  const manifest = await getManifest(mediaId);
  if (!manifest || manifest.state === 'deleting') {
    throw new MediaError('notFound', `media ${mediaId} is not declared`);
  }
  assertOwner(manifest, ownerId);
  assertPartIndex(manifest, partIndex);
  const {length} = getPartRange(manifest.sizeBytes, partIndex);
  if (
    bytes.length !== length ||
    calculateHash(bytes) !== manifest.partHashes[partIndex]
  ) {
    throw new MediaError(
      'hashMismatch',
      `part ${partIndex} of media ${mediaId} differs from its manifest`,
    );
  }
  if (!manifest.missingParts.includes(partIndex)) {
    return;
  }
  await putPart(mediaId, partIndex, bytes);
  if (!(await markPartStored(mediaId, partIndex))) {
    await deletePart(mediaId, partIndex);
    throw new MediaError('notFound', `media ${mediaId} was deleted`);
  }
}

export async function readMediaPart(manifest, partIndex) {
  assertPartIndex(manifest, partIndex);
  const bytes = await getPart(manifest.id, partIndex);
  if (calculateHash(bytes) !== manifest.partHashes[partIndex]) {
    throw new MediaError(
      'fileServerFailed',
      `stored part ${partIndex} of media ${manifest.id} is corrupt`,
    );
  }
  return bytes;
}

/** Yields the object's parts in order, as Buffers. The caller checks access. */
async function* readMediaParts(manifest) {
  for (const partIndex of manifest.partHashes.keys()) {
    yield await readMediaPart(manifest, partIndex);
  }
}

/** Resolves the whole object as one Buffer. The caller checks access. */
export async function readMedia(manifest) {
  const parts = [];
  for await (const part of readMediaParts(manifest)) {
    parts.push(part);
  }
  return Buffer.concat(parts);
}

/**
 * Stores `bytes` (a Uint8Array) within the quota of `ownerId` and resolves the mediaId. Idempotent
 * for the same `mediaId` and bytes. A temporary object expires after a day.
 */
export async function createMedia({
  mediaId = randomUUID(),
  ownerId,
  bytes,
  mimeType,
  isTemporary = false,
}) {
  const sizeBytes = bytes.length;
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw new MediaError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_MEDIA_BYTES}`,
    );
  }
  const parts = Array.from({length: countParts(sizeBytes)}, (_, partIndex) => {
    const {position, length} = getPartRange(sizeBytes, partIndex);
    return bytes.subarray(position, position + length);
  });
  const missingParts = await declareMedia(mediaId, ownerId, {
    sizeBytes,
    mimeType,
    partHashes: parts.map(calculateHash),
    isTemporary,
  });
  for (const partIndex of missingParts) {
    await writeMediaPart({
      mediaId,
      ownerId,
      partIndex,
      bytes: parts[partIndex],
    });
  }
  return mediaId;
}
