import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import DocumentChoices from 'components/Sessions/DocumentChoices';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {addDocumentToSession} from 'store/sessions/thunks';

export default function AddDocumentsDialog({session, onClose}) {
  const dispatch = useDispatch();
  const [selectedIds, setSelectedIds] = useState([]);
  const {run, isBusy, error} = useAsyncAction(async () => {
    for (const documentId of selectedIds) {
      await dispatch(addDocumentToSession(session, documentId));
      setSelectedIds(ids => ids.filter(id => id !== documentId));
    }
    onClose();
  });

  return (
    <Dialog
      title={sessionsText.addDocument}
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {
          label: sessionsText.add,
          isBusy,
          isDisabled: selectedIds.length === 0,
          onPress: run,
        },
      ]}>
      <ErrorBanner error={error} messages={sessionErrors} />
      <DocumentChoices
        projectId={session.projectId}
        selectedIds={selectedIds}
        localDescription={sessionsText.sharesCopy}
        onChange={setSelectedIds}
      />
    </Dialog>
  );
}
