import {selectMarkups} from 'store/records/selectors';
import {editRecords} from 'store/records/thunks';
import {createSampleDrawings} from '../../dev/sampleDrawings';
import {createFloorPlanEdit} from '../../dev/seed/sampleMarkups';
import {createExportTestStore} from '../../test/export/createExportTestStore';
import {createSitePhoto} from '../../test/export/sampleImages';

/** Resolves three sample sheets as Keelmark exports them, with punch items, replies and photos on the first. */
export async function createPunchWalk() {
  const testStore = await createExportTestStore();
  const {store} = testStore;
  const document = await testStore.importBytes(
    await createSampleDrawings({sheetNumbers: ['A101', 'A102', 'A201']}),
  );
  await store.dispatch(
    editRecords(document.id, createFloorPlanEdit(testStore.getPage(document))),
  );
  const [paint, drywall] = selectMarkups(store.getState(), document.id);
  const photos = [
    [paint, {width: 1600, height: 1200}, 'East wall after the second coat'],
    [drywall, {width: 1200, height: 1600}, 'Crack at the window return'],
    [drywall, {width: 1600, height: 1200}, ''],
  ];
  for (const [order, [markup, size, caption]] of photos.entries()) {
    await testStore.attachBytes(
      document,
      markup.id,
      await createSitePhoto(size),
      {caption, order},
    );
  }
  return testStore.exportBytes(document);
}
