import List from 'lucide-react-native/icons/list';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {useLayout} from 'hooks/useLayout';
import {listText} from 'localization/markupsList';
import {listToggled, panelClosed} from 'store/viewer/slice';

export default function ListButton() {
  const dispatch = useDispatch();
  const {isLandscape} = useLayout();
  const isOpen = useSelector(state => state.viewer.isListOpen);
  // Outside landscape, a panel takes the list's dock.
  const isCovered =
    useSelector(state => state.viewer.panel !== null) && !isLandscape;

  function toggleList() {
    if (isCovered) {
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
