import {MAX_FILE_PAGES} from 'shared/commandSchemas';

export const DOCUMENTS_COLLECTION = 'documents';
// A second copy of each document's record, without which its PDF and markups cannot be reached.
export const BACKUPS_COLLECTION = 'documentBackups';
// A second copy of the structure file's page ids, which the PDF does not contain.
export const PAGE_IDS_COLLECTION = 'pageIds';

/** Returns the `recordStorage.save` entries that back up the page ids of the PDF at `filePath`. */
export function listPageIdEntries({id, filePath}, {pages}) {
  // The ids of a much longer PDF would exceed the size limit of a record.
  if (pages.length > MAX_FILE_PAGES) {
    return [];
  }
  const record = {id, filePath, pageIds: pages.map(page => page.id)};
  return [{collection: PAGE_IDS_COLLECTION, record}];
}

/** Resolves `{filePath, pages: [{id}]}` as `listPageIdEntries` stored it, or null. */
export async function loadPageIdBackup(recordStorage, documentId) {
  const backups = await recordStorage.load(PAGE_IDS_COLLECTION);
  const backup = backups.find(({id}) => id === documentId);
  return backup
    ? {filePath: backup.filePath, pages: backup.pageIds.map(id => ({id}))}
    : null;
}
