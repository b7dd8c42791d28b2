import Building from 'lucide-react-native/icons/building-2';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Card from 'common/Card';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {projectsText} from 'localization/projects';
import {selectUser} from 'store/account/selectors';
import {selectProjectFiles} from 'store/projects/selectors';
import {spacing} from 'theme';
import MemberAvatar from './MemberAvatar';
import {getStatusBadge} from './statusBadges';

const MAX_AVATAR_COUNT = 4;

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
        <View style={styles.row}>
          <IconTile icon={Building} size={52} />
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
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  avatars: {flexDirection: 'row', gap: spacing.xs},
});
