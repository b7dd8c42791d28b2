import {getBoundsCenter} from 'markup/geometry/bounds';
import {getMarkupBounds} from 'markup/markupTypes';
import {createRatioCalibration} from 'markup/measurement/calibration';
import {formatMeasurement} from 'markup/measurement/measure';
import {convertToDisplay} from 'markup/pageSpace';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {structureReplaced} from 'store/records/reducer';
import {
  selectAttachmentsByMarkup,
  selectStructure,
} from 'store/records/selectors';
import {
  addMarkups,
  deleteMarkups,
  editRecords,
  loadDocument,
  setFieldValues,
  undoEdit,
} from 'store/records/thunks';
import {
  addTestDocument,
  buildRectangle,
  TEST_PAGE,
} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';
import {
  copyMarkups,
  duplicateMarkups,
  pasteMarkups,
  restackMarkups,
  undoDeletion,
} from './editThunks';
import {insertPenStroke} from './insertPenStroke';
import {selectSheetBadges, selectSheetMarkups} from './selectors';
import {
  focusRequested,
  markupFilterChanged,
  markupsSelected,
  toolChosen,
} from './slice';

const DOCUMENT_ID = 'document-1';

let store;

const getMarkups = () => selectSheetMarkups(store.getState(), DOCUMENT_ID);
const getSubjects = () => getMarkups().map(markup => markup.subject);
const addRectangles = (...subjects) =>
  store.dispatch(
    addMarkups(
      DOCUMENT_ID,
      subjects.map(subject => buildRectangle({subject})),
    ),
  );
const drawFields = (tool, points) =>
  createMarkupFields(tool, points, {page: TEST_PAGE});

beforeEach(async () => {
  const testStore = await createTestStore();
  store = testStore.store;
  await addTestDocument(testStore);
  await store.dispatch(loadDocument(DOCUMENT_ID));
});

test('a duplicate of a punch item takes the next number', async () => {
  const punchTool = SYMBOL_SETS.find(set => set.id === 'punch').tools[0];
  const markups = await store.dispatch(
    addMarkups(DOCUMENT_ID, [drawFields(punchTool, [100, 100])]),
  );

  await store.dispatch(duplicateMarkups(DOCUMENT_ID, markups));

  expect(getMarkups().map(markup => markup.properties.punchNumber)).toEqual([
    1, 2,
  ]);
});

test('a duplicate has the attachments of its original', async () => {
  const [original] = await addRectangles('A');
  const attachments = [{markupId: original.id, mediaId: 'photo', order: 0}];
  await store.dispatch(editRecords(DOCUMENT_ID, {attachments}));

  await store.dispatch(duplicateMarkups(DOCUMENT_ID, [original]));

  const byMarkup = selectAttachmentsByMarkup(store.getState(), DOCUMENT_ID);
  expect(getMarkups().map(({id}) => byMarkup.get(id)[0].mediaId)).toEqual([
    'photo',
    'photo',
  ]);
});

test('markups pasted on a rotated page keep their arrangement on screen', async () => {
  const rotatedPage = {...TEST_PAGE, id: 'page-2', rotation: 90};
  const structure = {
    ...selectStructure(store.getState(), DOCUMENT_ID),
    pages: [TEST_PAGE, rotatedPage],
  };
  store.dispatch(structureReplaced({documentId: DOCUMENT_ID, structure}));
  const row = [100, 400].map(x =>
    buildRectangle({geometry: [x, 100, x + 50, 150]}),
  );
  store.dispatch(
    copyMarkups(
      DOCUMENT_ID,
      await store.dispatch(addMarkups(DOCUMENT_ID, row)),
    ),
  );
  store.dispatch(focusRequested({pageId: rotatedPage.id}));

  await store.dispatch(pasteMarkups(DOCUMENT_ID, [1000, 800]));

  const centers = getMarkups().map(markup =>
    convertToDisplay(
      rotatedPage,
      ...getBoundsCenter(getMarkupBounds(markup, {page: rotatedPage})),
    ).map(Math.round),
  );
  expect(centers).toEqual([
    [650, 1000],
    [950, 1000],
  ]);
});

describe('measurements pasted on another page', () => {
  const ROOM = [100, 100, 300, 100, 300, 140, 140, 140, 140, 300, 100, 300];

  async function pasteOnPage(pageFields, fieldsList) {
    const page = {...TEST_PAGE, id: 'page-2', ...pageFields};
    const structure = {
      ...selectStructure(store.getState(), DOCUMENT_ID),
      pages: [TEST_PAGE, page],
    };
    store.dispatch(structureReplaced({documentId: DOCUMENT_ID, structure}));
    const markups = await store.dispatch(addMarkups(DOCUMENT_ID, fieldsList));
    store.dispatch(copyMarkups(DOCUMENT_ID, markups));
    store.dispatch(focusRequested({pageId: page.id}));
    await store.dispatch(pasteMarkups(DOCUMENT_ID, [1000, 800]));
    return page;
  }

  test('keep their value at the same printed scale and another UserUnit', async () => {
    // 72 pt is 25.4 mm on paper.
    const page = await pasteOnPage({userUnit: 4}, [
      drawFields(BUILT_IN_TOOLS.length, [100, 100, 172, 100]),
    ]);

    const calibration = createRatioCalibration({ratio: 100, unit: 'm'}, page);
    expect(formatMeasurement(getMarkups()[0], calibration)).toBe('2.54 m');
  });

  test.each([{rotation: 90}, {rotation: 270, userUnit: 4}])(
    'of one room still coincide with %j',
    async pageFields => {
      await pasteOnPage(
        pageFields,
        [BUILT_IN_TOOLS.area, BUILT_IN_TOOLS.perimeter].map(tool =>
          drawFields(tool, ROOM),
        ),
      );

      const [area, perimeter] = getMarkups();
      expect(perimeter.geometry).toEqual(
        area.geometry.map(coordinate => expect.closeTo(coordinate)),
      );
    },
  );
});

test.each([
  ['front', ['A', 'D', 'B', 'C']],
  ['back', ['B', 'C', 'A', 'D']],
])(
  'markups moved to the %s keep their own order',
  async (position, expected) => {
    const [, second, third] = await addRectangles('A', 'B', 'C', 'D');

    await store.dispatch(
      restackMarkups(DOCUMENT_ID, [third, second], position),
    );

    expect(getSubjects()).toEqual(expected);
  },
);

test('the Undo of a deletion does not undo a later edit', async () => {
  const [{id}] = await addRectangles('A');
  await store.dispatch(deleteMarkups(DOCUMENT_ID, [id]));
  await addRectangles('B');

  expect(() => store.dispatch(undoDeletion(DOCUMENT_ID, id))).toThrow(
    expect.objectContaining({code: 'laterEdits'}),
  );
});

test("the list's filter hides other markups, but not a selected one", async () => {
  const [first, , third] = await addRectangles('A', 'B', 'C');

  store.dispatch(markupFilterChanged([first.id]));
  store.dispatch(markupsSelected([third.id]));

  expect(getSubjects()).toEqual(['A', 'C']);
});

test('only a completed markup has the completed badge', async () => {
  const markups = await addRectangles('completed', 'accepted', 'none');
  const changes = markups.map(({id, subject}) => ({
    targetId: id,
    field: 'status',
    value: subject,
  }));

  await store.dispatch(setFieldValues(DOCUMENT_ID, changes));

  expect(selectSheetBadges(store.getState(), DOCUMENT_ID)).toMatchObject([
    {markupId: markups[0].id, kind: 'completed'},
  ]);
});

describe('pen strokes', () => {
  const drawStrokeAt = x =>
    store.dispatch(
      insertPenStroke({
        documentId: DOCUMENT_ID,
        fields: drawFields(BUILT_IN_TOOLS.pen, [x, 100, x + 20, 130]),
      }),
    );

  beforeEach(async () => {
    store.dispatch(toolChosen(BUILT_IN_TOOLS.pen));
    await drawStrokeAt(100);
  });

  afterEach(() => jest.restoreAllMocks());

  test('written side by side join one markup', async () => {
    await drawStrokeAt(130);

    expect(getMarkups().map(markup => markup.properties.strokeOffsets)).toEqual(
      [[0, 4]],
    );
  });

  test('that joined are undone one at a time', async () => {
    await drawStrokeAt(130);

    await store.dispatch(undoEdit(DOCUMENT_ID));

    expect(getMarkups()[0].geometry).toEqual([100, 100, 120, 130]);
  });

  test('far apart stay separate', async () => {
    await drawStrokeAt(900);

    expect(getMarkups()).toHaveLength(2);
  });

  test('after a pause stay separate', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);

    await drawStrokeAt(130);

    expect(getMarkups()).toHaveLength(2);
  });
});
