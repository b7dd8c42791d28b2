import Building from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Menu from 'common/Menu';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {sessionsText} from 'localization/sessions';
import {colors, radii, spacing} from 'theme';

/** `value` is a project's id, or `newProjectId` for a project that does not exist yet. */
export default function ProjectMenu({projects, newProjectId, value, onChange}) {
  const options = [
    ...projects.map(project => ({
      key: project.id,
      label: project.name,
      icon: Building,
    })),
    ...(projects.some(project => project.id === newProjectId)
      ? []
      : [{key: newProjectId, label: sessionsText.newProject, icon: Plus}]),
  ];
  const selectedOption =
    options.find(option => option.key === value) ?? options.at(-1);

  return (
    <Menu
      width={340}
      items={options.map(option => ({
        ...option,
        isSelected: option === selectedOption,
        onPress: () => onChange(option.key),
      }))}
      renderTrigger={openMenu => (
        <Touchable
          aria-label={`${sessionsText.project}: ${selectedOption.label}`}
          onPress={openMenu}
          style={styles.trigger}>
          <Icon icon={selectedOption.icon} color={colors.textSecondary} />
          <Text numberOfLines={2} style={styles.label}>
            {selectedOption.label}
          </Text>
          <Icon icon={ChevronDown} size={18} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  label: {flex: 1},
});
