import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useOpenSession} from 'components/Sessions/useOpenSession';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {sessionsText} from 'localization/sessions';
import {selectDocumentSession, selectLive} from 'store/sessions/selectors';
import {
  foregroundChanged,
  sessionEntered,
  sessionLeft,
} from 'store/sessions/slice';

/** Keeps the user in the open document's session, also across a change of document, and opens the document of whoever they follow. */
export default function LiveSession({documentId}) {
  const dispatch = useDispatch();
  const sessionId = useSelector(
    state => selectDocumentSession(state, documentId)?.id,
  );
  const followedFileId = useSelector(
    state => selectLive(state).followedViewport?.fileId,
  );
  const {openSession, isBusy, passwordDialog} = useOpenSession(
    sessionsText.panel,
  );

  useEffect(() => {
    if (!sessionId) {
      return undefined;
    }
    dispatch(sessionEntered(sessionId));
    const subscription = AppState.addEventListener('change', state =>
      dispatch(foregroundChanged(state !== 'background')),
    );
    return () => {
      subscription.remove();
      dispatch(sessionLeft());
    };
  }, [dispatch, sessionId]);

  const openFile = useLatestCallback(
    fileId => !isBusy && openSession(sessionId, fileId),
  );
  useEffect(() => {
    if (followedFileId && followedFileId !== documentId) {
      openFile(followedFileId);
    }
  }, [followedFileId, documentId, openFile]);

  return passwordDialog;
}
