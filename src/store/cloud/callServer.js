import {AppError} from 'services/errors';
import {callCommand} from 'services/firebase/callFunction';
import {selectUser} from 'store/account/selectors';
import {selectIsOnline, serverTimeReceived} from 'store/network/slice';

const CONNECTION_ERROR_CODES = [
  'offline',
  'unreachable',
  'sessionExpired',
  'cancelled',
];

/** Whether the same request can succeed later, once the account is connected. */
export const isConnectionError = error =>
  CONNECTION_ERROR_CODES.includes(error.code);

export function assertIsOnline(state) {
  if (!selectIsOnline(state)) {
    throw new AppError('offline', 'The device is offline');
  }
}

/**
 * Runs `request(services)` as the open account. A refusal counts only while that account is
 * still signed in to Firebase: without this check, an expired login would look like lost access.
 */
export const callServer = request => async (dispatch, getState, services) => {
  const {auth} = services.firebase;
  const userId = selectUser(getState())?.id;

  function assertIsSignedIn() {
    if (!userId || selectUser(getState())?.id !== userId) {
      throw new AppError('cancelled', `Account ${userId} is closed`);
    }
    if (auth.currentUser?.uid !== userId) {
      throw new AppError(
        'sessionExpired',
        `User ${userId} is not signed in to Firebase`,
      );
    }
  }

  assertIsOnline(getState());
  await auth.authStateReady();
  assertIsSignedIn();
  return request(services).finally(assertIsSignedIn);
};

/** Runs a command of the `handleCommand` function and resolves its result. */
export const runCommand = (command, args, options) => async dispatch => {
  const result = await dispatch(
    callServer(({firebase}) => callCommand(firebase, command, args, options)),
  );
  dispatch(serverTimeReceived(result.serverTime - Date.now()));
  return result;
};
