import {checkFormatVersion} from 'services/formatVersion';
import {withCorruptionNotice} from 'store/notices/withCorruptionNotice';
import {saveUnsavedRecords} from 'store/records/saveRecords';
import {ACCOUNT_LOADERS, ACCOUNT_WATCHERS} from './accountTasks';
import {accountClosed, accountOpened, launchFailed} from './slice';

const CACHED_USER_KEY = 'cachedUser';

export const cacheUser =
  user =>
  (dispatch, getState, {keyValueStorage}) =>
    keyValueStorage.setItem(CACHED_USER_KEY, JSON.stringify(user));

/** Returns null for a corrupt value, which the next sign-in replaces. */
function parseUser(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

const loadAccount =
  user =>
  async (dispatch, getState, {recordStorage, crashReporter}) => {
    recordStorage.setUserId(user.id);
    crashReporter.setUser(user.id);
    await dispatch(
      withCorruptionNotice(() =>
        Promise.all(ACCOUNT_LOADERS.map(load => dispatch(load()))),
      ),
    );
    dispatch(accountOpened(user));
  };

/** Opens the cached account without waiting for the network. */
export const launchApp =
  () =>
  async (dispatch, getState, {keyValueStorage, crashReporter}) => {
    try {
      await checkFormatVersion(keyValueStorage);
      const user = parseUser(await keyValueStorage.getItem(CACHED_USER_KEY));
      await dispatch(user?.id ? loadAccount(user) : accountClosed());
    } catch (error) {
      crashReporter.notify(error);
      dispatch(launchFailed(error.code ?? 'unknown'));
    }
  };

export const openAccount = user => async dispatch => {
  await dispatch(cacheUser(user));
  await dispatch(loadAccount(user));
};

/** Rejects, and leaves the account open, while an edit cannot be stored. */
export const closeAccount =
  () =>
  async (
    dispatch,
    getState,
    {keyValueStorage, recordStorage, crashReporter},
  ) => {
    await dispatch(saveUnsavedRecords());
    await keyValueStorage.removeItem(CACHED_USER_KEY);
    dispatch(accountClosed());
    recordStorage.setUserId(null);
    crashReporter.setUser(null);
  };

/** Starts the open account's background work and returns a function that stops it. */
export const startAccountWatchers = () => dispatch => {
  const stopFunctions = ACCOUNT_WATCHERS.map(watch => dispatch(watch()));
  return () => stopFunctions.forEach(stop => stop());
};
