import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {PDFDocument, PDFString} from 'pdf-lib';
import {addAttachments} from 'store/media/captures';
import {selectForeignAnnotations} from 'store/records/selectors';
import {addReply, setFieldValues} from 'store/records/thunks';
import {setStatus} from 'store/review/thunks';

const PLAN = 'Set/Plan.pdf';

let device;
let remote;

const editAnnotation = createThunk =>
  device.withDocument('Plan', id => {
    const [annotation] = selectForeignAnnotations(device.getState(), id);
    return device.dispatch(createThunk(id, annotation.id));
  });

const EDITS = {
  reply: () => editAnnotation((id, targetId) => addReply(id, targetId, 'Done')),

  status: () =>
    editAnnotation((id, targetId) => setStatus(id, [targetId], 'completed')),

  'custom value': () =>
    editAnnotation((id, targetId) =>
      setFieldValues(id, [
        {
          targetId: 'trade',
          field: 'column',
          value: {name: 'Trade', kind: 'text', choices: []},
        },
        {targetId, field: 'custom.trade', value: 'Paint'},
      ]),
    ),

  async attachment() {
    const file = await device.pickBytes(Buffer.from('Cut sheet'), 'Notes.txt');
    await editAnnotation((documentId, markupId) =>
      addAttachments({documentId, markupId}, [
        {...file, id: 'notes', mimeType: 'text/plain'},
      ]),
    );
  },
};

/** Resolves `bytes` with a later review state on the first annotation, as desktop software would add it. */
async function addDesktopState(bytes) {
  const pdfDocument = await PDFDocument.load(bytes);
  const {node} = pdfDocument.getPage(0);
  const state = pdfDocument.context.obj({
    Type: 'Annot',
    Subtype: 'Text',
    Rect: [0, 0, 20, 20],
    IRT: node.Annots().get(0),
    StateModel: PDFString.of('Review'),
    State: PDFString.of('Rejected'),
    M: PDFString.fromDate(new Date(Date.now() + 60_000)),
  });
  node.addAnnot(pdfDocument.context.register(state));
  return pdfDocument.save();
}

beforeEach(async () => {
  ({device, remote} = await createSyncTestDevice());
  await remote.addMarkup(PLAN, 'theirs');
  await device.sync();
});

describe.each(Object.keys(EDITS))(
  'a synced %s on another program’s annotation',
  kind => {
    test('makes a conflict of an older copy that is saved over the file', async () => {
      const olderBytes = await remote.readFile(PLAN);
      await EDITS[kind]();
      await device.sync();
      await remote.writeFile(PLAN, olderBytes);

      await device.sync();

      expect(device.getSyncState('Plan')).toBe('conflict');
    });

    test('makes no conflict of a colleague’s version that keeps it', async () => {
      await EDITS[kind]();
      await device.sync();
      await remote.addMarkup(PLAN, 'later');

      await device.sync();

      expect(await device.readComments('Plan')).toEqual(['later', 'theirs']);
    });
  },
);

test('a colleague’s later status is no conflict', async () => {
  await EDITS.status();
  await device.sync();
  await remote.writeFile(
    PLAN,
    await addDesktopState(await remote.readFile(PLAN)),
  );

  await device.sync();

  expect(device.getSyncState('Plan')).toBe('synced');
});
