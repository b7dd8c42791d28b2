import {ScrollView, StyleSheet, View} from 'react-native';
import ScanText from 'lucide-react-native/icons/scan-text';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDispatch} from 'react-redux';
import Banner from 'common/Banner';
import EmptyState from 'common/EmptyState';
import ErrorBanner from 'common/ErrorBanner';
import Panel from 'common/Panel';
import ProgressBar from 'common/ProgressBar';
import SearchField from 'common/SearchField';
import Skeleton from 'common/Skeleton';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {pdfErrors} from 'localization/pdf';
import {searchText} from 'localization/search';
import {MAX_HIT_COUNT} from 'store/search/selectors';
import {panelClosed} from 'store/viewer/slice';
import {spacing} from 'theme';
import HitList from './HitList';
import HitStepper from './HitStepper';
import {useDocumentSearch} from './useDocumentSearch';

const MAX_QUERY_LENGTH = 200;
const SKELETON_WIDTHS = ['35%', '95%', '70%', '35%', '85%'];

function getStatus({hits, currentIndex, isSearching, summary}) {
  if (currentIndex >= 0) {
    return searchText.position(currentIndex + 1, hits.length);
  }
  if (hits.length === MAX_HIT_COUNT) {
    return searchText.limitedCount(hits.length);
  }
  return isSearching
    ? searchText.searchingPage(summary.indexedCount + 1, summary.pageCount)
    : searchText.resultCount(hits.length);
}

function CoverageNotes({summary: {scanLabels, unreadableLabels}}) {
  return (
    <View style={styles.notes}>
      {scanLabels.length > 0 && (
        <Banner
          tone="neutral"
          icon={ScanText}
          text={searchText.scans(scanLabels)}
        />
      )}
      {unreadableLabels.length > 0 && (
        <Banner
          tone="warning"
          text={searchText.unreadablePages(unreadableLabels)}
        />
      )}
    </View>
  );
}

/** A phone's panel, above its keyboard, has no room for an illustration. */
function Message({message, ...emptyStateProps}) {
  const {isPhone} = useLayout();
  return isPhone ? (
    <Text isSecondary align="center" style={styles.message}>
      {message}
    </Text>
  ) : (
    <EmptyState isCompact message={message} {...emptyStateProps} />
  );
}

function NoHits({query, isSearching}) {
  if (query === '') {
    return <Message icon={SearchIcon} message={searchText.prompt} />;
  }
  if (isSearching) {
    return (
      <View style={styles.skeletons}>
        {SKELETON_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={14} />
        ))}
      </View>
    );
  }
  return (
    <Message
      icon={SearchX}
      title={searchText.noResultsTitle}
      message={searchText.noResults(query)}
    />
  );
}

export default function Search({documentId}) {
  const dispatch = useDispatch();
  const search = useDocumentSearch(documentId);
  const {hits, summary, isSearching} = search;
  const query = search.query.trim();
  const notes = <CoverageNotes summary={summary} />;

  const header = (
    <>
      <SearchField
        autoFocus={query === ''}
        label={searchText.field}
        value={search.query}
        onChangeText={text => search.setQuery(text.slice(0, MAX_QUERY_LENGTH))}
        onSubmitEditing={search.openNextHit}
      />
      {query !== '' && isSearching && (
        <ProgressBar
          label={searchText.searching}
          progress={summary.indexedCount / summary.pageCount}
        />
      )}
      <ErrorBanner
        title={searchText.failedTitle}
        error={search.error}
        messages={pdfErrors}
        action={{label: commonText.retry, onPress: search.retry}}
      />
    </>
  );

  return (
    <Panel
      title={searchText.title}
      subtitle={query === '' ? undefined : getStatus(search)}
      actions={query !== '' && <HitStepper search={search} />}
      header={header}
      isScrollable={false}
      onClose={() => dispatch(panelClosed())}>
      {hits.length > 0 ? (
        <HitList
          key={query}
          documentId={documentId}
          hits={hits}
          currentId={search.currentId}
          footer={notes}
          onOpenHit={search.openHit}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.empty}>
          {notes}
          {!search.error && <NoHits query={query} isSearching={isSearching} />}
        </ScrollView>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, paddingHorizontal: spacing.md},
  notes: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  message: {padding: spacing.lg},
  skeletons: {gap: spacing.lg, padding: spacing.sm},
});
