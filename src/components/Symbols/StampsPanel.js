import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import IconButton from 'common/IconButton';
import MarkupPreview from 'common/MarkupPreview';
import Panel from 'common/Panel';
import Text from 'common/Text';
import ToolGrid from 'common/ToolGrid';
import ToolTile from 'common/ToolGrid/ToolTile';
import {usePanelToolChoice} from 'common/ToolGrid/usePanelToolChoice';
import {toolsText} from 'localization/tools';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {MY_STAMPS_SET} from 'store/toolSets/defaultSets';
import {panelClosed} from 'store/viewer/slice';
import {spacing} from 'theme';
import NewStampDialog from './NewStampDialog';
import {useSymbolSections} from './useSymbolSections';

const BUILT_IN_SETS = SYMBOL_SETS.filter(set => set.id === 'stamps');
const RECENT_COUNT = 2;

export default function StampsPanel() {
  const dispatch = useDispatch();
  const getTileProps = usePanelToolChoice();
  const {sections, recentSection} = useSymbolSections(
    BUILT_IN_SETS,
    MY_STAMPS_SET.id,
    RECENT_COUNT,
  );
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Panel
      title={toolsText.stamps}
      isScrollable={false}
      onClose={() => dispatch(panelClosed())}
      actions={
        <IconButton
          icon={Plus}
          label={toolsText.newStamp}
          onPress={() => setIsCreating(true)}
        />
      }>
      <ToolGrid
        sections={[recentSection, ...sections].filter(
          section => section.tools.length > 0,
        )}
        minTileWidth={140}
        renderTile={({tool, width}) => (
          <ToolTile
            tool={tool}
            width={width}
            isLabelHidden
            picture={
              <MarkupPreview
                tool={tool}
                width={width - spacing.lg}
                height={52}
              />
            }
            {...getTileProps(tool)}
          />
        )}
        ListFooterComponent={
          <Text variant="caption" isSecondary style={styles.footnote}>
            {toolsText.stampHint}
          </Text>
        }
      />
      {isCreating && (
        <NewStampDialog
          onSaved={tool => getTileProps(tool).onPress()}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({footnote: {paddingTop: spacing.sm}});
