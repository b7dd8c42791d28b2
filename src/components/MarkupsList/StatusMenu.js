import {StyleSheet} from 'react-native';
import Badge from 'common/Badge';
import Menu from 'common/Menu';
import {STATUS_TONES} from 'common/Status/statusTones';
import Touchable from 'common/Touchable';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {reviewText} from 'localization/review';
import {STATUSES} from 'markup/review';
import {setStatus} from 'store/review/thunks';
import {sizes} from 'theme';

/** A row's status. Its menu is headed by who set it and when. */
export default function StatusMenu({documentId, row, canEdit}) {
  const dispatchEdit = useEditDispatch();
  const {value, authorName, changedAt} = row.status;
  const items = STATUSES.map(status => ({
    label: reviewText.statusNames[status],
    isSelected: status === value,
    isDisabled: !canEdit && status !== value,
    onPress: () =>
      status !== value && dispatchEdit(setStatus(documentId, [row.id], status)),
  }));

  return (
    <Menu
      title={
        authorName
          ? reviewText.statusSetBy(authorName, changedAt)
          : reviewText.status
      }
      items={items}
      renderTrigger={openMenu => (
        <Touchable
          aria-label={listText.statusOf(
            row.title,
            reviewText.statusNames[value],
          )}
          onPress={openMenu}
          style={styles.trigger}>
          <Badge
            label={reviewText.statusNames[value]}
            tone={STATUS_TONES[value]}
          />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
});
