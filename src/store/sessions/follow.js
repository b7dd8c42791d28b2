import {AppError} from 'services/errors';
import {createThrottledWriter} from 'services/sessions/createThrottledWriter';
import {
  subscribeToViewport,
  writeSessionEntry,
} from 'services/sessions/sessionGateway';
import {selectUser} from 'store/account/selectors';
import {
  runWhileSelected,
  selectConnectedUserId,
} from 'store/cloud/watchConnection';
import {subscribeToSelector} from 'store/listeners';
import {selectPagesById} from 'store/records/selectors';
import {focusRequested} from 'store/viewer/slice';
import {selectAttendee, selectLive, selectSession} from './selectors';
import {followingChanged, viewportReceived} from './slice';

const PUBLISH_INTERVAL_MS = 200;

export const stopFollowing = () => followingChanged(null);

/** Follows an attendee, or the one whom they follow, since a follower publishes no viewport. */
export const followAttendee = userId => (dispatch, getState) => {
  const leaderId = selectAttendee(getState(), userId).followingId ?? userId;
  if (leaderId === selectUser(getState()).id) {
    throw new AppError(
      'alreadyFollowingYou',
      `User ${userId} follows the caller`,
    );
  }
  dispatch(followingChanged(leaderId));
};

/** Returns `{push(viewport), stop()}`, which publishes the user's viewport at most 5 times a second. */
export const createViewportPublisher =
  sessionId =>
  (dispatch, getState, {firebase}) => {
    const target = {
      sessionId,
      collectionName: 'viewports',
      id: selectUser(getState()).id,
    };
    return createThrottledWriter(
      viewport => writeSessionEntry(firebase, target, viewport),
      PUBLISH_INTERVAL_MS,
    );
  };

export const showFollowedViewport = () => (dispatch, getState) => {
  const state = getState();
  const {fileId, pageId, ...viewport} =
    selectLive(state).followedViewport ?? {};
  if (
    fileId === state.viewer.documentId &&
    selectPagesById(state, fileId).has(pageId)
  ) {
    dispatch(focusRequested({pageId, viewport, isFollowed: true}));
  }
};

const mirrorViewport =
  (userId, restart) =>
  (dispatch, getState, {firebase}) => {
    const {sessionId} = selectLive(getState());
    let {documentId} = getState().viewer;

    function handleNavigation() {
      const {viewer} = getState();
      const followed = selectLive(getState()).followedViewport;
      const isNewDocument = viewer.documentId !== documentId;
      documentId = viewer.documentId;
      if (isNewDocument) {
        dispatch(showFollowedViewport());
      } else if (followed && viewer.pageId !== followed.pageId) {
        dispatch(stopFollowing());
      }
    }

    function handleViewport(viewport) {
      dispatch(viewportReceived(viewport));
      dispatch(showFollowedViewport());
    }

    const stopFunctions = [
      subscribeToViewport(
        firebase,
        {sessionId, userId},
        handleViewport,
        restart,
      ),
      dispatch(
        subscribeToSelector(
          ({viewer}) => `${viewer.documentId}/${viewer.pageId}`,
          handleNavigation,
        ),
      ),
      // The user chose a markup, a search hit or a bookmark.
      dispatch(
        subscribeToSelector(
          ({viewer}) => viewer.focusRequest?.bounds,
          bounds => bounds && dispatch(stopFollowing()),
        ),
      ),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };

function selectHasLostLeader(state) {
  const {sessionId, followingId} = selectLive(state);
  return (
    followingId !== null &&
    (!selectAttendee(state, followingId) ||
      selectSession(state, sessionId)?.isActive === false)
  );
}

export const watchFollowedViewport = () => dispatch => {
  const stopFunctions = [
    dispatch(
      runWhileSelected(
        state => selectConnectedUserId(state) && selectLive(state).followingId,
        (userId, restart) => dispatch(mirrorViewport(userId, restart)),
      ),
    ),
    dispatch(
      subscribeToSelector(
        selectHasLostLeader,
        hasLostLeader => hasLostLeader && dispatch(stopFollowing()),
      ),
    ),
  ];
  return () => stopFunctions.forEach(stop => stop());
};
