import Building from 'lucide-react-native/icons/building-2';
import Folder from 'lucide-react-native/icons/folder';
import {ScrollView, StyleSheet} from 'react-native';
import Card from 'common/Card';
import ListRow from 'common/ListRow';
import {projectsText} from 'localization/projects';
import {isInDirectory, listDirectory} from 'store/projects/selectors';
import {spacing} from 'theme';

const MAX_INDENT_DEPTH = 4;

/** Lists the paths to show: the children of `parentNames`, and those of each directory on the way to `openNames`. */
function listVisiblePaths(files, parentNames, openNames) {
  return listDirectory(files, parentNames).directories.flatMap(({name}) => {
    const names = [...parentNames, name];
    return isInDirectory({directoryNames: openNames}, names)
      ? [names, ...listVisiblePaths(files, names, openNames)]
      : [names];
  });
}

export default function DirectoryTree({files, directoryNames, onOpen}) {
  const paths = [[], ...listVisiblePaths(files, [], directoryNames)];
  return (
    <Card
      isPadded={false}
      role="navigation"
      aria-label={projectsText.directories}
      style={styles.tree}>
      <ScrollView contentContainerStyle={styles.content}>
        {paths.map(names => (
          <ListRow
            key={JSON.stringify(names)}
            icon={names.length === 0 ? Building : Folder}
            title={names.at(-1) ?? projectsText.topLevel}
            isSelected={
              JSON.stringify(names) === JSON.stringify(directoryNames)
            }
            onPress={() => onOpen(names)}
            style={{
              marginLeft: Math.min(names.length, MAX_INDENT_DEPTH) * spacing.md,
            }}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  tree: {width: 240, alignSelf: 'flex-start', maxHeight: '96%'},
  content: {padding: spacing.sm},
});
