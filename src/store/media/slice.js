import {createSlice} from '@reduxjs/toolkit';

/**
 * `mediaById` and `removalsById` (objects still to delete from the server) mirror storage.
 * `pinnedIds` protects media that its caller has yet to reference. `activeTask` is null or
 * `{mediaId, stage: 'compressing' | 'uploading', progress}`. `importCounts` is by markup id.
 * `sourceRequest` is null or `{source, target}`: a picker to open for an attachment target or, without
 * one, for an image markup.
 */
const mediaSlice = createSlice({
  name: 'media',
  initialState: {
    mediaById: {},
    removalsById: {},
    pinnedIds: {},
    activeTask: null,
    importCounts: {},
    sourceRequest: null,
  },
  reducers: {
    mediaLoaded(state, {payload: {records, removals}}) {
      const indexById = items =>
        Object.fromEntries(items.map(item => [item.id, item]));
      state.mediaById = indexById(records);
      state.removalsById = indexById(removals);
    },
    mediaSaved(state, {payload: media}) {
      state.mediaById[media.id] = media;
    },
    mediaFreed(state, {payload: mediaIds}) {
      mediaIds.forEach(id => delete state.mediaById[id]);
    },
    mediaPinned(state, {payload: mediaId}) {
      state.pinnedIds[mediaId] = true;
    },
    mediaUnpinned(state, {payload: mediaIds}) {
      mediaIds.forEach(id => delete state.pinnedIds[id]);
    },
    removalsQueued(state, {payload: removals}) {
      removals.forEach(removal => (state.removalsById[removal.id] = removal));
    },
    removalFinished(state, {payload: mediaId}) {
      delete state.removalsById[mediaId];
    },
    activeTaskChanged(state, {payload: task}) {
      state.activeTask = task;
    },
    sourceRequested(state, {payload: request}) {
      state.sourceRequest = request;
    },
    importCountChanged({importCounts}, {payload: {markupId, difference}}) {
      importCounts[markupId] = (importCounts[markupId] ?? 0) + difference;
    },
  },
});

export const {
  mediaLoaded,
  mediaSaved,
  mediaFreed,
  mediaPinned,
  mediaUnpinned,
  removalsQueued,
  removalFinished,
  activeTaskChanged,
  importCountChanged,
  sourceRequested,
} = mediaSlice.actions;
export default mediaSlice.reducer;
