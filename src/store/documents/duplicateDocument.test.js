import {
  selectAttachmentsByMarkup,
  selectMarkups,
} from 'store/records/selectors';
import {editRecords, loadDocument} from 'store/records/thunks';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';
import {duplicateDocument} from './duplicateDocument';

test('a copy keeps a markup but not its attachment that was never downloaded', async () => {
  const app = await createTestStore();
  const {dispatch, getState} = app.store;
  const {id} = await addTestDocument(app);
  await dispatch(loadDocument(id));
  await dispatch(
    editRecords(id, {
      markups: [buildRectangle({id: 'markup-1'})],
      attachments: [{markupId: 'markup-1', mediaId: 'on-the-server', order: 0}],
    }),
  );

  const copy = await dispatch(duplicateDocument(id, {name: 'Copy'}));

  await dispatch(loadDocument(copy.id));
  expect(selectMarkups(getState(), copy.id)).toHaveLength(1);
  expect(selectAttachmentsByMarkup(getState(), copy.id).size).toBe(0);
});
