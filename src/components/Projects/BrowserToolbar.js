import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Chip from 'common/Chip';
import SearchField from 'common/SearchField';
import {showErrorToast} from 'common/Toast';
import {projectsText} from 'localization/projects';
import {
  selectIsKeptOffline,
  setKeptOffline,
} from 'store/projects/keptDirectories';
import {spacing} from 'theme';

export default function BrowserToolbar({
  project,
  directoryNames,
  query,
  onChangeQuery,
}) {
  const dispatch = useDispatch();
  const isKept = useSelector(state =>
    selectIsKeptOffline(state, project.id, directoryNames),
  );

  return (
    <View style={styles.toolbar}>
      <SearchField
        isOutlined
        label={projectsText.searchFiles}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
      <Chip
        role="checkbox"
        label={projectsText.keepOffline}
        icon={isKept ? CloudCheck : CloudDownload}
        isSelected={isKept}
        onPress={() =>
          dispatch(setKeptOffline(project, directoryNames, !isKept)).catch(
            showErrorToast,
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  search: {flex: 1, maxWidth: 360},
});
