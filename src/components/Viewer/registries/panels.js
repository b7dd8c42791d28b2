import Bookmarks from 'components/Bookmarks';
import DetailsPanel from 'components/Details';
import ScalePanel from 'components/Measure/ScalePanel';
import Search from 'components/Search';
import SessionPanel from 'components/SessionPanel';
import StampsPanel from 'components/Symbols/StampsPanel';
import SymbolsPanel from 'components/Symbols/SymbolsPanel';
import MyToolsPanel from 'components/ToolCollection/MyToolsPanel';

/** Components by the name given to `panelOpened`. Each receives `{documentId}` and fills its container. */
export const PANELS = {
  bookmarks: Bookmarks,
  search: Search,
  details: DetailsPanel,
  session: SessionPanel,
  symbols: SymbolsPanel,
  stamps: StampsPanel,
  measure: ScalePanel,
  myTools: MyToolsPanel,
};
