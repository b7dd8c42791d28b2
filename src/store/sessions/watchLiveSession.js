import {
  subscribeToFeed,
  writeSessionEntry,
} from 'services/sessions/sessionGateway';
import {selectUser} from 'store/account/selectors';
import {isConnectionError} from 'store/cloud/callServer';
import {
  runWhileSelected,
  selectConnectedUserId,
} from 'store/cloud/watchConnection';
import {subscribeToSelector} from 'store/listeners';
import {watchFollowedViewport} from './follow';
import {selectLive} from './selectors';
import {feedReceived} from './slice';

export const SESSION_PANEL = 'session';

const HEARTBEAT_INTERVAL_MS = 60_000;

const selectConnectedSessionId = state =>
  selectConnectedUserId(state) && selectLive(state).sessionId;

// Every listener is billed for every heartbeat, so presence is read only while it is shown.
const selectPanelSessionId = state =>
  state.viewer.panel === SESSION_PANEL && selectConnectedSessionId(state);

const selectPresentSessionId = state =>
  selectLive(state).isInForeground && selectConnectedSessionId(state);

const watchFeed =
  (feedName, selectSessionId) =>
  (dispatch, getState, {firebase}) =>
    dispatch(
      runWhileSelected(selectSessionId, (sessionId, restart) =>
        subscribeToFeed(
          firebase,
          {feedName, sessionId, userId: selectUser(getState()).id},
          entries => dispatch(feedReceived({feedName, entries})),
          restart,
        ),
      ),
    );

const announcePresence =
  sessionId =>
  (dispatch, getState, {firebase, crashReporter}) => {
    const target = {
      sessionId,
      collectionName: 'presence',
      id: selectUser(getState()).id,
    };

    function writePresence(online) {
      const followingId = online ? selectLive(getState()).followingId : null;
      writeSessionEntry(firebase, target, {online, followingId}).catch(
        error => {
          // The rules refuse presence in an ended session, and a missed heartbeat only shows the user as offline.
          if (error.code !== 'permissionDenied' && !isConnectionError(error)) {
            crashReporter.notify(error);
          }
        },
      );
    }

    writePresence(true);
    const timer = setInterval(() => writePresence(true), HEARTBEAT_INTERVAL_MS);
    const unsubscribe = dispatch(
      subscribeToSelector(
        state => selectLive(state).followingId,
        () => writePresence(true),
      ),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
      if (selectConnectedUserId(getState())) {
        writePresence(false);
      }
    };
  };

/** Listens to the session of the document in the Viewer, and announces the user in it. */
export const watchLiveSession = () => dispatch => {
  const stopFunctions = [
    ...['attendees', 'followers', 'messages'].map(feedName =>
      dispatch(watchFeed(feedName, selectConnectedSessionId)),
    ),
    ...['presence', 'activity'].map(feedName =>
      dispatch(watchFeed(feedName, selectPanelSessionId)),
    ),
    dispatch(
      runWhileSelected(selectPresentSessionId, sessionId =>
        dispatch(announcePresence(sessionId)),
      ),
    ),
    dispatch(watchFollowedViewport()),
  ];
  return () => stopFunctions.forEach(stop => stop());
};
