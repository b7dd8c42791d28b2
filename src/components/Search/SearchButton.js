import Search from 'lucide-react-native/icons/search';
import PanelButton from 'components/Viewer/Header/PanelButton';
import {searchText} from 'localization/search';

export default function SearchButton() {
  return <PanelButton panel="search" icon={Search} label={searchText.title} />;
}
