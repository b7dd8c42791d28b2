import {
  BACKUPS_COLLECTION,
  DOCUMENTS_COLLECTION,
} from 'store/documents/collections';
import {getCollectionName, RECORD_KINDS} from './collections';

/** Removes the records of documents that have no key left: what an interrupted deletion of several transactions left. */
export const removeOrphanRecords =
  () =>
  (dispatch, getState, {recordStorage, documentWriteQueue}) =>
    documentWriteQueue.runTask(async () => {
      // The key index serves these listings with no write between them, so an import appears in all of them or in none.
      const [documentIds, backupIds, ...idsByKind] = await Promise.all(
        [DOCUMENTS_COLLECTION, BACKUPS_COLLECTION, ...RECORD_KINDS].map(
          recordStorage.listIds,
        ),
      );
      const storedIds = new Set([...documentIds, ...backupIds]);
      const collections = RECORD_KINDS.flatMap((kind, index) =>
        idsByKind[index]
          .filter(documentId => !storedIds.has(documentId))
          .map(documentId => getCollectionName(kind, documentId)),
      );
      await recordStorage.remove([], collections);
    });
