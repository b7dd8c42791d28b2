import {createSelector} from '@reduxjs/toolkit';
import {getNaturalSortKey, sortByKey} from 'localization/collation';
import {isSessionActive} from 'shared/locks';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {selectMarkups} from 'store/records/selectors';

// Presence is written every 60 s.
const PRESENCE_TIMEOUT_MS = 150_000;
const MAX_MARKUP_ACTIVITY_ENTRIES = 500;

const selectNow = state => state.sessions.now;

/** The sessions that the user attends, newest first, each with `isActive` and `permissions`. Null until all are known. */
export const selectSessions = createSelector(
  [
    state => state.sessions.permissionsById,
    state => state.sessions.sessionsById,
    selectNow,
  ],
  (permissionsById, sessionsById, now) =>
    permissionsById &&
    Object.keys(permissionsById).every(id => sessionsById[id])
      ? Object.entries(permissionsById)
          .map(([id, permissions]) => ({
            ...sessionsById[id],
            permissions,
            isActive: isSessionActive(sessionsById[id], now),
          }))
          .sort((a, b) => b.createdAt - a.createdAt)
      : null,
);

export const selectSession = (state, sessionId) =>
  selectSessions(state)?.find(session => session.id === sessionId);

/** A document's `remote.session`, which is also known offline. */
export const selectDocumentSession = (state, documentId) =>
  selectDocument(state, documentId)?.remote?.session ?? null;

export const selectLive = state => state.sessions.live;

export const selectFeed = (state, feedName) =>
  selectLive(state).feeds[feedName];

const isPresent = (presence, now) =>
  Boolean(presence?.online) && now - presence.updatedAt < PRESENCE_TIMEOUT_MS;

/** In order of joining, each with `isOnline` and `followingId`, which are known while the panel is open. */
export const selectAttendees = createSelector(
  [
    state => selectFeed(state, 'attendees'),
    state => selectFeed(state, 'presence'),
    selectNow,
  ],
  (attendees, presenceList, now) => {
    const presenceById = new Map(
      presenceList.map(presence => [presence.id, presence]),
    );
    return attendees
      .map(attendee => {
        const presence = presenceById.get(attendee.userId);
        const isOnline = isPresent(presence, now);
        return {
          ...attendee,
          isOnline,
          followingId: isOnline ? presence.followingId : null,
        };
      })
      .sort((a, b) => a.joinedAt - b.joinedAt);
  },
);

export const selectAttendee = (state, userId) =>
  selectAttendees(state).find(attendee => attendee.userId === userId);

/** A user who follows someone publishes nothing, so people who follow each other cannot echo a movement back and forth. */
export const selectIsPublishingViewport = state =>
  selectLive(state).followingId === null &&
  selectFeed(state, 'followers').some(presence =>
    isPresent(presence, selectNow(state)),
  );

export const selectChatDraft = (state, sessionId) =>
  state.sessions.drafts[sessionId];

export function selectUnreadCount(state) {
  const readAt = state.sessions.readTimes[selectLive(state).sessionId] ?? 0;
  const userId = selectUser(state)?.id;
  return selectFeed(state, 'messages').filter(
    message => message.updatedAt > readAt && message.authorId !== userId,
  ).length;
}

/** The server's entries and the open document's markups from the session's time, newest first. */
export const selectActivity = createSelector(
  [
    state => selectFeed(state, 'activity'),
    selectMarkups,
    state => state.sessions.sessionsById[selectLive(state).sessionId],
  ],
  (entries, markups, session) => {
    const markupEntries = markups
      .filter(
        ({createdAt}) =>
          session &&
          createdAt >= session.createdAt &&
          createdAt <= (session.endedAt ?? session.endsAt),
      )
      .sort((a, b) => b.createdAt - a.createdAt)
      .slice(0, MAX_MARKUP_ACTIVITY_ENTRIES)
      .map(markup => ({
        id: markup.id,
        kind: 'markupAdded',
        actorName: markup.authorName,
        createdAt: markup.createdAt,
        markup,
      }));
    return [...entries, ...markupEntries].sort(
      (a, b) => b.createdAt - a.createdAt,
    );
  },
);

export const listSessionFiles = session =>
  sortByKey(
    Object.entries(session.files).map(([id, file]) => ({...file, id})),
    file => getNaturalSortKey(file.name),
    false,
  );
