import {createMapById} from 'services/collections';
import {PAGE_IDS_COLLECTION} from 'store/documents/collections';
import {selectDocuments} from 'store/documents/selectors';
import {getCollectionName} from 'store/records/collections';

/** Resolves those of `markupIds` that one of `documentIds` has, without loading a document. */
async function findMarkupIds(recordStorage, documentIds, markupIds) {
  if (markupIds.length === 0) {
    return [];
  }
  const backupsById = createMapById(
    await recordStorage.load(PAGE_IDS_COLLECTION),
  );
  const foundIds = [];
  for (const documentId of documentIds) {
    const storedIds = await recordStorage.listIds(
      getCollectionName('markups', documentId),
    );
    // Another program's annotation has no record, and its id is `PAGE_ID-INDEX`.
    const pageIds = backupsById.get(documentId)?.pageIds ?? [];
    foundIds.push(
      ...markupIds.filter(
        id =>
          storedIds.includes(id) ||
          pageIds.some(pageId => id.startsWith(`${pageId}-`)),
      ),
    );
  }
  return foundIds;
}

/**
 * Resolves the markup ids of the reply drafts that only `documentIds` can show. A duplicate, a conflict
 * copy and a newer version from storage keep their markup ids, and so share the drafts.
 */
export const listDependentDrafts =
  documentIds =>
  async (dispatch, getState, {recordStorage}) => {
    const drafts = getState().review.replyDraftsByMarkupId;
    const markupIds = await findMarkupIds(
      recordStorage,
      documentIds,
      Object.keys(drafts).filter(id => drafts[id]),
    );
    const otherDocumentIds = selectDocuments(getState())
      .map(({id}) => id)
      .filter(id => !documentIds.includes(id));
    const sharedIds = await findMarkupIds(
      recordStorage,
      otherDocumentIds,
      markupIds,
    );
    return markupIds.filter(id => !sharedIds.includes(id));
  };
