import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from 'hooks/useServices';
import {calculateBounds} from 'markup/geometry/bounds';
import {getSelectionOutline} from 'markup/markupTypes';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {userChanged} from 'store/account/slice';
import {selectMarkups} from 'store/records/selectors';
import {addMarkups, loadDocument, undoEdit} from 'store/records/thunks';
import {selectStatus} from 'store/review/selectors';
import {markupsSelected} from 'store/viewer/slice';
import {addTestDocument, TEST_PAGE} from '../../../test/buildDocument';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {drawMarkup, SAMPLE_TOOLS} from '../../../test/markupFixtures';
import DetailsPanel from '.';

// The panel works on local records only.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const DOCUMENT_ID = 'document-1';
const POINTS = [100, 100, 300, 120, 200, 300];
const COLLEAGUE = {...TEST_USER, id: 'architect', displayName: 'Architect'};
const {arrow, cloud} = BUILT_IN_TOOLS;

let store;

/** Draws a markup with each of `tools`, and shows the panel to `viewer` with the first `selectedCount` selected. */
async function renderPanel(
  tools,
  {selectedCount = 1, viewer = TEST_USER} = {},
) {
  const context = await createTestStore();
  ({store} = context);
  await addTestDocument(context);
  await store.dispatch(loadDocument(DOCUMENT_ID));
  const markups = await store.dispatch(
    addMarkups(
      DOCUMENT_ID,
      tools.map(tool => drawMarkup(tool, POINTS, {page: TEST_PAGE})),
    ),
  );
  const ids = markups.map(markup => markup.id);
  store.dispatch(markupsSelected(ids.slice(0, selectedCount)));
  store.dispatch(userChanged(viewer));
  render(
    <ServicesContext.Provider value={context.services}>
      <Provider store={store}>
        <DetailsPanel documentId={DOCUMENT_ID} />
      </Provider>
    </ServicesContext.Provider>,
  );
  return ids;
}

const listMarkups = () => selectMarkups(store.getState(), DOCUMENT_ID);
const pressControl = async (role, name) =>
  act(async () => fireEvent.press(screen.getAllByRole(role, {name})[0]));
const typeText = async (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const selectMarkup = async id =>
  act(async () => store.dispatch(markupsSelected([id])));
const undoLastEdit = async () =>
  act(() => store.dispatch(undoEdit(DOCUMENT_ID)));

test('every type of markup has a Style tab with an opacity control', async () => {
  const ids = await renderPanel(
    SAMPLE_TOOLS.filter(tool => tool.template.type !== 'image'),
  );
  await pressControl('tab', 'Style');

  for (const id of ids) {
    await selectMarkup(id);
    expect(screen.getByRole('slider', {name: 'Opacity'})).toBeOnTheScreen();
  }
});

test('a typed comment undoes as one step', async () => {
  await renderPanel([cloud]);
  await typeText('Comment', 'C');
  await typeText('Comment', 'Crack');

  await undoLastEdit();

  expect(listMarkups()).toMatchObject([{comment: ''}]);
});

test('an unsent reply is still there after selecting another markup', async () => {
  const [firstId, secondId] = await renderPanel([cloud, arrow]);
  await typeText('Write a reply', 'Will check');

  await selectMarkup(secondId);
  await selectMarkup(firstId);

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(
    'Will check',
  );
});

test('two colour choices are two undo steps', async () => {
  await renderPanel([arrow]);
  await pressControl('tab', 'Style');
  await pressControl('radio', 'Blue');
  await pressControl('radio', 'Green');

  await undoLastEdit();

  expect(listMarkups()[0].style.color).toBe('#1668DC');
});

test('an option changes only the selected markups whose type has it', async () => {
  await renderPanel([arrow, cloud], {selectedCount: 2});
  await pressControl('tab', 'Style');

  await pressControl('radio', 'Dot');

  expect(listMarkups().map(markup => markup.style.startStyle)).toEqual([
    'circle',
    undefined,
  ]);
});

test("another author's markup has no comment field and no Style tab", async () => {
  await renderPanel([cloud], {viewer: COLLEAGUE});

  expect(screen.queryByLabelText('Comment')).toBeNull();
  expect(screen.queryByRole('tab', {name: 'Style'})).toBeNull();
  expect(screen.getByText(/Only Site lead can edit/)).toBeOnTheScreen();
});

test("a status on another author's markup records who set it", async () => {
  const [id] = await renderPanel([cloud], {viewer: COLLEAGUE});

  await pressControl('radio', 'Rejected');

  expect(selectStatus(store.getState(), DOCUMENT_ID, id)).toMatchObject({
    value: 'rejected',
    authorName: 'Architect',
  });
});

test('a text box that a longer comment would push off the page moves up', async () => {
  await renderPanel([BUILT_IN_TOOLS.text]);

  await typeText('Comment', 'OK\n'.repeat(9));

  const [, bottom] = calculateBounds(getSelectionOutline(listMarkups()[0]));
  expect(bottom).toBeCloseTo(TEST_PAGE.box[1]);
});
