import {createId} from 'services/createId';
import {createDocumentPath} from 'store/pdf/revisions';
import {listStorageEntries} from 'store/records/collections';
import {withLoadedDocument} from 'store/records/loadDocument';
import {clearPending, mapRecords} from 'store/records/pendingRecords';
import {summarizeContent} from 'store/records/saveRecords';
import {selectContent} from 'store/records/selectors';
import {selectDocument} from './selectors';
import {saveDocument} from './thunks';

const PATH_FIELDS = ['filePath', 'structurePath', 'thumbnailPath'];

/** Copies a PDF with all its records into a local document, and resolves the copy. */
export const duplicateDocument =
  (
    documentId,
    {id = createId(), name, directoryId = null, includesRecords = true},
  ) =>
  (dispatch, getState, {fileSystem}) =>
    dispatch(
      withLoadedDocument(documentId, async () => {
        const document = selectDocument(getState(), documentId);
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
        const recordsByKind = mapRecords(
          includesRecords ? selectContent(getState(), documentId) : {},
          clearPending,
        );
        return dispatch(
          saveDocument(copy, listStorageEntries(id, recordsByKind)),
        );
      }),
    );
