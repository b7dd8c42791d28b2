import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from 'common/EmptyState';
import Icon from 'common/Icon';
import ReorderArea from 'common/Reorder/ReorderArea';
import ReorderItem, {DRAGGABLE_PRESS_PROPS} from 'common/Reorder/ReorderItem';
import ToolGrid from 'common/ToolGrid';
import ToolTile from 'common/ToolGrid/ToolTile';
import {toolsText} from 'localization/tools';
import {selectToolSets} from 'store/toolSets/selectors';
import {moveTool} from 'store/toolSets/thunks';
import {colors} from 'theme';
import EditToolDialog from './EditToolDialog';
import NewToolDialog from './NewToolDialog';
import {showToolsError} from './showToolsError';
import ToolSetHeader from './ToolSetHeader';

const LARGE_TILE_WIDTH = 132;

/**
 * Every set with its tools, which can be dragged. A tap edits a tool unless `getTileProps(tool)` is given.
 * `addSet` is the result of `useAddToolSet`. Other props go to ToolGrid.
 */
export default function ToolSetList({
  addSet,
  getTileProps,
  isCompact = false,
  style,
  ...gridProps
}) {
  const dispatch = useDispatch();
  const sets = useSelector(selectToolSets);
  const [editing, setEditing] = useState(null);
  const [newToolSet, setNewToolSet] = useState(null);

  const sections = sets.map((toolSet, index) => ({
    id: toolSet.id,
    toolSet,
    index,
    tools:
      getTileProps && toolSet.tools.length > 0
        ? toolSet.tools
        : [...toolSet.tools, {id: `add/${toolSet.id}`}],
  }));

  function renderTile({tool, section: {toolSet}, index, width}) {
    const isPlaceholder = !tool.template;
    return (
      <ReorderItem
        id={tool.id}
        groupId={toolSet.id}
        index={index}
        isPlaceholder={isPlaceholder}
        style={styles.cell}>
        {isPlaceholder ? (
          <ToolTile
            isLarge={!isCompact}
            label={toolsText.newTool}
            aria-label={toolsText.newToolIn(toolSet.name)}
            picture={<Icon icon={Plus} color={colors.textSecondary} />}
            width={width}
            style={styles.addTile}
            onPress={() => setNewToolSet(toolSet)}
          />
        ) : (
          <ToolTile
            isLarge={!isCompact}
            tool={tool}
            width={width}
            onPress={() => setEditing({tool, setId: toolSet.id})}
            {...DRAGGABLE_PRESS_PROPS}
            {...getTileProps?.(tool)}
          />
        )}
      </ReorderItem>
    );
  }

  return (
    <>
      <ReorderArea
        style={[styles.area, style]}
        onMove={({id, groupId, index}) =>
          dispatch(moveTool(id, groupId, index)).catch(showToolsError)
        }>
        {scrollProps => (
          <ToolGrid
            minTileWidth={isCompact ? undefined : LARGE_TILE_WIDTH}
            sections={sections}
            renderTile={renderTile}
            renderHeader={({toolSet, index}) => (
              <ToolSetHeader
                toolSet={toolSet}
                index={index}
                isLast={index === sets.length - 1}
                isCompact={isCompact}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={BriefcaseBusiness}
                isCompact={isCompact}
                title={toolsText.emptyTitle}
                message={toolsText.emptyMessage}
                action={addSet.createAction}
                secondaryAction={addSet.importAction}
              />
            }
            {...scrollProps}
            {...gridProps}
          />
        )}
      </ReorderArea>
      {editing && (
        <EditToolDialog {...editing} onClose={() => setEditing(null)} />
      )}
      {newToolSet && (
        <NewToolDialog
          toolSet={newToolSet}
          onClose={() => setNewToolSet(null)}
        />
      )}
      {addSet.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  cell: {flexGrow: 1},
  addTile: {
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.transparent,
  },
});
