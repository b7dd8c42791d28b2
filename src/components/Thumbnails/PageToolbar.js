import {StyleSheet, View} from 'react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import File from 'lucide-react-native/icons/file';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Files from 'lucide-react-native/icons/files';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Menu from 'common/Menu';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {pagesText} from 'localization/pages';
import {colors, spacing, tones} from 'theme';
import ToolbarButton from './ToolbarButton';

function listMoveItems({
  stagedPages,
  selection,
  firstSelectedIndex,
  moveSelection,
}) {
  const lastIndex = stagedPages.length - selection.ids.length;
  const createItem = (label, icon, index) => ({
    label,
    icon,
    isDisabled: index < 0 || index > lastIndex,
    onPress: () => moveSelection(index),
  });
  return [
    createItem(pagesText.moveToStart, ArrowLeftToLine, 0),
    createItem(pagesText.moveEarlier, ArrowLeft, firstSelectedIndex - 1),
    createItem(pagesText.moveLater, ArrowRight, firstSelectedIndex + 1),
    createItem(pagesText.moveToEnd, ArrowRightToLine, lastIndex),
  ];
}

function getStatus({selection, hasEdits}) {
  if (selection.ids.length > 0) {
    return pagesText.selectedCount(selection.ids.length);
  }
  return hasEdits ? pagesText.editingHint : pagesText.hint;
}

export default function PageToolbar({
  editor,
  onDelete,
  onInsertBlank,
  onInsertFromPdf,
}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const {selection, insertionIndex, rotateSelection} = editor;
  const isEmpty = selection.ids.length === 0;

  return (
    <View
      style={[
        styles.bar,
        !isPhone && styles.tabletBar,
        {paddingBottom: insets.bottom + spacing.xs},
      ]}>
      <Text
        aria-live="polite"
        variant={isPhone ? 'caption' : 'body'}
        weight={isEmpty ? 'regular' : 'semibold'}
        isSecondary={isEmpty}
        align={isPhone ? 'center' : 'left'}
        numberOfLines={2}
        style={isPhone ? styles.phoneStatus : styles.status}>
        {getStatus(editor)}
      </Text>
      <View
        role="toolbar"
        aria-label={pagesText.toolbar}
        style={[styles.buttons, !isPhone && styles.tabletButtons]}>
        <ToolbarButton
          icon={isEmpty ? CircleCheck : CircleX}
          label={isEmpty ? pagesText.selectAll : pagesText.selectNone}
          onPress={isEmpty ? selection.selectAll : () => selection.setIds([])}
        />
        <ToolbarButton
          icon={RotateCcw}
          label={pagesText.rotateLeft}
          isDisabled={isEmpty}
          onPress={() => rotateSelection(-90)}
        />
        <ToolbarButton
          icon={RotateCw}
          label={pagesText.rotateRight}
          isDisabled={isEmpty}
          onPress={() => rotateSelection(90)}
        />
        <Menu
          items={listMoveItems(editor)}
          renderTrigger={openMenu => (
            <ToolbarButton
              icon={ArrowLeftRight}
              label={pagesText.move}
              isDisabled={isEmpty}
              onPress={openMenu}
            />
          )}
        />
        <Menu
          title={
            isEmpty
              ? pagesText.insertAtEnd
              : pagesText.insertAfter(insertionIndex)
          }
          width={280}
          items={[
            {label: pagesText.blankPage, icon: File, onPress: onInsertBlank},
            {
              label: pagesText.insertFromPdf,
              icon: Files,
              onPress: onInsertFromPdf,
            },
          ]}
          renderTrigger={openMenu => (
            <ToolbarButton
              icon={FilePlus}
              label={pagesText.insert}
              onPress={openMenu}
            />
          )}
        />
        <ToolbarButton
          icon={Trash2}
          label={commonText.delete}
          color={tones.error.text}
          isDisabled={isEmpty}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabletBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 28,
  },
  status: {flex: 1},
  phoneStatus: {paddingTop: spacing.xs},
  buttons: {flexDirection: 'row', justifyContent: 'space-between'},
  tabletButtons: {width: 480},
});
