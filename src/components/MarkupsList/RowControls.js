import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import Checkbox from 'common/Checkbox';
import IconButton from 'common/IconButton';
import {listText} from 'localization/markupsList';
import {colors} from 'theme';

export function RowCheckbox({row, isChecked, onToggle, style}) {
  return (
    <Checkbox
      isLabelHidden
      label={listText.selectRow(row.title)}
      value={isChecked}
      onChange={() => onToggle(row)}
      style={style}
    />
  );
}

export function ThreadButton({row, onOpenThread}) {
  return (
    <IconButton
      icon={MessageSquareReply}
      size={19}
      color={colors.textSecondary}
      label={listText.repliesTo(row.title)}
      onPress={() => onOpenThread(row.id)}
    />
  );
}
