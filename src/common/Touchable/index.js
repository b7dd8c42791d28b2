import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed and disabled feedback. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
