import {createSelector} from '@reduxjs/toolkit';

export const selectConnection = (state, connectionId) =>
  state.connections.byId[connectionId];

export const selectConnections = createSelector(
  state => state.connections.byId,
  byId => Object.values(byId).sort((a, b) => a.createdAt - b.createdAt),
);

export const selectConfiguredProviders = state =>
  state.connections.configuredProviders;

/** Null when idle, `{}` while listing, and then `{name, doneCount, totalCount}`. */
export const selectSyncProgress = (state, connectionId) =>
  state.connections.progressById[connectionId] ?? null;
