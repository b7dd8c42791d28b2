import {runCommand} from 'store/cloud/callServer';
import {selectRemote} from './remote';

/** Runs a command with the document's `projectId`, `fileId` and `checkoutId`. */
export const runCheckoutCommand =
  (documentId, command, args) => (dispatch, getState) => {
    const {projectId, fileId, checkout} = selectRemote(getState(), documentId);
    return dispatch(
      runCommand(command, {
        projectId,
        fileId,
        checkoutId: checkout.id,
        ...args,
      }),
    );
  };
