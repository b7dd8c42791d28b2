import {documentsText} from 'localization/documents';
import {createId} from 'services/createId';
import {getDocumentsDirectory} from 'services/pdfFiles/revisionPaths';
import {selectUser} from 'store/account/selectors';
import {noticePosted} from 'store/notices/slice';
import {readStructureFile} from 'store/pdf/loadStructure';
import {createDocumentPath} from 'store/pdf/revisions';
import {listStorageEntries} from 'store/records/collections';
import {readRecordsByKind} from 'store/records/loadDocument';
import {clearPending, mapRecords} from 'store/records/pendingRecords';
import {
  DOCUMENTS_COLLECTION,
  listPageIdEntries,
  loadPageIdBackup,
} from './collections';
import {deleteDocument} from './organize';
import {createPdfRecord} from './createPdfRecord';
import {selectDocument} from './selectors';
import {saveDocument} from './thunks';

const getDocumentDirectory = (state, documentId) =>
  `${getDocumentsDirectory(selectUser(state).id)}/${documentId}`;

/** Copies the PDF of `sourceId` to the document `id`. Resolves `{fields, structure}`, or null if there is none. */
const copyRevision =
  (sourceId, id) =>
  async (dispatch, getState, {fileSystem, recordStorage}) => {
    const directory = getDocumentDirectory(getState(), sourceId);
    const entries = await fileSystem.listDirectory(directory);
    const listPaths = extension =>
      entries
        .filter(({name}) => name.endsWith(extension))
        .map(({name}) => `${directory}/${name}`)
        .sort();
    const pdfPaths = listPaths('.pdf');
    const structurePaths = listPaths('.json');
    if (pdfPaths.length === 0) {
      return null;
    }
    const backup = await loadPageIdBackup(recordStorage, sourceId);
    const hasPageIds = pdfPaths.includes(backup?.filePath);
    // A newer PDF can be the partial output of an interrupted save.
    const sourcePath = hasPageIds ? backup.filePath : pdfPaths[0];
    const filePath = dispatch(createDocumentPath(id, 'pdf'));
    const structurePath = dispatch(createDocumentPath(id, 'json'));
    await fileSystem.copyFile(sourcePath, filePath);
    // Among several revisions, a structure could describe another order of the pages.
    if (pdfPaths.length === 1 && structurePaths.length === 1) {
      await fileSystem.copyFile(structurePaths[0], structurePath);
    }
    const structure = hasPageIds
      ? backup
      : await dispatch(readStructureFile({structurePath}));
    const fields = {
      filePath,
      structurePath,
      thumbnailPath: null,
      sizeBytes: await fileSystem.getSize(filePath),
      pageCount: structure?.pages.length ?? 0,
    };
    return {fields, structure};
  };

/** Resolves the new document `id`, or null if `corruptId` has no PDF. */
const copyDocument =
  (corruptId, id) =>
  async (dispatch, getState, {recordStorage}) => {
    const revision = await dispatch(copyRevision(corruptId, id));
    if (!revision) {
      return null;
    }
    const {fields, structure} = revision;
    const records = mapRecords(
      await readRecordsByKind(recordStorage, corruptId),
      clearPending,
    );
    const document = createPdfRecord({
      id,
      name: documentsText.salvagedName,
      markupCount: records.markups.filter(markup => !markup.deleted).length,
      ...fields,
    });
    return dispatch(
      saveDocument(document, [
        ...listStorageEntries(id, records),
        ...(structure ? listPageIdEntries(document, structure) : []),
      ]),
    );
  };

/** The copy has a new id, because a project file's id must stay free for its download. */
const salvageDocument =
  corruptId =>
  async (dispatch, getState, {fileSystem}) => {
    const id = createId();
    const directory = getDocumentDirectory(getState(), id);
    // Launch removes no orphan file while a record is corrupt.
    const document = await dispatch(copyDocument(corruptId, id)).catch(
      async error => {
        await fileSystem.remove(directory);
        throw error;
      },
    );
    if (document) {
      await dispatch(deleteDocument(corruptId));
      dispatch(noticePosted({tone: 'warning', text: documentsText.salvaged}));
    }
  };

/** Makes a local document from the files and records of each PDF whose record is corrupt and has no usable backup. */
export const salvageDocuments =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    for (const id of recordStorage.listCorruptIds(DOCUMENTS_COLLECTION)) {
      if (!selectDocument(getState(), id)) {
        await dispatch(salvageDocument(id));
      }
    }
  };
