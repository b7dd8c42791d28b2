import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import Chip from 'common/Chip';
import IconButton from 'common/IconButton';
import SearchField from 'common/SearchField';
import Text from 'common/Text';
import ExportListButton from 'components/Share/ExportListButton';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {listText} from 'localization/markupsList';
import {listToggled} from 'store/viewer/slice';
import {colors, spacing} from 'theme';
import ColumnsDialog from './ColumnsDialog';
import FilterChips from './FilterChips';
import SortMenu from './SortMenu';

const MIN_WIDTH_FOR_LABELS = 1020;

/** `query` is null until the user opens the search field. */
export default function Toolbar({
  documentId,
  width,
  rows,
  columns,
  totalCount,
  query,
  onChangeQuery,
  onStartChecking,
}) {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const isCompact = width < MIN_WIDTH_FOR_LABELS;
  const columnsProps = {
    icon: Columns3,
    label: listText.columns,
    onPress: () => setIsChoosingColumns(true),
  };

  const filters =
    query === null ? (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {isPhone && <SortMenu documentId={documentId} />}
        <FilterChips documentId={documentId} />
      </ScrollView>
    ) : (
      <>
        <SearchField
          autoFocus
          label={listText.search}
          value={query}
          onChangeText={onChangeQuery}
          style={styles.flexible}
        />
        <Button
          variant="ghost"
          label={commonText.cancel}
          onPress={() => onChangeQuery(null)}
        />
      </>
    );
  const hasRows = totalCount > 0;

  return (
    <View style={styles.toolbar}>
      <View style={styles.line}>
        <Text role="heading" variant={isPhone ? 'subheading' : 'heading'}>
          {listText.title}
        </Text>
        <Text isSecondary style={styles.count}>
          {totalCount.toLocaleString('en-US')}
        </Text>
        <View style={[styles.line, styles.flexible]}>
          {hasRows && !isPhone && filters}
        </View>
        {hasRows && query === null && (
          <IconButton
            icon={Search}
            size={20}
            label={listText.search}
            onPress={() => onChangeQuery('')}
          />
        )}
        {hasRows && onStartChecking && (
          <IconButton
            icon={ListChecks}
            size={20}
            label={listText.selectRows}
            onPress={onStartChecking}
          />
        )}
        <View style={[styles.line, !isCompact && styles.labelledActions]}>
          {isCompact ? (
            <IconButton size={20} {...columnsProps} />
          ) : (
            <Chip {...columnsProps} />
          )}
          {hasRows && (
            <ExportListButton
              documentId={documentId}
              rows={rows}
              columns={columns}
              isCompact={isCompact}
            />
          )}
        </View>
        <IconButton
          icon={X}
          size={20}
          color={colors.textSecondary}
          label={listText.close}
          onPress={() => dispatch(listToggled())}
        />
      </View>
      {hasRows && isPhone && <View style={styles.line}>{filters}</View>}
      {isChoosingColumns && (
        <ColumnsDialog
          documentId={documentId}
          onClose={() => setIsChoosingColumns(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingLeft: 20, paddingRight: spacing.sm, paddingBottom: 6},
  line: {flexDirection: 'row', alignItems: 'center'},
  count: {marginLeft: spacing.sm, marginRight: spacing.md},
  flexible: {flex: 1},
  chips: {gap: spacing.sm},
  labelledActions: {gap: spacing.sm, marginHorizontal: spacing.xs},
});
