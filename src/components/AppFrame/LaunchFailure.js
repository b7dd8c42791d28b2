import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from 'common/EmptyState';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {navigationText} from 'localization/navigation';
import {launchApp} from 'store/account/lifecycle';
import {selectLaunchErrorCode} from 'store/account/selectors';

export default function LaunchFailure() {
  const dispatch = useDispatch();
  const code = useSelector(selectLaunchErrorCode);
  const message = describeError({code});

  if (code === 'newerFormat') {
    return (
      <EmptyState
        icon={CircleArrowUp}
        title={navigationText.newerFormatTitle}
        message={message}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={navigationText.launchFailedTitle}
      message={message}
      action={{label: commonText.retry, onPress: () => dispatch(launchApp())}}
    />
  );
}
