import {StyleSheet, View} from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Button from 'common/Button';
import Text from 'common/Text';
import {spacing, tones} from 'theme';
import SheetIllustration from './SheetIllustration';

const LEADING_TEXT = {variant: 'subheading', weight: 'medium'};
const SUPPORTING_TEXT = {isSecondary: true};

/** Also serves error and offline states, through `icon` and `tone`. The actions are Button props. */
export default function EmptyState({
  icon = FileText,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  style,
}) {
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <SheetIllustration
        icon={icon}
        color={tones[tone]?.text}
        scale={isCompact ? 0.6 : 1}
      />
      <View style={styles.texts}>
        {title ? (
          <Text
            role="heading"
            variant={isCompact ? 'subheading' : 'heading'}
            align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text
            {...(title || isCompact ? SUPPORTING_TEXT : LEADING_TEXT)}
            align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button style={styles.action} {...action} />}
          {secondaryAction && (
            <Button
              variant="secondary"
              style={styles.action}
              {...secondaryAction}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  compact: {gap: spacing.md, padding: spacing.lg},
  texts: {maxWidth: 360, gap: spacing.xs},
  // Two actions that wrap share a width.
  action: {minWidth: 184},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
