import {getRecordMediaId} from 'services/projects/cloudRecords';
import {selectDocument} from 'store/documents/selectors';
import {isProjectDocument, listEntries} from 'store/records/pendingRecords';
import {selectContent} from 'store/records/selectors';

/** Returns the `grant` that names the project record through which the user may read `mediaId`, or undefined. */
export function selectMediaGrant(state, documentId, mediaId) {
  const document = selectDocument(state, documentId);
  const content = selectContent(state, documentId);
  if (!isProjectDocument(document) || !content) {
    return undefined;
  }
  const {projectId, fileId} = document.remote;
  // Only a record of the media's owner grants access, and a colleague's copy of it is newer.
  const [entry] = listEntries(
    content,
    record => getRecordMediaId(record) === mediaId,
  ).sort((a, b) => a.record.createdAt - b.record.createdAt);
  return (
    entry && {
      projectId,
      fileId,
      recordKind: entry.kind,
      recordId: entry.record.id,
    }
  );
}
