import {StyleSheet} from 'react-native';
import MarkupPreview from 'common/MarkupPreview';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, spacing} from 'theme';

const PREVIEW_HEIGHT = 44;
const LARGE_PREVIEW_HEIGHT = 64;

/** A tool's picture over its name. `picture` replaces the preview, for a tile that is an action. */
export default function ToolTile({
  tool,
  label = tool.label,
  picture,
  width,
  isSelected,
  isLarge = false,
  isLabelHidden = false,
  style,
  ...touchableProps
}) {
  const height = isLarge ? LARGE_PREVIEW_HEIGHT : PREVIEW_HEIGHT;
  const isWide = tool?.template.type === 'stamp';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[
        styles.tile,
        {width},
        isLarge && styles.large,
        isLabelHidden && styles.pictureOnly,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}>
      {picture ?? (
        <MarkupPreview
          tool={tool}
          width={isWide ? width - spacing.lg : height + spacing.md}
          height={height}
        />
      )}
      {!isLabelHidden && (
        <Text
          variant={isLarge ? 'caption' : 'rail'}
          weight={isLarge ? 'medium' : undefined}
          align="center"
          numberOfLines={2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 90,
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  large: {
    minHeight: 128,
    gap: spacing.md,
    paddingTop: 20,
    paddingBottom: spacing.md,
  },
  pictureOnly: {minHeight: 0, paddingTop: spacing.sm},
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
});
