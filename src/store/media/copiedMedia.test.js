import {createAttachmentFields} from 'markup/attachments';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {updateDocument} from 'store/documents/thunks';
import {stageCopies} from 'store/pages/stagedPages';
import {editRecords, releaseDocument} from 'store/records/thunks';
import {copyMarkups, pasteMarkups} from 'store/viewer/editThunks';
import {expectErrorCode} from '../../../test/expectErrorCode';
import {createPagesTestStore} from '../../../test/pdfWorker/createPagesTestStore';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {selectMedia} from './selectors';

const MEDIA = {id: createId(), kind: 'file', name: 'Datasheet.txt'};

let app;
let source;
let target;
let markup;
let isOnline;

const dispatch = action => app.store.dispatch(action);
const paste = documentId => dispatch(pasteMarkups(documentId, [100, 100]));

/** Like the server, grants a colleague's media only through the record in its own file. */
async function getMedia(url, {grant}) {
  if (!isOnline || grant?.fileId !== source.id) {
    throw new AppError('permissionDenied', `Cannot read ${url}`);
  }
  await app.services.fileSystem.writeText('cache/download', 'Datasheet');
  return {path: 'cache/download', sizeBytes: 9, mimeType: 'text/plain'};
}

beforeEach(async () => {
  isOnline = true;
  app = await createPagesTestStore({mediaStore: {get: getMedia}});
  source = await app.importDocument(createTextPdf(['Plan']));
  target = await app.importDocument(createTextPdf(['Section']));
  markup = await app.addRectangle(source.id, source.pages[0]);
  const fields = createAttachmentFields(MEDIA, {markupId: markup.id, order: 0});
  await dispatch(editRecords(source.id, {attachments: [fields]}));
  await dispatch(
    updateDocument(source.id, {
      remote: {kind: 'project', fileId: source.id, checkout: {state: 'active'}},
    }),
  );
});

describe('an attachment that was never downloaded', () => {
  test('is downloaded when its markup is pasted into another document', async () => {
    dispatch(copyMarkups(source.id, [markup]));
    dispatch(releaseDocument(source.id));

    await paste(target.id);

    expect(selectMedia(app.store.getState(), MEDIA.id)).toBeDefined();
  });

  test('stops that paste while it cannot be downloaded', async () => {
    dispatch(copyMarkups(source.id, [markup]));
    isOnline = false;

    await expectErrorCode(paste(target.id), 'mediaUnavailable');

    expect(app.getMarkups(target.id)).toEqual([]);
  });

  test('does not stop a paste into its own document', async () => {
    dispatch(copyMarkups(source.id, [markup]));
    isOnline = false;

    await paste(source.id);

    expect(app.getMarkups(source.id)).toHaveLength(2);
  });

  test('is downloaded when its page is inserted into another document', async () => {
    await app.savePages(target.id, [
      ...app.stage(target.id),
      ...stageCopies(source.id, source.pages),
    ]);

    expect(selectMedia(app.store.getState(), MEDIA.id)).toBeDefined();
  });
});
