import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {launchApp, startAccountWatchers} from 'store/account/lifecycle';
import {selectUser} from 'store/account/selectors';
import {connectivityChanged} from 'store/network/slice';
import {requestAllSyncs} from 'store/storageSync/scheduling';
import {useServices} from './useServices';

/** Launches the app, tracks connectivity, and runs background work while an account is open. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const {networkMonitor} = useServices();
  const userId = useSelector(state => selectUser(state)?.id);

  useEffect(() => {
    dispatch(launchApp());
    return networkMonitor.subscribe(isOnline =>
      dispatch(connectivityChanged(isOnline)),
    );
  }, [dispatch, networkMonitor]);

  useEffect(() => {
    if (userId) {
      return dispatch(startAccountWatchers());
    }
  }, [dispatch, userId]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(requestAllSyncs());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
