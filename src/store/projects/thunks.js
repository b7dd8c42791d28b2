import {fetchProfile} from 'services/projects/projectGateway';
import {callServer, runCommand} from 'store/cloud/callServer';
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

export const loadProfile = userId => async dispatch => {
  const profile = await dispatch(
    callServer(({firebase}) => fetchProfile(firebase, userId)),
  );
  dispatch(profileReceived({userId, profile}));
};
