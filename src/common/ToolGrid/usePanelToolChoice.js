import {useDispatch, useSelector} from 'react-redux';
import {useLayout} from 'hooks/useLayout';
import {selectActiveTool} from 'store/tools/selectors';
import {chooseTool} from 'store/tools/thunks';
import {panelClosed} from 'store/viewer/slice';

/** Returns the tile props with which a Viewer panel offers `tool`. */
export function usePanelToolChoice() {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const activeToolId = useSelector(state => selectActiveTool(state)?.id);

  return tool => ({
    isSelected: tool.id === activeToolId,
    onPress() {
      dispatch(chooseTool(tool));
      // On a phone the panel covers the sheet on which the tool is about to be used.
      if (isPhone) {
        dispatch(panelClosed());
      }
    },
  });
}
