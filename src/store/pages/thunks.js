import {listRevisionPaths} from 'services/pdfFiles/revisionPaths';
import {getRecordMediaId} from 'services/projects/cloudRecords';
import {selectDocument} from 'store/documents/selectors';
import {fetchRequiredMedia} from 'store/media/fetchMedia';
import {
  commitRevision,
  readStructure,
  removeFiles,
  writeRevision,
} from 'store/pdf/revisions';
import {runPdfEdit} from 'store/pdf/runPdfEdit';
import {listStorageEntries, RECORD_KINDS} from 'store/records/collections';
import {createTombstone} from 'store/records/createStep';
import {
  isProjectDocument,
  markPendingIfShared,
} from 'store/records/pendingRecords';
import recordsReducer, {
  historyCleared,
  recordsReceived,
  structureReplaced,
} from 'store/records/reducer';
import {saveUnsavedRecords, summarizeContent} from 'store/records/saveRecords';
import {
  selectAttachmentsByMarkup,
  selectContent,
  selectForeignAnnotations,
  selectMarkups,
  selectPageMarkups,
  selectPages,
} from 'store/records/selectors';
import {copyRecords} from './copyRecords';
import {describeEdits} from './describeEdits';
import {isCopiedPage} from './stagedPages';

/** Returns tombstones for everything on the pages that `stagedPages` omits. */
function listTombstones(state, documentId, stagedPages) {
  // The server purges a project document's records at check-in; until then, undoing the checkout brings them back.
  if (isProjectDocument(selectDocument(state, documentId))) {
    return {};
  }
  const keptIds = new Set(stagedPages.map(({id}) => id));
  const deletedIds = new Set(
    [
      ...selectPages(state, documentId).filter(({id}) => !keptIds.has(id)),
      ...selectMarkups(state, documentId).filter(
        ({pageId}) => !keptIds.has(pageId),
      ),
      ...selectForeignAnnotations(state, documentId).filter(
        ({pageId}) => !keptIds.has(pageId),
      ),
    ].map(({id}) => id),
  );
  const content = selectContent(state, documentId);
  const listDeleted = (kind, key) =>
    [...content[kind].values()]
      .filter(record => deletedIds.has(record[key]))
      .map(createTombstone);
  return {
    markups: listDeleted('markups', 'id'),
    attachments: listDeleted('attachments', 'markupId'),
    replies: listDeleted('replies', 'markupId'),
  };
}

/** A copy cannot fetch a colleague's media: the server grants it only through the record in its own file. */
const fetchCopiedMedia =
  (stagedPages, signal) => async (dispatch, getState) => {
    for (const {origin, page} of stagedPages.filter(isCopiedPage)) {
      const {documentId} = origin;
      const attachmentsByMarkup = selectAttachmentsByMarkup(
        getState(),
        documentId,
      );
      const mediaIds = [
        ...selectPageMarkups(getState(), documentId, page.id),
        ...selectForeignAnnotations(getState(), documentId).filter(
          ({pageId}) => pageId === page.id,
        ),
      ]
        .flatMap(markup => [
          markup,
          ...(attachmentsByMarkup.get(markup.id) ?? []),
        ])
        .map(getRecordMediaId)
        .filter(Boolean);
      await dispatch(fetchRequiredMedia(documentId, mediaIds, signal));
    }
  };

const commitPages =
  ({documentId, stagedPages, revisionFields, structure}) =>
  async (dispatch, getState) => {
    const state = getState();
    const tombstones = listTombstones(state, documentId, stagedPages);
    const copies = copyRecords(
      state,
      documentId,
      stagedPages.filter(isCopiedPage),
      structure,
    );
    const recordsByKind = markPendingIfShared(
      state,
      documentId,
      Object.fromEntries(
        RECORD_KINDS.map(kind => [
          kind,
          [...(tombstones[kind] ?? []), ...copies[kind]],
        ]),
      ),
    );
    const reception = recordsReceived({documentId, recordsByKind});
    const records = [
      structureReplaced({documentId, structure}),
      reception,
    ].reduce(recordsReducer, state.records);
    const fields = {
      ...revisionFields,
      ...summarizeContent({...state, records}, documentId),
    };
    const relatedEntries = listStorageEntries(documentId, recordsByKind);
    try {
      await dispatch(
        commitRevision({documentId, fields, structure, relatedEntries}),
      );
    } catch (error) {
      await dispatch(removeFiles(listRevisionPaths(fields)));
      throw error;
    }
    dispatch(reception);
    // An undo step could refer to a page that is gone.
    dispatch(historyCleared({documentId}));
  };

/**
 * Writes `stagedPages` (see stagedPages.js) as the document's new revision. The documents that pages are copied
 * from must be loaded and unlocked. After a failure or an abort the previous revision is untouched.
 */
export const savePageEdits =
  (documentId, stagedPages, {signal, onProgress} = {}) =>
  (dispatch, getState, {pdfWorker}) =>
    dispatch(
      runPdfEdit(
        documentId,
        async ({source, structure: stored, outputPath, restartsWorker}) => {
          await dispatch(saveUnsavedRecords());
          const edits = dispatch(describeEdits(stored, stagedPages));
          await dispatch(fetchCopiedMedia(stagedPages, signal));
          await pdfWorker.request(
            'editPages',
            {...edits, source, outputPath},
            {signal, onProgress, restartsWorker},
          );

          const newSource = {...source, path: outputPath};
          const knownPages = stagedPages.map(stagedPage => ({
            id: stagedPage.id,
            contentId: isCopiedPage(stagedPage)
              ? undefined
              : stagedPage.page.contentId,
          }));
          const structure = await dispatch(
            readStructure(newSource, knownPages, {signal}),
          );
          const revisionFields = await dispatch(
            writeRevision({documentId, source: newSource, structure, signal}),
          );
          await dispatch(
            commitPages({documentId, stagedPages, revisionFields, structure}),
          );
        },
      ),
    );
