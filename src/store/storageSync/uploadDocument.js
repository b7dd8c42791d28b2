import {parseMediaUrl} from 'shared/mediaProtocol';
import {runStorageCommand} from 'store/connections/runStorageCommand';
import {selectDocument} from 'store/documents/selectors';
import {createExportPath, PDF_MIME_TYPE} from 'store/export/exportFiles';
import {writeEditablePdf} from 'store/export/thunks';
import {lockPdf, unlockPdf} from 'store/pdf/thunks';
import {withLoadedDocument} from 'store/records/loadDocument';
import {selectContent} from 'store/records/selectors';
import {updateLink} from './links';
import {assertSyncableSize, getPasswordKey, removeStagedMedia} from './staging';
import {appendVersion} from './versionHistory';

const MAX_UPLOAD_ATTEMPTS_KEPT = 10;

const exportDocument =
  ({id, remote}, path, signal) =>
  (dispatch, getState, {pdfEditQueue, pdfPasswords, storagePasswords}) => {
    async function writeUnlockedPdf() {
      const password =
        pdfPasswords.get(id) ??
        storagePasswords.get(getPasswordKey(remote.connectionId, remote.name));
      try {
        await dispatch(unlockPdf(id, {password}));
        await dispatch(writeEditablePdf(id, path, {signal}));
      } finally {
        // A screen that also holds the document locks it when it closes.
        if (selectContent(getState(), id)?.holderCount === 1) {
          await dispatch(lockPdf(id));
        }
      }
    }
    // A page or bookmark edit replaces the stored PDF and its records in several steps.
    return pdfEditQueue.runTask(() =>
      dispatch(withLoadedDocument(id, writeUnlockedPdf)),
    );
  };

const sendFile =
  (document, path, signal) =>
  async (dispatch, getState, {fileSystem, mediaStore}) => {
    const {connectionId, entryId, parentId, name, revision, uploadAttempts} =
      document.remote;
    assertSyncableSize(await fileSystem.getSize(path));
    const url = await mediaStore.put(path, {
      mimeType: PDF_MIME_TYPE,
      isTemporary: true,
      signal,
    });
    try {
      // If the response is lost, the hash tells the next sync that the remote change is ours.
      const sha256 = await fileSystem.calculateSha256(path);
      const attempt = {sha256, version: document.updatedAt};
      const attempts = [...uploadAttempts, attempt];
      await dispatch(
        updateLink(document.id, {
          uploadAttempts: attempts.slice(-MAX_UPLOAD_ATTEMPTS_KEPT),
        }),
      );
      const target = revision
        ? {entryId, expectedRevision: revision}
        : {parentId, name};
      const args = {connectionId, mediaId: parseMediaUrl(url), target};
      const {entry} = await dispatch(
        runStorageCommand('uploadRemoteFile', args, signal),
      );
      return {entry, attempt};
    } finally {
      dispatch(removeStagedMedia(url));
    }
  };

/** Records that the remote `entry` holds the local `version`. Later edits stay pending. */
export const markUploaded = (documentId, entry, {sha256, version}) =>
  updateLink(documentId, link => ({
    entryId: entry.id,
    revision: entry.revision,
    syncedVersion: version,
    conflictRevision: null,
    errorCode: null,
    isOutdated: false,
    uploadAttempts: [],
    versions: appendVersion(link, {sha256, isUpload: true}),
  }));

/** Uploads the PDF with its markups as annotations. Rejects with 'conflict' if the remote file has changed. */
export const uploadDocument =
  (documentId, signal) =>
  async (dispatch, getState, {fileSystem}) => {
    const document = selectDocument(getState(), documentId);
    const path = createExportPath('pdf');
    try {
      await dispatch(exportDocument(document, path, signal));
      const {entry, attempt} = await dispatch(sendFile(document, path, signal));
      await dispatch(markUploaded(documentId, entry, attempt));
    } finally {
      await fileSystem.remove(path);
    }
  };
