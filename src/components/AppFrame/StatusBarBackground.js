import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from 'theme';

/** The status bar spans the navy rail and light content, and no single text colour is legible on both. */
export default function StatusBarBackground() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.background, {height: insets.top}]}>
      <StatusBar barStyle="light-content" />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.rail,
    pointerEvents: 'none',
  },
});
