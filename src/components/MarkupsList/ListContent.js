import {memo, useCallback, useDeferredValue, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from 'common/EmptyState';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {selectDocumentAccess} from 'store/documents/access';
import {selectRows} from 'store/markupsList/rows';
import {
  hasStoredFilters,
  NO_FILTERS,
  selectListPreferences,
  selectVisibleColumns,
  selectVisibleRows,
} from 'store/markupsList/selectors';
import {showRowOnSheet, updateListPreferences} from 'store/markupsList/thunks';
import BulkToolbar from './BulkToolbar';
import Footer from './Footer';
import RowList from './RowList';
import ThreadDialog from './ThreadDialog';
import Toolbar from './Toolbar';
import {useSheetFilter} from './useSheetFilter';

function toggleId(ids, id) {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) {
    nextIds.add(id);
  }
  return nextIds;
}

function ListContent({documentId, width}) {
  const dispatch = useDispatch();
  const dispatchEdit = useEditDispatch();
  const [query, setQuery] = useState(null);
  const [checkedIds, setCheckedIds] = useState(null);
  const [threadRowId, setThreadRowId] = useState(null);
  const appliedQuery = useDeferredValue(query?.trim() ?? '');

  const allRows = useSelector(state => selectRows(state, documentId));
  const rows = useSelector(state =>
    selectVisibleRows(state, documentId, appliedQuery),
  );
  const columns = useSelector(state => selectVisibleColumns(state, documentId));
  const preferences = useSelector(state =>
    selectListPreferences(state, documentId),
  );
  const selectedIds = useSelector(state => state.viewer.selectedIds);
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );

  const isFiltered = appliedQuery !== '' || hasStoredFilters(preferences);
  const threadRow = threadRowId && allRows.find(row => row.id === threadRowId);
  const showRow = useCallback(row => dispatch(showRowOnSheet(row)), [dispatch]);
  const toggleRow = useCallback(
    row => setCheckedIds(ids => toggleId(ids, row.id)),
    [],
  );
  const updatePreferences = patch =>
    dispatchEdit(updateListPreferences(documentId, patch));
  useSheetFilter(isFiltered && preferences.isSheetFiltered, rows, selectedIds);

  function clearFilters() {
    setQuery(null);
    updatePreferences(NO_FILTERS);
  }

  const emptyMessage = canMarkup ? listText.empty : listText.emptyReadOnly;

  return (
    <>
      {checkedIds ? (
        <BulkToolbar
          documentId={documentId}
          rows={rows}
          checkedIds={checkedIds}
          onChangeCheckedIds={setCheckedIds}
        />
      ) : (
        <Toolbar
          documentId={documentId}
          width={width}
          rows={rows}
          columns={columns}
          totalCount={allRows.length}
          query={query}
          onChangeQuery={setQuery}
          onStartChecking={canMarkup ? () => setCheckedIds(new Set()) : null}
        />
      )}
      {rows.length > 0 ? (
        <RowList
          sort={preferences.sort}
          documentId={documentId}
          width={width}
          rows={rows}
          columns={columns}
          selectedIds={selectedIds}
          checkedIds={checkedIds}
          canEdit={canMarkup}
          onShow={showRow}
          onToggle={toggleRow}
          onOpenThread={setThreadRowId}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            isCompact
            icon={allRows.length > 0 ? ListFilter : List}
            message={allRows.length > 0 ? listText.noMatches : emptyMessage}
          />
        </ScrollView>
      )}
      <Footer
        rows={rows}
        totalCount={allRows.length}
        isFiltered={isFiltered}
        isSelectionHidden={
          isFiltered &&
          selectedIds.length === 1 &&
          !rows.some(row => row.id === selectedIds[0])
        }
        isSheetFiltered={preferences.isSheetFiltered}
        onToggleSheetFilter={() =>
          updatePreferences({isSheetFiltered: !preferences.isSheetFiltered})
        }
        onClearFilters={clearFilters}
      />
      {threadRow && (
        <ThreadDialog
          documentId={documentId}
          row={threadRow}
          canEdit={canMarkup}
          onClose={() => setThreadRowId(null)}
        />
      )}
    </>
  );
}

export default memo(ListContent);

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
});
