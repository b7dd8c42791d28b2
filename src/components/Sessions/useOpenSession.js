import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useDownloadAction} from 'components/Projects/useDownloadAction';
import {sessionErrors} from 'localization/sessions';
import {ROUTES} from 'navigation/routes';
import {prepareSessionDocument} from 'store/sessions/thunks';

/** `openSession(sessionId, fileId?)` downloads a session's document and shows it in the Viewer, or in place of the one that is open. */
export function useOpenSession(name, {replacesScreen = false} = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {run, ...state} = useDownloadAction(name, sessionErrors);

  const openSession = (sessionId, fileId) =>
    run(async password => {
      const documentId = await dispatch(
        prepareSessionDocument(sessionId, {fileId, password}),
      );
      if (navigation.isFocused()) {
        (replacesScreen ? navigation.replace : navigation.navigate)(
          ROUTES.viewer,
          {documentId},
        );
      }
    });
  return {openSession, ...state};
}
