import {createSlice} from '@reduxjs/toolkit';
import {indexById} from 'services/collections';

/** Mirrors the server while connected. `projects` is null until the first answer. `transfers` holds progress, 0..1, by document id. */
const projectsSlice = createSlice({
  name: 'projects',
  initialState: {
    projects: null,
    hasFailed: false,
    filesByProjectId: {},
    profilesById: {},
    transfers: {},
  },
  reducers: {
    projectsReceived(state, {payload: projects}) {
      state.projects = projects;
      state.hasFailed = false;
      for (const projectId of Object.keys(state.filesByProjectId)) {
        if (!projects.some(project => project.id === projectId)) {
          delete state.filesByProjectId[projectId];
        }
      }
    },
    projectsFailed(state) {
      state.hasFailed = true;
    },
    projectsDisconnected(state) {
      state.projects = null;
      state.filesByProjectId = {};
    },
    filesReceived(state, {payload: {projectId, files}}) {
      state.filesByProjectId[projectId] = indexById(files);
    },
    profileReceived(state, {payload: {userId, profile}}) {
      state.profilesById[userId] = profile;
    },
    transferProgressed(state, {payload: {documentId, progress}}) {
      state.transfers[documentId] = progress;
    },
    transferEnded(state, {payload: documentId}) {
      delete state.transfers[documentId];
    },
  },
});

export const {
  projectsReceived,
  projectsFailed,
  projectsDisconnected,
  filesReceived,
  profileReceived,
  transferProgressed,
  transferEnded,
} = projectsSlice.actions;
export default projectsSlice.reducer;
