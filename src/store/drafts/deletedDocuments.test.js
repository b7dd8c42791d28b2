import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {duplicateDocument} from 'store/documents/duplicateDocument';
import {deleteDirectory, deleteDocument} from 'store/documents/organize';
import {selectForeignAnnotations, selectMarkups} from 'store/records/selectors';
import {selectReplyDraft} from 'store/review/selectors';
import {replyDraftChanged} from 'store/review/slice';
import {watchDrafts} from './storage';

const PLAN = 'Set/Plan.pdf';
const TEXT = 'Checked on site';

let device;
let remote;

/** Types a reply to the first annotation that `selectAnnotations` lists, and resolves its id. */
const typeReply = selectAnnotations =>
  device.withDocument('Plan', id => {
    const markupId = selectAnnotations(device.getState(), id)[0].id;
    device.dispatch(replyDraftChanged({markupId, text: TEXT}));
    return markupId;
  });

const getDraft = markupId => selectReplyDraft(device.getState(), markupId);
const deleteByName = name =>
  device.dispatch(deleteDocument(device.getDocument(name).id));

beforeEach(async () => {
  ({device, remote} = await createSyncTestDevice({
    paths: [PLAN, 'Set/Section.pdf'],
  }));
  await remote.addMarkup(PLAN, 'theirs');
  await device.sync();
  await device.addMarkup('Plan', 'mine');
  device.dispatch(watchDrafts());
});

test.each([
  ['a markup', selectMarkups],
  ['another program’s annotation', selectForeignAnnotations],
])(
  'deleting a document removes the stored draft of a reply to %s',
  async (_, selectAnnotations) => {
    const {draftWriteQueue, recordStorage} = device.services;
    await typeReply(selectAnnotations);

    await deleteByName('Plan');

    expect(
      await draftWriteQueue.runTask(() => recordStorage.load('replyDrafts')),
    ).toEqual([]);
  },
);

test('deleting a directory removes the drafts of its documents', async () => {
  const markupId = await typeReply(selectMarkups);

  await device.dispatch(
    deleteDirectory(device.getDocument('Plan').directoryId),
  );

  expect(getDraft(markupId)).toBe('');
});

test('deleting another document keeps the draft', async () => {
  const markupId = await typeReply(selectMarkups);

  await deleteByName('Section');

  expect(getDraft(markupId)).toBe(TEXT);
});

test('a draft stays while a copy of the document has its markup', async () => {
  const markupId = await typeReply(selectMarkups);
  await device.dispatch(
    duplicateDocument(device.getDocument('Plan').id, {name: 'Copy'}),
  );

  await deleteByName('Plan');

  expect(getDraft(markupId)).toBe(TEXT);
});

test('a draft stays when sync replaces its document with a newer version', async () => {
  await device.sync();
  const markupId = await typeReply(selectMarkups);
  await remote.addMarkup(PLAN, 'later');

  await device.sync();

  expect(await device.readComments('Plan')).toContain('later');
  expect(getDraft(markupId)).toBe(TEXT);
});
