import BookmarksButton from 'components/Bookmarks/BookmarksButton';
import ViewerSyncButton from 'components/Connections/ViewerSyncButton';
import ListButton from 'components/MarkupsList/ListButton';
import ViewerCheckoutButton from 'components/Projects/ViewerCheckoutButton';
import SearchButton from 'components/Search/SearchButton';
import SessionButton from 'components/SessionPanel/SessionButton';
import ShareButton from 'components/Share/ShareButton';
import ThumbnailsButton from 'components/Thumbnails/ThumbnailsButton';

/** Components shown before Undo, such as a session's attendees. Each receives `{documentId}`. */
export const HEADER_STATUS_ITEMS = {
  session: SessionButton,
  storageSync: ViewerSyncButton,
};

/** Icon buttons shown after Redo, in this order. Each receives `{documentId}`. */
export const HEADER_ACTIONS = {
  search: SearchButton,
  bookmarks: BookmarksButton,
  thumbnails: ThumbnailsButton,
  list: ListButton,
};

/** Labelled buttons at the end of the header. Each receives `{documentId}`. */
export const HEADER_PRIMARY_ACTIONS = {
  checkout: ViewerCheckoutButton,
  share: ShareButton,
};
