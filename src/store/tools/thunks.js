import {describeError} from 'localization/errors';
import {noticePosted} from 'store/notices/slice';
import {selectSavedTool} from 'store/toolSets/selectors';
import {toolChosen} from 'store/viewer/slice';
import {applyStyle} from './applyStyle';
import {
  selectActiveTool,
  selectIsToolKept,
  selectToolStyles,
} from './selectors';
import {
  toolKeptChanged,
  toolPreferencesLoaded,
  toolStyleChanged,
  toolUsed,
} from './slice';

const COLLECTION = 'toolPreferences';

export const loadToolPreferences =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const [record] = await recordStorage.load(COLLECTION);
    dispatch(toolPreferencesLoaded(record?.preferences));
  };

const changePreferences =
  action =>
  async (dispatch, getState, {recordStorage}) => {
    dispatch(action);
    const record = {id: 'current', preferences: getState().tools};
    try {
      await recordStorage.save([{collection: COLLECTION, record}]);
    } catch (error) {
      dispatch(noticePosted({tone: 'error', text: describeError(error)}));
    }
  };

/** Makes `tool` active in the style it last had. null returns to Select. */
export const chooseTool = tool => async (dispatch, getState) => {
  dispatch(
    toolChosen(tool && applyStyle(tool, selectToolStyles(getState())[tool.id])),
  );
  if (['symbol', 'stamp'].includes(tool?.template.type)) {
    await dispatch(changePreferences(toolUsed(tool.id)));
  }
};

/** A built-in tool remembers the change. A saved tool has it only while active, so that a shared set stays as agreed. */
export const changeActiveToolStyle =
  stylePatch => async (dispatch, getState) => {
    const tool = selectActiveTool(getState());
    dispatch(toolChosen(applyStyle(tool, stylePatch)));
    if (!selectSavedTool(getState(), tool.id)) {
      await dispatch(
        changePreferences(toolStyleChanged({toolId: tool.id, stylePatch})),
      );
    }
  };

export const toggleToolKept = () => (dispatch, getState) => {
  const toolId = selectActiveTool(getState()).id;
  const isKept = !selectIsToolKept(getState());
  return dispatch(changePreferences(toolKeptChanged({toolId, isKept})));
};
