import {createId} from 'services/createId';
import {createMediaUrl} from 'shared/mediaProtocol';
import {runStorageCommand} from 'store/connections/runStorageCommand';
import {importPdf} from 'store/documents/importPdf';
import {deleteDocument} from 'store/documents/organize';
import {selectDocument} from 'store/documents/selectors';
import {getDocumentName} from 'store/imports/thunks';
import {selectContent} from 'store/records/selectors';
import {hasLostAllMarkups} from './hasLostAllMarkups';
import {createDocumentLink, updateLink} from './links';
import {assertSyncableSize, getPasswordKey, removeStagedMedia} from './staging';
import {DISCARDED_REVISION} from './status';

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

/** Imports the remote `file` as a new, linked document with `fields`, and resolves it. */
export const downloadDocument =
  (run, file, fields) =>
  (dispatch, getState, {fileSystem, mediaStore, storagePasswords}) => {
    const {connection, signal} = run;
    const path = `cache/storage/${createId()}`;

    async function importStagedFile({entry, url}) {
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
        },
      );
      return dispatch(
        importPdf({
          file: {name: getDocumentName(file.name), path},
          directoryId: run.directoryIds.get(file.parentId),
          password: storagePasswords.get(
            getPasswordKey(connection.id, file.name),
          ),
          extraFields: {...fields, updatedAt, remote},
          signal,
        }),
      );
    }

    return dispatch(withStagedFile(run, file, importStagedFile)).finally(() =>
      fileSystem.remove(path),
    );
  };

/** True while the document is on screen, or holds an edit that is not stored yet. */
export const selectIsInUse = (state, documentId) =>
  Boolean(selectContent(state, documentId));

/**
 * Replaces an unedited document with the remote version. The old one goes last, so an interruption
 * loses nothing. Resolves false, and keeps the old one, if the new version has lost all markups:
 * somebody has saved a new sheet over the file, and the user has to decide.
 */
export const replaceDocument =
  (run, document, file) => async (dispatch, getState) => {
    const {id, name, directoryId, createdAt, openedAt, listPreferences} =
      document;
    const canReplace = () =>
      !selectIsInUse(getState(), id) &&
      selectDocument(getState(), id)?.updatedAt === document.updatedAt;

    if (canReplace()) {
      const keptFields = {
        name,
        directoryId,
        createdAt,
        openedAt,
        listPreferences,
      };
      const replacement = await dispatch(
        downloadDocument(run, file, keptFields),
      );
      const losesMarkups =
        document.remote.revision !== DISCARDED_REVISION &&
        (await dispatch(hasLostAllMarkups(id, replacement.id)));
      if (canReplace() && !losesMarkups) {
        await dispatch(deleteDocument(id));
        return true;
      }
      await dispatch(deleteDocument(replacement.id));
      if (losesMarkups) {
        return false;
      }
    }
    await dispatch(updateLink(id, {isOutdated: true}));
    return true;
  };
