import {MEASURE_BEHAVIORS} from 'components/Measure/viewerEntries';
import {MEDIA_TOOL_BEHAVIOR} from 'components/Media/mediaTools';
import {placePenStroke} from 'store/viewer/placePenStroke';

/**
 * What a tool adds to plain drawing, by tool id or else by markup type. Every member is optional.
 * - `canStart({documentId, page, tool})` is a synchronous thunk; returning false vetoes the drawing.
 * - `complete({documentId, page, tool, fields, points, hasRoomForDetails})` is a thunk that runs in place of `placeMarkup`.
 * - `emptyDrawingText` tells the user why a drawing with no size made nothing.
 * - `snapPoint(point, previousPoint, {markups, selection, context})` returns the user-space point to use.
 * - `hasMagnifier` enlarges the point under the finger.
 * The last two also apply to the handles of a selected markup of that type.
 */
export const TOOL_BEHAVIORS = {
  ...MEASURE_BEHAVIORS,
  media: MEDIA_TOOL_BEHAVIOR,
  pen: {complete: placePenStroke},
};
