import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {createLineCalibration} from 'markup/measurement/calibration';
import {addBookmark} from 'store/bookmarks/thunks';
import {addAttachments} from 'store/media/captures';
import {selectAttachments} from 'store/media/selectors';
import {rotatePages, stagePages} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {
  selectFieldValue,
  selectMarkups,
  selectPages,
  selectStructure,
} from 'store/records/selectors';
import {addReply, setFieldValues, updateMarkups} from 'store/records/thunks';

const PLAN = 'Set/Plan.pdf';

let device;
let remote;

const getMarkupId = id => selectMarkups(device.getState(), id)[0].id;
const getPage = id => selectPages(device.getState(), id)[0];
const editPlan = createThunk =>
  device.withDocument('Plan', id => device.dispatch(createThunk(id)));

async function attachFile() {
  const file = await device.pickBytes(Buffer.from('Cut sheet'), 'Notes.txt');
  await editPlan(id =>
    addAttachments({documentId: id, markupId: getMarkupId(id)}, [
      {...file, id: 'notes', mimeType: 'text/plain'},
    ]),
  );
}

const setField = (getTargetId, field, value) =>
  editPlan(id =>
    setFieldValues(id, [{targetId: getTargetId(id), field, value}]),
  );

const completeMarkup = () => setField(getMarkupId, 'status', 'completed');

async function setTrade() {
  await setField(() => 'trade', 'column', {
    name: 'Trade',
    kind: 'text',
    choices: [],
  });
  await setField(getMarkupId, 'custom.trade', 'Paint');
}

async function calibratePage() {
  const page = await device.withDocument('Plan', getPage);
  await setField(
    () => page.id,
    'calibration',
    createLineCalibration({lengthPoints: 100, realLength: 1, unit: 'm'}, page),
  );
}

async function receiveColleagueMarkup() {
  await device.sync();
  await remote.addMarkup(PLAN, 'theirs');
  await device.sync();
  expect(await device.readComments('Plan')).toEqual(['mine', 'theirs']);
}

beforeEach(async () => {
  ({device, remote} = await createSyncTestDevice());
  await device.addMarkup('Plan', 'mine');
  await device.sync();
});

describe('an older copy saved over the file is a conflict', () => {
  const EDITS = {
    markup: () => device.addMarkup('Plan', 'later'),
    comment: () =>
      editPlan(id =>
        updateMarkups(id, [{id: getMarkupId(id), comment: 'mine, reworded'}]),
      ),
    reply: () => editPlan(id => addReply(id, getMarkupId(id), 'Checked')),
    attachment: attachFile,
    status: completeMarkup,
    'custom value': setTrade,
    calibration: calibratePage,
  };

  test.each(Object.keys(EDITS))('when it lacks a synced %s', async kind => {
    const olderBytes = await remote.readFile(PLAN);
    await EDITS[kind]();
    await device.sync();
    await remote.writeFile(PLAN, olderBytes);

    await device.sync();

    expect(device.getSyncState('Plan')).toBe('conflict');
  });
});

describe('a colleague’s version keeps', () => {
  test('an attachment', async () => {
    await attachFile();

    await receiveColleagueMarkup();

    expect(
      await device.withDocument('Plan', id =>
        selectAttachments(device.getState(), id, getMarkupId(id)),
      ),
    ).toMatchObject([{name: 'Notes.txt'}]);
  });

  test('a calibration', async () => {
    const value = createLineCalibration(
      {lengthPoints: 100, realLength: 1, unit: 'm'},
      await device.withDocument('Plan', getPage),
    );
    await editPlan(id =>
      setFieldValues(id, [
        {targetId: getPage(id).id, field: 'calibration', value},
      ]),
    );

    await receiveColleagueMarkup();

    expect(
      await device.withDocument('Plan', id =>
        selectFieldValue(device.getState(), id, getPage(id).id, 'calibration'),
      ),
    ).toMatchObject(value);
  });

  test.each([
    ['a status', completeMarkup, 'status', 'completed'],
    ['a custom value', setTrade, 'custom.trade', 'Paint'],
  ])('%s', async (description, edit, field, expectedValue) => {
    await edit();

    await receiveColleagueMarkup();

    expect(
      await device.withDocument('Plan', id =>
        selectFieldValue(device.getState(), id, getMarkupId(id), field),
      ),
    ).toBe(expectedValue);
  });

  test('a page edit', async () => {
    await editPlan(id =>
      savePageEdits(
        id,
        rotatePages(stagePages(id, [getPage(id)]), [getPage(id).id], 90),
      ),
    );

    await receiveColleagueMarkup();

    expect(await device.withDocument('Plan', getPage)).toMatchObject({
      rotation: 90,
    });
  });

  test('a bookmark', async () => {
    await editPlan(id =>
      addBookmark(id, {title: 'Entry', pageId: getPage(id).id}),
    );

    await receiveColleagueMarkup();

    expect(
      await device.withDocument(
        'Plan',
        id => selectStructure(device.getState(), id).outline,
      ),
    ).toMatchObject([{title: 'Entry'}]);
  });
});
