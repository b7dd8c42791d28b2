import {createSelector} from '@reduxjs/toolkit';
import {
  selectFieldChange,
  selectMarkup,
  selectRepliesByMarkup,
} from 'store/records/selectors';

/**
 * Returns `{value, authorName, changedAt}`; the last two are null when unknown. Without an effective `change`, another
 * program's annotation has the status that its file gives.
 */
export function resolveStatus(markup, change) {
  if (change?.value) {
    return {
      value: change.value,
      authorName: change.authorName,
      changedAt: change.createdAt,
    };
  }
  return {
    value: markup?.status ?? 'none',
    authorName: markup?.statusAuthorName ?? null,
    changedAt: markup?.statusAt ?? null,
  };
}

export const selectStatus = createSelector(
  [
    selectMarkup,
    (state, documentId, markupId) =>
      selectFieldChange(state, documentId, markupId, 'status'),
  ],
  resolveStatus,
);

/** Returns the replies that came in the file, then `replyRecords`. */
export function listReplies(markup, replyRecords = []) {
  return [...(markup?.replies ?? []), ...replyRecords];
}

export const selectReplies = createSelector(
  [
    selectMarkup,
    (state, documentId, markupId) =>
      selectRepliesByMarkup(state, documentId).get(markupId),
  ],
  listReplies,
);

export const selectReplyDraft = (state, markupId) =>
  state.review.replyDraftsByMarkupId[markupId] ?? '';
