import {AppState} from 'react-native';
import {createAppServices} from 'services/createAppServices';
import {launchApp, startAccountWatchers} from 'store/account/lifecycle';
import {selectUser} from 'store/account/selectors';
import {runWhileSelected} from 'store/cloud/watchConnection';
import {createStore} from 'store/index';
import {connectivityChanged} from 'store/network/slice';
import {requestAllSyncs} from 'store/storageSync/scheduling';

/**
 * Launches the app and its background work, and returns `{services, store}`. This is outside React
 * because Android mounts the app again when it recreates the activity, for example on return from
 * the camera, and a second store would clean up the files that the first is still writing.
 */
export function startApp(platformServices, {onStoreCreated} = {}) {
  const services = createAppServices(platformServices);
  const store = createStore(services);
  const {dispatch} = store;
  onStoreCreated?.(store);

  dispatch(
    runWhileSelected(
      state => selectUser(state)?.id,
      () => dispatch(startAccountWatchers()),
    ),
  );
  dispatch(launchApp());
  services.networkMonitor.subscribe(isOnline =>
    dispatch(connectivityChanged(isOnline)),
  );
  AppState.addEventListener('change', appState => {
    services.pdfWorker.setAppActive(appState !== 'background');
    if (appState === 'active') {
      dispatch(requestAllSyncs());
    }
  });
  return {services, store};
}
