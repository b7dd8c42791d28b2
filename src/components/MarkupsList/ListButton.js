import List from 'lucide-react-native/icons/list';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {useLayout} from 'hooks/useLayout';
import {listText} from 'localization/markupsList';
import {DETAILS_PANEL, listToggled, panelClosed} from 'store/viewer/slice';

export default function ListButton() {
  const dispatch = useDispatch();
  const {isLandscape} = useLayout();
  const isOpen = useSelector(state => state.viewer.isListOpen);
  const panel = useSelector(state => state.viewer.panel);
  // Outside landscape, a panel takes the list's dock.
  const isCovered = panel !== null && !isLandscape;

  function toggleList() {
    if (isCovered || (!isOpen && panel === DETAILS_PANEL)) {
      dispatch(panelClosed());
    }
    if (!isCovered || !isOpen) {
      dispatch(listToggled());
    }
  }

  return (
    <IconButton
      icon={List}
      label={listText.region}
      isActive={isOpen && !isCovered}
      onPress={toggleList}
    />
  );
}
