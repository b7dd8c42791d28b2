import {StyleSheet, View} from 'react-native';
import Button from 'common/Button';
import Checkbox from 'common/Checkbox';
import Chip from 'common/Chip';
import Menu from 'common/Menu';
import Text from 'common/Text';
import {showToast} from 'common/Toast';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {useBackHandler} from 'hooks/useBackHandler';
import {commonText} from 'localization/common';
import {listText} from 'localization/markupsList';
import {reviewText} from 'localization/review';
import {STATUSES} from 'markup/review';
import {setStatus} from 'store/review/thunks';
import {spacing} from 'theme';

/** Replaces the toolbar while rows are being checked. It acts only on checked rows that the filters still show. */
export default function BulkToolbar({
  documentId,
  rows,
  checkedIds,
  onChangeCheckedIds,
}) {
  const dispatchEdit = useEditDispatch();
  const markupIds = rows.map(row => row.id).filter(id => checkedIds.has(id));
  const stopChecking = () => onChangeCheckedIds(null);
  useBackHandler(true, stopChecking);

  async function applyStatus(status) {
    if (await dispatchEdit(setStatus(documentId, markupIds, status))) {
      stopChecking();
      showToast({
        text: listText.statusChanged(
          markupIds.length,
          reviewText.statusNames[status],
        ),
      });
    }
  }

  return (
    <View style={styles.toolbar}>
      <Checkbox
        isLabelHidden
        label={listText.selectAll}
        value={markupIds.length > 0 && markupIds.length === rows.length}
        onChange={isChecked =>
          onChangeCheckedIds(new Set(isChecked ? rows.map(row => row.id) : []))
        }
      />
      <Text variant="subheading" numberOfLines={1} style={styles.count}>
        {listText.selectedCount(markupIds.length)}
      </Text>
      <Menu
        items={STATUSES.map(status => ({
          label: reviewText.statusNames[status],
          onPress: () => applyStatus(status),
        }))}
        renderTrigger={openMenu => (
          <Chip
            hasMenu
            label={listText.setStatus}
            isDisabled={markupIds.length === 0}
            onPress={openMenu}
          />
        )}
      />
      <Button variant="ghost" label={commonText.done} onPress={stopChecking} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: 6,
  },
  count: {flex: 1},
});
