import {getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {onDocumentCreated} from 'firebase-functions/v2/firestore';
import {FILE_SERVER_SECRETS} from '../media/fileServer.js';
import {getManifest} from '../media/manifests.js';
import {createMedia, readMedia} from '../media/mediaObjects.js';
import {
  getTileMediaId,
  listTiles,
  TILE_LEVEL_COUNT,
} from '../shared/tileGrid.js';

// ARCH D (24 x 36 in) and A1 are longer than this; a smaller sheet counts as large by its file size.
const LARGE_SHEET_POINTS = 2000;
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

/** Resolves the file's `tiles` field, or null for a small sheet. */
async function createTiles(mediaId) {
  const manifest = await getManifest(mediaId);
  const {openSheet} = await import('./openSheet.js');
  const {box, rotation, size, renderTile} = await openSheet(
    await readMedia(manifest),
  );
  if (
    Math.max(size.width, size.height) < LARGE_SHEET_POINTS &&
    manifest.sizeBytes < LARGE_FILE_BYTES
  ) {
    return null;
  }
  for (let level = 0; level < TILE_LEVEL_COUNT; level += 1) {
    for (const tile of listTiles(size, level)) {
      await createMedia({
        mediaId: getTileMediaId(mediaId, tile),
        ownerId: manifest.ownerId,
        bytes: await renderTile(tile),
        mimeType: 'image/png',
      });
    }
  }
  return {mediaId, box, rotation};
}

function publishTiles(fileReference, tiles) {
  return getFirestore().runTransaction(async transaction => {
    const file = await transaction.get(fileReference);
    if (file.get('mediaId') === tiles.mediaId) {
      transaction.update(fileReference, {tiles});
    }
  });
}

async function renderVersionTiles({data: version}) {
  const {mediaId, pageIds} = version.data();
  const fileReference = version.ref.parent.parent;
  const file = await fileReference.get();
  if (pageIds.length > 1 || file.get('tiles')?.mediaId === mediaId) {
    return;
  }
  try {
    const tiles = await createTiles(mediaId);
    if (tiles) {
      await publishTiles(fileReference, tiles);
    }
  } catch (error) {
    // Without tiles the app waits for the PDF, so a retry would gain little.
    logger.warn(`Tiles of media ${mediaId} were not rendered`, error);
  }
}

export const renderTiles = onDocumentCreated(
  {
    document: 'projects/{projectId}/files/{fileId}/versions/{versionId}',
    secrets: FILE_SERVER_SECRETS,
    concurrency: 1,
    memory: '2GiB',
    timeoutSeconds: 540,
  },
  renderVersionTiles,
);
