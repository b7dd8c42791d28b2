import {connectionErrors, connectionsText} from 'localization/connections';
import {describeError} from 'localization/errors';
import {PASSWORD_ERROR_CODES} from 'store/pdf/source';
import DecisionDialog from './DecisionDialog';
import SyncPasswordDialog from './SyncPasswordDialog';

/** Offers what can be done about `entry`, a document with a conflict or a sync error. */
export default function SyncProblemDialog({entry: document, onClose}) {
  const {connectionId, provider, name, conflictRevision, errorCode} =
    document.remote;

  if (conflictRevision) {
    return (
      <DecisionDialog
        document={document}
        title={connectionsText.conflictTitle}
        message={connectionsText.conflictMessage(provider)}
        decisions={['keepBoth', 'keepMine', 'keepTheirs']}
        onClose={onClose}
      />
    );
  }
  if (errorCode === 'remoteDeleted') {
    return (
      <DecisionDialog
        document={document}
        title={connectionsText.deletedTitle}
        message={connectionsText.deletedMessage(provider)}
        decisions={['uploadAgain', 'keepLocal']}
        onClose={onClose}
      />
    );
  }
  if (PASSWORD_ERROR_CODES.includes(errorCode)) {
    return (
      <SyncPasswordDialog
        connectionId={connectionId}
        fileName={name}
        onClose={onClose}
      />
    );
  }
  return (
    <DecisionDialog
      document={document}
      title={connectionsText.errorTitle}
      message={describeError({code: errorCode}, connectionErrors)}
      decisions={['retry', 'keepLocal']}
      onClose={onClose}
    />
  );
}
