import {createId} from 'services/createId';
import {attachItems} from 'store/media/attachments';
import {downloadFile} from 'store/projectSync/downloadFile';
import {
  checkInDocument,
  checkOutFile,
  waitUntilSynced,
} from 'store/projectSync/thunks';
import {listEntries} from 'store/records/pendingRecords';
import {recordsReceived} from 'store/records/reducer';
import {selectContent, selectPages} from 'store/records/selectors';
import {loadDocument} from 'store/records/thunks';
import {createProjectTeam} from './createCloudDevice';
import {createCornerJpeg} from './export/sampleImages';

/** Resolves `{author, colleague, project, file}`, with the file checked out by `author`. */
export async function createCheckedOutFile() {
  const {admin, member, project, file} = await createProjectTeam();
  await admin.watchProject(project);
  await admin.dispatch(checkOutFile(file));
  return {author: admin, colleague: member, project, file};
}

export const getPages = (device, {fileId}) =>
  selectPages(device.getState(), fileId);

export function listLiveRecords(device, {fileId}, kind) {
  return listEntries(
    selectContent(device.getState(), fileId),
    record => !record.deleted,
  )
    .filter(entry => entry.kind === kind)
    .map(entry => entry.record)
    .sort((a, b) => a.id.localeCompare(b.id));
}

export async function checkIn(device, {fileId}) {
  await device.dispatch(checkInDocument(fileId));
  await device.dispatch(waitUntilSynced(fileId));
}

/** Checks `file` in on `sender`, and opens it on `receiver`. */
export async function shareFile(sender, receiver, file) {
  await checkIn(sender, file);
  await receiver.dispatch(downloadFile(file));
  await receiver.dispatch(loadDocument(file.fileId));
}

export async function pickPhoto(device) {
  const pickedFile = await device.pickBytes(
    await createCornerJpeg(),
    'wall.jpg',
  );
  return {...pickedFile, id: createId(), mimeType: 'image/jpeg'};
}

/** Adds a markup with a photo, and resolves `{markupId, mediaId}`. */
export async function addMarkupWithPhoto(device, {fileId}) {
  const {id: markupId} = await device.addMarkup(fileId);
  const item = await pickPhoto(device);
  await device.dispatch(attachItems({documentId: fileId, markupId}, [item]));
  return {markupId, mediaId: item.id};
}

/** Stores a record as importing another author's PDF does. */
export function importRecord(device, documentId, kind, fields) {
  const record = {
    id: createId(),
    authorId: 'external',
    authorName: 'Engineer',
    createdAt: 1,
    modifiedAt: 1,
    ...fields,
  };
  device.dispatch(
    recordsReceived({documentId, recordsByKind: {[kind]: [record]}}),
  );
}
