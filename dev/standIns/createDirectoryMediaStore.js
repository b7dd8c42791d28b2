import fs from 'node:fs/promises';
import path from 'node:path';
import {createId} from 'services/createId';
import {AppError, throwIfAborted} from 'services/errors';
import {createMediaUrl, parseMediaUrl} from 'shared/mediaProtocol';

/** A MediaStore for unit tests. It keeps each object as `directory/MEDIA_ID` and checks no access. */
export function createDirectoryMediaStore({fileSystem, directory}) {
  const getObjectPath = url => path.join(directory, parseMediaUrl(url));

  return {
    async put(localPath, {mediaId = createId(), signal, onProgress} = {}) {
      const base64 = await fileSystem.readBase64(localPath);
      throwIfAborted(signal);
      const url = createMediaUrl(mediaId);
      await fs.writeFile(getObjectPath(url), base64, 'base64');
      onProgress?.(1);
      return url;
    },

    async get(url, options = {}) {
      const {targetPath = `cache/downloads/${parseMediaUrl(url)}`} = options;
      const bytes = await fs.readFile(getObjectPath(url)).catch(cause => {
        throw new AppError('notFound', `${url} does not exist`, {cause});
      });
      throwIfAborted(options.signal);
      await fileSystem.writeBase64(targetPath, bytes.toString('base64'));
      return {
        path: targetPath,
        sizeBytes: bytes.length,
        mimeType: 'application/octet-stream',
      };
    },

    remove: url => fs.rm(getObjectPath(url), {force: true}),
  };
}
