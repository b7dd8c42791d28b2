import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PanelButton from 'components/Viewer/Header/PanelButton';
import {pagesText} from 'localization/pages';

export const THUMBNAILS_PANEL = 'thumbnails';

export default function ThumbnailsButton() {
  return (
    <PanelButton
      panel={THUMBNAILS_PANEL}
      icon={LayoutGrid}
      label={pagesText.title}
    />
  );
}
