import {useMemo, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {toolsText} from 'localization/tools';
import {applyStyle} from 'store/tools/applyStyle';
import {selectRecentToolIds, selectToolStyles} from 'store/tools/selectors';
import {selectToolSet} from 'store/toolSets/selectors';

/**
 * Returns `sections`, the user's own set (if any) and then `builtInSets` in their remembered styles, and
 * `recentSection`, with up to `recentCount` of those tools.
 */
export function useSymbolSections(builtInSets, ownSetId, recentCount) {
  const store = useStore();
  const ownSet = useSelector(state => selectToolSet(state, ownSetId));
  const stylesByToolId = useSelector(selectToolStyles);
  // Read once, so that choosing a tool does not move the tiles under the finger.
  const [recentIds] = useState(() => selectRecentToolIds(store.getState()));

  return useMemo(() => {
    const styledSets = builtInSets.map(set => ({
      ...set,
      tools: set.tools.map(tool => applyStyle(tool, stylesByToolId[tool.id])),
    }));
    const sections = ownSet ? [ownSet, ...styledSets] : styledSets;
    const tools = sections.flatMap(section => section.tools);
    const recentTools = recentIds
      .flatMap(id => tools.find(tool => tool.id === id) ?? [])
      .slice(0, recentCount);
    return {
      sections,
      recentSection: {id: 'recent', name: toolsText.recent, tools: recentTools},
    };
  }, [builtInSets, ownSet, stylesByToolId, recentIds, recentCount]);
}
