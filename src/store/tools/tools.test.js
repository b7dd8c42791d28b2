import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {selectSavedTools} from 'store/toolSets/selectors';
import {createTestStore} from '../../../test/createTestStore';
import {
  selectActiveTool,
  selectIsToolKept,
  selectRecentToolIds,
} from './selectors';
import {changeActiveToolStyle, chooseTool, toggleToolKept} from './thunks';

const [GENERAL_PUNCH, CONCRETE_PUNCH] = SYMBOL_SETS[0].tools;
const BLUE = '#1668DC';

let store;
let services;

beforeEach(async () => {
  ({store, services} = await createTestStore());
});

async function getColorOnChoosing(tool) {
  await store.dispatch(chooseTool(tool));
  return selectActiveTool(store.getState()).template.style.color;
}

async function recolorTool(tool, color) {
  await store.dispatch(chooseTool(tool));
  await store.dispatch(changeActiveToolStyle({color}));
}

test('a tool remembers its style after a restart', async () => {
  await recolorTool(BUILT_IN_TOOLS.cloud, BLUE);

  ({store} = await createTestStore({
    keyValueStorage: services.keyValueStorage,
  }));

  expect(await getColorOnChoosing(BUILT_IN_TOOLS.cloud)).toBe(BLUE);
});

test("one tool's style leaves the other tools as they were", async () => {
  await recolorTool(BUILT_IN_TOOLS.cloud, BLUE);

  expect(await getColorOnChoosing(BUILT_IN_TOOLS.arrow)).toBe('#E0261B');
});

test('a saved tool returns to its saved style when it is chosen again', async () => {
  const [savedTool] = selectSavedTools(store.getState());
  await recolorTool(savedTool, BLUE);

  expect(await getColorOnChoosing(savedTool)).toBe(
    savedTool.template.style.color,
  );
});

test.each([
  ['the pen', BUILT_IN_TOOLS.pen, true],
  ['a punch symbol', GENERAL_PUNCH, true],
  ['the cloud', BUILT_IN_TOOLS.cloud, false],
])('whether %s stays active by default', async (_, tool, expected) => {
  await store.dispatch(chooseTool(tool));

  expect(selectIsToolKept(store.getState())).toBe(expected);
});

test('Keep tool makes the cloud stay active', async () => {
  await store.dispatch(chooseTool(BUILT_IN_TOOLS.cloud));

  await store.dispatch(toggleToolKept());

  expect(selectIsToolKept(store.getState())).toBe(true);
});

test('recent symbols are listed once each, latest first', async () => {
  for (const tool of [GENERAL_PUNCH, CONCRETE_PUNCH, GENERAL_PUNCH]) {
    await store.dispatch(chooseTool(tool));
  }

  expect(selectRecentToolIds(store.getState())).toEqual([
    GENERAL_PUNCH.id,
    CONCRETE_PUNCH.id,
  ]);
});
