import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import account, {accountClosed} from './account/slice';
import documentPreferences from './documents/preferences';
import connections from './connections/slice';
import documents from './documents/slice';
import imports from './imports/slice';
import measure from './measure/slice';
import media from './media/slice';
import markupsList from './markupsList/slice';
import network from './network/slice';
import notices from './notices/slice';
import projects from './projects/slice';
import records from './records/reducer';
import sessions from './sessions/slice';
import review from './review/slice';
import search from './search/slice';
import tools from './tools/slice';
import toolSets from './toolSets/slice';
import viewer from './viewer/slice';

const combinedReducer = combineReducers({
  account,
  documentPreferences,
  connections,
  documents,
  imports,
  measure,
  media,
  markupsList,
  network,
  notices,
  projects,
  records,
  sessions,
  review,
  search,
  tools,
  toolSets,
  viewer,
});

/** Signing out drops everything that belongs to the account. */
function rootReducer(state, action) {
  const keptState = accountClosed.match(action)
    ? {network: state.network}
    : state;
  return combinedReducer(keptState, action);
}

export function createStore(services) {
  const listenerMiddleware = createListenerMiddleware({
    onError: error => services.crashReporter.notify(error),
  });
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk every markup on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
}
