import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {showToast} from 'common/Toast';
import {toolsText} from 'localization/tools';
import {selectToolSet} from 'store/toolSets/selectors';
import {deleteTool, duplicateTool, moveTool} from 'store/toolSets/thunks';
import {spacing, tones} from 'theme';
import {showToolsError} from './showToolsError';
import ToolEditorDialog from './ToolEditorDialog';

/** Edits a saved tool. The arrows reorder it for those who cannot drag. */
export default function EditToolDialog({tool, setId, onClose}) {
  const dispatch = useDispatch();
  const toolSet = useSelector(state => selectToolSet(state, setId));
  const index = toolSet.tools.findIndex(({id}) => id === tool.id);

  const moveBy = offset =>
    dispatch(moveTool(tool.id, setId, index + offset)).catch(showToolsError);

  async function handleDuplicate() {
    await dispatch(duplicateTool(tool.id));
    showToast({text: toolsText.toolDuplicated(tool.label)});
  }

  async function handleDelete() {
    onClose();
    const restoreTool = await dispatch(deleteTool(tool.id));
    showToast({
      text: toolsText.toolDeleted(tool.label),
      onUndo: () => dispatch(restoreTool).catch(showToolsError),
    });
  }

  return (
    <ToolEditorDialog
      title={toolsText.editTool}
      tool={tool}
      toolSet={toolSet}
      onClose={onClose}>
      <View style={styles.row}>
        <IconButton
          isOutlined
          icon={ArrowLeft}
          label={toolsText.moveEarlier}
          isDisabled={index <= 0}
          onPress={() => moveBy(-1)}
        />
        <Text
          variant="caption"
          isSecondary
          align="center"
          style={styles.position}>
          {toolsText.position(index + 1, toolSet.tools.length)}
        </Text>
        <IconButton
          isOutlined
          icon={ArrowRight}
          label={toolsText.moveLater}
          isDisabled={index === toolSet.tools.length - 1}
          onPress={() => moveBy(1)}
        />
        <IconButton
          isOutlined
          icon={Copy}
          label={toolsText.duplicate}
          onPress={() => handleDuplicate().catch(showToolsError)}
        />
        <IconButton
          isOutlined
          icon={Trash}
          color={tones.error.text}
          label={toolsText.deleteTool}
          onPress={() => handleDelete().catch(showToolsError)}
        />
      </View>
    </ToolEditorDialog>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  position: {flex: 1},
});
