import {AppError, throwIfAborted} from 'services/errors';
import {runStorageCommand} from 'store/connections/runStorageCommand';
import {selectConnection} from 'store/connections/selectors';
import {syncFailed, syncProgressed} from 'store/connections/slice';
import {updateConnection} from 'store/connections/storage';
import {selectDocument} from 'store/documents/selectors';
import {affectsAllFiles, isContentError} from './failures';
import {linkNewDocuments, updateLink} from './links';
import {listRemoteTree, refreshSelections} from './listRemoteTree';
import {matchFiles} from './matchFiles';
import {mirrorDirectories, pruneDirectories} from './mirrorDirectories';
import {deleteReplacedDocuments} from './replaceDocument';
import {hasLocalChanges, selectLinkedDocuments} from './status';
import {isSyncNeeded, syncFile} from './syncFile';

// Keeps the connection's record small. A file beyond this is tried again at every sync.
const MAX_STORED_FAILURES = 200;

const hasWorkToSend = ({document}) =>
  Boolean(document) && hasLocalChanges(document);

/** A download that fills the device or outlasts the connection must not hold back the user's work. */
const sortUploadsFirst = pairs => [
  ...pairs.filter(hasWorkToSend),
  ...pairs.filter(pair => !hasWorkToSend(pair)),
];

/** Returns the earlier failure of a download that would fail in the same way. */
function findLastingFailure({failures}, {document, file}) {
  return hasWorkToSend({document})
    ? undefined
    : failures.find(
        failure =>
          isContentError(failure) &&
          failure.entryId === file?.id &&
          failure.revision === file?.revision,
      );
}

/** Resolves the failure of one file, or null. Rejects when the whole connection is affected. */
const trySyncFile =
  (run, pair) =>
  async (dispatch, getState, {crashReporter}) => {
    const {document, file} = pair;
    try {
      await dispatch(syncFile(run, pair));
      return null;
    } catch (error) {
      if (error.code === 'unreachable') {
        // Rejects if the server is down, and not if only this transfer was cut off.
        await dispatch(runStorageCommand('listConnections', {}, run.signal));
      } else if (affectsAllFiles(error)) {
        throw error;
      }
      if (!(error instanceof AppError)) {
        crashReporter.notify(error);
      }
      const code = error.code ?? 'unknown';
      if (selectDocument(getState(), document?.id)) {
        await dispatch(updateLink(document.id, {errorCode: code}));
      }
      return {
        code,
        name: file?.name ?? document.remote.name,
        entryId: file?.id ?? null,
        revision: file?.revision ?? null,
        documentId: document?.id ?? null,
      };
    }
  };

/** Lists the remote side and syncs each file that differs. Resolves the failures. */
const runPass = (connectionId, signal) => async (dispatch, getState) => {
  const reportProgress = progress =>
    dispatch(syncProgressed({connectionId, progress}));

  reportProgress({});
  await dispatch(deleteReplacedDocuments(connectionId));
  await dispatch(linkNewDocuments(connectionId));
  const connection = selectConnection(getState(), connectionId);
  const getDocuments = () => selectLinkedDocuments(getState(), connectionId);
  const {directories, files, failures} = await dispatch(
    listRemoteTree(connection, getDocuments(), signal),
  );
  const run = {
    connection,
    signal,
    directoryIds: await dispatch(mirrorDirectories(connection, directories)),
    // A file that is absent from an incomplete listing may still exist.
    isListingComplete: failures.length === 0,
  };

  const pairs = sortUploadsFirst(
    matchFiles(getDocuments(), files).filter(isSyncNeeded),
  );
  for (const [doneCount, pair] of pairs.entries()) {
    throwIfAborted(signal);
    const {name} = pair.document ?? pair.file;
    reportProgress({name, doneCount, totalCount: pairs.length});
    failures.push(
      findLastingFailure(connection, pair) ??
        (await dispatch(trySyncFile(run, pair))),
    );
  }
  if (run.isListingComplete) {
    await dispatch(pruneDirectories(connectionId, run.directoryIds));
    await dispatch(
      updateConnection(connectionId, ({selections}) => ({
        selections: refreshSelections(selections, files),
      })),
    );
  }
  return failures.filter(Boolean);
};

const runPasses = (connectionId, signal) => async dispatch => {
  const failures = await dispatch(runPass(connectionId, signal));
  // A file that changed between the listing and its upload needs a new listing.
  return failures.some(failure => failure.code === 'conflict')
    ? dispatch(runPass(connectionId, signal))
    : failures;
};

/** Syncs one connection and stores the outcome on it. Use `requestSync`, which runs one at a time. */
export const syncConnection =
  (connectionId, signal) =>
  async (dispatch, getState, {crashReporter}) => {
    try {
      const failures = await dispatch(runPasses(connectionId, signal));
      await dispatch(
        updateConnection(connectionId, {
          lastSyncAt: Date.now(),
          errorCode: null,
          failures: failures.slice(0, MAX_STORED_FAILURES),
        }),
      );
    } catch (error) {
      if (!(error instanceof AppError)) {
        crashReporter.notify(error);
      }
      if (!signal.aborted) {
        dispatch(
          syncFailed({connectionId, errorCode: error.code ?? 'unknown'}),
        );
      }
    } finally {
      dispatch(syncProgressed({connectionId, progress: null}));
    }
  };
