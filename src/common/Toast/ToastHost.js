import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {TONE_ICONS} from 'common/Banner';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, shadows, sizes, spacing, tones} from 'theme';
import {useToastClearance} from './clearance';
import {presentActiveToast, useLatestPresentationId} from './showToast';

// Clears the bottom bar and the page control.
const BOTTOM_OFFSET = 84;

function Message({
  props: {text, tone, action, presentationId},
  isVisible,
  hide,
}) {
  const latestPresentationId = useLatestPresentationId();
  if (!isVisible || presentationId !== latestPresentationId) {
    return null;
  }

  function handleAction() {
    hide();
    action.onPress();
  }

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.toast,
        !action && styles.passive,
        tone === 'error' && styles.error,
      ]}>
      <Icon icon={TONE_ICONS[tone]} size={20} color={tones[tone].tint} />
      <Text color={colors.textInverse} numberOfLines={5} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text weight="semibold" color={colors.accentTint}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  message: params => <Message {...params} />,
  success: () => null,
};

export default function ToastHost({position = 'bottom'}) {
  const insets = useSafeAreaInsets();
  const clearance = useToastClearance();
  useEffect(() => presentActiveToast, []);
  return (
    <View style={[styles.frame, {bottom: Math.max(clearance, insets.bottom)}]}>
      <Toast
        config={TOAST_CONFIG}
        position={position}
        topOffset={insets.top + spacing.lg}
        bottomOffset={BOTTOM_OFFSET}
        // A measured clearance includes the keyboard.
        avoidKeyboard={clearance === 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 560,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.railRaised,
    ...shadows.floating,
  },
  passive: {pointerEvents: 'none'},
  error: {backgroundColor: tones.error.text},
  text: {flexShrink: 1, padding: spacing.md},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
