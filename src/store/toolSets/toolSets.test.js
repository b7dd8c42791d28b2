import fc from 'fast-check';
import {templateSchema} from 'markup/schemas';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {MY_TOOLS_SET} from './defaultSets';
import {selectSavedTools, selectToolSet, selectToolSets} from './selectors';
import {
  addTool,
  addToolSet,
  deleteTool,
  deleteToolSet,
  moveTool,
  renameToolSet,
  updateTool,
} from './thunks';

const createTools = (...labels) =>
  labels.map(label => ({label, template: BUILT_IN_TOOLS.cloud.template}));

const listSetNames = store =>
  selectToolSets(store.getState()).map(set => set.name);

const listLabels = (store, setId) =>
  selectToolSet(store.getState(), setId).tools.map(tool => tool.label);

async function restartApp({keyValueStorage}, user) {
  const {store} = await createTestStore({keyValueStorage, user});
  return store;
}

let store;
let services;

beforeEach(async () => {
  ({store, services} = await createTestStore());
});

test('a new account has the starter sets for a punch walk and a design review', () => {
  expect(listSetNames(store)).toEqual(['Punch walk', 'Design review']);
});

test('every starter tool has a valid template', () => {
  const templates = selectSavedTools(store.getState()).map(
    tool => tool.template,
  );

  expect(templates.map(template => templateSchema.parse(template))).toEqual(
    templates,
  );
});

test('deleted starter sets do not return after a restart', async () => {
  await store.dispatch(deleteToolSet('punchWalk'));
  await store.dispatch(deleteToolSet('designReview'));

  expect(listSetNames(await restartApp(services))).toEqual([]);
});

test('another account on the device does not see a saved tool', async () => {
  await store.dispatch(addTool(MY_TOOLS_SET, createTools('Mine')[0]));

  const otherStore = await restartApp(services, {
    ...TEST_USER,
    id: 'architect',
  });

  expect(listSetNames(otherStore)).not.toContain('My tools');
});

test('a duplicated set gets a name of its own', async () => {
  const copy = await store.dispatch(
    addToolSet(selectToolSet(store.getState(), 'punchWalk')),
  );

  expect(copy.name).toBe('Punch walk (2)');
});

test('editing a tool of a duplicated set leaves the original as it was', async () => {
  const copy = await store.dispatch(
    addToolSet(selectToolSet(store.getState(), 'punchWalk')),
  );

  await store.dispatch(updateTool(copy, {...copy.tools[0], label: 'Changed'}));

  expect([
    listLabels(store, 'punchWalk')[0],
    listLabels(store, copy.id)[0],
  ]).toEqual(['Patch wall', 'Changed']);
});

test('moves a tool to an index of another set', async () => {
  const first = await store.dispatch(
    addToolSet({name: 'First', tools: createTools('a', 'b')}),
  );
  const second = await store.dispatch(
    addToolSet({name: 'Second', tools: createTools('x', 'y')}),
  );

  await store.dispatch(moveTool(first.tools[0].id, second.id, 1));

  expect([listLabels(store, first.id), listLabels(store, second.id)]).toEqual([
    ['b'],
    ['x', 'a', 'y'],
  ]);
});

test('undoing a deletion returns the tool to its index', async () => {
  const toolSet = await store.dispatch(
    addToolSet({name: 'Set', tools: createTools('a', 'b', 'c')}),
  );
  const restoreTool = await store.dispatch(deleteTool(toolSet.tools[1].id));

  await store.dispatch(restoreTool);

  expect(listLabels(store, toolSet.id)).toEqual(['a', 'b', 'c']);
});

test('two changes started together both take effect', async () => {
  await Promise.all([
    store.dispatch(renameToolSet('punchWalk', 'Level 1')),
    store.dispatch(renameToolSet('designReview', 'Level 2')),
  ]);

  expect(listSetNames(await restartApp(services))).toEqual([
    'Level 1',
    'Level 2',
  ]);
});

test('a change that cannot be stored is rejected and not shown', async () => {
  services.keyValueStorage.setStorageFull(true);

  await expect(
    store.dispatch(renameToolSet('punchWalk', 'Lost')),
  ).rejects.toMatchObject({code: 'storageFull'});

  expect(listSetNames(store)).toEqual(['Punch walk', 'Design review']);
});

test('refuses the 501st tool of a set', async () => {
  const tools = createTools(...Array(500).fill('tool'));
  const toolSet = await store.dispatch(addToolSet({name: 'Full', tools}));

  await expect(
    store.dispatch(addTool(toolSet, tools[0])),
  ).rejects.toMatchObject({code: 'toolSetFull'});
});

test('a restart restores the collection after any sequence of moves and deletions', async () => {
  const editArbitrary = fc.record({
    toolIndex: fc.nat(9),
    setId: fc.constantFrom('punchWalk', 'designReview', null),
    index: fc.nat(12),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, {maxLength: 8}), async edits => {
      ({store, services} = await createTestStore());
      for (const {toolIndex, setId, index} of edits) {
        const {id} = selectSavedTools(store.getState())[toolIndex];
        await store.dispatch(
          setId ? moveTool(id, setId, index) : deleteTool(id),
        );
      }

      const restarted = await restartApp(services);

      expect(selectToolSets(restarted.getState())).toEqual(
        selectToolSets(store.getState()),
      );
    }),
    {seed: 3, numRuns: 20},
  );
});
