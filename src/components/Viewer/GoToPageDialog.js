import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import Dialog from 'common/Dialog';
import ListRow from 'common/ListRow';
import SearchField from 'common/SearchField';
import Text from 'common/Text';
import {viewerText} from 'localization/viewer';
import {spacing} from 'theme';
import {findPageIndexes} from './findPages';

export default function GoToPageDialog({
  pages,
  currentIndex,
  onChoose,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const pageIndexes = findPageIndexes(pages, query);

  function choosePage(pageIndex) {
    onClose();
    onChoose(pageIndex);
  }

  function renderPage({item: pageIndex}) {
    const {label} = pages[pageIndex];
    const number = viewerText.pageNumber(pageIndex + 1);
    const hasOwnLabel = label !== String(pageIndex + 1);
    return (
      <ListRow
        title={hasOwnLabel ? label : number}
        subtitle={hasOwnLabel ? number : undefined}
        isSelected={pageIndex === currentIndex}
        onPress={() => choosePage(pageIndex)}
      />
    );
  }

  return (
    <Dialog
      title={viewerText.goToPage}
      width={400}
      height={520}
      isScrollable={false}
      onClose={onClose}
      header={
        <SearchField
          label={viewerText.pageSearch}
          value={query}
          onChangeText={setQuery}
          enterKeyHint="go"
          onSubmitEditing={() =>
            pageIndexes.length > 0 && choosePage(pageIndexes[0])
          }
        />
      }>
      <FlatList
        data={pageIndexes}
        keyExtractor={String}
        renderItem={renderPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text isSecondary align="center">
            {viewerText.noMatchingPage}
          </Text>
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});
