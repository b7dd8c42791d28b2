import {createSlice} from '@reduxjs/toolkit';

/**
 * A job is `{id, file, directoryId, isIncoming, status, progress, error}`. `status` is 'waiting',
 * 'importing', 'needsPassword' or 'failed'. A job leaves the list when it succeeds or is dismissed.
 */
const importsSlice = createSlice({
  name: 'imports',
  initialState: {jobs: [], lastIncomingId: null, documentIdToOpen: null},
  reducers: {
    importsQueued(state, {payload: jobs}) {
      state.jobs.push(...jobs);
      state.lastIncomingId =
        jobs.find(job => job.isIncoming)?.id ?? state.lastIncomingId;
    },
    importChanged(state, {payload: {id, ...fields}}) {
      state.jobs = state.jobs.map(job =>
        job.id === id ? {...job, ...fields} : job,
      );
    },
    importsRemoved(state, {payload: jobIds}) {
      state.jobs = state.jobs.filter(job => !jobIds.includes(job.id));
    },
    documentToOpenChanged(state, {payload: documentId}) {
      state.documentIdToOpen = documentId;
    },
  },
});

export const {
  importsQueued,
  importChanged,
  importsRemoved,
  documentToOpenChanged,
} = importsSlice.actions;
export const selectImportJobs = state => state.imports.jobs;
export const selectImportJob = (state, jobId) =>
  selectImportJobs(state).find(job => job.id === jobId);
export const selectLastIncomingId = state => state.imports.lastIncomingId;
export const selectDocumentIdToOpen = state => state.imports.documentIdToOpen;
export default importsSlice.reducer;
