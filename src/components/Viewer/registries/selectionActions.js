import MediaSelectionAction from 'components/Media/MediaSelectionAction';
import SaveToolButton from 'components/ToolCollection/SaveToolButton';

/** Icon buttons of the selection toolbar, shown while the user may mark up. Each receives `{documentId, selection}`. */
export const LEADING_SELECTION_ACTIONS = {MediaSelectionAction};

/** The same, between Duplicate and Delete. */
export const TRAILING_SELECTION_ACTIONS = {SaveToolButton};
