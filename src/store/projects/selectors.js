import {createSelector} from '@reduxjs/toolkit';
import {getNaturalSortKey, sortByKey} from 'localization/collation';
import {selectDocuments} from 'store/documents/selectors';
import {isProjectDocument} from 'store/records/pendingRecords';

const sortByName = items =>
  sortByKey(items, item => getNaturalSortKey(item.name), false);

export const selectProjectsState = state => state.projects;

/** Null until the server has answered. */
export const selectProjects = createSelector(
  state => state.projects.projects,
  projects => projects && sortByName(projects),
);

export const selectProject = (state, projectId) =>
  state.projects.projects?.find(project => project.id === projectId);

/** Null until the server has answered. */
export const selectProjectFiles = createSelector(
  (state, projectId) => state.projects.filesByProjectId[projectId],
  filesById => (filesById ? sortByName(Object.values(filesById)) : null),
);

export const selectProfile = (state, userId) =>
  state.projects.profilesById[userId];

export const selectTransferProgress = (state, documentId) =>
  state.projects.transfers[documentId];

/** The file's revision as the listeners know it, or 0. */
export const selectServerRevision = (state, {projectId, fileId}) =>
  state.projects.filesByProjectId[projectId]?.[fileId]?.revision ?? 0;

export const isInDirectory = (file, directoryNames) =>
  directoryNames.every((name, index) => file.directoryNames[index] === name);

/** Returns `{directories: [{name, fileCount}], files}` directly inside `directoryNames`. */
export function listDirectory(allFiles, directoryNames) {
  const files = allFiles.filter(file => isInDirectory(file, directoryNames));
  const fileCounts = new Map();
  for (const file of files) {
    const name = file.directoryNames[directoryNames.length];
    if (name !== undefined) {
      fileCounts.set(name, (fileCounts.get(name) ?? 0) + 1);
    }
  }
  return {
    directories: sortByName(
      Array.from(fileCounts, ([name, fileCount]) => ({name, fileCount})),
    ),
    files: files.filter(
      file => file.directoryNames.length === directoryNames.length,
    ),
  };
}

/** The PDFs in Documents that are not in a project yet. */
export const selectAddableDocuments = createSelector(
  selectDocuments,
  documents =>
    sortByName(
      documents.filter(
        document => document.kind === 'pdf' && !isProjectDocument(document),
      ),
    ),
);

export const selectUnsentChangeCount = state =>
  selectDocuments(state)
    .filter(isProjectDocument)
    .reduce((total, document) => total + document.pendingCount, 0);
