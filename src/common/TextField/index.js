import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Icon from 'common/Icon';
import IconButton from 'common/IconButton';
import SectionLabel from 'common/SectionLabel';
import Text, {MAX_FONT_SCALE} from 'common/Text';
import {commonText} from 'localization/common';
import {colors, fonts, radii, sizes, spacing, tones} from 'theme';

const COUNTER_THRESHOLD = 0.8;

/** Other props go to TextInput. A counter appears as the text nears `maxLength`. */
export default function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  isPassword = false,
  isOutlined = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const {value = '', maxLength, multiline} = inputProps;
  const hasCounter = value.length >= maxLength * COUNTER_THRESHOLD;

  return (
    <View style={[styles.field, style]}>
      {label ? <SectionLabel aria-hidden>{label}</SectionLabel> : null}
      <View
        style={[
          styles.box,
          isOutlined && styles.outlined,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={19} color={colors.textSecondary} />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && {autoCapitalize: 'none', autoCorrect: false})}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            size={20}
            color={colors.textSecondary}
            label={
              isRevealed ? commonText.hidePassword : commonText.showPassword
            }
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color={tones.error.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" isSecondary>
          {hint}
        </Text>
      ) : null}
      {hasCounter && (
        <Text
          variant="caption"
          isSecondary
          align="right">{`${value.length} / ${maxLength}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  outlined: {
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.textSecondary},
  invalid: {borderColor: tones.error.text},
  icon: {paddingLeft: spacing.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: {paddingLeft: spacing.sm},
  multiline: {minHeight: 88, paddingTop: 11, textAlignVertical: 'top'},
});
