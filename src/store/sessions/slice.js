import {createSlice} from '@reduxjs/toolkit';

const NO_LIVE_SESSION = {
  sessionId: null,
  isInForeground: true,
  feeds: {
    attendees: [],
    presence: [],
    followers: [],
    messages: [],
    activity: [],
  },
  followingId: null,
  followedViewport: null,
};

/**
 * `permissionsById` lists the sessions that the user attends, and is null until the server answers.
 * `live` is the session of the document in the Viewer. `now` is server time, renewed whenever an
 * end time or a heartbeat may have passed. A chat draft is `{id, text}`, by session id.
 */
const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {
    permissionsById: null,
    sessionsById: {},
    hasFailed: false,
    now: 0,
    live: NO_LIVE_SESSION,
    drafts: {},
    readTimes: {},
  },
  reducers: {
    attendanceReceived(state, {payload: permissionsById}) {
      state.permissionsById = permissionsById;
      state.hasFailed = false;
    },
    attendanceFailed(state) {
      state.hasFailed = true;
    },
    sessionReceived(state, {payload: session}) {
      state.sessionsById[session.id] = session;
    },
    clockTicked(state, {payload: now}) {
      state.now = now;
    },
    sessionEntered(state, {payload: sessionId}) {
      state.live = {...NO_LIVE_SESSION, sessionId};
    },
    sessionLeft(state) {
      state.live = NO_LIVE_SESSION;
    },
    foregroundChanged(state, {payload: isInForeground}) {
      state.live.isInForeground = isInForeground;
    },
    feedReceived(state, {payload: {feedName, entries}}) {
      state.live.feeds[feedName] = entries;
      // This also clears a draft whose write timed out and arrived later.
      const draft = state.drafts[state.live.sessionId];
      if (
        feedName === 'messages' &&
        entries.some(message => message.id === draft?.id)
      ) {
        delete state.drafts[state.live.sessionId];
      }
    },
    followingChanged(state, {payload: userId}) {
      state.live.followingId = userId;
      state.live.followedViewport = null;
    },
    viewportReceived(state, {payload: viewport}) {
      state.live.followedViewport = viewport;
    },
    draftChanged(state, {payload: {sessionId, id, text}}) {
      state.drafts[sessionId] = {id, text};
    },
    readTimesChanged(state, {payload: marks}) {
      marks.forEach(({id, readAt}) => (state.readTimes[id] = readAt));
    },
  },
});

export const {
  attendanceReceived,
  attendanceFailed,
  sessionReceived,
  clockTicked,
  sessionEntered,
  sessionLeft,
  foregroundChanged,
  feedReceived,
  followingChanged,
  viewportReceived,
  draftChanged,
  readTimesChanged,
} = sessionsSlice.actions;
export default sessionsSlice.reducer;
