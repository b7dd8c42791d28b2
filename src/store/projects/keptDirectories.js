import {describeError} from 'localization/errors';
import {projectErrors, projectsText} from 'localization/projects';
import {isConnectionError} from 'store/cloud/callServer';
import {selectDirectories, selectDirectory} from 'store/documents/selectors';
import {saveDirectory} from 'store/documents/thunks';
import {noticePosted} from 'store/notices/slice';
import {
  ensureProjectDirectory,
  getProjectDirectoryId,
} from 'store/projectSync/directories';
import {downloadFile} from 'store/projectSync/downloadFile';
import {isInDirectory, selectProjectFiles} from './selectors';

// A directory is kept offline while its `remote.keptFileIds` is a list: the files that it has
// fetched once. So a download that the user removes does not come back.

// These would fail for the other files too. The download resumes at the next change or reconnect.
const TEMPORARY_ERROR_CODES = [
  'storageFull',
  'serverError',
  'fileServerFailed',
  'mediaNotConfigured',
  'workerUnavailable',
];

export const selectIsKeptOffline = (state, projectId, directoryNames) =>
  Boolean(
    selectDirectory(state, getProjectDirectoryId(projectId, directoryNames))
      ?.remote.keptFileIds,
  );

const setKeptFileIds = (directoryId, update) => async (dispatch, getState) => {
  const directory = selectDirectory(getState(), directoryId);
  if (directory) {
    await dispatch(
      saveDirectory({
        ...directory,
        remote: {
          ...directory.remote,
          keptFileIds: update(directory.remote.keptFileIds),
        },
      }),
    );
  }
};

function findMissingFile(state, projectId) {
  const files = selectProjectFiles(state, projectId) ?? [];
  for (const {id: directoryId, remote} of selectDirectories(state)) {
    if (remote?.projectId === projectId && remote.keptFileIds) {
      const keptIds = new Set(remote.keptFileIds);
      const file = files.find(
        candidate =>
          !keptIds.has(candidate.id) &&
          isInDirectory(candidate, remote.directoryNames),
      );
      if (file) {
        return {directoryId, file};
      }
    }
  }
  return null;
}

const downloadMissingFiles = projectId => async (dispatch, getState) => {
  for (
    let missing = findMissingFile(getState(), projectId);
    missing;
    missing = findMissingFile(getState(), projectId)
  ) {
    const {directoryId, file} = missing;
    try {
      await dispatch(downloadFile({projectId, fileId: file.id}));
    } catch (error) {
      if (isConnectionError(error)) {
        return;
      }
      dispatch(
        noticePosted({
          tone: 'error',
          text: projectsText.notDownloaded(
            file.name,
            describeError(error, projectErrors),
          ),
        }),
      );
      if (TEMPORARY_ERROR_CODES.includes(error.code)) {
        return;
      }
    }
    await dispatch(
      setKeptFileIds(directoryId, ids => ids && [...ids, file.id]),
    );
  }
};

/** Downloads, one at a time, the files that the project's kept directories lack. */
export const fillKeptDirectories =
  projectId =>
  (dispatch, getState, {projectSyncQueues, crashReporter}) =>
    projectSyncQueues
      .getQueue(projectId)
      .runTask(() => dispatch(downloadMissingFiles(projectId)))
      .catch(error => crashReporter.notify(error));

/** Turning it off keeps the files that are already downloaded. */
export const setKeptOffline =
  (project, directoryNames, isKept) => async dispatch => {
    const directoryId = await dispatch(
      ensureProjectDirectory(project, directoryNames),
    );
    await dispatch(setKeptFileIds(directoryId, () => (isKept ? [] : null)));
    dispatch(fillKeptDirectories(project.id));
  };
