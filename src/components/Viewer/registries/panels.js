import DetailsPanel from 'components/Details';
import ScalePanel from 'components/Measure/ScalePanel';
import StampsPanel from 'components/Symbols/StampsPanel';
import SymbolsPanel from 'components/Symbols/SymbolsPanel';
import MyToolsPanel from 'components/ToolCollection/MyToolsPanel';

/** Components by the name given to `panelOpened`. Each receives `{documentId}` and fills its container. */
export const PANELS = {
  details: DetailsPanel,
  symbols: SymbolsPanel,
  stamps: StampsPanel,
  measure: ScalePanel,
  myTools: MyToolsPanel,
};
