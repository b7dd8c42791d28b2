import {createSlice} from '@reduxjs/toolkit';
import {indexById} from 'services/collections';

const documentsSlice = createSlice({
  name: 'documents',
  initialState: {documentsById: {}, directoriesById: {}},
  reducers: {
    documentsLoaded: (state, {payload: {documents, directories}}) => ({
      documentsById: indexById(documents),
      directoriesById: indexById(directories),
    }),
    documentSaved(state, {payload: document}) {
      state.documentsById[document.id] = document;
    },
    documentRemoved(state, {payload: documentId}) {
      delete state.documentsById[documentId];
    },
    directorySaved(state, {payload: directory}) {
      state.directoriesById[directory.id] = directory;
    },
    directoryRemoved(state, {payload: directoryId}) {
      delete state.directoriesById[directoryId];
    },
  },
});

export const {
  documentsLoaded,
  documentSaved,
  documentRemoved,
  directorySaved,
  directoryRemoved,
} = documentsSlice.actions;
export default documentsSlice.reducer;
