import {useSelector} from 'react-redux';
import PagesScreen from './PagesScreen';
import {THUMBNAILS_PANEL} from './ThumbnailsButton';

/** Covers the Viewer while its panel is 'thumbnails'. */
export default function Thumbnails({documentId}) {
  const isOpen = useSelector(state => state.viewer.panel === THUMBNAILS_PANEL);
  return isOpen ? <PagesScreen documentId={documentId} /> : null;
}
