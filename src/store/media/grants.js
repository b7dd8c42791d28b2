import {selectDocument} from 'store/documents/selectors';
import {selectContent} from 'store/records/selectors';

function findRecordId(recordsById, isMatch) {
  return Array.from(recordsById?.values() ?? []).find(isMatch)?.id;
}

/**
 * Returns the `grant` that names the project record through which the user may read `mediaId`:
 * `{projectId, fileId}` with `attachmentId` or `markupId`. Returns undefined outside a project.
 */
export function selectMediaGrant(state, documentId, mediaId) {
  const {projectId, fileId} = selectDocument(state, documentId)?.remote ?? {};
  if (!projectId) {
    return undefined;
  }
  const content = selectContent(state, documentId);
  const attachmentId = findRecordId(
    content?.attachments,
    attachment => attachment.mediaId === mediaId,
  );
  if (attachmentId) {
    return {projectId, fileId, attachmentId};
  }
  const markupId = findRecordId(
    content?.markups,
    markup => markup.properties?.mediaId === mediaId,
  );
  return markupId && {projectId, fileId, markupId};
}
