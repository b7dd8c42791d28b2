import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Circle from 'lucide-react-native/icons/circle';
import Cloud from 'lucide-react-native/icons/cloud';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Shapes from 'lucide-react-native/icons/shapes';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Stamp from 'lucide-react-native/icons/stamp';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Type from 'lucide-react-native/icons/type';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {MEASURE_RAIL_ENTRY} from 'components/Measure/viewerEntries';
import {IMAGE_RAIL_ENTRY, MEDIA_RAIL_ENTRY} from 'components/Media/mediaTools';
import {railText} from 'localization/viewer';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {chooseTool} from 'store/tools/thunks';
import {multiSelectChosen} from 'store/viewer/slice';

function createVariant(toolId, icon) {
  const tool = BUILT_IN_TOOLS[toolId];
  return {id: toolId, label: tool.label, icon, choose: () => chooseTool(tool)};
}

export const SELECT_ENTRY = {
  label: railText.select,
  icon: MousePointer,
  variants: [
    {
      id: 'select',
      label: railText.select,
      icon: MousePointer,
      choose: () => chooseTool(null),
    },
    {
      id: 'multiSelect',
      label: railText.multiSelect,
      icon: SquareDashedMousePointer,
      isTransient: true,
      choose: multiSelectChosen,
    },
  ],
};

/**
 * An entry has `label`, `icon` and one of:
 * - `variants`: {id, label, icon, choose({documentId})}, where `choose` returns an action or a thunk, and
 *   `id` is the id of the tool that it activates. Pressing the entry chooses the last used variant, unless
 *   `asksForVariant` is set, and lists the others. An `isTransient` variant does not count as last used;
 * - `panel`: the name of a panel to open.
 * `toolTypes` lists the markup types whose tools highlight the entry, beside its variants.
 */
export const RAIL_ENTRIES = [
  {
    label: railText.pen,
    icon: PenLine,
    variants: [
      createVariant('pen', PenLine),
      {...createVariant('eraser', Eraser), isTransient: true},
    ],
  },
  {
    label: railText.highlight,
    icon: Highlighter,
    variants: [createVariant('highlighter', Highlighter)],
  },
  {
    label: railText.text,
    icon: Type,
    variants: [
      createVariant('text', Type),
      createVariant('callout', MessageSquareText),
      createVariant('note', StickyNote),
    ],
  },
  {
    label: railText.cloud,
    icon: Cloud,
    variants: [
      createVariant('cloudWithNote', MessageSquareMore),
      createVariant('cloud', Cloud),
      createVariant('polygonCloud', Cloudy),
    ],
  },
  {
    label: railText.arrow,
    icon: ArrowUpRight,
    variants: [
      createVariant('arrow', ArrowUpRight),
      createVariant('line', Slash),
      createVariant('polyline', Waypoints),
    ],
  },
  {
    label: railText.shapes,
    icon: Square,
    variants: [
      createVariant('rectangle', Square),
      createVariant('ellipse', Circle),
      createVariant('polygon', Pentagon),
    ],
  },
  {
    label: railText.symbols,
    icon: Shapes,
    panel: 'symbols',
    toolTypes: ['symbol'],
  },
  {label: railText.stamp, icon: Stamp, panel: 'stamps', toolTypes: ['stamp']},
  IMAGE_RAIL_ENTRY,
  MEDIA_RAIL_ENTRY,
  MEASURE_RAIL_ENTRY,
];

/** Entries that stay at the end of the rail when the others scroll. The first one is highlighted for saved tools. */
export const PINNED_RAIL_ENTRIES = [
  {label: railText.myTools, icon: BriefcaseBusiness, panel: 'myTools'},
];
