import {
  subscribeToAttendance,
  subscribeToSession,
} from 'services/sessions/sessionGateway';
import {
  runWhileSelected,
  selectConnectedUserId,
} from 'store/cloud/watchConnection';
import {selectDocuments} from 'store/documents/selectors';
import {subscribeToSelector} from 'store/listeners';
import {selectServerTimeOffset} from 'store/network/slice';
import {updateRemote} from 'store/projectSync/remote';
import {bindDocuments} from './bindDocuments';
import {selectSessions} from './selectors';
import {
  attendanceFailed,
  attendanceReceived,
  clockTicked,
  sessionReceived,
} from './slice';

const CLOCK_INTERVAL_MS = 15_000;

/** Makes the sync find out whether a guest who was removed from an ended session still has access. */
const recheckAttendance = permissionsById => (dispatch, getState) =>
  Promise.all(
    selectDocuments(getState())
      .filter(
        ({remote}) => remote?.isGuest && !permissionsById[remote.session.id],
      )
      .map(document => dispatch(updateRemote(document.id, {revision: null}))),
  );

const listenToSessions =
  (userId, restart) =>
  (dispatch, getState, {firebase, crashReporter}) => {
    const subscriptions = new Map();

    function applyAttendance(permissionsById) {
      dispatch(attendanceReceived(permissionsById));
      dispatch(recheckAttendance(permissionsById)).catch(error =>
        crashReporter.notify(error),
      );
      for (const sessionId of Object.keys(permissionsById)) {
        const hasEnded =
          getState().sessions.sessionsById[sessionId]?.state === 'ended';
        if (!hasEnded && !subscriptions.has(sessionId)) {
          subscriptions.set(
            sessionId,
            subscribeToSession(
              firebase,
              sessionId,
              session => dispatch(sessionReceived(session)),
              restart,
            ),
          );
        }
      }
    }

    const unsubscribeFromAttendance = subscribeToAttendance(
      firebase,
      userId,
      applyAttendance,
      () => {
        dispatch(attendanceFailed());
        restart();
      },
    );
    return () => {
      unsubscribeFromAttendance();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };

export const watchSessions =
  () =>
  (dispatch, getState, {crashReporter}) => {
    const tickClock = () =>
      dispatch(clockTicked(Date.now() + selectServerTimeOffset(getState())));
    const bindAll = () =>
      dispatch(bindDocuments()).catch(error => crashReporter.notify(error));
    const timer = setInterval(tickClock, CLOCK_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(timer),
      dispatch(subscribeToSelector(state => state.sessions.now, bindAll)),
      dispatch(subscribeToSelector(selectSessions, bindAll)),
      dispatch(
        subscribeToSelector(state => selectDocuments(state).length, bindAll),
      ),
      dispatch(
        runWhileSelected(selectConnectedUserId, (userId, restart) =>
          dispatch(listenToSessions(userId, restart)),
        ),
      ),
    ];
    tickClock();
    return () => stopFunctions.forEach(stop => stop());
  };
