import {useState} from 'react';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Lock from 'lucide-react-native/icons/lock';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import EmptyState from 'common/EmptyState';
import IconButton from 'common/IconButton';
import OpenLinkDialog from 'common/OpenLinkDialog';
import Panel from 'common/Panel';
import PromptDialog from 'common/PromptDialog';
import SearchField from 'common/SearchField';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {bookmarksText} from 'localization/bookmarks';
import {pdfErrors} from 'localization/pdf';
import {selectDocumentAccess} from 'store/documents/access';
import {selectPagesById, selectStructure} from 'store/records/selectors';
import {selectCurrentPage} from 'store/viewer/selectors';
import {focusRequested, panelClosed} from 'store/viewer/slice';
import {colors, spacing} from 'theme';
import BookmarkRow from './BookmarkRow';
import {useBookmarkActions} from './useBookmarkActions';
import {useBookmarkTree} from './useBookmarkTree';

const MIN_SEARCHABLE_LENGTH = 12;
const NO_STRUCTURE = {outline: []};

export default function Bookmarks({documentId}) {
  const dispatch = useDispatch();
  const {outline, isSigned} = useSelector(
    state => selectStructure(state, documentId) ?? NO_STRUCTURE,
  );
  const pagesById = useSelector(state => selectPagesById(state, documentId));
  const currentPage = useSelector(state =>
    selectCurrentPage(state, documentId),
  );
  const canEdit = useSelector(
    state => selectDocumentAccess(state, documentId).canEditPages,
  );
  // A phone's panel is too short to show the empty state's button.
  const {isPhone} = useLayout();
  const [query, setQuery] = useState('');
  const tree = useBookmarkTree(outline, query);
  const actions = useBookmarkActions({documentId, outline, currentPage, tree});
  const [linkUri, setLinkUri] = useState(null);
  const addAction = {
    label: bookmarksText.add,
    icon: BookmarkPlus,
    onPress: () => actions.startAdding(),
  };

  function renderRow({item: row}) {
    const {id, pageId, bounds, uri} = row.bookmark;
    return (
      <BookmarkRow
        row={row}
        pageLabel={pagesById.get(pageId)?.label}
        isCurrent={pageId === currentPage.id}
        isExpanded={tree.isExpanded(id)}
        menuItems={canEdit ? actions.listMenuItems(row.bookmark) : null}
        onToggle={() => tree.setExpanded(id, !tree.isExpanded(id))}
        onOpen={() =>
          uri ? setLinkUri(uri) : dispatch(focusRequested({pageId, bounds}))
        }
      />
    );
  }

  const emptyState =
    outline.length > 0 ? (
      <Text isSecondary align="center" style={styles.noMatches}>
        {bookmarksText.noMatches}
      </Text>
    ) : (
      <EmptyState
        isCompact
        icon={Bookmark}
        title={bookmarksText.emptyTitle}
        message={
          canEdit
            ? bookmarksText.emptyMessage
            : bookmarksText.emptyReadOnlyMessage
        }
        action={canEdit && !isPhone && addAction}
      />
    );

  return (
    <Panel
      title={bookmarksText.title}
      isScrollable={false}
      onClose={() => dispatch(panelClosed())}
      actions={
        <>
          {actions.isBusy && (
            <ActivityIndicator
              aria-label={bookmarksText.saving}
              color={colors.accent}
            />
          )}
          {canEdit && (outline.length > 0 || isPhone) && (
            <IconButton color={colors.accentText} {...addAction} />
          )}
        </>
      }
      header={
        (outline.length >= MIN_SEARCHABLE_LENGTH || query !== '') && (
          <SearchField
            label={bookmarksText.search}
            value={query}
            onChangeText={setQuery}
          />
        )
      }>
      <FlatList
        data={tree.rows}
        renderItem={renderRow}
        keyExtractor={row => row.bookmark.id}
        initialNumToRender={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {canEdit && isSigned && (
              <Banner
                tone="warning"
                text={bookmarksText.signatureNotice}
                style={styles.banner}
              />
            )}
            {!canEdit && outline.length > 0 && (
              <Banner
                tone="neutral"
                icon={Lock}
                text={bookmarksText.readOnly}
                style={styles.banner}
              />
            )}
          </>
        }
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
      {actions.prompt && (
        <PromptDialog
          {...actions.prompt}
          errorMessages={pdfErrors}
          onClose={actions.closePrompt}
        />
      )}
      {linkUri && (
        <OpenLinkDialog uri={linkUri} onClose={() => setLinkUri(null)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  banner: {marginHorizontal: spacing.sm, marginBottom: spacing.sm},
  noMatches: {padding: spacing.xl},
});
