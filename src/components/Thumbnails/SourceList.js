import {useMemo, useState} from 'react';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useSelector} from 'react-redux';
import ErrorBanner from 'common/ErrorBanner';
import IconTile from 'common/IconTile';
import ListRow from 'common/ListRow';
import SearchField from 'common/SearchField';
import Text from 'common/Text';
import {
  createTextMatcher,
  foldText,
  getNaturalSortKey,
  sortByKey,
} from 'localization/collation';
import {documentsText} from 'localization/documents';
import {pagesErrors, pagesText} from 'localization/pages';
import {selectDocuments} from 'store/documents/selectors';
import {colors, spacing} from 'theme';

export default function SourceList({documentId, choice}) {
  const documents = useSelector(selectDocuments);
  const [query, setQuery] = useState('');
  const sources = useMemo(() => {
    const isMatch = createTextMatcher(query);
    const matches = documents.filter(
      ({id, kind, name, filePath}) =>
        kind === 'pdf' &&
        filePath &&
        id !== documentId &&
        isMatch(foldText(name)),
    );
    return sortByKey(matches, ({name}) => getNaturalSortKey(name));
  }, [documents, documentId, query]);

  if (choice.isBusy) {
    return (
      <View
        role="progressbar"
        aria-label={pagesText.openingSource}
        style={styles.busy}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text isSecondary>{pagesText.openingSource}</Text>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <ErrorBanner error={choice.error} messages={pagesErrors} />
      <SearchField
        label={pagesText.searchDocuments}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={sources}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListRow
            title={pagesText.importSource}
            subtitle={pagesText.importSourceNote}
            leading={<IconTile icon={FolderOpen} tone="accent" />}
            onPress={choice.chooseFile}
          />
        }
        renderItem={({item: document}) => (
          <ListRow
            title={document.name}
            subtitle={documentsText.pdfSummary(document)}
            leading={<IconTile icon={FileText} tone="neutral" />}
            onPress={() => choice.chooseDocument(document)}
          />
        )}
        ListEmptyComponent={
          <Text isSecondary align="center" style={styles.empty}>
            {query ? pagesText.noMatchingSources : pagesText.noSources}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: spacing.md},
  busy: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  empty: {padding: spacing.xxl},
});
