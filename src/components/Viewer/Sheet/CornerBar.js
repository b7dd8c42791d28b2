import {StyleSheet} from 'react-native';
import {useLayout} from 'hooks/useLayout';
import {spacing} from 'theme';
import FloatingBar from './FloatingBar';

/** A bar at the bottom right of the sheet; on a phone it sits above the page navigator's row. */
export default function CornerBar({style, ...props}) {
  const {isPhone} = useLayout();
  return (
    <FloatingBar
      style={[styles.bar, isPhone && styles.raised, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 0,
  },
  raised: {bottom: 68},
});
