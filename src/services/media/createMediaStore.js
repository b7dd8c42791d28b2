import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {
  MAX_MEDIA_BYTES,
  PART_BYTES,
  countParts,
  createMediaUrl,
  getPartRange,
  parseMediaUrl,
} from 'shared/mediaProtocol';
import {createMediaApi} from './createMediaApi';

const TRANSFER_DIRECTORY = 'cache/transfers';

function createProgressReporter(sizeBytes, partIndex, onProgress) {
  const {position, length} = getPartRange(sizeBytes, partIndex);
  return fraction => onProgress?.((position + fraction * length) / sizeBytes);
}

/**
 * The release MediaStore. Failures are AppErrors whose code is 'offline', 'cancelled',
 * 'storageFull', 'serverError' or a key of MEDIA_ERROR_STATUSES. `onProgress` receives 0..1.
 */
export function createMediaStore({firebase, fileSystem, fileTransfer}) {
  const api = createMediaApi({firebase, fileTransfer});
  const downloadsByTarget = new Map();

  async function withPartFile({path, sizeBytes}, partIndex, consumePart) {
    if (sizeBytes <= PART_BYTES) {
      return consumePart(path);
    }
    const partPath = `${TRANSFER_DIRECTORY}/${createId()}`;
    try {
      const range = getPartRange(sizeBytes, partIndex);
      await fileTransfer.copyRange(path, partPath, range);
      return await consumePart(partPath);
    } finally {
      await fileSystem.remove(partPath);
    }
  }

  async function calculatePartHashes(file) {
    const partHashes = [];
    for (let index = 0; index < countParts(file.sizeBytes); index += 1) {
      partHashes.push(
        await withPartFile(file, index, path =>
          fileSystem.calculateSha256(path),
        ),
      );
    }
    return partHashes;
  }

  /** Uploads a file and resolves its URL. A repeat with the same `mediaId` resumes. */
  async function put(localPath, options = {}) {
    const {
      mediaId = createId(),
      mimeType = 'application/octet-stream',
      isTemporary = false,
      signal,
      onProgress,
    } = options;
    const sizeBytes = await fileSystem.getSize(localPath);
    if (sizeBytes > MAX_MEDIA_BYTES) {
      throw new AppError(
        'fileTooLarge',
        `sizeBytes ${sizeBytes} exceeds ${MAX_MEDIA_BYTES}`,
      );
    }
    const file = {path: localPath, sizeBytes};
    const partHashes = await calculatePartHashes(file);
    const missingParts = await api.declareManifest(
      mediaId,
      {sizeBytes, mimeType, partHashes, isTemporary},
      {signal},
    );
    for (const partIndex of missingParts) {
      await withPartFile(file, partIndex, bodyPath =>
        api.uploadPart(mediaId, partIndex, {
          bodyPath,
          signal,
          onProgress: createProgressReporter(sizeBytes, partIndex, onProgress),
        }),
      );
    }
    return createMediaUrl(mediaId);
  }

  async function isPartValid(path, expectedHash) {
    return (
      (await fileSystem.exists(path)) &&
      (await fileSystem.calculateSha256(path)) === expectedHash
    );
  }

  async function downloadObject(
    mediaId,
    {targetPath, grant, signal, onProgress},
  ) {
    const manifest = await api.getManifest(mediaId, {grant, signal});
    const {sizeBytes, mimeType, partHashes} = manifest;
    // Parts stay here after a failure, so the next attempt fetches only the missing ones.
    const directory = `${TRANSFER_DIRECTORY}/${targetPath.replace(/\W/g, '_')}`;
    const assembledPath = `${directory}/assembled`;
    await fileSystem.writeBase64(assembledPath, '');
    for (const [partIndex, expectedHash] of partHashes.entries()) {
      const partPath = `${directory}/${partIndex}`;
      if (!(await isPartValid(partPath, expectedHash))) {
        await api.downloadPart(mediaId, partIndex, {
          responsePath: partPath,
          grant,
          signal,
          onProgress: createProgressReporter(sizeBytes, partIndex, onProgress),
        });
        if (!(await isPartValid(partPath, expectedHash))) {
          throw new AppError(
            'hashMismatch',
            `part ${partIndex} of media ${mediaId} differs from its manifest`,
          );
        }
      }
      await fileTransfer.appendFile(partPath, assembledPath);
    }
    await fileSystem.remove(targetPath);
    await fileSystem.moveFile(assembledPath, targetPath);
    await fileSystem.remove(directory);
    return {path: targetPath, sizeBytes, mimeType};
  }

  /**
   * Downloads an object and resolves `{path, sizeBytes, mimeType}`. `targetPath` appears only when
   * it is complete and verified. `grant` (string values) names the record through which a user
   * other than the owner may read. Concurrent calls for one `targetPath` share one transfer.
   */
  async function get(url, options = {}) {
    const mediaId = parseMediaUrl(url);
    const {targetPath = `cache/downloads/${mediaId}`} = options;
    if (!downloadsByTarget.has(targetPath)) {
      const transfer = downloadObject(mediaId, {
        ...options,
        targetPath,
      }).finally(() => downloadsByTarget.delete(targetPath));
      downloadsByTarget.set(targetPath, transfer);
    }
    return downloadsByTarget.get(targetPath);
  }

  /** Deletes an object. A missing one is not an error. */
  async function remove(url) {
    await api.deleteObject(parseMediaUrl(url));
  }

  return {put, get, remove};
}
