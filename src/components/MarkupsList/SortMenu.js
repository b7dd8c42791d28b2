import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useSelector} from 'react-redux';
import Chip from 'common/Chip';
import Menu from 'common/Menu';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {
  selectColumns,
  selectListPreferences,
} from 'store/markupsList/selectors';
import {toggleSort} from 'store/markupsList/thunks';

/** Stands in for the table's header on a phone. Choosing the sort column again reverses it. */
export default function SortMenu({documentId}) {
  const dispatchEdit = useEditDispatch();
  const columns = useSelector(state => selectColumns(state, documentId));
  const sort = useSelector(
    state => selectListPreferences(state, documentId).sort,
  );
  const direction = sort.isDescending
    ? listText.descending
    : listText.ascending;
  const items = columns.map(({id, label}) => ({
    key: id,
    label,
    description: id === sort.columnId ? direction : undefined,
    isSelected: id === sort.columnId,
    onPress: () => dispatchEdit(toggleSort(documentId, id)),
  }));

  return (
    <Menu
      items={items}
      renderTrigger={openMenu => (
        <Chip icon={ArrowUpDown} label={listText.sort} onPress={openMenu} />
      )}
    />
  );
}
