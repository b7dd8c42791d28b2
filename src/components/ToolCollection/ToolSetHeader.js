import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog';
import Menu from 'common/Menu';
import PromptDialog from 'common/PromptDialog';
import Text from 'common/Text';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {toolsText} from 'localization/tools';
import {
  addToolSet,
  deleteToolSet,
  moveToolSet,
  renameToolSet,
} from 'store/toolSets/thunks';
import {exportToolSet} from 'store/toolSets/transfer';
import {colors, spacing} from 'theme';
import {showToolsError} from './showToolsError';

export default function ToolSetHeader({toolSet, index, isLast, isCompact}) {
  const dispatch = useDispatch();
  const [dialog, setDialog] = useState(null);
  const action = useAsyncAction(dispatch, {onError: showToolsError});
  const setId = toolSet.id;
  const closeDialog = () => setDialog(null);

  const items = [
    {
      label: toolsText.exportSet,
      icon: Share,
      onPress: () => action.run(exportToolSet(setId)),
    },
    {
      label: commonText.rename,
      icon: Pencil,
      onPress: () => setDialog('rename'),
    },
    {
      label: toolsText.duplicate,
      icon: Copy,
      onPress: () => action.run(addToolSet(toolSet)),
    },
    index > 0 && {
      label: toolsText.moveUp,
      icon: ArrowUp,
      onPress: () => action.run(moveToolSet(setId, index - 1)),
    },
    !isLast && {
      label: toolsText.moveDown,
      icon: ArrowDown,
      onPress: () => action.run(moveToolSet(setId, index + 1)),
    },
    {
      label: toolsText.deleteSet,
      icon: Trash,
      isDestructive: true,
      hasDivider: true,
      onPress: () => setDialog('delete'),
    },
  ];

  return (
    <View style={[styles.header, !isCompact && styles.spacious]}>
      <Text
        role="heading"
        variant={isCompact ? 'label' : 'subheading'}
        numberOfLines={1}
        style={styles.name}>
        {toolSet.name}
      </Text>
      <Text variant="caption" isSecondary style={styles.count}>
        {toolsText.toolCount(toolSet.tools.length)}
      </Text>
      {action.isBusy && <ActivityIndicator color={colors.textSecondary} />}
      <Menu label={toolsText.setActions(toolSet.name)} items={items} />
      {dialog === 'rename' && (
        <PromptDialog
          title={toolsText.renameSet}
          initialValue={toolSet.name}
          onSubmit={name => dispatch(renameToolSet(setId, name))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={toolsText.deleteSetTitle(toolSet.name)}
          message={toolsText.deleteSetMessage(toolSet.tools.length)}
          confirmLabel={commonText.delete}
          onConfirm={() => dispatch(deleteToolSet(setId))}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  spacious: {paddingTop: spacing.sm},
  name: {flexShrink: 1},
  count: {flexGrow: 1, flexShrink: 0},
});
