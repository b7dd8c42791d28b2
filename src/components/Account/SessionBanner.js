import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import {showErrorToast} from 'common/Toast';
import {accountText} from 'localization/account';
import {selectIsSessionExpired} from 'store/account/selectors';
import {signOut} from 'store/account/thunks';
import {selectIsOnline} from 'store/network/slice';

/** Shows only while Firebase no longer accepts the open account's session. */
export default function SessionBanner() {
  const dispatch = useDispatch();
  const isExpired = useSelector(selectIsSessionExpired);
  const isOnline = useSelector(selectIsOnline);
  if (!isExpired) {
    return null;
  }
  // Signing in again starts with signing out, which offline would lock the user out of their work.
  const action = isOnline
    ? {
        label: accountText.signInAgain,
        onPress: () => dispatch(signOut()).catch(showErrorToast),
      }
    : undefined;
  return (
    <Banner tone="warning" text={accountText.sessionExpired} action={action} />
  );
}
