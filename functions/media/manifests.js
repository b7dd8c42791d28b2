import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {MediaError} from './MediaError.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const INCOMPLETE_LIFETIME_MS = 7 * DAY_MS;
const TEMPORARY_LIFETIME_MS = DAY_MS;
const DEFAULT_QUOTA_BYTES = 20 * 1024 ** 3;
const EXPIRED_BATCH_SIZE = 20;

// A manifest is {ownerId, sizeBytes, mimeType, partHashes, missingParts, isTemporary, state,
// expiresAt}. `state` moves from 'uploading' to 'complete' to 'deleting'. `expiresAt` is in epoch
// milliseconds, and null for a complete permanent object.

function getManifestReference(mediaId) {
  return getFirestore().doc(`media/${mediaId}`);
}

function getAccountReference(userId) {
  return getFirestore().doc(`accounts/${userId}`);
}

function addUsage(transaction, userId, sizeBytes) {
  transaction.set(
    getAccountReference(userId),
    {mediaBytes: FieldValue.increment(sizeBytes)},
    {merge: true},
  );
}

function getProgressFields(missingParts, isTemporary) {
  if (missingParts.length > 0) {
    const expiresAt = Date.now() + INCOMPLETE_LIFETIME_MS;
    return {missingParts, state: 'uploading', expiresAt};
  }
  const expiresAt = isTemporary ? Date.now() + TEMPORARY_LIFETIME_MS : null;
  return {missingParts, state: 'complete', expiresAt};
}

/** Resolves the manifest, or null. With `transaction`, the read takes part in it. */
export async function getManifest(mediaId, transaction) {
  const reference = getManifestReference(mediaId);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  return snapshot.exists ? {...snapshot.data(), id: mediaId} : null;
}

export function assertOwner(manifest, userId) {
  if (manifest.ownerId !== userId) {
    throw new MediaError(
      'permissionDenied',
      `user ${userId} does not own media ${manifest.id}`,
    );
  }
}

/** Resolves the manifest of a complete object that `ownerId` owns, or throws. */
export async function getOwnedManifest(mediaId, ownerId, transaction) {
  const manifest = await getManifest(mediaId, transaction);
  if (manifest?.state !== 'complete') {
    throw new MediaError('notFound', `media ${mediaId} is not complete`);
  }
  assertOwner(manifest, ownerId);
  return manifest;
}

function assertSameContent(manifest, content) {
  const isSame =
    manifest.state !== 'deleting' &&
    manifest.sizeBytes === content.sizeBytes &&
    manifest.isTemporary === content.isTemporary &&
    isDeepStrictEqual(manifest.partHashes, content.partHashes);
  if (!isSame) {
    throw new MediaError(
      'mediaConflict',
      `media ${manifest.id} exists with different content`,
    );
  }
}

async function assertQuota(transaction, ownerId, sizeBytes) {
  const account = await transaction.get(getAccountReference(ownerId));
  const usedBytes = account.get('mediaBytes') ?? 0;
  const quotaBytes = account.get('mediaQuotaBytes') ?? DEFAULT_QUOTA_BYTES;
  if (usedBytes + sizeBytes > quotaBytes) {
    throw new MediaError(
      'quotaExceeded',
      `sizeBytes ${sizeBytes} exceeds the remaining quota of ${quotaBytes - usedBytes}`,
    );
  }
}

/** Creates the manifest and reserves quota; idempotent. Resolves the indexes of missing parts. */
export function declareManifest(mediaId, ownerId, content) {
  return getFirestore().runTransaction(async transaction => {
    const existing = await getManifest(mediaId, transaction);
    if (existing) {
      assertOwner(existing, ownerId);
      assertSameContent(existing, content);
      return existing.missingParts;
    }
    await assertQuota(transaction, ownerId, content.sizeBytes);
    const missingParts = [...content.partHashes.keys()];
    transaction.create(getManifestReference(mediaId), {
      ...content,
      ...getProgressFields(missingParts, content.isTemporary),
      ownerId,
    });
    addUsage(transaction, ownerId, content.sizeBytes);
    return missingParts;
  });
}

/** Resolves false when the object was deleted while the part was being stored. */
export function markPartStored(mediaId, partIndex) {
  return getFirestore().runTransaction(async transaction => {
    const manifest = await getManifest(mediaId, transaction);
    if (!manifest || manifest.state === 'deleting') {
      return false;
    }
    const missingParts = manifest.missingParts.filter(
      index => index !== partIndex,
    );
    transaction.update(
      getManifestReference(mediaId),
      getProgressFields(missingParts, manifest.isTemporary),
    );
    return true;
  });
}

/** Expires at once, so the owner's next upload finishes an interrupted deletion. */
export function markDeleting(mediaId, transaction) {
  transaction.update(getManifestReference(mediaId), {
    state: 'deleting',
    expiresAt: 0,
  });
}

/** Deletes a manifest in the 'deleting' state and releases its quota. */
export function deleteManifest(mediaId) {
  return getFirestore().runTransaction(async transaction => {
    const manifest = await getManifest(mediaId, transaction);
    if (manifest?.state === 'deleting') {
      transaction.delete(getManifestReference(mediaId));
      addUsage(transaction, manifest.ownerId, -manifest.sizeBytes);
    }
  });
}

function queryOwnedManifests(ownerId) {
  return getFirestore()
    .collection('media')
    .where('ownerId', '==', ownerId)
    .select();
}

export async function listOwnedMediaIds(ownerId) {
  const {docs} = await queryOwnedManifests(ownerId).get();
  return docs.map(document => document.id);
}

export async function listExpiredMediaIds(ownerId) {
  const {docs} = await queryOwnedManifests(ownerId)
    .where('expiresAt', '<=', Date.now())
    .limit(EXPIRED_BATCH_SIZE)
    .get();
  return docs.map(document => document.id);
}
