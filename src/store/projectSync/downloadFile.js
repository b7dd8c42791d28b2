import {createId} from 'services/createId';
import {createPdfRecord} from 'store/documents/createPdfRecord';
import {selectDocument} from 'store/documents/selectors';
import {saveDocument} from 'store/documents/thunks';
import {writeStructure} from 'store/pdf/revisions';
import {selectProject} from 'store/projects/selectors';
import {transferEnded, transferProgressed} from 'store/projects/slice';
import {ensureProjectDirectory} from './directories';
import {downloadRevision, fetchServerFile} from './refreshDocument';
import {createRemote} from './remote';
import {runExclusively, syncDocument} from './syncDocument';

const hasTiles = file => file.tiles?.mediaId === file.mediaId;

/** The structure that the Viewer uses, with the server's tiles, until the PDF has arrived. */
function createTileStructure({pageIds: [pageId], tiles: {box, rotation}}) {
  const contentId = createId();
  return {
    contentVersion: contentId,
    pages: [
      {
        id: pageId,
        contentId,
        label: '1',
        box,
        rotation,
        userUnit: 1,
        viewports: [],
      },
    ],
    outline: [],
    links: [],
    annotations: [],
    customColumns: [],
    permissions: {canAnnotate: true, canModify: false, canPrint: false},
    isEncrypted: false,
    requiresPassword: false,
    isSigned: false,
    certificationLevel: null,
  };
}

const createTileFields = (remote, file) => async dispatch => ({
  filePath: null,
  thumbnailPath: null,
  sizeBytes: file.sizeBytes,
  pageCount: 1,
  structurePath: await dispatch(
    writeStructure(file.id, createTileStructure(file)),
  ),
  remote: {...remote, tileMediaId: file.mediaId},
});

const createPdfFields = (remote, file) => async dispatch => {
  const {fields} = await dispatch(downloadRevision(remote, file));
  return {
    ...fields,
    remote: {...remote, mediaId: file.mediaId, syncedFilePath: fields.filePath},
  };
};

const createDocument = source => async (dispatch, getState) => {
  const {file, isGuest} = await dispatch(fetchServerFile(source));
  const remote = {
    ...createRemote(source),
    isGuest,
    version: file.version,
    lock: file.lock,
  };
  const fields = await dispatch(
    hasTiles(file)
      ? createTileFields(remote, file)
      : createPdfFields(remote, file),
  );
  const project = selectProject(getState(), source.projectId);
  const directoryId = project
    ? await dispatch(ensureProjectDirectory(project, file.directoryNames))
    : null;
  await dispatch(
    saveDocument(
      createPdfRecord({
        id: file.id,
        directoryId,
        name: file.name,
        pendingCount: 0,
        ...fields,
      }),
    ),
  );
};

/**
 * Adds a project file to Documents, and resolves as soon as the Viewer can show it: for a sheet
 * with tiles, before its PDF has arrived. `session` is the `remote.session` of an attendee.
 */
export const addProjectDocument =
  ({projectId, fileId, session, password}) =>
  (dispatch, getState, {pdfPasswords}) =>
    dispatch(
      runExclusively(fileId, async () => {
        if (password) {
          pdfPasswords.set(fileId, password);
        }
        if (selectDocument(getState(), fileId)) {
          return;
        }
        dispatch(transferProgressed({documentId: fileId, progress: 0}));
        try {
          await dispatch(createDocument({projectId, fileId, session}));
        } finally {
          dispatch(transferEnded(fileId));
        }
      }),
    );

/** Resolves when the file's PDF and records are on the device. */
export const downloadFile = source => async dispatch => {
  await dispatch(addProjectDocument(source));
  await dispatch(syncDocument(source.fileId));
};
