import {addListener, isAnyOf} from '@reduxjs/toolkit';
import {AppError} from 'services/errors';
import {documentsRemoved} from 'store/documents/slice';
import {subscribeToSelector} from 'store/listeners';
import {documentUnloaded} from 'store/records/reducer';
import {selectToolSets} from 'store/toolSets/selectors';
import {recoverCaptures} from './captures';
import {freeUnusedMedia} from './freeUnusedMedia';
import {recoverInterruptedCapture} from './interruptedCapture';
import {rebuildMedia} from './rebuildMedia';
import {MEDIA_COLLECTION} from './thunks';

// Longer than a toast offers Undo, and keeps the work away from launch.
export const FREE_DELAY_MS = 20_000;

/** Rebuilds corrupt records, finishes interrupted captures, and frees unused media after whatever can release some. */
export const watchMediaFiles =
  () =>
  (dispatch, getState, {crashReporter, recordStorage}) => {
    let timer;
    let isWatching = true;

    // An AppError means that storage is full or the account closed; the next run repeats the work.
    function runInBackground(thunk) {
      return dispatch(thunk).catch(error => {
        if (!(error instanceof AppError)) {
          crashReporter.notify(error);
        }
      });
    }

    function scheduleFreeing() {
      clearTimeout(timer);
      timer = setTimeout(
        () => runInBackground(freeUnusedMedia()),
        FREE_DELAY_MS,
      );
    }

    const unsubscribeFunctions = [
      dispatch(subscribeToSelector(selectToolSets, scheduleFreeing)),
      dispatch(
        addListener({
          matcher: isAnyOf(documentsRemoved, documentUnloaded),
          effect: scheduleFreeing,
        }),
      ),
    ];
    // A recovered capture can overwrite the directory that a rebuild reads.
    Promise.all([
      ...recordStorage
        .listCorruptIds(MEDIA_COLLECTION)
        .map(mediaId => runInBackground(rebuildMedia(mediaId))),
      runInBackground(recoverInterruptedCapture()),
    ]).then(() => isWatching && runInBackground(recoverCaptures()));
    scheduleFreeing();

    return () => {
      isWatching = false;
      clearTimeout(timer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  };
