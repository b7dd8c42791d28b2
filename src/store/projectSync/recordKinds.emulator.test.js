import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {createSymbolFromMarkups} from 'markup/symbols/createSymbolFromMarkups';
import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {createId} from 'services/createId';
import {addBookmark} from 'store/bookmarks/thunks';
import {saveCustomColumn, setCustomValue} from 'store/markupsList/thunks';
import {attachItems, updateAttachment} from 'store/media/attachments';
import {selectMedia} from 'store/media/selectors';
import {addMediaFromFile} from 'store/media/thunks';
import {stageCopies, stagePages} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {listEntries} from 'store/records/pendingRecords';
import {recordsReceived} from 'store/records/reducer';
import {
  selectContent,
  selectFieldValue,
  selectPages,
  selectStructure,
} from 'store/records/selectors';
import {
  addMarkups,
  addReply,
  deleteMarkups,
  editRecords,
  loadDocument,
  setFieldValues,
} from 'store/records/thunks';
import {createSymbolDraft} from 'store/toolSets/customSymbols';
import {
  addProjectFile,
  closeCloudDevices,
  createCloudDevice,
  createSharedProject,
} from '../../../test/createCloudDevice';
import {createCornerJpeg} from '../../../test/export/sampleImages';
import {
  arrangeMarkups,
  createMetricCalibration,
  listTypeTools,
} from '../../../test/export/sampleMarkups';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {downloadFile} from './downloadFile';
import {checkInDocument, checkOutFile, waitUntilSynced} from './thunks';

let author;
let colleague;
let project;
let file;

beforeEach(async () => {
  [author, colleague] = await Promise.all([
    createCloudDevice(),
    createCloudDevice({displayName: 'Architect'}),
  ]);
  project = await createSharedProject(author, [colleague]);
  file = await addProjectFile(author, project);
  author.startWatchers();
  await author.dispatch(checkOutFile(file));
});

afterEach(closeCloudDevices);

const getPages = (device, documentId = file.fileId) =>
  selectPages(device.getState(), documentId);

function listLiveRecords(device, kind, documentId = file.fileId) {
  return listEntries(
    selectContent(device.getState(), documentId),
    record => !record.deleted,
  )
    .filter(entry => entry.kind === kind)
    .map(entry => entry.record)
    .sort((a, b) => a.id.localeCompare(b.id));
}

async function checkIn(device) {
  await device.dispatch(checkInDocument(file.fileId));
  await device.dispatch(waitUntilSynced(file.fileId));
}

async function shareWithColleague() {
  await checkIn(author);
  await colleague.dispatch(downloadFile(file));
  await colleague.dispatch(loadDocument(file.fileId));
}

async function pickPhoto() {
  const pickedFile = await author.pickBytes(
    await createCornerJpeg(),
    'wall.jpg',
  );
  return {...pickedFile, id: createId(), mimeType: 'image/jpeg'};
}

async function attachPhoto(markupId) {
  const item = await pickPhoto();
  await author.dispatch(
    attachItems({documentId: file.fileId, markupId}, [item]),
  );
  return item.id;
}

/** Stores a record as importing another author's PDF does. */
function importRecord(documentId, kind, fields) {
  const record = {
    id: createId(),
    authorId: 'external',
    authorName: 'Engineer',
    createdAt: 1,
    modifiedAt: 1,
    ...fields,
  };
  author.dispatch(
    recordsReceived({documentId, recordsByKind: {[kind]: [record]}}),
  );
}

/** Appends a page that holds a markup by another author. */
async function insertMarkedPage() {
  const {id} = await author.importBytes(await createTextPdf(['Detail']));
  const markup = await author.addMarkup(id, {comment: 'Inserted'});
  importRecord(id, 'markups', {
    ...markup,
    authorId: 'external',
    authorName: 'Engineer',
  });
  await author.dispatch(
    savePageEdits(file.fileId, [
      ...stagePages(file.fileId, getPages(author)),
      ...stageCopies(id, getPages(author, id)),
    ]),
  );
}

const keepPages = (device, pages) =>
  device.dispatch(savePageEdits(file.fileId, stagePages(file.fileId, pages)));

describe('a colleague receives unchanged', () => {
  test('a markup of every tool and symbol', async () => {
    const [page] = getPages(author);
    const media = await author.dispatch(addMediaFromFile(await pickPhoto()));
    const shapes = arrangeMarkups(
      [BUILT_IN_TOOLS.arrow, BUILT_IN_TOOLS.pen],
      page,
    );
    const tools = [
      ...listTypeTools(media),
      ...SYMBOL_SETS.flatMap(set => set.tools),
      BUILT_IN_TOOLS.cloud,
      BUILT_IN_TOOLS.polygonCloud,
      createSymbolDraft('Custom', createSymbolFromMarkups(shapes, {page})),
    ];
    await author.dispatch(addMarkups(file.fileId, arrangeMarkups(tools, page)));
    const expectedMarkups = listLiveRecords(author, 'markups').map(
      ({pendingOperationId, ...markup}) => JSON.parse(JSON.stringify(markup)),
    );

    await shareWithColleague();

    expect(listLiveRecords(colleague, 'markups')).toMatchObject(
      expectedMarkups,
    );
  });

  test('a calibration, a custom column and its value', async () => {
    const [page] = getPages(author);
    const calibration = createMetricCalibration(page);
    const column = {name: 'Cost', kind: 'number', choices: []};
    const {id} = await author.addMarkup(file.fileId);
    await author.dispatch(
      setFieldValues(file.fileId, [
        {targetId: page.id, field: 'calibration', value: calibration},
      ]),
    );
    await author.dispatch(
      saveCustomColumn(file.fileId, {id: 'cost', ...column}),
    );
    await author.dispatch(setCustomValue(file.fileId, id, 'cost', '1,250'));

    await shareWithColleague();

    const getValue = (targetId, field) =>
      selectFieldValue(colleague.getState(), file.fileId, targetId, field);
    expect([
      getValue(page.id, 'calibration'),
      getValue('cost', 'column'),
      getValue(id, 'custom.cost'),
    ]).toEqual([calibration, column, '1,250']);
  });

  test('the drawings on a photo', async () => {
    const id = await attachPhoto((await author.addMarkup(file.fileId)).id);
    const drawings = [
      createMarkupFields(BUILT_IN_TOOLS.arrow, [10, 10, 90, 90], {
        page: getPages(author)[0],
      }),
    ];
    await author.dispatch(updateAttachment(file.fileId, {id, drawings}));

    await shareWithColleague();

    expect(listLiveRecords(colleague, 'attachments')).toMatchObject([
      {id, drawings},
    ]);
  });

  test('a bookmark that was still being saved when the check-in began', async () => {
    const bookmark = {
      title: 'Level 2',
      pageId: getPages(author)[1].id,
      parentId: null,
    };
    const {pdfWorker} = author.services;
    const request = pdfWorker.request.bind(pdfWorker);
    jest.spyOn(pdfWorker, 'request').mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return request(...args);
    });
    const saving = author.dispatch(addBookmark(file.fileId, bookmark));

    await Promise.all([saving, shareWithColleague()]);

    expect(
      selectStructure(colleague.getState(), file.fileId).outline,
    ).toMatchObject([{title: 'Level 2'}]);
  });

  test('replies from other software that are empty or over 2,000 characters', async () => {
    const texts = ['', 'x'.repeat(2001)];
    const importedFile = await addProjectFile(author, project, {
      async prepare(documentId) {
        const {id: markupId} = await author.addMarkup(documentId);
        texts.forEach(text =>
          importRecord(documentId, 'replies', {markupId, text}),
        );
      },
    });

    await colleague.dispatch(downloadFile(importedFile));

    await colleague.dispatch(loadDocument(importedFile.fileId));
    expect(
      listLiveRecords(colleague, 'replies', importedFile.fileId)
        .map(reply => reply.text)
        .sort(),
    ).toEqual(texts);
  });
});

test('another author’s markup on an inserted page is marked as imported', async () => {
  await insertMarkedPage();

  await shareWithColleague();

  expect(await colleague.readMarkups(file.fileId)).toMatchObject([
    {
      pageId: getPages(colleague)[2].id,
      authorName: author.user.displayName,
      importedAuthorName: 'Engineer',
    },
  ]);
});

test('the markups of a page that was inserted and deleted again are not sent', async () => {
  await insertMarkedPage();
  await keepPages(author, getPages(author).slice(0, 2));

  await shareWithColleague();

  expect(listLiveRecords(colleague, 'markups')).toEqual([]);
});

test('the photo of a markup that was deleted before check-in is not sent', async () => {
  const {id} = await author.addMarkup(file.fileId);
  await attachPhoto(id);
  await author.dispatch(deleteMarkups(file.fileId, [id]));

  await shareWithColleague();

  expect(listLiveRecords(colleague, 'attachments')).toEqual([]);
});

test('deleting a page clears a colleague’s markup and the replies to its annotations', async () => {
  await author.addMarkup(file.fileId);
  await author.dispatch(
    addReply(file.fileId, `${getPages(author)[0].id}-0`, 'Agreed'),
  );
  await shareWithColleague();
  await colleague.dispatch(checkOutFile(file));
  await keepPages(colleague, getPages(colleague).slice(1));

  await checkIn(colleague);

  expect(
    ['markups', 'replies'].flatMap(kind => listLiveRecords(colleague, kind)),
  ).toEqual([]);
});

test('a copy of a colleague’s photo that is not downloaded yet gets its own upload', async () => {
  const mediaId = await attachPhoto((await author.addMarkup(file.fileId)).id);
  const {mediaStore} = colleague.services;
  const {get} = mediaStore;
  const download = jest
    .spyOn(mediaStore, 'get')
    .mockImplementation((url, options) =>
      url.includes(mediaId)
        ? Promise.reject(new Error('Not downloaded'))
        : get(url, options),
    );
  await shareWithColleague();
  await colleague.dispatch(checkOutFile(file));
  const [attachment] = listLiveRecords(colleague, 'attachments');
  const {id: markupId} = await colleague.addMarkup(file.fileId);
  await colleague.dispatch(
    editRecords(file.fileId, {
      attachments: [{...attachment, id: 'copy', markupId}],
    }),
  );
  download.mockRestore();
  colleague.startWatchers();

  await checkIn(colleague);

  const copy = selectContent(colleague.getState(), file.fileId).attachments.get(
    'copy',
  );
  expect(selectMedia(colleague.getState(), copy.mediaId)).toMatchObject({
    isDownloaded: false,
    uploadState: 'done',
  });
});
