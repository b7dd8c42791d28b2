import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useBackHandler} from 'hooks/useBackHandler';
import {viewerText} from 'localization/viewer';
import {clampValue} from 'markup/geometry/clampValue';
import {colors, radii, shadows, sizes, spacing} from 'theme';

const TOOL_OPTIONS_CLEARANCE = 76;

/** Lists an entry's variants beside the rail. It is not modal: drawing dismisses it. */
export default function VariantFlyout({
  rail,
  isAboveStrip,
  areaTop,
  areaHeight,
}) {
  const {flyout, activeVariantId, pressVariant, closeFlyout} = rail;
  const {label, variants} = flyout.entry;
  useBackHandler(true, closeFlyout);

  const height = variants.length * sizes.touchTarget + 2 * spacing.xs;
  const top = clampValue(
    flyout.centerY - areaTop - sizes.touchTarget / 2,
    TOOL_OPTIONS_CLEARANCE,
    areaHeight - height - spacing.sm,
  );

  return (
    <View
      role="menu"
      aria-label={viewerText.toolVariants(label)}
      style={[
        styles.flyout,
        isAboveStrip ? styles.aboveStrip : {top, left: spacing.sm},
      ]}>
      {variants.map(variant => {
        const isActive = variant.id === activeVariantId;
        const color = isActive ? colors.textInverse : colors.railContent;
        return (
          <Touchable
            key={variant.id}
            role="menuitem"
            aria-label={variant.label}
            aria-selected={isActive}
            onPress={() => pressVariant(variant)}
            style={[styles.variant, isActive && styles.active]}>
            <Icon icon={variant.icon} size={20} color={color} />
            <Text color={color}>{variant.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  flyout: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.dialog,
    backgroundColor: colors.rail,
    ...shadows.floating,
  },
  aboveStrip: {right: spacing.sm, bottom: spacing.sm},
  variant: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
  },
  active: {backgroundColor: colors.accent},
});
