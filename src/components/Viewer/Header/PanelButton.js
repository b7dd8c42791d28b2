import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {panelClosed, panelOpened} from 'store/viewer/slice';

export default function PanelButton({panel, icon, label}) {
  const dispatch = useDispatch();
  const isOpen = useSelector(state => state.viewer.panel === panel);
  return (
    <IconButton
      icon={icon}
      label={label}
      isActive={isOpen}
      onPress={() => dispatch(isOpen ? panelClosed() : panelOpened(panel))}
    />
  );
}
