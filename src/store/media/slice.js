import {createSlice} from '@reduxjs/toolkit';
import {indexById} from 'services/collections';
import {viewerClosed} from 'store/viewer/slice';

/**
 * `mediaById` and `removalsById` (objects still to delete from the server) mirror storage.
 * `pinnedIds` protects media that its caller has yet to reference. `activeTask` is null or
 * `{mediaId, stage: 'compressing' | 'uploading', progress}`. `importCounts` is by markup id.
 * `sourceRequest` is null or `{source, target}`: a picker to open for an attachment target or, without
 * one, for an image markup. `dialog` is null or `{name: 'attachments' | 'crop', markupId, index}`.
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
    dialog: null,
  },
  reducers: {
    mediaLoaded(state, {payload: {records, removals}}) {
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
    dialogChanged(state, {payload: dialog}) {
      state.dialog = dialog;
    },
    importCountChanged({importCounts}, {payload: {markupId, difference}}) {
      importCounts[markupId] = (importCounts[markupId] ?? 0) + difference;
    },
  },
  extraReducers: builder =>
    builder.addCase(viewerClosed, state => {
      state.dialog = null;
      state.sourceRequest = null;
    }),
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
  dialogChanged,
} = mediaSlice.actions;
export default mediaSlice.reducer;
