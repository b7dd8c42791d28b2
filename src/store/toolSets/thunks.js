import {createId} from 'services/createId';
import {selectActiveTool} from 'store/tools/selectors';
import {toolChosen} from 'store/viewer/slice';
import {MAX_NAME_LENGTH} from './limits';
import {selectSavedTool, selectToolSet, selectToolSets} from './selectors';
import {updateToolSets} from './storage';

const insertAt = (items, index, item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

const omitTool = (sets, toolId) =>
  sets.map(set => ({
    ...set,
    tools: set.tools.filter(tool => tool.id !== toolId),
  }));

/** `toolSet` is `{id, name}`; it is created when it does not exist. */
function insertTool(sets, toolSet, tool, index = Infinity) {
  if (!sets.some(set => set.id === toolSet.id)) {
    return [{id: toolSet.id, name: toolSet.name, tools: [tool]}, ...sets];
  }
  return sets.map(set =>
    set.id === toolSet.id
      ? {...set, tools: insertAt(set.tools, index, tool)}
      : set,
  );
}

function createUniqueName(name, sets) {
  const usedNames = new Set(sets.map(set => set.name));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) {
    const suffix = ` (${number})`;
    candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

function findTool(state, toolId) {
  const toolSet = selectToolSets(state).find(set =>
    set.tools.some(tool => tool.id === toolId),
  );
  const tool = selectSavedTool(state, toolId);
  return {toolSet, tool, index: toolSet.tools.indexOf(tool)};
}

/** Adds a set at the top, with new ids and a name that no other set has, so that it replaces nothing. Resolves the set. */
export const addToolSet =
  ({name, tools = []}) =>
  async (dispatch, getState) => {
    const id = createId();
    const newTools = tools.map(({label, template}) => ({
      id: createId(),
      label,
      template,
    }));
    await dispatch(
      updateToolSets(sets => [
        {id, name: createUniqueName(name, sets), tools: newTools},
        ...sets,
      ]),
    );
    return selectToolSet(getState(), id);
  };

export const renameToolSet = (setId, name) =>
  updateToolSets(sets =>
    sets.map(set => (set.id === setId ? {...set, name} : set)),
  );

export const moveToolSet = (setId, index) =>
  updateToolSets(sets =>
    insertAt(
      sets.filter(set => set.id !== setId),
      index,
      sets.find(set => set.id === setId),
    ),
  );

export const deleteToolSet = setId =>
  updateToolSets(sets => sets.filter(set => set.id !== setId));

/** Adds a tool to `toolSet` (`{id, name}`), at the end unless `index` is given. Resolves the tool. */
export const addTool =
  (toolSet, {label, template}, index) =>
  async dispatch => {
    const tool = {id: createId(), label, template};
    await dispatch(
      updateToolSets(sets => insertTool(sets, toolSet, tool, index)),
    );
    return tool;
  };

/** Replaces the tool with the same id. It keeps its index unless `toolSet` is another set. */
export const updateTool = (toolSet, tool) => async (dispatch, getState) => {
  const previous = findTool(getState(), tool.id);
  const index = previous.toolSet.id === toolSet.id ? previous.index : undefined;
  await dispatch(
    updateToolSets(sets =>
      insertTool(omitTool(sets, tool.id), toolSet, tool, index),
    ),
  );
  if (selectActiveTool(getState())?.id === tool.id) {
    dispatch(toolChosen(tool));
  }
};

export const moveTool = (toolId, setId, index) => (dispatch, getState) => {
  const tool = selectSavedTool(getState(), toolId);
  const toolSet = selectToolSet(getState(), setId);
  return dispatch(
    updateToolSets(sets =>
      insertTool(omitTool(sets, toolId), toolSet, tool, index),
    ),
  );
};

export const duplicateTool = toolId => (dispatch, getState) => {
  const {toolSet, tool, index} = findTool(getState(), toolId);
  return dispatch(addTool(toolSet, tool, index + 1));
};

/** Resolves a thunk that puts the tool back. */
export const deleteTool = toolId => async (dispatch, getState) => {
  const {toolSet, tool, index} = findTool(getState(), toolId);
  await dispatch(updateToolSets(sets => omitTool(sets, toolId)));
  return addTool(toolSet, tool, index);
};
