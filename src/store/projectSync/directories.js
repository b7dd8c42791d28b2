import {selectDirectory} from 'store/documents/selectors';
import {saveDirectory} from 'store/documents/thunks';

/** The id follows from the path, so that simultaneous downloads share one directory. */
export const getProjectDirectoryId = (projectId, directoryNames) =>
  ['project', projectId, ...directoryNames.map(encodeURIComponent)].join(':');

/** Creates the directories in Documents that mirror a path of a project, and resolves the innermost one's id. */
export const ensureProjectDirectory =
  (project, directoryNames) => async (dispatch, getState) => {
    const id = getProjectDirectoryId(project.id, directoryNames);
    const parentId =
      directoryNames.length > 0
        ? await dispatch(
            ensureProjectDirectory(project, directoryNames.slice(0, -1)),
          )
        : null;
    if (!selectDirectory(getState(), id)) {
      await dispatch(
        saveDirectory({
          id,
          parentId,
          name: directoryNames.at(-1) ?? project.name,
          createdAt: Date.now(),
          remote: {
            kind: 'project',
            projectId: project.id,
            directoryNames,
            keptFileIds: null,
          },
        }),
      );
    }
    return id;
  };
