import {useState} from 'react';
import Dialog from 'common/Dialog';
import EmptyState from 'common/EmptyState';
import SearchField from 'common/SearchField';
import ToolGrid from 'common/ToolGrid';
import {searchSections} from 'common/ToolGrid/searchSections';
import ToolTile from 'common/ToolGrid/ToolTile';
import {toolsText} from 'localization/tools';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS} from 'markup/tools';
import ToolEditorDialog from './ToolEditorDialog';

// Neither draws anything by itself.
const EXCLUDED_TOOL_IDS = ['eraser', 'image'];

const SECTIONS = [
  {
    id: 'basic',
    name: toolsText.basicTools,
    tools: Object.values(BUILT_IN_TOOLS).filter(
      tool => !EXCLUDED_TOOL_IDS.includes(tool.id),
    ),
  },
  ...SYMBOL_SETS,
];

/** Asks which built-in tool or symbol to copy, then opens the copy in the editor. */
export default function NewToolDialog({toolSet, onClose}) {
  const [query, setQuery] = useState('');
  const [tool, setTool] = useState(null);
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <ToolEditorDialog
        title={toolsText.newTool}
        tool={tool}
        toolSet={toolSet}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={toolsText.newTool}
      subtitle={toolsText.startFrom}
      width={720}
      height={680}
      isScrollable={false}
      isVisible={!tool}
      onClose={onClose}
      onClosed={() => setIsEditing(true)}
      header={
        <SearchField
          label={toolsText.searchTools}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <ToolGrid
        sections={searchSections(SECTIONS, query)}
        ListEmptyComponent={
          <EmptyState isCompact message={toolsText.noMatches(query.trim())} />
        }
        renderTile={({tool: {label, template}, width}) => (
          <ToolTile
            tool={{label, template}}
            width={width}
            onPress={() => setTool({label, template})}
          />
        )}
      />
    </Dialog>
  );
}
