// A camera file exists nowhere else. It is journalled and moved to durable storage before the slow
// work on it starts, so that a stop of the app at any later point cannot lose it.
import {describeRefusals, mediaText} from 'localization/media';
import {AppError} from 'services/errors';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {noticePosted} from 'store/notices/slice';
import {selectSaveState} from 'store/records/selectors';
import {attachItems} from './attachments';

export const CAPTURES_COLLECTION = 'pendingCaptures';

const finishCapture =
  ({id, target, item, cameraPath}) =>
  async (dispatch, getState, {fileSystem, recordStorage}) => {
    if (await fileSystem.exists(cameraPath)) {
      await fileSystem.moveFile(cameraPath, item.path);
    }
    const refusals = selectDocument(getState(), target.documentId)
      ? await dispatch(attachItems(target, [item]))
      : [];
    const cause = refusals[0]?.error;
    if (cause?.code === 'storageFull') {
      const error = new AppError('captureDeferred', cause.message, {cause});
      return [{name: item.name, error}];
    }
    const isInterrupted =
      !selectUser(getState()) || selectSaveState(getState()) === 'failed';
    if (!isInterrupted) {
      await fileSystem.remove(item.path);
      await recordStorage.remove([{collection: CAPTURES_COLLECTION, id}]);
    }
    return refusals;
  };

/** Like `attachItems`; an item from the camera also survives a stop of the app. */
export const addAttachments =
  (target, items) =>
  async (dispatch, getState, {recordStorage}) => {
    const [item] = items;
    if (!item.capturedAt || item.error) {
      return dispatch(attachItems(target, items));
    }
    const path = `accounts/${selectUser(getState()).id}/captures/${item.id}`;
    const capture = {
      id: item.id,
      target,
      item: {...item, path, isPermanent: true},
      cameraPath: item.path,
    };
    await recordStorage.save([
      {collection: CAPTURES_COLLECTION, record: capture},
    ]);
    return dispatch(finishCapture(capture));
  };

/** Attaches the captures that an earlier run left unfinished. */
export const recoverCaptures =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const captures = await recordStorage.load(CAPTURES_COLLECTION);
    const refusals = [];
    for (const capture of captures) {
      refusals.push(...(await dispatch(finishCapture(capture))));
    }
    if (refusals.length > 0) {
      dispatch(noticePosted({tone: 'error', text: describeRefusals(refusals)}));
    } else if (captures.length > 0) {
      const text = mediaText.capturesRecovered(captures.length);
      dispatch(noticePosted({tone: 'success', text}));
    }
  };
