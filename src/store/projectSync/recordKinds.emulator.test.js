import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {createSymbolFromMarkups} from 'markup/symbols/createSymbolFromMarkups';
import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {addBookmark} from 'store/bookmarks/thunks';
import {saveCustomColumn, setCustomValue} from 'store/markupsList/thunks';
import {updateAttachment} from 'store/media/attachments';
import {addMediaFromFile} from 'store/media/thunks';
import {selectFieldValue, selectStructure} from 'store/records/selectors';
import {addMarkups, loadDocument, setFieldValues} from 'store/records/thunks';
import {createSymbolDraft} from 'store/toolSets/customSymbols';
import {
  addMarkupWithPhoto,
  createCheckedOutFile,
  getPages,
  importRecord,
  listLiveRecords,
  pickPhoto,
  shareFile,
} from '../../../test/createCheckedOutFile';
import {
  addProjectFile,
  closeCloudDevices,
} from '../../../test/createCloudDevice';
import {
  arrangeMarkups,
  createMetricCalibration,
  listTypeTools,
} from '../../../test/export/sampleMarkups';
import {downloadFile} from './downloadFile';

let author;
let colleague;
let project;
let file;

beforeEach(async () => {
  ({author, colleague, project, file} = await createCheckedOutFile());
});

afterEach(closeCloudDevices);

describe('a colleague receives unchanged', () => {
  test('a markup of every tool and symbol', async () => {
    const [page] = getPages(author, file);
    const media = await author.dispatch(
      addMediaFromFile(await pickPhoto(author)),
    );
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
    const expectedMarkups = listLiveRecords(author, file, 'markups').map(
      ({pendingOperationId, ...markup}) => JSON.parse(JSON.stringify(markup)),
    );

    await shareFile(author, colleague, file);

    expect(listLiveRecords(colleague, file, 'markups')).toMatchObject(
      expectedMarkups,
    );
  });

  test('a calibration, a custom column and its value', async () => {
    const [page] = getPages(author, file);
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

    await shareFile(author, colleague, file);

    const getValue = (targetId, field) =>
      selectFieldValue(colleague.getState(), file.fileId, targetId, field);
    expect([
      getValue(page.id, 'calibration'),
      getValue('cost', 'column'),
      getValue(id, 'custom.cost'),
    ]).toEqual([calibration, column, '1,250']);
  });

  test('the drawings on a photo', async () => {
    const {mediaId: id} = await addMarkupWithPhoto(author, file);
    const drawings = [
      createMarkupFields(BUILT_IN_TOOLS.arrow, [10, 10, 90, 90], {
        page: getPages(author, file)[0],
      }),
    ];
    await author.dispatch(updateAttachment(file.fileId, {id, drawings}));

    await shareFile(author, colleague, file);

    expect(listLiveRecords(colleague, file, 'attachments')).toMatchObject([
      {id, drawings},
    ]);
  });

  test('a bookmark that was still being saved when the check-in began', async () => {
    const bookmark = {
      title: 'Level 2',
      pageId: getPages(author, file)[1].id,
      parentId: null,
    };
    const {pdfWorker} = author.services;
    const request = pdfWorker.request.bind(pdfWorker);
    jest.spyOn(pdfWorker, 'request').mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return request(...args);
    });
    const saving = author.dispatch(addBookmark(file.fileId, bookmark));

    await Promise.all([saving, shareFile(author, colleague, file)]);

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
          importRecord(author, documentId, 'replies', {markupId, text}),
        );
      },
    });

    await colleague.dispatch(downloadFile(importedFile));

    await colleague.dispatch(loadDocument(importedFile.fileId));
    expect(
      listLiveRecords(colleague, importedFile, 'replies')
        .map(reply => reply.text)
        .sort(),
    ).toEqual(texts);
  });
});
