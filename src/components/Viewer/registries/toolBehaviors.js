import {MEASURE_BEHAVIORS} from 'components/Measure/viewerEntries';
import {MEDIA_TOOL_BEHAVIOR} from 'components/Media/mediaTools';
import {insertPenStroke} from 'store/viewer/insertPenStroke';

/**
 * What a tool adds to plain drawing, by tool id or else by markup type. Every member is optional.
 * - `canStart({documentId, page, tool})` is a synchronous thunk; returning false vetoes the drawing.
 * - `complete({documentId, page, tool, fields, points, hasRoomForDetails})` is a thunk that runs in place of `insertMarkup`.
 * - `emptyDrawingText` tells the user why a drawing with no size made nothing.
 * - `snapPoint(point, previousPoint, {markups, selection, context})` returns the user-space point to use.
 * - `hasMagnifier` enlarges the point under the finger.
 * The last two also apply to the handles of a selected markup of that type.
 */
export const TOOL_BEHAVIORS = {
  ...MEASURE_BEHAVIORS,
  media: MEDIA_TOOL_BEHAVIOR,
  pen: {complete: insertPenStroke},
};
