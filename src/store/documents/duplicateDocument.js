import {createId} from 'services/createId';
import {getRecordMediaId} from 'services/projects/cloudRecords';
import {selectMedia} from 'store/media/selectors';
import {createDocumentPath} from 'store/pdf/revisions';
import {listStorageEntries} from 'store/records/collections';
import {withLoadedDocument} from 'store/records/loadDocument';
import {
  clearPending,
  groupEntriesByKind,
  listEntries,
  mapRecords,
} from 'store/records/pendingRecords';
import {summarizeContent} from 'store/records/saveRecords';
import {selectContent, selectStructure} from 'store/records/selectors';
import {listPageIdEntries} from './collections';
import {selectDocument} from './selectors';
import {saveDocument} from './thunks';

const PATH_FIELDS = ['filePath', 'structurePath', 'thumbnailPath'];

/** A local document cannot download a project's media, and a record without its media would block every export. */
function hasLocalMedia(state, record) {
  const mediaId = getRecordMediaId(record);
  return !mediaId || Boolean(selectMedia(state, mediaId));
}

/** Copies a PDF with its records into a local document, and resolves the copy. */
export const duplicateDocument =
  (
    documentId,
    {id = createId(), name, directoryId = null, includesRecords = true},
  ) =>
  (dispatch, getState, {fileSystem}) =>
    dispatch(
      withLoadedDocument(documentId, async () => {
        const document = selectDocument(getState(), documentId);
        const structure = selectStructure(getState(), documentId);
        const paths = {};
        for (const field of PATH_FIELDS.filter(key => document[key])) {
          paths[field] = dispatch(
            createDocumentPath(id, document[field].split('.').pop()),
          );
          await fileSystem.copyFile(document[field], paths[field]);
        }
        const now = Date.now();
        const copy = {
          ...document,
          ...paths,
          ...summarizeContent(getState(), documentId),
          id,
          name,
          directoryId,
          createdAt: now,
          updatedAt: now,
          openedAt: null,
          pendingCount: 0,
          remote: null,
        };
        const entries = listEntries(
          selectContent(getState(), documentId),
          record => includesRecords && hasLocalMedia(getState(), record),
        );
        const recordsByKind = mapRecords(
          groupEntriesByKind(entries),
          clearPending,
        );
        return dispatch(
          saveDocument(copy, [
            ...listStorageEntries(id, recordsByKind),
            ...listPageIdEntries(copy, structure),
          ]),
        );
      }),
    );
