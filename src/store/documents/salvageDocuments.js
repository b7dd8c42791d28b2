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
import {DOCUMENTS_COLLECTION} from './collections';
import {deleteDocument} from './organize';
import {selectDocument} from './selectors';
import {saveDocument} from './thunks';

/** Copies the newest PDF of `sourceId` to the document `id`, and resolves its fields, or null if there is none. */
const copyRevision =
  (sourceId, id) =>
  async (dispatch, getState, {fileSystem}) => {
    const directory = `${getDocumentsDirectory(selectUser(getState()).id)}/${sourceId}`;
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
    const filePath = dispatch(createDocumentPath(id, 'pdf'));
    const structurePath = dispatch(createDocumentPath(id, 'json'));
    await fileSystem.copyFile(pdfPaths.at(-1), filePath);
    // Among several revisions, a structure could describe another order of the pages.
    if (pdfPaths.length === 1 && structurePaths.length === 1) {
      await fileSystem.copyFile(structurePaths[0], structurePath);
    }
    const structure = await dispatch(readStructureFile({structurePath}));
    return {
      filePath,
      structurePath,
      thumbnailPath: null,
      sizeBytes: await fileSystem.getSize(filePath),
      pageCount: structure?.pages.length ?? 0,
    };
  };

/** The copy has a new id, because a project file's id must stay free for its download. */
const salvageDocument =
  corruptId =>
  async (dispatch, getState, {recordStorage}) => {
    const id = createId();
    const revisionFields = await dispatch(copyRevision(corruptId, id));
    if (!revisionFields) {
      return;
    }
    const records = mapRecords(
      await readRecordsByKind(recordStorage, corruptId),
      clearPending,
    );
    const now = Date.now();
    const document = {
      id,
      kind: 'pdf',
      directoryId: null,
      name: documentsText.salvagedName,
      markupCount: records.markups.filter(markup => !markup.deleted).length,
      lastPunchNumber: 0,
      createdAt: now,
      updatedAt: now,
      openedAt: null,
      lastViewport: null,
      remote: null,
      ...revisionFields,
    };
    await dispatch(saveDocument(document, listStorageEntries(id, records)));
    await dispatch(deleteDocument(corruptId));
    dispatch(noticePosted({tone: 'warning', text: documentsText.salvaged}));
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
