import {createSelector} from '@reduxjs/toolkit';
import {createMapById, groupBy} from 'services/collections';
import {getFieldKey} from './collections';
import {isPending} from './pendingRecords';
import {RecordMap} from './RecordMap';

const EMPTY_LIST = [];
const EMPTY_MAP = new RecordMap();

export const selectContent = (state, documentId) => state.records[documentId];

const createRecordsSelector = kind => (state, documentId) =>
  selectContent(state, documentId)?.[kind] ?? EMPTY_MAP;

export const selectStructure = (state, documentId) =>
  selectContent(state, documentId)?.structure;

export const selectPages = (state, documentId) =>
  selectStructure(state, documentId)?.pages ?? EMPTY_LIST;

export const selectPagesById = createSelector(selectPages, createMapById);

export const selectForeignAnnotations = (state, documentId) =>
  selectStructure(state, documentId)?.annotations ?? EMPTY_LIST;

const selectForeignAnnotationsById = createSelector(
  selectForeignAnnotations,
  createMapById,
);

const selectMarkupRecords = createRecordsSelector('markups');

/** Keelmark's markups, without deleted ones and those whose page was deleted. */
export const selectMarkups = createSelector(
  [selectMarkupRecords, selectPagesById],
  (markupsById, pagesById) =>
    Array.from(markupsById.values()).filter(
      markup => !markup.deleted && pagesById.has(markup.pageId),
    ),
);

/** One page's markups, back to front. */
export function selectPageMarkups(state, documentId, pageId) {
  if (!selectPagesById(state, documentId).has(pageId)) {
    return EMPTY_LIST;
  }
  return (
    selectContent(state, documentId).markupsByPage.get(pageId) ?? EMPTY_LIST
  );
}

/** The length of `selectMarkups`, without a pass over the markups. */
export function selectMarkupCount(state, documentId) {
  const {markupsByPage} = selectContent(state, documentId);
  return selectPages(state, documentId).reduce(
    (count, page) => count + (markupsByPage.get(page.id)?.length ?? 0),
    0,
  );
}

/** Returns a Keelmark markup or another program's annotation. */
export function selectMarkup(state, documentId, markupId) {
  const markup = selectMarkupRecords(state, documentId).get(markupId);
  if (markup) {
    return markup.deleted ? undefined : markup;
  }
  return selectForeignAnnotationsById(state, documentId).get(markupId);
}

function isLaterChange(change, other) {
  // The server will stamp an unsent change later than any that it already has.
  if (isPending(change) !== isPending(other)) {
    return isPending(change);
  }
  return change.modifiedAt === other.modifiedAt
    ? change.id > other.id
    : change.modifiedAt > other.modifiedAt;
}

/** The effective change of each field, by `getFieldKey(targetId, field)`. */
export const selectLatestChanges = createSelector(
  createRecordsSelector('changes'),
  changesById => {
    const latestChanges = new Map();
    for (const change of changesById.values()) {
      const key = getFieldKey(change.targetId, change.field);
      const latestChange = latestChanges.get(key);
      if (
        !change.deleted &&
        (!latestChange || isLaterChange(change, latestChange))
      ) {
        latestChanges.set(key, change);
      }
    }
    return latestChanges;
  },
);

export const selectFieldChange = (state, documentId, targetId, field) =>
  selectLatestChanges(state, documentId).get(getFieldKey(targetId, field));

/** Returns null for a field that was never set, or whose first change was undone. */
export const selectFieldValue = (state, documentId, targetId, field) =>
  selectFieldChange(state, documentId, targetId, field)?.value ?? null;

function groupByMarkup(recordsById, compareRecords) {
  const records = Array.from(recordsById.values())
    .filter(record => !record.deleted)
    .sort(compareRecords);
  return groupBy(records, 'markupId');
}

export const selectRepliesByMarkup = createSelector(
  createRecordsSelector('replies'),
  replies => groupByMarkup(replies, (a, b) => a.createdAt - b.createdAt),
);

export const selectAttachmentsByMarkup = createSelector(
  createRecordsSelector('attachments'),
  attachments => groupByMarkup(attachments, (a, b) => a.order - b.order),
);

export const selectNextPunchNumber = (state, documentId) =>
  (selectContent(state, documentId)?.lastPunchNumber ?? 0) + 1;

export const selectCanUndo = (state, documentId) =>
  selectContent(state, documentId)?.history.undoSteps.length > 0;

export const selectCanRedo = (state, documentId) =>
  selectContent(state, documentId)?.history.redoSteps.length > 0;

/** Returns 'failed', 'saving' or 'saved', over all loaded documents. */
export function selectSaveState(state) {
  const contents = Object.values(state.records);
  if (contents.some(content => content.hasSaveFailed)) {
    return 'failed';
  }
  return contents.some(content => content.unsavedEdits.length > 0)
    ? 'saving'
    : 'saved';
}
