import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useSelector} from 'react-redux';
import EmptyState from 'common/EmptyState';
import {commonErrorText} from 'localization/errors';
import {projectsText} from 'localization/projects';
import {openSection, ROUTES} from 'navigation/routes';
import {selectIsOnline} from 'store/network/slice';

/** Replaces a screen's content while the device is offline or its sign-in has expired. */
export default function OfflineState({message = projectsText.offlineMessage}) {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={
        isOnline ? commonErrorText.sessionExpired : commonErrorText.offline
      }
      message={message}
      action={{
        label: projectsText.openDocuments,
        variant: 'secondary',
        onPress: () => openSection(navigation, ROUTES.documents),
      }}
    />
  );
}
