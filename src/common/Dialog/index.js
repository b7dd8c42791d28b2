import {useState} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from 'common/Button';
import ModalLayer from 'common/ModalLayer';
import Panel from 'common/Panel';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {colors, radii, shadows, spacing} from 'theme';

/**
 * Centred on a tablet and a bottom sheet on a phone. `actions` is a list of Button props.
 * With `hasUnsavedInput`, a tap on the backdrop only hides the keyboard, and Close or Android's
 * back button asks before discarding. Other props go to Panel.
 */
export default function Dialog({
  isVisible,
  title,
  onClose,
  onClosed,
  actions,
  width = 480,
  height,
  hasUnsavedInput = false,
  ...panelProps
}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();

  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose =
    hasUnsavedInput && onClose ? () => setIsConfirmingClose(true) : onClose;
  const shownActions = isConfirmingClose
    ? [
        {
          label: commonText.keepEditing,
          variant: 'secondary',
          onPress: () => setIsConfirmingClose(false),
        },
        {label: commonText.discard, variant: 'destructive', onPress: onClose},
      ]
    : actions;

  const footer = shownActions && (
    <View style={styles.actions}>
      {isConfirmingClose && (
        <Text role="alert" variant="label" style={styles.question}>
          {commonText.discardQuestion}
        </Text>
      )}
      {shownActions.filter(Boolean).map(action => (
        <Button
          key={action.label}
          style={isPhone ? styles.phoneAction : styles.action}
          {...action}
        />
      ))}
    </View>
  );

  return (
    <ModalLayer
      isDialog
      isVisible={isVisible}
      label={title}
      onClose={requestClose}
      onClosed={onClosed}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={hasUnsavedInput ? Keyboard.dismiss : onClose}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={[
            styles.frame,
            isPhone ? styles.bottom : styles.centered,
            {paddingTop: insets.top + spacing.xl},
          ]}>
          <View
            style={[
              styles.surface,
              {height},
              isPhone
                ? [styles.sheet, {paddingBottom: insets.bottom}]
                : {width},
            ]}>
            <Panel
              title={title}
              onClose={requestClose}
              footer={footer}
              hasLargeTitle
              {...panelProps}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  frame: {flex: 1, pointerEvents: 'box-none'},
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  bottom: {justifyContent: 'flex-end'},
  surface: {
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...shadows.floating,
  },
  sheet: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  question: {width: '100%'},
  action: {minWidth: 104},
  phoneAction: {flexGrow: 1, minWidth: 120},
});
