import {AppError} from 'services/errors';
import {subscribeToSelector} from 'store/listeners';
import {selectIsOnline} from 'store/network/slice';
import {selectAllMedia, selectRemovalsById} from './selectors';
import {retryUploads} from './thunks';
import {compressMedia, removeRemoteMedia, uploadMedia} from './uploadTasks';

// After a task throws: storage is full, or the server refused a removal.
const ERROR_DELAY_MS = 30_000;

/** Returns `{key, dueAt, createThunk(signal)}` for each task that connectivity allows, by priority. */
function listTasks(state) {
  const queuedMedia = selectAllMedia(state)
    .filter(media => media.uploadState === 'queued')
    .sort((a, b) => a.createdAt - b.createdAt);
  const compressions = queuedMedia
    .filter(media => media.compressionAttemptsLeft > 0)
    .map(media => ({
      key: `compress/${media.id}`,
      dueAt: 0,
      createThunk: () => compressMedia(media),
    }));
  if (!selectIsOnline(state)) {
    return compressions;
  }
  const uploads = queuedMedia
    .filter(media => media.compressionAttemptsLeft === 0)
    .map(media => ({
      key: `upload/${media.id}`,
      dueAt: media.retryAt,
      createThunk: signal => uploadMedia(media, signal),
    }));
  const removals = Object.keys(selectRemovalsById(state)).map(mediaId => ({
    key: `remove/${mediaId}`,
    dueAt: 0,
    createThunk: () => removeRemoteMedia(mediaId),
  }));
  // Removals free quota, which the uploads may need.
  return [...removals, ...uploads, ...compressions];
}

/** A request can fail before the monitor reports the outage, so reconnecting refunds such attempts. */
const requeueInterruptedUploads = () => (dispatch, getState) => {
  const mediaIds = selectAllMedia(getState())
    .filter(media => media.errorCode === 'offline')
    .map(media => media.id);
  return dispatch(retryUploads(mediaIds));
};

/** Runs compressions, uploads and remote removals one at a time. The queue is the stored records. */
export const watchUploads =
  () =>
  (dispatch, getState, {crashReporter}) => {
    const blockedUntilByKey = new Map();
    let isStopped = false;
    let controller = null;
    let timer;

    const getDueAt = task =>
      Math.max(task.dueAt, blockedUntilByKey.get(task.key) ?? 0);

    function reportUnexpectedError(error) {
      if (!(error instanceof AppError)) {
        crashReporter.notify(error);
      }
    }

    async function runTask(task) {
      controller = new AbortController();
      try {
        await dispatch(task.createThunk(controller.signal));
      } catch (error) {
        blockedUntilByKey.set(task.key, Date.now() + ERROR_DELAY_MS);
        reportUnexpectedError(error);
      }
      controller = null;
      runNextTask();
    }

    function runNextTask() {
      if (isStopped || controller) {
        return;
      }
      clearTimeout(timer);
      const tasks = listTasks(getState());
      const dueTask = tasks.find(task => getDueAt(task) <= Date.now());
      if (dueTask) {
        runTask(dueTask);
      } else if (tasks.length > 0) {
        const delayMs = Math.min(...tasks.map(getDueAt)) - Date.now();
        timer = setTimeout(runNextTask, delayMs);
      }
    }

    function handleConnectivity(isOnline) {
      if (isOnline) {
        dispatch(requeueInterruptedUploads()).catch(reportUnexpectedError);
      } else {
        controller?.abort();
      }
      runNextTask();
    }

    const unsubscribeFunctions = [
      dispatch(subscribeToSelector(selectAllMedia, runNextTask)),
      dispatch(subscribeToSelector(selectRemovalsById, runNextTask)),
      dispatch(subscribeToSelector(selectIsOnline, handleConnectivity)),
    ];
    handleConnectivity(selectIsOnline(getState()));

    return () => {
      isStopped = true;
      clearTimeout(timer);
      controller?.abort();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  };
