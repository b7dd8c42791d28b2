import {AppError} from 'services/errors';
import {runCommand} from 'store/cloud/callServer';
import {duplicateDocument} from 'store/documents/duplicateDocument';
import {deleteDocument} from 'store/documents/organize';
import {selectDocument} from 'store/documents/selectors';
import {waitForState} from 'store/listeners';
import {showRowOnSheet} from 'store/markupsList/thunks';
import {createProject} from 'store/projects/thunks';
import {uploadContent} from 'store/projectSync/checkoutSteps';
import {addProjectDocument} from 'store/projectSync/downloadFile';
import {createRemote} from 'store/projectSync/remote';
import {syncDocument} from 'store/projectSync/syncDocument';
import {
  addDocumentToProject,
  convertToProjectDocument,
  waitUntilSynced,
} from 'store/projectSync/thunks';
import {withLoadedDocument} from 'store/records/loadDocument';
import {isProjectDocument} from 'store/records/pendingRecords';
import {selectFieldValue, selectPagesById} from 'store/records/selectors';
import {createBinding, setBinding} from './bindDocuments';
import {listSessionFiles, selectSession} from './selectors';

const LISTENER_TIMEOUT_MS = 20_000;

/** Resolves the id of a project file, or of the file that a local document becomes. */
const ensureProjectFile =
  (documentId, project, requestId) => async (dispatch, getState) => {
    // A storage-synced document joins as a copy, which a repeated request must find again.
    const copyId = `${requestId}-${documentId}`;
    const document =
      selectDocument(getState(), copyId) ??
      selectDocument(getState(), documentId);
    if (!document) {
      return documentId;
    }
    const fileId = isProjectDocument(document)
      ? document.id
      : await dispatch(addDocumentToProject(document.id, project, [], copyId));
    await dispatch(waitUntilSynced(fileId));
    return fileId;
  };

/**
 * Resolves the new session's id. `documentIds` are project files or local documents, which join
 * the project first. Repeating the call with the same `requestId` and `project` creates nothing twice.
 */
export const startSession =
  ({project, isNewProject, documentIds, ...settings}) =>
  async dispatch => {
    if (isNewProject) {
      await dispatch(createProject(project.id, project.name));
    }
    const fileIds = [];
    for (const documentId of documentIds) {
      fileIds.push(
        await dispatch(
          ensureProjectFile(documentId, project, settings.requestId),
        ),
      );
    }
    const {sessionId} = await dispatch(
      runCommand('createSession', {
        ...settings,
        projectId: project.id,
        fileIds,
      }),
    );
    return sessionId;
  };

export const previewSession = sessionId =>
  runCommand('previewSession', {sessionId});

export const joinSession = sessionId => runCommand('joinSession', {sessionId});

export const endSession = sessionId => runCommand('endSession', {sessionId});

export const removeAttendee = (sessionId, userId) =>
  runCommand('removeAttendee', {sessionId, userId});

export const setAttendeePermissions = (sessionId, userId, permissions) =>
  runCommand('setAttendeePermissions', {sessionId, userId, permissions});

/** Makes one of the session's files, by default the first, ready for the Viewer. Resolves its document id. */
export const prepareSessionDocument =
  (sessionId, {fileId: requestedFileId, password} = {}) =>
  async (dispatch, getState) => {
    const session = await dispatch(
      waitForState(
        state => selectSession(state, sessionId),
        LISTENER_TIMEOUT_MS,
      ),
    );
    if (!session) {
      throw new AppError(
        'unreachable',
        `Session ${sessionId} did not arrive within ${LISTENER_TIMEOUT_MS} ms`,
      );
    }
    const fileId = requestedFileId ?? listSessionFiles(session)[0].id;
    await dispatch(
      addProjectDocument({
        projectId: session.projectId,
        fileId,
        session: createBinding(session),
        password,
      }),
    );
    const document = selectDocument(getState(), fileId);
    // A file that is in a later, active session stays in that one.
    if (session.isActive || !document.remote.session?.isActive) {
      await dispatch(setBinding(document, createBinding(session)));
    }
    if (document.filePath !== null) {
      await dispatch(syncDocument(fileId));
    }
    return fileId;
  };

/** Shares a copy, because an attendee can lose access to a session's files. Its markups come along if the user may mark up. */
const addLocalDocumentToSession =
  (session, documentId) => async (dispatch, getState) => {
    const {name, updatedAt} = selectDocument(getState(), documentId);
    // The same id on a retry, so that a lost response does not add the PDF twice.
    const fileId = `${session.id}-${documentId}-${updatedAt}`;
    if (isProjectDocument(selectDocument(getState(), fileId))) {
      return;
    }
    const copy = await dispatch(
      duplicateDocument(documentId, {
        id: fileId,
        name,
        includesRecords: session.permissions.markup,
      }),
    );
    try {
      const content = await dispatch(
        withLoadedDocument(fileId, () =>
          dispatch(uploadContent(fileId, fileId)),
        ),
      );
      await dispatch(
        runCommand('addSessionFile', {
          sessionId: session.id,
          fileId,
          newFile: {...content, name},
        }),
      );
      const remote = createRemote({
        projectId: session.projectId,
        fileId,
        session: createBinding(session),
      });
      await dispatch(
        convertToProjectDocument(fileId, {
          remote: {
            ...remote,
            mediaId: content.mediaId,
            syncedFilePath: copy.filePath,
          },
        }),
      );
    } catch (error) {
      await dispatch(deleteDocument(fileId));
      throw error;
    }
  };

/** `documentId` is a local document or a file of the session's project. */
export const addDocumentToSession =
  (session, documentId) => (dispatch, getState) => {
    const document = selectDocument(getState(), documentId);
    return dispatch(
      document && !isProjectDocument(document)
        ? addLocalDocumentToSession(session, documentId)
        : runCommand('addSessionFile', {
            sessionId: session.id,
            fileId: documentId,
          }),
    );
  };

export const showMarkup = (documentId, markup) => (dispatch, getState) =>
  dispatch(
    showRowOnSheet({
      markup,
      page: selectPagesById(getState(), documentId).get(markup.pageId),
      calibration: selectFieldValue(
        getState(),
        documentId,
        markup.pageId,
        'calibration',
      ),
    }),
  );
