import {useIsFocused} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import CollapsibleButton from 'common/CollapsibleButton';
import EmptyState from 'common/EmptyState';
import Screen from 'common/Screen';
import {useBackHandler} from 'hooks/useBackHandler';
import {useLayout} from 'hooks/useLayout';
import {createTextMatcher, foldText} from 'localization/collation';
import {projectsText} from 'localization/projects';
import {selectUser} from 'store/account/selectors';
import {selectIsConnected} from 'store/cloud/watchConnection';
import {
  listDirectory,
  selectProject,
  selectProjectFiles,
  selectProjects,
} from 'store/projects/selectors';
import {spacing} from 'theme';
import BrowserToolbar from './BrowserToolbar';
import AddFilesDialog from './dialogs/AddFilesDialog';
import MembersDialog from './dialogs/MembersDialog';
import DirectoryTree from './DirectoryTree';
import FileList from './FileList';
import LoadingRows from './LoadingRows';
import OfflineState from './OfflineState';

function listEntries(files, directoryNames, query) {
  const matchesQuery = createTextMatcher(query);
  return query.trim()
    ? {
        directories: [],
        files: files.filter(file => matchesQuery(foldText(file.name))),
      }
    : listDirectory(files, directoryNames);
}

function OpenProject({project, files, onBack}) {
  const {isPhone, isLandscape} = useLayout();
  const isAdmin = useSelector(
    state => selectUser(state)?.id === project.adminId,
  );
  const [directoryNames, setDirectoryNames] = useState([]);
  const [query, setQuery] = useState('');
  const [dialogName, setDialogName] = useState(null);
  const isNested = directoryNames.length > 0;
  const hasDirectories = files.some(file => file.directoryNames.length > 0);
  const addAction = {
    label: projectsText.addFiles,
    icon: Plus,
    onPress: () => setDialogName('addFiles'),
  };

  function openDirectory(names) {
    setQuery('');
    setDirectoryNames(names);
  }
  const openParent = () => openDirectory(directoryNames.slice(0, -1));
  useBackHandler(useIsFocused() && isNested, openParent);

  const emptyState = query.trim() ? (
    <EmptyState
      icon={Search}
      title={projectsText.noMatchTitle}
      message={projectsText.noMatchMessage}
    />
  ) : (
    <EmptyState
      title={projectsText.emptyProjectTitle}
      message={projectsText.emptyProjectMessage}
      action={addAction}
    />
  );

  return (
    <Screen
      title={directoryNames.at(-1) ?? project.name}
      subtitle={
        isNested
          ? [project.name, ...directoryNames.slice(0, -1)].join(' / ')
          : projectsText.projectSummary(files.length, project.memberIds.length)
      }
      onBack={isNested ? openParent : onBack}
      isScrollable={false}
      actions={
        <>
          <CollapsibleButton
            isCollapsed={isPhone}
            label={projectsText.members}
            icon={Users}
            variant="secondary"
            onPress={() => setDialogName('members')}
          />
          {files.length > 0 && (
            <CollapsibleButton isCollapsed={isPhone} {...addAction} />
          )}
        </>
      }
      header={
        files.length > 0 && (
          <BrowserToolbar
            project={project}
            directoryNames={directoryNames}
            query={query}
            onChangeQuery={setQuery}
          />
        )
      }>
      <View style={styles.columns}>
        {isLandscape && hasDirectories && (
          <DirectoryTree
            files={files}
            directoryNames={directoryNames}
            onOpen={openDirectory}
          />
        )}
        <FileList
          {...listEntries(files, directoryNames, query)}
          projectId={project.id}
          canReleaseLocks={isAdmin}
          emptyState={emptyState}
          onOpenDirectory={name => openDirectory([...directoryNames, name])}
        />
      </View>
      {dialogName === 'members' && (
        <MembersDialog project={project} onClose={() => setDialogName(null)} />
      )}
      {dialogName === 'addFiles' && (
        <AddFilesDialog
          project={project}
          directoryNames={directoryNames}
          onClose={() => setDialogName(null)}
        />
      )}
    </Screen>
  );
}

/** The route's parameters are `{projectId}`. */
export default function ProjectBrowser({navigation, route}) {
  const {projectId} = route.params;
  const isConnected = useSelector(selectIsConnected);
  const hasProjects = useSelector(state => selectProjects(state) !== null);
  const project = useSelector(state => selectProject(state, projectId));
  const files = useSelector(state => selectProjectFiles(state, projectId));

  if (isConnected && project && files) {
    return (
      <OpenProject project={project} files={files} onBack={navigation.goBack} />
    );
  }
  const isGone = hasProjects && !project;
  return (
    <Screen
      title={project?.name ?? projectsText.title}
      onBack={navigation.goBack}>
      {!isConnected && <OfflineState />}
      {isConnected && !isGone && <LoadingRows />}
      {isConnected && isGone && (
        <EmptyState
          icon={Building}
          title={projectsText.goneTitle}
          message={projectsText.goneMessage}
          action={{label: projectsText.allProjects, onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: spacing.lg},
});
