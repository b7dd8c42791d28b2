import {AppError} from 'services/errors';
import {deleteDocument} from 'store/documents/organize';
import {selectDocument} from 'store/documents/selectors';
import {documentsRemoved} from 'store/documents/slice';
import {saveDocument} from 'store/documents/thunks';
import {readStructureFile} from 'store/pdf/loadStructure';
import {withLoadedDocument} from 'store/records/loadDocument';
import {selectContent} from 'store/records/selectors';
import {downloadDocument} from './downloadDocument';
import {updateLink} from './links';
import {selectWouldLoseWork} from './lostWork';
import {
  DISCARDED_REVISION,
  hasLocalChanges,
  selectLinkedDocuments,
} from './status';
import {appendVersion, isSupersededVersion} from './versionHistory';

/** False once `document` has been edited or deleted, and while it is open or holds an unsaved edit. */
const selectIsUntouched = (state, {id, updatedAt}) =>
  !selectContent(state, id) &&
  selectDocument(state, id)?.updatedAt === updatedAt;

/** Resolves false, and keeps `document`, if the user has opened or edited it. */
export const deleteUntouchedDocument = document =>
  deleteDocument(document.id, {
    canDelete: state => selectIsUntouched(state, document),
  });

function assertIsUntouched(state, document) {
  if (!selectIsUntouched(state, document)) {
    throw new AppError(
      'documentInUse',
      `Document ${document.id} is open, edited or deleted`,
    );
  }
}

function assertIsNotSuperseded({id, remote}, sha256) {
  if (isSupersededVersion(remote, sha256)) {
    throw new AppError(
      'workMissing',
      `sha256 ${sha256} predates the latest upload of document ${id}`,
    );
  }
}

const assertKeepsWork = (documentId, revision) => (dispatch, getState) =>
  dispatch(
    withLoadedDocument(documentId, () => {
      if (selectWouldLoseWork(getState(), documentId, revision)) {
        throw new AppError(
          'workMissing',
          `The remote file lacks records of document ${documentId}`,
        );
      }
    }),
  );

/** Moves the last view to `newPages`: to the sheet with the same label, or else to the same index. */
const transferLastViewport =
  (documentId, newPages) => async (dispatch, getState) => {
    const document = selectDocument(getState(), documentId);
    const lastViewport = document?.lastViewport;
    const structure =
      lastViewport && (await dispatch(readStructureFile(document)));
    const pages = structure?.pages ?? [];
    const index = pages.findIndex(({id}) => id === lastViewport.pageId);
    if (index === -1) {
      return null;
    }
    const page =
      [newPages[index], ...newPages].find(
        newPage => newPage?.label === pages[index].label,
      ) ?? newPages[index];
    return page ? {...lastViewport, pageId: page.id} : null;
  };

/** Stores `replacement` and takes `document` out of the store in one step, so that the user never sees both. */
const swapDocuments =
  (document, replacement, relatedEntries) =>
  (dispatch, getState, {documentWriteQueue}) =>
    documentWriteQueue.runTask(async () => {
      assertIsUntouched(getState(), document);
      const {id, name, directoryId, createdAt, openedAt, listPreferences} =
        selectDocument(getState(), document.id);
      const keptFields = {
        name,
        directoryId,
        createdAt,
        openedAt,
        listPreferences,
      };
      const remote = {...replacement.remote, replacedId: id};
      await dispatch(
        saveDocument({...replacement, ...keptFields, remote}, relatedEntries),
      );
      dispatch(documentsRemoved([id]));
    });

/** The old document leaves storage last, so that an interruption loses nothing. */
const downloadReplacement =
  (run, document, file) => async (dispatch, getState) => {
    const saveImport = (replacement, relatedEntries, revision) => async () => {
      const [version] = replacement.remote.versions;
      if (document.remote.revision !== DISCARDED_REVISION) {
        assertIsNotSuperseded(document, version.sha256);
        await dispatch(assertKeepsWork(document.id, revision));
      }
      const lastViewport = await dispatch(
        transferLastViewport(document.id, revision.structure.pages),
      );
      const remote = {
        ...replacement.remote,
        versions: appendVersion(document.remote, version),
      };
      await dispatch(
        swapDocuments(
          document,
          {...replacement, lastViewport, remote},
          relatedEntries,
        ),
      );
    };
    assertIsUntouched(getState(), document);
    await dispatch(downloadDocument(run, file, saveImport));
    await dispatch(deleteDocument(document.id));
  };

/** Deletes the old documents that an interrupted replacement has left beside the new ones. */
export const deleteReplacedDocuments =
  connectionId => async (dispatch, getState) => {
    for (const {remote} of selectLinkedDocuments(getState(), connectionId)) {
      const document = selectDocument(getState(), remote.replacedId);
      if (
        document?.remote?.entryId === remote.entryId &&
        !hasLocalChanges(document)
      ) {
        await dispatch(deleteUntouchedDocument(document));
      }
    }
  };

/**
 * Replaces an unedited document with the remote `file`, or marks it as outdated while it is in use.
 * Resolves false, and keeps the document, if the file lacks some of its work: the user has to decide.
 */
export const replaceDocument = (run, document, file) => async dispatch => {
  try {
    await dispatch(downloadReplacement(run, document, file));
  } catch (error) {
    if (error.code === 'workMissing') {
      return false;
    }
    if (error.code !== 'documentInUse') {
      throw error;
    }
    await dispatch(updateLink(document.id, {isOutdated: true}));
  }
  return true;
};
