import {useState} from 'react';
import {useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {connectionsText} from 'localization/connections';
import {selectDocument} from 'store/documents/selectors';
import {getSyncState, hasSyncProblem} from 'store/storageSync/status';
import {tones} from 'theme';
import {getSyncBadge} from './appearance';
import SyncProblemDialog from './SyncProblemDialog';

/** Tells the user who is marking up a document that its changes are not reaching colleagues. */
export default function ViewerSyncButton({documentId}) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const document = useSelector(state => {
    const current = selectDocument(state, documentId);
    return hasSyncProblem(current) ? current : null;
  });

  if (!document) {
    return null;
  }

  const syncState = getSyncState(document);
  return (
    <>
      <IconButton
        icon={getSyncBadge(syncState).icon}
        color={tones.error.text}
        label={
          syncState === 'conflict'
            ? connectionsText.resolveConflict
            : connectionsText.showSyncError
        }
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SyncProblemDialog
          entry={document}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
