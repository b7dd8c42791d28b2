import {formatCount} from './format';

export const bookmarksText = {
  title: 'Bookmarks',
  search: 'Search bookmarks',
  noMatches: 'No bookmarks match.',
  emptyTitle: 'No bookmarks yet',
  emptyMessage: 'Bookmark the pages that you come back to.',
  emptyReadOnlyMessage: 'This PDF has no bookmarks.',
  readOnly: 'The bookmarks of this document can’t be changed.',
  signatureNotice:
    'This PDF is digitally signed. Changing its bookmarks can invalidate the signature.',
  saving: 'Saving bookmarks',

  add: 'Bookmark this page',
  addInside: 'Add this page inside',
  addTitle: 'New bookmark',
  renameTitle: 'Rename bookmark',
  defaultTitle: label => (/^\d+$/.test(label) ? `Page ${label}` : label),
  untitled: 'Untitled',
  pageMissing: 'Page missing',
  webLink: 'Web link',
  actionsFor: title => `Actions for ${title}`,
  expand: title => `Expand ${title}`,
  collapse: title => `Collapse ${title}`,
  moves: {
    up: 'Move up',
    down: 'Move down',
    indent: 'Nest under the one above',
    outdent: 'Move out one level',
  },
  deleted: count =>
    count === 1
      ? 'Bookmark deleted'
      : `${formatCount(count, 'bookmark')} deleted`,
};
