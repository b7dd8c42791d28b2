import {accountText} from 'localization/account';
import {AppError} from 'services/errors';
import {endAuthSession} from 'services/firebase/accountGateway';
import {
  hasAppleSignIn,
  reauthenticateWithApple,
  revokeAppleAuthorization,
} from 'services/firebase/appleAuthorization';
import {callServer, runCommand} from 'store/cloud/callServer';
import {noticePosted} from 'store/notices/slice';
import {closeAccount} from './lifecycle';
import {selectUser} from './selectors';

// The server deletes the user's media one object at a time.
const DELETION_TIMEOUT_MS = 540_000;

/**
 * App Store rule 5.1.1(v) requires the revocation, whose code is valid for only five minutes
 * after a sign-in. Resolves false if it failed, which must not prevent the deletion.
 */
async function revokeAppleSignIn({firebase, appleSignIn, crashReporter}) {
  if (!hasAppleSignIn(firebase)) {
    return true;
  }
  const credential = await appleSignIn.requestCredential();
  if (!credential) {
    throw new AppError('appleNotConfirmed', 'The Apple prompt was cancelled');
  }
  await reauthenticateWithApple(firebase, credential);
  try {
    await revokeAppleAuthorization(firebase, credential.authorization);
    return true;
  } catch (error) {
    crashReporter.notify(error);
    return false;
  }
}

/** Deletes the account on the server, and only then its records and files on this device. */
export const deleteAccount =
  () =>
  async (dispatch, getState, {firebase, fileSystem, recordStorage}) => {
    const {id} = selectUser(getState());
    const isRevoked = await dispatch(callServer(revokeAppleSignIn));
    await dispatch(
      runCommand('deleteAccount', {}, {timeout: DELETION_TIMEOUT_MS}),
    );
    await dispatch(closeAccount());
    await endAuthSession(firebase);
    await recordStorage.removeAccount(id);
    await fileSystem.remove(`accounts/${id}`);
    await fileSystem.remove('cache/pages');
    await fileSystem.remove('cache/tiles');
    if (!isRevoked) {
      dispatch(
        noticePosted({tone: 'warning', text: accountText.appleNotRevoked}),
      );
    }
  };
