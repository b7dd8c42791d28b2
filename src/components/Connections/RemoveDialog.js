import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog';
import {connectionErrors, connectionsText} from 'localization/connections';
import {removeConnection} from 'store/connections/thunks';
import {hasLocalChanges, selectLinkedDocuments} from 'store/storageSync/status';

export default function RemoveDialog({connection, onClose}) {
  const dispatch = useDispatch();
  const documents = useSelector(state =>
    selectLinkedDocuments(state, connection.id),
  );

  return (
    <ConfirmDialog
      title={connectionsText.removeTitle(connection.provider)}
      subtitle={connection.label}
      message={connectionsText.removeMessage(
        documents.filter(hasLocalChanges).length,
      )}
      confirmLabel={connectionsText.removeConfirm}
      isDestructive
      errorMessages={connectionErrors}
      onConfirm={() => dispatch(removeConnection(connection.id))}
      onClose={onClose}
    />
  );
}
