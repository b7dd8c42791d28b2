import {createSelector} from '@reduxjs/toolkit';

export const selectDocumentsById = state => state.documents.documentsById;
export const selectDirectoriesById = state => state.documents.directoriesById;

export const selectDocument = (state, documentId) =>
  selectDocumentsById(state)[documentId];

export const selectDirectory = (state, directoryId) =>
  selectDirectoriesById(state)[directoryId];

export const selectDocuments = createSelector(
  selectDocumentsById,
  Object.values,
);

export const selectDirectories = createSelector(
  selectDirectoriesById,
  Object.values,
);
