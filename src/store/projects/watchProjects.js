import {
  subscribeToFiles,
  subscribeToProjects,
} from 'services/projects/projectGateway';
import {selectUser} from 'store/account/selectors';
import {
  runWhileSelected,
  selectConnectedUserId,
  selectIsConnected,
} from 'store/cloud/watchConnection';
import {selectDocuments} from 'store/documents/selectors';
import {updateRemote} from 'store/projectSync/remote';
import {isProjectDocument} from 'store/records/pendingRecords';
import {fillKeptDirectories} from './keptDirectories';
import {
  filesReceived,
  projectsDisconnected,
  projectsFailed,
  projectsReceived,
} from './slice';

/** Makes the sync ask the server about each document whose project is no longer listed, or has become listed. */
const recheckMembership = projectIds => (dispatch, getState) =>
  Promise.all(
    selectDocuments(getState())
      .filter(
        document =>
          isProjectDocument(document) &&
          document.remote.isGuest ===
            projectIds.includes(document.remote.projectId),
      )
      .map(document => dispatch(updateRemote(document.id, {revision: null}))),
  );

const listenToProjects =
  restart =>
  (dispatch, getState, {firebase, crashReporter}) => {
    const fileSubscriptions = new Map();

    function listenToFiles(projectId) {
      const applyFiles = files => {
        dispatch(filesReceived({projectId, files}));
        dispatch(fillKeptDirectories(projectId));
      };
      fileSubscriptions.set(
        projectId,
        subscribeToFiles(firebase, projectId, applyFiles, restart),
      );
    }

    function applyProjects(projects) {
      const projectIds = projects.map(project => project.id);
      dispatch(projectsReceived(projects));
      projectIds
        .filter(id => !fileSubscriptions.has(id))
        .forEach(listenToFiles);
      fileSubscriptions.forEach((unsubscribe, projectId) => {
        if (!projectIds.includes(projectId)) {
          unsubscribe();
          fileSubscriptions.delete(projectId);
        }
      });
      dispatch(recheckMembership(projectIds)).catch(error =>
        crashReporter.notify(error),
      );
    }

    const unsubscribeFromProjects = subscribeToProjects(
      firebase,
      selectUser(getState()).id,
      applyProjects,
      () => {
        dispatch(projectsFailed());
        restart();
      },
    );

    return () => {
      unsubscribeFromProjects();
      fileSubscriptions.forEach(unsubscribe => unsubscribe());
      if (!selectIsConnected(getState())) {
        dispatch(projectsDisconnected());
      }
    };
  };

export const watchProjects = () => dispatch =>
  dispatch(
    runWhileSelected(selectConnectedUserId, (userId, restart) =>
      dispatch(listenToProjects(restart)),
    ),
  );
