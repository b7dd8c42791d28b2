import {fetchMedia} from 'store/media/fetchMedia';
import {selectMedia} from 'store/media/selectors';
import {stageCopies, stagePages} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {selectContent} from 'store/records/selectors';
import {addReply, deleteMarkups, editRecords} from 'store/records/thunks';
import {copyMarkups, pasteMarkups} from 'store/viewer/editThunks';
import {
  addMarkupWithPhoto,
  checkIn,
  createCheckedOutFile,
  getPages,
  importRecord,
  listLiveRecords,
  shareFile,
} from '../../../test/createCheckedOutFile';
import {
  addProjectFile,
  closeCloudDevices,
} from '../../../test/createCloudDevice';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {checkOutFile} from './thunks';

let author;
let colleague;
let project;
let file;

beforeEach(async () => {
  ({author, colleague, project, file} = await createCheckedOutFile());
});

afterEach(closeCloudDevices);

/** Appends a page that holds a markup by another author. */
async function insertMarkedPage() {
  const {id} = await author.importBytes(await createTextPdf(['Detail']));
  const markup = await author.addMarkup(id, {comment: 'Inserted'});
  importRecord(author, id, 'markups', {
    ...markup,
    authorId: 'external',
    authorName: 'Engineer',
  });
  await author.dispatch(
    savePageEdits(file.fileId, [
      ...stagePages(file.fileId, getPages(author, file)),
      ...stageCopies(id, getPages(author, {fileId: id})),
    ]),
  );
}

/** Returns the spy, whose `mockRestore` allows the download again. */
function blockDownload(device, mediaId) {
  const {mediaStore} = device.services;
  const {get} = mediaStore;
  return jest
    .spyOn(mediaStore, 'get')
    .mockImplementation((url, options) =>
      url.includes(mediaId)
        ? Promise.reject(new Error('Not downloaded'))
        : get(url, options),
    );
}

const keepPages = (device, pages) =>
  device.dispatch(savePageEdits(file.fileId, stagePages(file.fileId, pages)));

test('another author’s markup on an inserted page is marked as imported', async () => {
  await insertMarkedPage();

  await shareFile(author, colleague, file);

  expect(await colleague.readMarkups(file.fileId)).toMatchObject([
    {
      pageId: getPages(colleague, file)[2].id,
      authorName: author.user.displayName,
      importedAuthorName: 'Engineer',
    },
  ]);
});

test('the markups of a page that was inserted and deleted again are not sent', async () => {
  await insertMarkedPage();
  await keepPages(author, getPages(author, file).slice(0, 2));

  await shareFile(author, colleague, file);

  expect(listLiveRecords(colleague, file, 'markups')).toEqual([]);
});

test('the photo of a markup that was deleted before check-in is not sent', async () => {
  const {markupId} = await addMarkupWithPhoto(author, file);
  await author.dispatch(deleteMarkups(file.fileId, [markupId]));

  await shareFile(author, colleague, file);

  expect(listLiveRecords(colleague, file, 'attachments')).toEqual([]);
});

test('deleting a page clears a colleague’s markup and the replies to its annotations', async () => {
  await author.addMarkup(file.fileId);
  await author.dispatch(
    addReply(file.fileId, `${getPages(author, file)[0].id}-0`, 'Agreed'),
  );
  await shareFile(author, colleague, file);
  await colleague.dispatch(checkOutFile(file));
  await keepPages(colleague, getPages(colleague, file).slice(1));

  await checkIn(colleague, file);

  expect(
    ['markups', 'replies'].flatMap(kind =>
      listLiveRecords(colleague, file, kind),
    ),
  ).toEqual([]);
});

test('a copy of a colleague’s photo that is not downloaded yet gets its own upload', async () => {
  const {mediaId} = await addMarkupWithPhoto(author, file);
  const download = blockDownload(colleague, mediaId);
  await shareFile(author, colleague, file);
  await colleague.dispatch(checkOutFile(file));
  const [attachment] = listLiveRecords(colleague, file, 'attachments');
  const {id: markupId} = await colleague.addMarkup(file.fileId);
  await colleague.dispatch(
    editRecords(file.fileId, {
      attachments: [{...attachment, id: 'copy', markupId}],
    }),
  );
  download.mockRestore();
  await colleague.watchProject(project);

  await checkIn(colleague, file);

  const copy = selectContent(colleague.getState(), file.fileId).attachments.get(
    'copy',
  );
  expect(selectMedia(colleague.getState(), copy.mediaId)).toMatchObject({
    isDownloaded: false,
    uploadState: 'done',
  });
});

test('a colleague’s photo that was not downloaded can be read in the file that it is pasted into', async () => {
  const {mediaId} = await addMarkupWithPhoto(author, file);
  const download = blockDownload(colleague, mediaId);
  await shareFile(author, colleague, file);
  await colleague.watchProject(project);
  const otherFile = await addProjectFile(colleague, project);
  await colleague.dispatch(checkOutFile(otherFile));
  colleague.dispatch(
    copyMarkups(file.fileId, listLiveRecords(colleague, file, 'markups')),
  );
  download.mockRestore();

  await colleague.dispatch(pasteMarkups(otherFile.fileId, [100, 100]));
  await shareFile(colleague, author, otherFile);

  const [copy] = listLiveRecords(author, otherFile, 'attachments');
  expect(
    await author.dispatch(
      fetchMedia(copy.mediaId, {documentId: otherFile.fileId}),
    ),
  ).toMatchObject({kind: 'photo', isDownloaded: true});
});
