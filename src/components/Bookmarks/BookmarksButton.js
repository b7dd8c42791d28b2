import Bookmark from 'lucide-react-native/icons/bookmark';
import PanelButton from 'components/Viewer/Header/PanelButton';
import {bookmarksText} from 'localization/bookmarks';

export default function BookmarksButton() {
  return (
    <PanelButton
      panel="bookmarks"
      icon={Bookmark}
      label={bookmarksText.title}
    />
  );
}
