import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Screen from 'common/Screen';
import SearchField from 'common/SearchField';
import {showErrorToast} from 'common/Toast';
import SessionBanner from 'components/Account/SessionBanner';
import AddMediaButton from 'components/Media/AddMediaButton';
import UploadBanner from 'components/Media/UploadBanner';
import {useBackHandler} from 'hooks/useBackHandler';
import {useLayout} from 'hooks/useLayout';
import {documentsText} from 'localization/documents';
import {openSection, ROUTES} from 'navigation/routes';
import {getDirectoryPath} from 'store/documents/directoryTree';
import {listEntries, selectLibrary} from 'store/documents/listing';
import {selectDocumentSortId} from 'store/documents/preferences';
import {pickAndImportFiles} from 'store/imports/thunks';
import {NewDirectoryDialog} from './dialogs/NameDialogs';
import DocumentGrid from './DocumentGrid';
import EmptyListing from './EmptyListing';
import FilterBar from './FilterBar';
import HeaderActions from './HeaderActions';
import ImportStatus from './ImportStatus';
import {openDocument} from './presentation';
import UnsyncedDirectoryBanner from './UnsyncedDirectoryBanner';
import {useOpenImportedDocument} from './useOpenImportedDocument';

/** `route.params.directoryId` is the open directory; without it the top level shows. */
export default function Documents({navigation, route}) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const {isLandscape} = useLayout();
  const library = useSelector(selectLibrary);
  const sortId = useSelector(selectDocumentSortId);
  const [query, setQuery] = useState('');
  const [filterId, setFilterId] = useState('all');
  const [dialog, setDialog] = useState(null);

  const path = getDirectoryPath(
    library.directoriesById,
    route.params?.directoryId,
  );
  const directory = path.at(-1);
  const directoryId = directory?.id ?? null;
  const entries = useMemo(
    () => listEntries(library, {directoryId, query, filterId, sortId}),
    [library, directoryId, query, filterId, sortId],
  );

  const showDirectory = useCallback(
    id => {
      setQuery('');
      setFilterId('all');
      navigation.setParams({directoryId: id});
    },
    [navigation],
  );
  const showDocument = useCallback(
    document => openDocument(navigation, document),
    [navigation],
  );
  const showParent = () => showDirectory(directory.parentId);
  useBackHandler(isFocused && Boolean(directory), showParent);
  useOpenImportedDocument(isFocused, showDocument);

  function startImport() {
    showDirectory(directoryId);
    dispatch(pickAndImportFiles(directoryId)).catch(showErrorToast);
  }

  function startNewDirectory() {
    showDirectory(directoryId);
    setDialog({Dialog: NewDirectoryDialog, entry: directory});
  }

  const hasEntries = library.documents.length + library.directories.length > 0;
  const searchField = hasEntries && (
    <SearchField
      isOutlined
      label={documentsText.search}
      value={query}
      onChangeText={setQuery}
      style={isLandscape && styles.inlineSearch}
    />
  );

  return (
    <Screen
      title={directory?.name ?? documentsText.title}
      subtitle={
        directory &&
        [
          documentsText.title,
          ...path.slice(0, -1).map(ancestor => ancestor.name),
        ].join(' / ')
      }
      onBack={directory && showParent}
      isScrollable={false}
      actions={
        <>
          {isLandscape && searchField}
          <AddMediaButton directoryId={directoryId} />
          <HeaderActions
            onNewDirectory={startNewDirectory}
            onImport={startImport}
          />
        </>
      }
      header={
        <>
          <SessionBanner />
          <UploadBanner />
          <UnsyncedDirectoryBanner directoryId={directoryId} />
          {!isLandscape && searchField}
          {hasEntries && (
            <FilterBar
              filterId={filterId}
              sortId={sortId}
              onChangeFilter={setFilterId}
            />
          )}
          <ImportStatus />
        </>
      }>
      <DocumentGrid
        key={`${directoryId} ${filterId} ${sortId}`}
        {...entries}
        onOpenDirectory={showDirectory}
        onOpenDocument={showDocument}
        onOpenDialog={setDialog}
        emptyState={
          <EmptyListing
            query={query.trim()}
            isFiltered={filterId !== 'all'}
            isInDirectory={Boolean(directory)}
            onConnect={() => openSection(navigation, ROUTES.connections)}
            onShowAll={() => showDirectory(null)}
            onImport={startImport}
          />
        }
      />
      {dialog && (
        <dialog.Dialog entry={dialog.entry} onClose={() => setDialog(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inlineSearch: {width: 280},
});
