import {useRef, useState} from 'react';
import {View} from 'react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IconButton from 'common/IconButton';
import {colors} from 'theme';
import MenuPopover from './MenuPopover';

/**
 * A menu anchored to its trigger: `renderTrigger(openMenu)`, or else an ellipsis button named `label`.
 * An item is `{label, onPress, icon, description, count, isSelected, isDestructive, isDisabled, hasDivider}`.
 * Its `onPress` runs after the menu has closed, except that an item with `isChecked` keeps it open.
 */
export default function Menu({label, renderTrigger, style, ...popoverProps}) {
  const triggerRef = useRef(null);
  const [anchor, setAnchor] = useState(null);

  function openMenu() {
    triggerRef.current.measureInWindow((x, y, width, height) =>
      setAnchor({x, y, width, height}),
    );
  }

  return (
    <View ref={triggerRef} collapsable={false} style={style}>
      {renderTrigger ? (
        renderTrigger(openMenu)
      ) : (
        <IconButton
          icon={Ellipsis}
          color={colors.textSecondary}
          label={label}
          onPress={openMenu}
        />
      )}
      {anchor && (
        <MenuPopover
          anchor={anchor}
          onClosed={() => setAnchor(null)}
          {...popoverProps}
        />
      )}
    </View>
  );
}
