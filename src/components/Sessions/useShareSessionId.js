import {showErrorToast} from 'common/Toast';
import {useServices} from 'hooks/useServices';
import {sessionsText} from 'localization/sessions';
import {formatSessionId} from 'services/sessions/sessionId';

export function useShareSessionId({id, name}) {
  const {shareSheet} = useServices();
  return () =>
    shareSheet
      .shareText(sessionsText.invitation(name, formatSessionId(id)))
      .catch(showErrorToast);
}
