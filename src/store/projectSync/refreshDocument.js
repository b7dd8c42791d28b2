import {AppError} from 'services/errors';
import {fetchFile, fetchPinnedFile} from 'services/projects/projectGateway';
import {createMediaUrl} from 'shared/mediaProtocol';
import {callServer} from 'store/cloud/callServer';
import {updateDocument} from 'store/documents/thunks';
import {fetchMedia} from 'store/media/fetchMedia';
import {listUsedMediaIds} from 'store/media/references';
import {analyzePdfFile} from 'store/pdf/analyzePdfFile';
import {commitRevision} from 'store/pdf/revisions';
import {transferProgressed} from 'store/projects/slice';
import {withLoadedDocument} from 'store/records/loadDocument';
import {summarizeContent} from 'store/records/saveRecords';
import {selectContent} from 'store/records/selectors';
import {pullRecords} from './receiveRecords';
import {getPdfGrant, hasEditedPdf, selectRemote, updateRemote} from './remote';

/** Resolves `{file, isGuest}`. Rejects with 'permissionDenied' when the user is neither a member nor an attendee. */
export const fetchServerFile =
  ({projectId, fileId, session}) =>
  async dispatch => {
    try {
      const file = await dispatch(
        callServer(({firebase}) => fetchFile(firebase, {projectId, fileId})),
      );
      if (!file) {
        throw new AppError(
          'fileNotFound',
          `File ${fileId} is not in project ${projectId}`,
        );
      }
      return {file, isGuest: false};
    } catch (error) {
      if (error.code !== 'permissionDenied' || !session) {
        throw error;
      }
      const file = await dispatch(
        callServer(({firebase}) =>
          fetchPinnedFile(firebase, {sessionId: session.id, fileId}),
        ),
      );
      return {file, isGuest: true};
    }
  };

/** Downloads and analyses the PDF of `file`. Resolves `{fields, structure}` of a revision that is not current yet. */
export const downloadRevision =
  (remote, file) =>
  async (dispatch, getState, {fileSystem, pdfPasswords}) => {
    const documentId = remote.fileId;
    const path = `cache/downloads/${file.mediaId}`;
    // The file is still there when the first attempt stopped to ask for its password.
    if (!(await fileSystem.exists(path))) {
      await dispatch(
        callServer(({mediaStore}) =>
          mediaStore.get(createMediaUrl(file.mediaId), {
            targetPath: path,
            grant: getPdfGrant(remote),
            onProgress: progress =>
              dispatch(transferProgressed({documentId, progress})),
          }),
        ),
      );
    }
    return dispatch(
      analyzePdfFile({
        documentId,
        path,
        pageIds: file.pageIds,
        password: pdfPasswords.get(documentId),
      }),
    );
  };

const replacePdf = (documentId, file) => async (dispatch, getState) => {
  const {fields, structure} = await dispatch(
    downloadRevision(selectRemote(getState(), documentId), file),
  );
  const getExtraFields = ({remote}) => ({
    remote: {...remote, mediaId: file.mediaId, syncedFilePath: fields.filePath},
  });
  await dispatch(
    commitRevision({documentId, fields, getExtraFields, structure}),
  );
};

/** Fetches colleagues' photos and videos for offline use. One that is not available yet is fetched when it is shown. */
export const downloadDocumentMedia = documentId => (dispatch, getState) =>
  dispatch(
    withLoadedDocument(documentId, () => {
      const {markups, attachments} = selectContent(getState(), documentId);
      const mediaIds = listUsedMediaIds({
        markups: [...markups.values()],
        attachments: [...attachments.values()],
      });
      return Promise.allSettled(
        mediaIds.map(mediaId => dispatch(fetchMedia(mediaId, {documentId}))),
      );
    }),
  );

/** Brings a loaded document to the server's version. It replaces edited pages, and keeps pending records. */
export const refreshDocument = documentId => async (dispatch, getState) => {
  const {file, isGuest} = await dispatch(
    fetchServerFile(selectRemote(getState(), documentId)),
  );
  const document = await dispatch(
    updateRemote(documentId, {isGuest, lock: file.lock}),
  );
  await dispatch(pullRecords(documentId));
  if (file.mediaId !== document.remote.mediaId || hasEditedPdf(document)) {
    await dispatch(replacePdf(documentId, file));
  }
  await dispatch(
    updateDocument(documentId, ({remote}) => ({
      ...summarizeContent(getState(), documentId),
      name: file.name,
      remote: {...remote, revision: file.revision, version: file.version},
    })),
  );
};
