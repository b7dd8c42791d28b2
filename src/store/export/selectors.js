import {selectDocument} from 'store/documents/selectors';
import {selectMedia} from 'store/media/selectors';
import {
  selectAttachmentsByMarkup,
  selectContent,
  selectForeignAnnotations,
  selectLatestChanges,
  selectMarkups,
  selectPages,
  selectRepliesByMarkup,
  selectStructure,
} from 'store/records/selectors';

function listPageIds(state, documentId, pageIds) {
  return pageIds ?? selectPages(state, documentId).map(page => page.id);
}

/** A null value is an undone change. A column's deletion matters only if the stored PDF has that column. */
function isChangeExported(
  {targetId, field, value},
  targetIds,
  {customColumns},
) {
  if (value === null) {
    return false;
  }
  return field === 'column'
    ? !value.isDeleted || customColumns.some(({id}) => id === targetId)
    : targetIds.has(targetId);
}

/**
 * Returns the live records of the pages `pageIds` (null for all), with markups back to front and only
 * the effective change of each field. Nothing that was deleted or replaced reaches an export.
 */
export function selectExportContent(state, documentId, pageIds) {
  const chosenPageIds = new Set(listPageIds(state, documentId, pageIds));
  const isOnChosenPage = markup => chosenPageIds.has(markup.pageId);
  const markups = selectMarkups(state, documentId)
    .filter(isOnChosenPage)
    .sort((first, second) => first.zIndex - second.zIndex);
  const markupIds = [
    ...selectForeignAnnotations(state, documentId).filter(isOnChosenPage),
    ...markups,
  ].map(markup => markup.id);
  const listRecords = recordsByMarkup =>
    markupIds.flatMap(id => recordsByMarkup.get(id) ?? []);
  const targetIds = new Set([...chosenPageIds, ...markupIds]);
  const structure = selectStructure(state, documentId);
  return {
    pageIds: [...chosenPageIds],
    markups,
    replies: listRecords(selectRepliesByMarkup(state, documentId)),
    attachments: listRecords(selectAttachmentsByMarkup(state, documentId)),
    changes: [...selectLatestChanges(state, documentId).values()].filter(
      change => isChangeExported(change, targetIds, structure),
    ),
    lastPunchNumber: selectContent(state, documentId).lastPunchNumber,
  };
}

/** One file on several markups is embedded once. */
function sumAttachmentSizes(attachments) {
  const sizesByMediaId = new Map(
    attachments.map(({mediaId, sizeBytes}) => [mediaId, sizeBytes]),
  );
  return [...sizesByMediaId.values()].reduce((sum, size) => sum + size, 0);
}

export function estimatePagesSize({sizeBytes, pageCount}, pageIds) {
  return (sizeBytes * pageIds.length) / pageCount;
}

/** Estimates the editable PDF of `pageIds`. */
export function selectExportSummary(state, documentId, pageIds) {
  const content = selectExportContent(state, documentId, pageIds);
  const {markups, replies, changes} = content;
  // A video shrinks when it is compressed, after its attachment was written.
  const attachments = content.attachments.map(attachment => ({
    ...attachment,
    sizeBytes:
      selectMedia(state, attachment.mediaId)?.sizeBytes ?? attachment.sizeBytes,
  }));
  return {
    sizeBytes:
      estimatePagesSize(selectDocument(state, documentId), content.pageIds) +
      sumAttachmentSizes(attachments),
    videoSizeBytes: sumAttachmentSizes(
      attachments.filter(({kind}) => kind === 'video'),
    ),
    hasMarkups: [markups, replies, changes, attachments].some(
      records => records.length > 0,
    ),
  };
}
