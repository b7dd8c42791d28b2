import {getBoundsCorners} from 'markup/geometry/bounds';
import {createLineCalibration} from 'markup/measurement/calibration';
import {formatDepth, formatMeasurement} from 'markup/measurement/measure';
import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {selectMarkups} from 'store/records/selectors';
import {loadDocument, releaseDocument, undoEdit} from 'store/records/thunks';
import {addTestDocument, TEST_PAGE} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';
import {selectCalibration} from './selectors';
import {
  calibratePages,
  chooseMeasureTool,
  endLineCalibration,
  addMeasurement,
  setDepth,
  startLineCalibration,
} from './thunks';

const DOCUMENT_ID = 'document-1';

let store;

function calibrate(metersPer100Points) {
  const calibration = createLineCalibration(
    {lengthPoints: 100, realLength: metersPer100Points, unit: 'm'},
    TEST_PAGE,
  );
  return store.dispatch(
    calibratePages(DOCUMENT_ID, calibration, TEST_PAGE, [TEST_PAGE.id]),
  );
}

const getMarkups = () => selectMarkups(store.getState(), DOCUMENT_ID);

function getVolumeText() {
  return formatMeasurement(
    getMarkups()[0],
    selectCalibration(store.getState(), DOCUMENT_ID, TEST_PAGE.id),
  );
}

/** Each test starts with a 10 m x 5 m x 2 m volume. */
beforeEach(async () => {
  const testStore = await createTestStore();
  store = testStore.store;
  await addTestDocument(testStore);
  await store.dispatch(loadDocument(DOCUMENT_ID));
  await calibrate(1);
  const fields = createMarkupFields(
    BUILT_IN_TOOLS.volume,
    getBoundsCorners([0, 0, 1000, 500]),
    {page: TEST_PAGE},
  );
  await store.dispatch(addMeasurement(DOCUMENT_ID, fields, {}));
  await store.dispatch(setDepth(DOCUMENT_ID, getMarkups()[0].id, 2, 'm'));
});

test('fault case 8: reopening three times leaves a volume unchanged', async () => {
  for (let count = 0; count < 3; count++) {
    await store.dispatch(releaseDocument(DOCUMENT_ID));
    await store.dispatch(loadDocument(DOCUMENT_ID));
  }

  expect(getVolumeText()).toBe('100.00 m³');
});

test('fault case 8: doubling the scale keeps the entered depth', async () => {
  await calibrate(2);

  expect(formatDepth(getMarkups()[0].properties)).toBe('2 m');
  expect(getVolumeText()).toBe('400.00 m³');
});

test('undoing a recalibration restores the values', async () => {
  await calibrate(2);

  await store.dispatch(undoEdit(DOCUMENT_ID));

  expect(getVolumeText()).toBe('100.00 m³');
});

test('one undo removes a volume together with its first depth', async () => {
  await store.dispatch(undoEdit(DOCUMENT_ID));

  expect(getMarkups()).toEqual([]);
});

test('calibrating returns to the measure tool that it interrupted', async () => {
  await store.dispatch(chooseMeasureTool(DOCUMENT_ID, BUILT_IN_TOOLS.area));
  store.dispatch(startLineCalibration());

  await store.dispatch(endLineCalibration(BUILT_IN_TOOLS.length));

  expect(store.getState().viewer.tool.id).toBe('area');
});
