import {endAuthSession} from 'services/firebase/accountGateway';
import {runCommand} from 'store/cloud/callServer';
import {closeAccount} from './lifecycle';
import {selectUser} from './selectors';

// The server deletes the user's media one object at a time.
const DELETION_TIMEOUT_MS = 540_000;

/** Deletes the account on the server, and only then its records and files on this device. */
export const deleteAccount =
  () =>
  async (dispatch, getState, {firebase, fileSystem, recordStorage}) => {
    const {id} = selectUser(getState());
    await dispatch(
      runCommand('deleteAccount', {}, {timeout: DELETION_TIMEOUT_MS}),
    );
    await dispatch(closeAccount());
    await endAuthSession(firebase);
    await recordStorage.removeAccount(id);
    await fileSystem.remove(`accounts/${id}`);
    await fileSystem.remove('cache/pages');
    await fileSystem.remove('cache/tiles');
  };
