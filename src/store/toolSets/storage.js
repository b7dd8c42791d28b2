import {starterText} from 'localization/tools';
import {createMapById} from 'services/collections';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {createStarterSets} from './defaultSets';
import {MAX_SET_COUNT, MAX_TOOL_COUNT, MAX_TOOLS_PER_SET} from './limits';
import {selectSavedTools, selectToolSets} from './selectors';
import {toolSetsChanged} from './slice';

// Each tool is a record of its own, because a custom symbol can be large. One index record names and orders them.
const INDEX_COLLECTION = 'toolSetIndex';
const TOOL_COLLECTION = 'savedTools';

/** Tools without an index mean that the index record is corrupt. Their sets are lost, but they are not. */
function createUnindexedSets(tools) {
  if (tools.length === 0) {
    return createStarterSets();
  }
  return splitIntoBatches(tools, MAX_TOOLS_PER_SET).map(setTools => ({
    id: createId(),
    name: starterText.recoveredSetName,
    tools: setTools,
  }));
}

export const loadToolSets =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const [[index], tools] = await Promise.all([
      recordStorage.load(INDEX_COLLECTION),
      recordStorage.load(TOOL_COLLECTION),
    ]);
    const toolsById = createMapById(tools);
    const sets = index?.sets.map(({toolIds, ...set}) => ({
      ...set,
      tools: toolIds.flatMap(id => toolsById.get(id) ?? []),
    }));
    dispatch(
      toolSetsChanged({
        sets: sets ?? createUnindexedSets(tools),
        isStored: Boolean(index),
      }),
    );
  };

function assertWithinLimits(sets, toolCount) {
  if (sets.length > MAX_SET_COUNT || toolCount > MAX_TOOL_COUNT) {
    throw new AppError(
      'toolCollectionFull',
      `${sets.length} sets with ${toolCount} tools exceed the limits`,
      {
        maxSetCount: MAX_SET_COUNT,
        maxToolCount: MAX_TOOL_COUNT,
      },
    );
  }
  const fullSet = sets.find(set => set.tools.length > MAX_TOOLS_PER_SET);
  if (fullSet) {
    throw new AppError(
      'toolSetFull',
      `Set ${fullSet.id} has more than ${MAX_TOOLS_PER_SET} tools`,
      {
        maxToolCount: MAX_TOOLS_PER_SET,
      },
    );
  }
}

function createIndexRecord(sets) {
  return {
    id: 'index',
    sets: sets.map(({tools, ...set}) => ({
      ...set,
      toolIds: tools.map(tool => tool.id),
    })),
  };
}

/** Stores `updateSets(sets)` in one transaction and then shows it. A failure changes nothing. */
export const updateToolSets =
  updateSets =>
  (dispatch, getState, {recordStorage, toolSetWriteQueue}) =>
    toolSetWriteQueue.runTask(async () => {
      const state = getState();
      const sets = updateSets(selectToolSets(state));
      const tools = sets.flatMap(set => set.tools);
      assertWithinLimits(sets, tools.length);

      const storedTools = new Set(
        state.toolSets.isStored ? selectSavedTools(state) : [],
      );
      await recordStorage.save([
        {collection: INDEX_COLLECTION, record: createIndexRecord(sets)},
        ...tools
          .filter(tool => !storedTools.has(tool))
          .map(record => ({collection: TOOL_COLLECTION, record})),
      ]);
      dispatch(toolSetsChanged({sets, isStored: true}));

      const toolIds = new Set(tools.map(tool => tool.id));
      await recordStorage.remove(
        [...storedTools]
          .filter(({id}) => !toolIds.has(id))
          .map(({id}) => ({collection: TOOL_COLLECTION, id})),
      );
    });
