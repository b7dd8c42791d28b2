import ListButton from 'components/MarkupsList/ListButton';
import ShareButton from 'components/Share/ShareButton';

/** Components shown before Undo, such as a session's attendees. Each receives `{documentId}`. */
export const HEADER_STATUS_ITEMS = {};

/** Icon buttons shown after Redo, in this order. Each receives `{documentId}`. */
export const HEADER_ACTIONS = {list: ListButton};

/** Labelled buttons at the end of the header. Each receives `{documentId}`. */
export const HEADER_PRIMARY_ACTIONS = {share: ShareButton};
