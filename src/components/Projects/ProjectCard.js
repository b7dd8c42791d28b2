import Building from 'lucide-react-native/icons/building-2';
import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Card from 'common/Card';
import SheetIllustration from 'common/EmptyState/SheetIllustration';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useServices} from 'hooks/useServices';
import {projectsText} from 'localization/projects';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {selectProjectFiles} from 'store/projects/selectors';
import {colors, spacing} from 'theme';
import MemberAvatar from './MemberAvatar';
import {getStatusBadge} from './statusBadges';

const MAX_AVATAR_COUNT = 4;

/** The first downloaded sheet, or an illustration. */
function Cover({files}) {
  const {fileSystem} = useServices();
  const thumbnailPath = useSelector(state =>
    files
      .map(file => selectDocument(state, file.id)?.thumbnailPath)
      .find(Boolean),
  );
  return (
    <View style={styles.cover}>
      {thumbnailPath ? (
        <Image
          source={{uri: fileSystem.getFileUri(thumbnailPath)}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SheetIllustration icon={Building} scale={0.75} />
      )}
    </View>
  );
}

export default function ProjectCard({project, width, onOpen}) {
  const userId = useSelector(state => selectUser(state)?.id);
  const files =
    useSelector(state => selectProjectFiles(state, project.id)) ?? [];
  const checkedOutCount = files.filter(
    file => file.lock?.holderId === userId,
  ).length;

  return (
    <Card
      isPadded={false}
      role="group"
      aria-label={project.name}
      style={{width}}>
      <Touchable
        aria-label={projectsText.open(project.name)}
        onPress={onOpen}
        style={styles.content}>
        <Cover files={files} />
        <View style={styles.details}>
          <View style={styles.row}>
            <IconTile icon={Building} />
            <View style={styles.fill}>
              <Text variant="subheading" numberOfLines={2}>
                {project.name}
              </Text>
              <Text variant="caption" isSecondary>
                {projectsText.projectSummary(
                  files.length,
                  project.memberIds.length,
                )}
              </Text>
            </View>
          </View>
          <View style={styles.row}>
            <View style={[styles.avatars, styles.fill]}>
              {project.memberIds.slice(0, MAX_AVATAR_COUNT).map(memberId => (
                <MemberAvatar key={memberId} userId={memberId} size={32} />
              ))}
            </View>
            {checkedOutCount > 0 ? (
              <Badge
                {...getStatusBadge({name: 'checkedOut'})}
                label={projectsText.checkedOutCount(checkedOutCount)}
              />
            ) : (
              project.adminId === userId && (
                <Badge label={projectsText.administrator} />
              )
            )}
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  cover: {
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.accentWash,
  },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  avatars: {flexDirection: 'row', gap: spacing.xs},
});
