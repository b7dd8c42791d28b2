import Box from 'lucide-react-native/icons/box';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Radius from 'lucide-react-native/icons/radius';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {measureText} from 'localization/measure';
import {railText} from 'localization/viewer';
import {MEASUREMENT_TYPES} from 'markup/measurement/measure';
import {snapPoint} from 'markup/measurement/snapPoint';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {SCALE_PANEL} from 'store/measure/slice';
import {
  CALIBRATION_TOOL,
  chooseMeasureTool,
  completeCalibrationLine,
  addMeasurement,
  requireCalibration,
} from 'store/measure/thunks';
import {panelOpened} from 'store/viewer/slice';

const TOOL_ICONS = {
  length: MoveHorizontal,
  polylength: Route,
  area: LandPlot,
  perimeter: SquareDashed,
  radius: Radius,
  volume: Box,
};

export const MEASURE_RAIL_ENTRY = {
  label: railText.measure,
  icon: Ruler,
  asksForVariant: true,
  variants: [
    ...MEASUREMENT_TYPES.map(id => ({
      id,
      label: BUILT_IN_TOOLS[id].label,
      icon: TOOL_ICONS[id],
      choose: ({documentId}) =>
        chooseMeasureTool(documentId, BUILT_IN_TOOLS[id]),
    })),
    {
      id: CALIBRATION_TOOL.id,
      label: measureText.panelTitle,
      icon: RulerDimensionLine,
      isTransient: true,
      choose: () => panelOpened(SCALE_PANEL),
    },
  ],
};

const measurementBehavior = {
  canStart: ({documentId}) => requireCalibration(documentId),
  complete: ({documentId, fields, hasRoomForDetails}) =>
    addMeasurement(documentId, fields, {hasRoomForDetails}),
  snapPoint,
  hasMagnifier: true,
};

export const MEASURE_BEHAVIORS = {
  ...Object.fromEntries(
    MEASUREMENT_TYPES.map(type => [type, measurementBehavior]),
  ),
  [CALIBRATION_TOOL.id]: {
    complete: ({page, fields}) =>
      completeCalibrationLine(page, fields.geometry),
    errorMessages: {lineTooShort: measureText.lineTooShort},
    emptyDrawingText: measureText.lineTooShort,
    snapPoint,
    hasMagnifier: true,
  },
};
