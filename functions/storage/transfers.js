// File bytes never pass through a callable: they are staged as temporary media.
import {createHash} from 'node:crypto';
import {getOwnedManifest} from '../media/manifests.js';
import {createMedia, readMedia} from '../media/mediaObjects.js';
import {withAdapter} from './connections.js';
import {assertTransferSize} from './http.js';

const isSyncable = ({isDirectory, name}) =>
  !name.startsWith('.') && (isDirectory || /\.pdf$/i.test(name));

/** Resolves the subdirectories and PDFs of `directoryId`, which is null for the root. */
export async function listRemoteEntries({connectionId, directoryId}, {userId}) {
  const entries = await withAdapter(connectionId, userId, adapter =>
    adapter.listEntries(directoryId),
  );
  return {entries: entries.filter(isSyncable)};
}

export async function downloadRemoteFile({connectionId, entryId}, {userId}) {
  const {entry, bytes} = await withAdapter(connectionId, userId, adapter =>
    adapter.downloadFile(entryId),
  );
  const mediaId = await createMedia({
    ownerId: userId,
    bytes,
    mimeType: 'application/pdf',
    isTemporary: true,
  });
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {entry, mediaId, sha256};
}

/** `target` is `{entryId, expectedRevision}` for an existing file, or `{parentId, name}`. */
export function uploadRemoteFile({connectionId, mediaId, target}, {userId}) {
  return withAdapter(connectionId, userId, async adapter => {
    const manifest = await getOwnedManifest(mediaId, userId);
    assertTransferSize(manifest.sizeBytes);
    const upload = {...target, bytes: await readMedia(manifest)};
    const entry = target.entryId
      ? await adapter.replaceFile(upload)
      : await adapter.createFile(upload);
    return {entry};
  });
}
