import {encodeToBase64} from 'pdf-lib';
import {createId} from 'services/createId';
import {selectUser} from 'store/account/selectors';
import {importPdf} from 'store/documents/importPdf';
import {subscribeToSelector} from 'store/listeners';
import {selectPages} from 'store/records/selectors';
import {editRecords, withLoadedDocument} from 'store/records/thunks';
import testAccounts from '../backend/testAccounts.json';
import {createSampleDrawings} from '../sampleDrawings';
import {createFloorPlanEdit} from './sampleMarkups';

// One record for each sample that the account has received, so that a deleted sample stays deleted.
const SEEDED_COLLECTION = 'seededSamples';

// Documents lists the latest import first.
const SAMPLES = [
  {name: 'Elevations', sheetNumbers: ['A201']},
  {name: 'Power plan', sheetNumbers: ['E101']},
  {name: 'Site plan', sheetNumbers: ['C101']},
  {name: 'Alder Street Clinic', isMarkedUp: true},
];

const importSample =
  ({name, sheetNumbers, isMarkedUp}) =>
  async (dispatch, getState, {fileSystem}) => {
    const bytes = await createSampleDrawings({sheetNumbers});
    const path = `cache/samples/${createId()}`;
    await fileSystem.writeBase64(path, encodeToBase64(bytes));
    const {id} = await dispatch(
      importPdf({file: {name, path, sizeBytes: bytes.length}}),
    );
    if (isMarkedUp) {
      await dispatch(
        withLoadedDocument(id, () =>
          dispatch(
            editRecords(
              id,
              createFloorPlanEdit(selectPages(getState(), id)[0]),
            ),
          ),
        ),
      );
    }
  };

export const importMissingSamples =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const userId = selectUser(getState()).id;
    const seeded = await recordStorage.load(SEEDED_COLLECTION);
    for (const sample of SAMPLES) {
      const isSameUser = selectUser(getState())?.id === userId;
      if (isSameUser && !seeded.some(({id}) => id === sample.name)) {
        await dispatch(importSample(sample));
        await recordStorage.save([
          {collection: SEEDED_COLLECTION, record: {id: sample.name}},
        ]);
      }
    }
  };

/** Gives each test account with `hasSampleDocuments` the sample drawings at its first sign-in on a device. */
export function seedTestAccounts(store) {
  store.dispatch(
    subscribeToSelector(
      state => selectUser(state)?.id,
      async userId => {
        if (
          testAccounts.accounts.some(
            account => account.id === userId && account.hasSampleDocuments,
          )
        ) {
          await store.dispatch(importMissingSamples());
        }
      },
    ),
  );
}
