import {selectDirectory, selectDocument} from 'store/documents/selectors';
import {subscribeToSelector} from 'store/listeners';
import {selectIsOnline} from 'store/network/slice';
import {autosaveRecords} from 'store/records/saveRecords';
import {requestAllSyncs, requestSync} from './scheduling';
import {getSyncState, selectNewLocalDocuments} from './status';

const syncClosedDocument = documentId => async (dispatch, getState) => {
  await dispatch(autosaveRecords());
  const document = selectDocument(getState(), documentId);
  if (['pending', 'error'].includes(getSyncState(document))) {
    await dispatch(requestSync(document.remote.connectionId));
  }
};

const syncNewDocuments = () => (dispatch, getState) => {
  for (const {directoryId} of selectNewLocalDocuments(getState())) {
    const {remote} = selectDirectory(getState(), directoryId);
    dispatch(requestSync(remote.connectionId));
  }
};

/** Syncs at launch, on reconnecting, on closing an edited document, and after an import into a synced directory. */
export const watchStorageSync =
  () =>
  (dispatch, getState, {storageSyncRunner, storagePasswords}) => {
    let openDocumentId = null;

    function handleViewerChange(documentId) {
      if (openDocumentId) {
        dispatch(syncClosedDocument(openDocumentId));
      }
      openDocumentId = documentId;
    }

    const unsubscribeFunctions = [
      subscribeToSelector(selectIsOnline, isOnline =>
        isOnline
          ? dispatch(requestAllSyncs())
          : storageSyncRunner.abortAllRuns(),
      ),
      subscribeToSelector(state => state.viewer.documentId, handleViewerChange),
      subscribeToSelector(
        state => selectNewLocalDocuments(state).length,
        () => dispatch(syncNewDocuments()),
      ),
    ].map(subscription => dispatch(subscription));
    dispatch(requestAllSyncs());

    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      storageSyncRunner.abortAllRuns();
      storagePasswords.clear();
    };
  };
