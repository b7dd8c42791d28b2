import {MEASUREMENT_TYPES} from 'markup/measurement/measure';

const REPEATED_TYPES = [...MEASUREMENT_TYPES, 'pen', 'highlighter', 'eraser'];

export const selectActiveTool = state => state.viewer.tool;
export const selectToolStyles = state => state.tools.stylesByToolId;
export const selectRecentToolIds = state => state.tools.recentToolIds;

export const isPunchTool = tool =>
  tool.template.properties.punchNumber === null;

/** Whether the active tool stays active after it has placed a markup. */
export function selectIsToolKept(state) {
  const tool = selectActiveTool(state);
  if (!tool) {
    return false;
  }
  return (
    state.tools.isKeptByToolId[tool.id] ??
    (REPEATED_TYPES.includes(tool.template.type) || isPunchTool(tool))
  );
}
