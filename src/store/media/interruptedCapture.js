import {describeRefusals, mediaText} from 'localization/media';
import {noticePosted} from 'store/notices/slice';
import {addAttachments, importWithCaptureBackup} from './captures';
import {addMediaDocuments} from './mediaDocuments';
import {insertImages} from './placement';
import {
  CAMERA_REQUESTS_COLLECTION,
  createCaptureItem,
  removeCameraRequest,
} from './sources';

function addToDestination({target, position, directoryId}, items) {
  if (target) {
    return addAttachments(target, items);
  }
  return position
    ? insertImages(position, items, {hasRoomForDetails: false})
    : importWithCaptureBackup(items, storedItems =>
        addMediaDocuments(storedItems, directoryId),
      );
}

/** Adds what the camera app wrote after Android had ended this app. Run `recoverCaptures` next, for what is refused. */
export const recoverInterruptedCapture =
  () => async (dispatch, getState, services) => {
    const {mediaPicker, recordStorage} = services;
    const [request] = await recordStorage.load(CAMERA_REQUESTS_COLLECTION);
    if (!request) {
      return;
    }
    const {kind, openedAt, destination} = request;
    const file = await mediaPicker.takeInterruptedCapture(openedAt);
    await removeCameraRequest(services);
    if (!file) {
      return;
    }
    const item = createCaptureItem(file, kind, file.capturedAt);
    const refusals = await dispatch(addToDestination(destination, [item]));
    dispatch(
      noticePosted(
        refusals.length > 0
          ? {tone: 'error', text: describeRefusals(refusals)}
          : {tone: 'success', text: mediaText.capturesRecovered(1)},
      ),
    );
  };
