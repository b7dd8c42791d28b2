import {useRef, useState} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ModalLayer from 'common/ModalLayer';
import SectionLabel from 'common/SectionLabel';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {colors, radii, shadows, sizes, spacing} from 'theme';
import {getMenuPosition} from './getMenuPosition';
import MenuItem from './MenuItem';

/** The open menu. `anchor` is `{x, y, width, height}` in window coordinates. */
export default function MenuPopover({
  anchor,
  title,
  items,
  width = 248,
  onClosed,
}) {
  const [isVisible, setIsVisible] = useState(true);
  const chosenItemRef = useRef(null);
  const window = useLayout();
  const insets = useSafeAreaInsets();
  const menuItems = items.filter(Boolean);
  const menuHeight = (menuItems.length + 1) * sizes.touchTarget;
  const position = getMenuPosition({
    anchor,
    menuWidth: width,
    menuHeight,
    window,
    insets,
  });

  function chooseItem(item) {
    if (item.isChecked === undefined) {
      chosenItemRef.current = item;
      setIsVisible(false);
    } else {
      item.onPress();
    }
  }

  function handleClosed() {
    onClosed();
    chosenItemRef.current?.onPress();
  }

  return (
    <ModalLayer
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onClosed={handleClosed}>
      <Pressable
        role="button"
        aria-label={commonText.closeMenu}
        onPress={() => setIsVisible(false)}
        style={styles.backdrop}
      />
      <View
        role="menu"
        aria-label={title}
        style={[styles.menu, {width}, position]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {title ? (
            <SectionLabel style={styles.title}>{title}</SectionLabel>
          ) : null}
          {menuItems.map(item => (
            <View
              key={item.key ?? item.label}
              style={item.hasDivider && styles.divider}>
              <MenuItem item={item} onPress={() => chooseItem(item)} />
            </View>
          ))}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, outlineStyle: 'solid', outlineWidth: 0},
  menu: {
    position: 'absolute',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {padding: spacing.xs},
  title: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  divider: {
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
