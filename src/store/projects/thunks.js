import {fetchProfile} from 'services/projects/projectGateway';
import {
  callServer,
  isConnectionError,
  runCommand,
} from 'store/cloud/callServer';
import {profileReceived} from './slice';

/** The caller supplies `projectId`, so that trying again after a lost response creates no second project. */
export const createProject = (projectId, name) =>
  runCommand('createProject', {projectId, name});

export const addMember = (projectId, email) =>
  runCommand('addMember', {projectId, email});

export const removeMember = (projectId, userId) =>
  runCommand('removeMember', {projectId, userId});

export const releaseLock = (projectId, file) =>
  runCommand('releaseLock', {projectId, fileId: file.id, lockId: file.lock.id});

/** Never rejects: without a profile, the screens show a member without a name. */
export const loadProfile =
  userId =>
  async (dispatch, getState, {crashReporter}) => {
    try {
      const profile = await dispatch(
        callServer(({firebase}) => fetchProfile(firebase, userId)),
      );
      dispatch(profileReceived({userId, profile}));
    } catch (error) {
      if (!isConnectionError(error)) {
        crashReporter.notify(error);
      }
    }
  };
