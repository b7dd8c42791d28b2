import {createSelector} from '@reduxjs/toolkit';
import {selectUser} from 'store/account/selectors';
import {selectIsOnline} from 'store/network/slice';
import {selectAttachmentsByMarkup} from 'store/records/selectors';

const EMPTY_LIST = [];

const selectMediaById = state => state.media.mediaById;
export const selectMedia = (state, mediaId) => selectMediaById(state)[mediaId];
export const selectAllMedia = createSelector(selectMediaById, Object.values);
export const selectRemovalsById = state => state.media.removalsById;
export const selectPinnedIds = state => state.media.pinnedIds;
export const selectMediaDialog = state => state.media.dialog;
export const selectSourceRequest = state => state.media.sourceRequest;

export const selectMediaDirectory = state =>
  `accounts/${selectUser(state).id}/media`;

/** Returns `{stage, progress}` while the media is being compressed or uploaded, otherwise null. */
export function selectMediaTask(state, mediaId) {
  const {activeTask} = state.media;
  return activeTask?.mediaId === mediaId ? activeTask : null;
}

export const selectPendingUploadCount = createSelector(
  selectAllMedia,
  records => records.filter(media => media.uploadState !== 'done').length,
);

export const selectFailedUploadIds = createSelector(selectAllMedia, records =>
  records.filter(media => media.uploadState === 'failed').map(({id}) => id),
);

export const selectIsQuotaExceeded = createSelector(selectAllMedia, records =>
  records.some(media => media.errorCode === 'quotaExceeded'),
);

export const selectAttachments = (state, documentId, markupId) =>
  selectAttachmentsByMarkup(state, documentId).get(markupId) ?? EMPTY_LIST;

/** The number of a markup's attachments whose upload waits for a connection. */
export function selectWaitingCount(state, documentId, markupId) {
  const isQueued = ({mediaId}) =>
    selectMedia(state, mediaId)?.uploadState === 'queued';
  return selectIsOnline(state)
    ? 0
    : selectAttachments(state, documentId, markupId).filter(isQueued).length;
}

/** The number of picked files that are still being prepared for a markup. */
export const selectImportCount = (state, markupId) =>
  state.media.importCounts[markupId] ?? 0;
