import {useState} from 'react';
import {FlatList, Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Images from 'lucide-react-native/icons/images';
import CheckMark from 'common/Checkbox/CheckMark';
import Dialog from 'common/Dialog';
import EmptyState from 'common/EmptyState';
import SearchField from 'common/SearchField';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {createTextMatcher, foldText} from 'localization/collation';
import {commonText} from 'localization/common';
import {mediaText} from 'localization/media';
import {selectAttachableDocuments} from 'store/documents/access';
import {colors, radii, spacing} from 'theme';
import MediaThumbnail from './MediaThumbnail';

const getMediaKind = document =>
  document.kind === 'pdf' ? 'file' : document.kind;

function DocumentCell({document, isChecked, width, onPress}) {
  const {fileSystem} = useServices();
  const {mediaId, thumbnailPath} = document;
  return (
    <Touchable
      role="checkbox"
      aria-label={document.name}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.cell, {width}]}>
      <View style={[styles.preview, isChecked && styles.checked]}>
        {!mediaId && thumbnailPath ? (
          <Image
            source={{uri: fileSystem.getFileUri(thumbnailPath)}}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <MediaThumbnail item={{mediaId, kind: getMediaKind(document)}} />
        )}
        <View style={styles.checkMark}>
          <CheckMark isChecked={isChecked} />
        </View>
      </View>
      <Text variant="caption" numberOfLines={2}>
        {document.name}
      </Text>
    </Touchable>
  );
}

/** Holds its own text, because the chooser can be a NestedLayer. */
function QueryField({onChange}) {
  const [text, setText] = useState('');

  function changeText(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <SearchField
      label={mediaText.searchDocuments}
      value={text}
      onChangeText={changeText}
    />
  );
}

/** Chooses documents of the media `kinds`. A PDF counts as a 'file'. */
export default function DocumentChooser({
  kinds,
  allowMultiple,
  onChoose,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const [chosenIds, setChosenIds] = useState([]);
  const columnCount = useLayout().isPhone ? 3 : 4;
  const documents = useSelector(selectAttachableDocuments)
    .filter(document => kinds.includes(getMediaKind(document)))
    .sort((a, b) => b.createdAt - a.createdAt);
  const matchesQuery = createTextMatcher(query);
  const matches = documents.filter(({name}) => matchesQuery(foldText(name)));
  const chosenDocuments = chosenIds.flatMap(
    id => documents.find(document => document.id === id) ?? [],
  );

  function toggleDocument(id) {
    if (chosenIds.includes(id)) {
      setChosenIds(chosenIds.filter(chosenId => chosenId !== id));
    } else {
      setChosenIds(allowMultiple ? [...chosenIds, id] : [id]);
    }
  }

  const emptyText =
    documents.length > 0
      ? {message: mediaText.noMatches}
      : {
          title: mediaText.noDocumentsTitle,
          message: mediaText.noDocumentsMessage,
        };

  return (
    <Dialog
      title={mediaText.chooseFromDocuments}
      width={640}
      height={580}
      isScrollable={false}
      onClose={onClose}
      header={<QueryField onChange={setQuery} />}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {
          label: mediaText.addCount(chosenDocuments.length),
          isDisabled: chosenDocuments.length === 0,
          onPress: () => onChoose(chosenDocuments),
        },
      ]}>
      <FlatList
        key={columnCount}
        data={matches}
        numColumns={columnCount}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState isCompact icon={Images} {...emptyText} />
        }
        renderItem={({item}) => (
          <DocumentCell
            document={item}
            isChecked={chosenIds.includes(item.id)}
            width={`${100 / columnCount}%`}
            onPress={() => toggleDocument(item.id)}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: 14},
  cell: {gap: spacing.xs, padding: 6},
  preview: {
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  checked: {borderColor: colors.accent},
  checkMark: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
