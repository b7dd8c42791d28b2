import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building-2';
import Files from 'lucide-react-native/icons/files';
import Plug from 'lucide-react-native/icons/plug';
import Users from 'lucide-react-native/icons/users-round';
import Connections from 'components/Connections';
import Documents from 'components/Documents';
import Licenses from 'components/Licenses';
import MediaDocumentScreen from 'components/Media/MediaDocumentScreen';
import Projects from 'components/Projects';
import ProjectBrowser from 'components/Projects/ProjectBrowser';
import Sessions from 'components/Sessions';
import SessionSetup from 'components/Sessions/SessionSetup';
import ToolCollection from 'components/ToolCollection';
import Viewer from 'components/Viewer';
import {navigationText} from 'localization/navigation';
import {ROUTES} from './routes';

/** The destinations of the rail and the bottom bar, in display order. */
export const SECTIONS = [
  {
    name: ROUTES.documents,
    label: navigationText.documents,
    icon: Files,
    component: Documents,
  },
  {
    name: ROUTES.projects,
    label: navigationText.projects,
    icon: Building,
    component: Projects,
  },
  {
    name: ROUTES.sessions,
    label: navigationText.sessions,
    icon: Users,
    component: Sessions,
  },
  {
    name: ROUTES.tools,
    label: navigationText.tools,
    icon: BriefcaseBusiness,
    component: ToolCollection,
  },
  {
    name: ROUTES.connections,
    label: navigationText.connections,
    icon: Plug,
    component: Connections,
  },
];

/** Screens pushed from a section. One with `section` keeps the rail; any other fills the window. */
export const DETAIL_SCREENS = [
  {
    name: ROUTES.sessionSetup,
    component: SessionSetup,
    section: ROUTES.sessions,
  },
  {name: ROUTES.project, component: ProjectBrowser, section: ROUTES.projects},
  {name: ROUTES.licenses, component: Licenses, section: ROUTES.account},
  // A swipe from the edge draws or pans.
  {name: ROUTES.viewer, component: Viewer, options: {gestureEnabled: false}},
  {
    name: ROUTES.mediaViewer,
    component: MediaDocumentScreen,
    options: {gestureEnabled: false},
  },
];
