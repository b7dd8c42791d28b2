/** Components by the name given to `panelOpened`. Each receives `{documentId}` and fills its container. */
export const PANELS = {};

/** The component that docks below the sheet while `isListOpen`, with the same props. It sets its own height. */
export const ListPanel = null;
