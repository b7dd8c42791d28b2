import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import EmptyState from 'common/EmptyState';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import Panel from 'common/Panel';
import SearchField from 'common/SearchField';
import Text from 'common/Text';
import ToolGrid from 'common/ToolGrid';
import {searchSections} from 'common/ToolGrid/searchSections';
import ToolTile from 'common/ToolGrid/ToolTile';
import {usePanelToolChoice} from 'common/ToolGrid/usePanelToolChoice';
import {toolsText} from 'localization/tools';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {MY_SYMBOLS_SET} from 'store/toolSets/defaultSets';
import {panelClosed} from 'store/viewer/slice';
import {spacing} from 'theme';
import ImportSvgButton from './ImportSvgButton';
import {useSymbolSections} from './useSymbolSections';

const BUILT_IN_SETS = SYMBOL_SETS.filter(set => set.id !== 'stamps');
const RECENT_COUNT = 6;

export default function SymbolsPanel() {
  const dispatch = useDispatch();
  const getTileProps = usePanelToolChoice();
  const {sections, recentSection} = useSymbolSections(
    BUILT_IN_SETS,
    MY_SYMBOLS_SET.id,
    RECENT_COUNT,
  );
  const [query, setQuery] = useState('');
  const [setId, setSetId] = useState(null);

  // A search covers every set, so that a forgotten filter hides no result.
  function listCandidates() {
    if (query.trim() !== '') {
      return sections;
    }
    return setId
      ? sections.filter(section => section.id === setId)
      : [recentSection, ...sections];
  }

  const filterItems = [{id: null, name: toolsText.allSets}, ...sections].map(
    ({id, name}) => ({
      label: name,
      isSelected: id === setId,
      onPress() {
        setSetId(id);
        setQuery('');
      },
    }),
  );

  return (
    <Panel
      title={toolsText.symbols}
      isScrollable={false}
      onClose={() => dispatch(panelClosed())}
      actions={
        <>
          <ImportSvgButton onSaved={tool => getTileProps(tool).onPress()} />
          <Menu
            items={filterItems}
            renderTrigger={openMenu => (
              <IconButton
                icon={ListFilter}
                size={20}
                label={toolsText.showSet}
                isActive={setId !== null}
                onPress={openMenu}
              />
            )}
          />
        </>
      }
      header={
        <SearchField
          label={toolsText.searchSymbols}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <ToolGrid
        sections={searchSections(listCandidates(), query)}
        renderTile={({tool, width}) => (
          <ToolTile tool={tool} width={width} {...getTileProps(tool)} />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={Search}
            message={toolsText.noMatches(query.trim())}
          />
        }
        ListFooterComponent={
          <Text variant="caption" isSecondary style={styles.footnote}>
            {toolsText.conventions}
          </Text>
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({footnote: {paddingTop: spacing.sm}});
