import {ScrollView, StyleSheet, View} from 'react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useDispatch, useSelector} from 'react-redux';
import Chip from 'common/Chip';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import {showErrorToast} from 'common/Toast';
import {useLayout} from 'hooks/useLayout';
import {documentsText} from 'localization/documents';
import {
  DOCUMENT_FILTERS,
  DOCUMENT_SORTS,
  selectFilterCounts,
} from 'store/documents/listing';
import {setDocumentSort} from 'store/documents/preferences';
import {spacing} from 'theme';

const FILTER_IDS = ['all', ...Object.keys(DOCUMENT_FILTERS)];

export default function FilterBar({filterId, sortId, onChangeFilter}) {
  const dispatch = useDispatch();
  const counts = useSelector(selectFilterCounts);
  const {isPhone} = useLayout();
  const sortLabel = documentsText.sortedBy(documentsText.sorts[sortId]);

  const sortItems = Object.keys(DOCUMENT_SORTS).map(id => ({
    label: documentsText.sorts[id],
    isSelected: id === sortId,
    onPress: () => dispatch(setDocumentSort(id)).catch(showErrorToast),
  }));

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {FILTER_IDS.map(id => (
          <Chip
            key={id}
            role="radio"
            label={documentsText.filters[id]}
            count={counts[id]}
            isSelected={id === filterId}
            onPress={() => onChangeFilter(id)}
          />
        ))}
      </ScrollView>
      <Menu
        title={documentsText.sortBy}
        items={sortItems}
        renderTrigger={openMenu =>
          isPhone ? (
            <IconButton
              icon={ArrowUpDown}
              size={20}
              label={sortLabel}
              onPress={openMenu}
            />
          ) : (
            <Chip
              hasMenu
              label={documentsText.sorts[sortId]}
              aria-label={sortLabel}
              onPress={openMenu}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  chips: {gap: spacing.sm},
});
