import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Logo from 'common/Logo';
import {ToastHost} from 'common/Toast';
import {commonText} from 'localization/common';
import RootNavigator from 'navigation/RootNavigator';
import {selectAccountStatus, selectUser} from 'store/account/selectors';
import {colors} from 'theme';
import ErrorBoundary from './ErrorBoundary';
import IncomingFileRedirect from './IncomingFileRedirect';
import LaunchFailure from './LaunchFailure';
import StatusBarBackground from './StatusBarBackground';
import {useIncomingFiles} from './useIncomingFiles';
import {useNoticeToasts} from './useNoticeToasts';

/** Everything visible: the launch states, the navigator and the toast host. */
export default function AppFrame() {
  const status = useSelector(selectAccountStatus);
  const userId = useSelector(state => selectUser(state)?.id);
  useNoticeToasts();
  useIncomingFiles(status);

  return (
    <View style={styles.frame}>
      <ErrorBoundary>
        {status === 'starting' && (
          <View
            role="progressbar"
            aria-label={commonText.loading}
            style={styles.splash}>
            <Logo size={96} />
          </View>
        )}
        {status === 'failed' && <LaunchFailure />}
        {(status === 'signedIn' || status === 'signedOut') && (
          <RootNavigator userId={userId}>
            <IncomingFileRedirect />
          </RootNavigator>
        )}
      </ErrorBoundary>
      <StatusBarBackground />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.rail,
  },
});
