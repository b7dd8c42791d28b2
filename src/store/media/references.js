import {getRecordMediaId} from 'services/projects/cloudRecords';
import {selectDocuments} from 'store/documents/selectors';
import {selectContent} from 'store/records/selectors';
import {selectToolMediaIds} from 'store/toolSets/selectors';

const getMediaId = record => getRecordMediaId(record) ?? [];

/** The media that a document's records use. An attachment of a deleted markup uses none. */
export function listUsedMediaIds({markups, attachments}) {
  const deletedIds = new Set(
    markups.filter(markup => markup.deleted).map(markup => markup.id),
  );
  const usedAttachments = attachments.filter(
    attachment => !deletedIds.has(attachment.markupId),
  );
  return [...new Set([...markups, ...usedAttachments].flatMap(getMediaId))];
}

/** While a document is loaded, undo can bring back anything that it held. */
function listLoadedMediaIds({markups, attachments, history}) {
  const transitions = [...history.undoSteps, ...history.redoSteps].flatMap(
    step => [...step.markups, ...step.attachments],
  );
  return [
    ...markups.values(),
    ...attachments.values(),
    ...transitions.flatMap(({before, after}) => [before, after]),
  ].flatMap(getMediaId);
}

function listViewerMediaIds({clipboard, tool}) {
  const copiedRecords = (clipboard?.entries ?? []).flatMap(
    ({markup, attachments}) => [markup, ...attachments],
  );
  return [...copiedRecords, ...(tool ? [tool.template] : [])].flatMap(
    getMediaId,
  );
}

/** Changes whenever a document's stored records do. */
export function getRecordsVersion({updatedAt, structurePath, markupCount}) {
  return `${updatedAt} ${structurePath} ${markupCount}`;
}

/** Returns the unloaded PDFs that have no current entry in `usageByDocument`. */
export function selectUnscannedDocuments(state, usageByDocument) {
  return selectDocuments(state).filter(
    document =>
      !document.mediaId &&
      !selectContent(state, document.id) &&
      usageByDocument.get(document.id)?.version !== getRecordsVersion(document),
  );
}

/** `usageByDocument` holds `{mediaIds}` for every PDF that is not loaded. */
export function selectReferencedMediaIds(state, usageByDocument) {
  const documentMediaIds = selectDocuments(state).flatMap(document => {
    const content = selectContent(state, document.id);
    return (
      document.mediaId ??
      (content
        ? listLoadedMediaIds(content)
        : usageByDocument.get(document.id).mediaIds)
    );
  });
  return new Set([
    ...documentMediaIds,
    ...selectToolMediaIds(state),
    ...listViewerMediaIds(state.viewer),
  ]);
}
