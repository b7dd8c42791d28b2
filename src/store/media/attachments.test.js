import {describeRefusals} from 'localization/media';
import {AppError} from 'services/errors';
import {selectDocuments} from 'store/documents/selectors';
import {selectMarkups} from 'store/records/selectors';
import {undoEdit} from 'store/records/thunks';
import {buildRectangle} from '../../../test/buildDocument';
import {
  DOCUMENT_ID,
  buildJpeg,
  buildVideo,
  createMediaTestStore,
} from '../../../test/media/createMediaTestStore';
import {
  deleteAttachment,
  moveAttachment,
  restoreAttachment,
} from './attachments';
import {addAttachments} from './captures';
import {fetchMedia} from './fetchMedia';
import {addMediaDocuments} from './mediaDocuments';
import {selectAllMedia} from './selectors';
import {shareMedia} from './shareMedia';
import {createDocumentItem} from './sources';

let app;
let markupId;

const listNames = () => app.listAttachments(markupId).map(({name}) => name);
const pickPhotos = (...names) =>
  Promise.all(names.map(name => app.pickItem(name)));

beforeEach(async () => {
  app = await createMediaTestStore({shareSheet: {shareFile: jest.fn()}});
  markupId = await app.addMarkup();
});

describe('accepted files', () => {
  test.each([
    ['a JPEG without an extension', 'IMG_1', buildJpeg(), 'photo'],
    ['a JPEG named as a video', 'clip.MP4', buildJpeg(), 'photo'],
    ['a video of exactly 2 minutes', 'clip.mp4', buildVideo(120), 'video'],
    ['a voice memo', 'memo.m4a', Buffer.from('....ftypM4A ....'), 'file'],
    [
      'a file with a path in its name',
      '../../a/b.d#g',
      Buffer.from('x'),
      'file',
    ],
  ])('stores %s by its content', async (_, name, bytes, kind) => {
    await app.attach(markupId, [await app.pickItem(name, bytes)]);

    expect(app.listAttachments(markupId)).toMatchObject([{name, kind}]);
  });

  test('leaves nothing in the cache', async () => {
    await app.attach(markupId, [await app.pickItem('clip.mp4', buildVideo(5))]);

    expect(await app.services.fileSystem.listDirectory('cache')).toEqual([]);
  });

  test('shares one media record between Documents and an attachment', async () => {
    await app.store.dispatch(
      addMediaDocuments(await pickPhotos('Slab.JPG'), null),
    );
    const document = selectDocuments(app.store.getState()).at(-1);

    await app.attach(markupId, [createDocumentItem(document)]);

    expect(listNames()).toEqual(['Slab']);
    expect(selectAllMedia(app.store.getState())).toHaveLength(1);
  });

  test('keeps the file of a PDF that is attached from Documents', async () => {
    const [document] = selectDocuments(app.store.getState());

    await app.attach(markupId, [createDocumentItem(document)]);

    expect(listNames()).toEqual(['Plans.pdf']);
    expect(await app.services.fileSystem.exists(document.filePath)).toBe(true);
  });
});

describe('refused files', () => {
  test.each([
    ['long.mp4', buildVideo(121), 'Videos can be up to 2 minutes long.'],
    [
      'old.avi',
      Buffer.from('RIFF....AVI '),
      'This type of file can’t be used here.',
    ],
    [
      'broken.jpg',
      Buffer.from('not an image'),
      'The file is damaged or empty.',
    ],
    ['cut.jpg', buildJpeg().subarray(0, 4), 'The file is damaged or empty.'],
    ['empty.txt', Buffer.alloc(0), 'The file is damaged or empty.'],
  ])('refuses %s by name and keeps the others', async (name, bytes, cause) => {
    const [first, last] = await pickPhotos('first.jpg', 'last.jpg');

    const refusals = await app.attach(markupId, [
      first,
      await app.pickItem(name, bytes),
      last,
    ]);

    expect(describeRefusals(refusals)).toBe(`Couldn’t add “${name}”. ${cause}`);
    expect(listNames()).toEqual(['first.jpg', 'last.jpg']);
  });

  test('reports a file that the picker could not read', async () => {
    const error = new AppError('unreadableFile', 'Simulated provider failure');

    const refusals = await app.attach(markupId, [
      {id: 'a', name: 'a.jpg', error},
    ]);

    expect(refusals).toEqual([{name: 'a.jpg', error}]);
  });

  test('stores no file of a refused video', async () => {
    await app.attach(markupId, [
      await app.pickItem('long.mp4', buildVideo(121)),
    ]);

    expect(
      await app.services.fileSystem.exists('accounts/site-lead/media'),
    ).toBe(false);
  });

  test('creates no marker when its only file is refused', async () => {
    const target = {
      documentId: DOCUMENT_ID,
      markupId: 'marker',
      markupFields: buildRectangle(),
    };
    const item = await app.pickItem('long.mp4', buildVideo(121));

    await app.store.dispatch(addAttachments(target, [item]));

    expect(selectMarkups(app.store.getState(), DOCUMENT_ID)).toHaveLength(1);
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await app.attach(markupId, await pickPhotos('a', 'b', 'c'));
  });

  test('undoes one pick of several files in one step', async () => {
    await app.store.dispatch(undoEdit(DOCUMENT_ID));

    expect(listNames()).toEqual([]);
  });

  test.each([
    [2, 0, ['c', 'a', 'b']],
    [0, 1, ['b', 'a', 'c']],
    [0, 2, ['b', 'c', 'a']],
  ])(
    'moves the attachment at %i to %i',
    async (fromIndex, toIndex, expected) => {
      const attachment = app.listAttachments(markupId)[fromIndex];

      await app.store.dispatch(
        moveAttachment(DOCUMENT_ID, attachment, toIndex),
      );

      expect(listNames()).toEqual(expected);
    },
  );

  test('restores a deleted attachment without undoing a later edit', async () => {
    const attachment = app.listAttachments(markupId)[1];
    await app.store.dispatch(deleteAttachment(DOCUMENT_ID, attachment.id));
    await app.attach(markupId, await pickPhotos('d'));

    await app.store.dispatch(restoreAttachment(DOCUMENT_ID, attachment));

    expect(listNames()).toEqual(['a', 'b', 'c', 'd']);
  });
});

test('shares a photo under the extension of its stored format', async () => {
  await app.attach(markupId, await pickPhotos('IMG_7.HEIC'));

  await app.store.dispatch(shareMedia(app.listAttachments(markupId)[0], {}));

  expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({fileName: 'IMG_7.jpg', mimeType: 'image/jpeg'}),
  );
});

test('downloads missing media once for concurrent requests', async () => {
  const {id, path} = await app.pickItem();
  await app.services.mediaStore.put(path, {mediaId: id});
  const get = jest.spyOn(app.services.mediaStore, 'get');
  const fetchPhoto = () =>
    app.store.dispatch(fetchMedia(id, {documentId: DOCUMENT_ID}));

  const [media] = await Promise.all([fetchPhoto(), fetchPhoto()]);

  expect(media).toMatchObject({kind: 'photo', width: 400, uploadState: 'done'});
  expect(get).toHaveBeenCalledTimes(1);
});
