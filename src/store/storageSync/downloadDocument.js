import {createId} from 'services/createId';
import {createMediaUrl} from 'shared/mediaProtocol';
import {runStorageCommand} from 'store/connections/runStorageCommand';
import {importPdf} from 'store/documents/importPdf';
import {getDocumentName} from 'store/imports/thunks';
import {createDocumentLink} from './links';
import {assertSyncableSize, getPasswordKey, removeStagedMedia} from './staging';

/** Has the server fetch `file`, then runs `task({entry, sha256, url})` while the bytes are staged. */
export const withStagedFile =
  ({connection, signal}, file, task) =>
  async dispatch => {
    assertSyncableSize(file.sizeBytes);
    const args = {connectionId: connection.id, entryId: file.id};
    const {entry, sha256, mediaId} = await dispatch(
      runStorageCommand('downloadRemoteFile', args, signal),
    );
    const url = createMediaUrl(mediaId);
    try {
      return await task({entry, sha256, url});
    } finally {
      dispatch(removeStagedMedia(url));
    }
  };

/** Imports the remote `file` as a new, linked document, and resolves it. `saveImport` is as for `importPdf`. */
export const downloadDocument =
  (run, file, saveImport) =>
  (dispatch, getState, {fileSystem, mediaStore, storagePasswords}) => {
    const {connection, signal} = run;
    const path = `cache/storage/${createId()}`;

    async function importStagedFile({entry, sha256, url}) {
      await mediaStore.get(url, {targetPath: path, signal});
      const updatedAt = Date.now();
      const remote = createDocumentLink(
        {connectionId: connection.id, provider: connection.provider},
        {
          entryId: file.id,
          parentId: file.parentId,
          name: file.name,
          revision: entry.revision,
          syncedVersion: updatedAt,
          versions: [{sha256, isUpload: false}],
        },
      );
      return dispatch(
        importPdf({
          file: {name: getDocumentName(file.name), path},
          directoryId: run.directoryIds.get(file.parentId),
          password: storagePasswords.get(
            getPasswordKey(connection.id, file.name),
          ),
          extraFields: {updatedAt, remote},
          saveImport,
          signal,
        }),
      );
    }

    return dispatch(withStagedFile(run, file, importStagedFile)).finally(() =>
      fileSystem.remove(path),
    );
  };
