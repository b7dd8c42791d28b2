// A camera file exists nowhere else. It is journalled and moved to durable storage before the slow
// work on it starts, and deleted only once a record refers to its copy or its content is refused.
import {describeRefusals, mediaText} from 'localization/media';
import {AppError} from 'services/errors';
import {REFUSED_CONTENT_CODES} from 'services/media/createMediaFiles';
import {selectUser} from 'store/account/selectors';
import {noticePosted} from 'store/notices/slice';
import {selectSaveState} from 'store/records/selectors';
import {attachItems} from './attachments';
import {addMediaDocuments} from './mediaDocuments';

export const CAPTURES_COLLECTION = 'pendingCaptures';

const selectCapturesDirectory = state =>
  `accounts/${selectUser(state).id}/captures`;

function createRefusal({name}, code, cause) {
  return {name, error: new AppError(code, `Capture "${name}"`, {cause})};
}

/** Resolves the error that prevented the attachment, or undefined. */
const attachCapture = (target, item) => async dispatch => {
  if (!target) {
    return new AppError('notFound', `Capture ${item.id} has no journal entry`);
  }
  return dispatch(attachItems(target, [item])).then(
    ([refusal]) => refusal?.error,
    error => error,
  );
};

/** Resolves `{refusal, isFinished}`. A capture whose markup is gone or read-only goes to Documents. */
const storeCapture = (target, item) => async (dispatch, getState) => {
  const attachError = await dispatch(attachCapture(target, item));
  if (!attachError) {
    return {isFinished: selectSaveState(getState()) !== 'failed'};
  }
  const [refusal] =
    attachError.code === 'storageFull'
      ? [{error: attachError}]
      : await dispatch(addMediaDocuments([item], null));
  if (!refusal) {
    const moved = createRefusal(item, 'captureInDocuments', attachError);
    return {refusal: moved, isFinished: true};
  }
  if (refusal.error.code === 'storageFull') {
    const deferred = createRefusal(item, 'captureDeferred', refusal.error);
    return {refusal: deferred, isFinished: false};
  }
  const isFinished = REFUSED_CONTENT_CODES.includes(refusal.error.code);
  return {refusal, isFinished};
};

const finishCapture =
  ({id, target, item, cameraPath}) =>
  async (dispatch, getState, {fileSystem, recordStorage}) => {
    const userId = selectUser(getState())?.id;
    if (cameraPath && (await fileSystem.exists(cameraPath))) {
      await fileSystem.moveFile(cameraPath, item.path);
    }
    const {refusal, isFinished} = await dispatch(storeCapture(target, item));
    if (selectUser(getState())?.id !== userId) {
      return [];
    }
    if (isFinished) {
      // The file goes first: one without a journal entry would be recovered a second time.
      await fileSystem.remove(item.path);
      await recordStorage.remove([{collection: CAPTURES_COLLECTION, id}]);
    }
    return refusal ? [refusal] : [];
  };

/** Like `attachItems`; an item from the camera also survives a stop of the app. */
export const addAttachments =
  (target, items) =>
  async (dispatch, getState, {fileSystem, recordStorage}) => {
    const [item] = items;
    if (!item.capturedAt || item.error) {
      return dispatch(attachItems(target, items));
    }
    const path = `${selectCapturesDirectory(getState())}/${item.id}`;
    const capture = {
      id: item.id,
      target,
      item: {...item, path, isPermanent: true},
      cameraPath: item.path,
    };
    try {
      await recordStorage.save([
        {collection: CAPTURES_COLLECTION, record: capture},
      ]);
    } catch (error) {
      // A move needs no free space, and the next launch finds the file without its journal entry.
      await fileSystem.moveFile(item.path, path);
      if (error.code !== 'storageFull') {
        throw error;
      }
      return [createRefusal(item, 'captureDeferred', error)];
    }
    return dispatch(finishCapture(capture));
  };

/**
 * Resolves the refusals of `importItems(items)`. If that stops or fails for a camera item, other
 * than for its content, the next launch adds the item to Documents.
 */
export const importWithCaptureBackup =
  (items, importItems) =>
  async (dispatch, getState, {fileSystem}) => {
    const [item] = items;
    if (!item.capturedAt || item.error) {
      return dispatch(importItems(items));
    }
    const path = `${selectCapturesDirectory(getState())}/${item.id}`;
    await fileSystem.moveFile(item.path, path);
    const [refusal] = await dispatch(
      importItems([{...item, path, isPermanent: true}]),
    );
    if (!refusal || REFUSED_CONTENT_CODES.includes(refusal.error.code)) {
      await fileSystem.remove(path);
    }
    return refusal ? [refusal] : [];
  };

/** Lists the captures whose file is left. One without a journal entry has no target. */
const loadCaptures =
  () =>
  async (dispatch, getState, {fileSystem, recordStorage}) => {
    const directory = selectCapturesDirectory(getState());
    const capturesById = new Map();
    for (const {name: id} of await fileSystem.listDirectory(directory)) {
      const path = `${directory}/${id}`;
      const item = {id, name: mediaText.recoveredName, path, isPermanent: true};
      capturesById.set(id, {id, item});
    }
    for (const capture of await recordStorage.load(CAPTURES_COLLECTION)) {
      const {id, cameraPath} = capture;
      if (capturesById.has(id) || (await fileSystem.exists(cameraPath))) {
        capturesById.set(id, capture);
      } else {
        await recordStorage.remove([{collection: CAPTURES_COLLECTION, id}]);
      }
    }
    return [...capturesById.values()];
  };

/** Attaches the captures that an earlier run left unfinished. */
export const recoverCaptures = () => async dispatch => {
  const captures = await dispatch(loadCaptures());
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
