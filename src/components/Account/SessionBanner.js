import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import {showErrorToast} from 'common/Toast';
import {accountText} from 'localization/account';
import {selectIsSessionExpired} from 'store/account/selectors';
import {signOut} from 'store/account/thunks';

/** Shows only while Firebase no longer accepts the open account's session. */
export default function SessionBanner() {
  const dispatch = useDispatch();
  const isExpired = useSelector(selectIsSessionExpired);
  if (!isExpired) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      text={accountText.sessionExpired}
      action={{
        label: accountText.signInAgain,
        onPress: () => dispatch(signOut()).catch(showErrorToast),
      }}
    />
  );
}
