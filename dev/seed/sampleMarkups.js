import {createRatioCalibration} from 'markup/measurement/calibration';
import {SCALE_PRESETS} from 'markup/measurement/scalePresets';
import {convertToUser} from 'markup/pageSpace';
import {MARKUP_COLORS} from 'markup/style';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {createId} from 'services/createId';
import {applyStyle} from 'store/tools/applyStyle';
import {PLAN_VIEW} from '../sampleDrawings/planShell';

const TOOLS = [
  ...Object.values(BUILT_IN_TOOLS),
  ...SYMBOL_SETS.flatMap(set => set.tools),
];
const PLAN_SCALE = SCALE_PRESETS.architectural.find(
  preset => preset.ratio === 48,
);
const PUNCH_STYLE = {size: 48};

// Points are feet on the floor plan, as in sampleDrawings/building.js.
const FLOOR_PLAN_MARKUPS = [
  {
    toolId: 'symbol:punchPT',
    style: PUNCH_STYLE,
    points: [[9.6, 7.4]],
    comment: 'Roller marks on the east wall. Apply a second coat.',
    status: 'completed',
  },
  {
    toolId: 'symbol:punchDW',
    style: PUNCH_STYLE,
    points: [[4.8, 23.4]],
    comment:
      'Corner bead cracked beside the window. Patch, sand and prime before final paint.',
    status: 'accepted',
    reply: 'The crew is back on this side tomorrow.',
  },
  {
    toolId: 'symbol:punchEL',
    style: PUNCH_STYLE,
    points: [[42, 24.2]],
    comment: 'The receptacle beside the sink is not GFCI protected.',
  },
  {
    toolId: 'cloudWithNote',
    style: {fillColor: MARKUP_COLORS.red, fillOpacity: 0.1},
    points: [
      [23.4, 16.2],
      [28, 21],
    ],
    comment: 'Door 109 swings into the exit path. Reverse it.',
  },
  {
    toolId: 'length',
    points: [
      [28.2, 33],
      [43.8, 33],
    ],
    comment: 'Clear width for the procedure light track.',
  },
  {toolId: 'stamp:FIELD VERIFY', style: {size: 180}, points: [[13, 45.5]]},
];

function convertPlanPoint(page, [x, y]) {
  const {originX, originY, scale} = PLAN_VIEW;
  return convertToUser(page, originX + x * scale, originY + y * scale);
}

/** Returns the argument of `editRecords` that calibrates and marks up sheet A101. */
export function createFloorPlanEdit(page) {
  const edit = {
    markups: [],
    changes: [
      {
        targetId: page.id,
        field: 'calibration',
        value: createRatioCalibration(PLAN_SCALE, page),
      },
    ],
    replies: [],
  };
  for (const {
    toolId,
    style,
    points,
    comment = '',
    status,
    reply,
  } of FLOOR_PLAN_MARKUPS) {
    const id = createId();
    const tool = applyStyle(
      TOOLS.find(candidate => candidate.id === toolId),
      style,
    );
    const coordinates = points.flatMap(point => convertPlanPoint(page, point));
    edit.markups.push({
      ...createMarkupFields(tool, coordinates, {page}),
      id,
      comment,
    });
    if (status) {
      edit.changes.push({targetId: id, field: 'status', value: status});
    }
    if (reply) {
      edit.replies.push({markupId: id, text: reply});
    }
  }
  return edit;
}
