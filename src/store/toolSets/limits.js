export const MAX_NAME_LENGTH = 120;
export const MAX_TOOLS_PER_SET = 500;
// The index of all sets is one stored record, at about 40 characters per tool.
export const MAX_TOOL_COUNT = 5000;
export const MAX_SET_COUNT = 200;
export const MAX_TOOL_SET_FILE_BYTES = 25_000_000;
