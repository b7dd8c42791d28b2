import {AppError, throwIfAborted} from 'services/errors';
import {callFunction} from 'services/firebase/callFunction';
import {callServer} from 'store/cloud/callServer';

const TRANSFER_COMMANDS = ['downloadRemoteFile', 'uploadRemoteFile'];
const TRANSFER_TIMEOUT_MS = 540_000;
const COMMAND_TIMEOUT_MS = 120_000;

/** A callable cannot be cancelled, so after `signal` aborts the server may still finish its work. */
function abandonOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () =>
      reject(new AppError('cancelled', 'The storage command was abandoned'));
    signal?.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Runs a command of the `syncStorage` function and resolves its result. */
export const runStorageCommand = (command, args, signal) => async dispatch => {
  throwIfAborted(signal);
  const timeout = TRANSFER_COMMANDS.includes(command)
    ? TRANSFER_TIMEOUT_MS
    : COMMAND_TIMEOUT_MS;
  const request = ({firebase}) =>
    callFunction(firebase, 'syncStorage', {command, args}, {timeout});
  return abandonOnAbort(dispatch(callServer(request)), signal);
};

/** Resolves `[{id, name, isDirectory, revision, sizeBytes}]`. `directoryId` is null for the root. */
export const listRemoteEntries =
  (connectionId, directoryId, signal) => async dispatch => {
    const {entries} = await dispatch(
      runStorageCommand(
        'listRemoteEntries',
        {connectionId, directoryId},
        signal,
      ),
    );
    return entries;
  };
