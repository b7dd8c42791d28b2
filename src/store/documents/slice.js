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
    documentsRemoved(state, {payload: documentIds}) {
      documentIds.forEach(id => delete state.documentsById[id]);
    },
    directoriesSaved(state, {payload: directories}) {
      Object.assign(state.directoriesById, indexById(directories));
    },
    directoriesRemoved(state, {payload: directoryIds}) {
      directoryIds.forEach(id => delete state.directoriesById[id]);
    },
  },
});

export const {
  documentsLoaded,
  documentSaved,
  documentsRemoved,
  directoriesSaved,
  directoriesRemoved,
} = documentsSlice.actions;
export default documentsSlice.reducer;
