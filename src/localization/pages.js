import {formatCount} from './format';
import {pdfErrors} from './pdf';

const formatPages = count => formatCount(count, 'page');

export const pagesText = {
  title: 'Pages',
  pageCount: formatPages,
  unsavedSubtitle: count => `${formatPages(count)} · Edited`,
  hint: 'Tap a page to open it. Hold and drag to reorder.',
  editingHint: 'Tap pages to select them. Hold and drag to reorder.',
  selectedCount: count => `${count} selected`,
  readOnly: 'The pages of this document can’t be changed.',

  tileName: (number, label) =>
    label ? `Page ${number}, ${label}` : `Page ${number}`,
  pageNumber: number => `Page ${number}`,
  shortPageNumber: number => `#${number}`,
  selectPage: number => `Select page ${number}`,
  markupCount: count => formatCount(count, 'markup'),
  noMarkups: 'No markups',
  blankPage: 'Blank page',
  currentBadge: 'Viewing',
  newBadge: 'New',
  rotatedBadge: 'Rotated',
  noPreview: 'No preview',

  toolbar: 'Page actions',
  selectAll: 'Select all',
  selectNone: 'Deselect',
  rotateLeft: 'Rotate left',
  rotateRight: 'Rotate right',
  move: 'Move',
  moveToStart: 'Move to start',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  moveToEnd: 'Move to end',
  insert: 'Insert',
  insertAfter: number => `After page ${number}`,
  insertAtEnd: 'At the end',
  insertFromPdf: 'Pages from another PDF',

  deleteTitle: count =>
    `Delete ${count === 1 ? 'this page' : formatPages(count)}?`,
  deleteMessage: (pageCount, markupCount) => {
    const pronoun = pageCount === 1 ? 'it' : 'them';
    return markupCount === 0
      ? `There are no markups on ${pronoun}. Nothing is removed until you save.`
      : `${formatCount(markupCount, 'markup')} on ${pronoun} will be deleted too when you save.`;
  },
  lastPage: 'A document needs at least one page. Leave one unselected.',

  discardTitle: 'Discard page changes?',
  discardMessage: 'The document keeps its pages as they were last saved.',
  signatureTitle: 'Invalidate the signature?',
  signatureMessage:
    'This PDF is digitally signed. Saving page changes makes the signature invalid, and that can’t be undone.',
  signatureNotice:
    'This PDF is digitally signed. Saving page changes will invalidate the signature.',
  saveAnyway: 'Save anyway',
  saving: 'Saving pages',
  saved: 'Pages saved',
  saveFailedTitle: 'Not saved. The document is unchanged.',

  blankTitle: 'Insert a blank page',
  paperSize: 'Size',
  sameSize: 'Same as the page before',
  paperDimensions: ({width, height, unit}) => `${width} × ${height} ${unit}`,
  orientation: 'Orientation',
  landscape: 'Landscape',
  portrait: 'Portrait',

  sourceTitle: 'Insert pages from',
  searchDocuments: 'Search documents',
  importSource: 'Choose from Files',
  importSourceNote: 'The PDF is also added to your documents.',
  noSources: 'There are no other PDFs in your documents.',
  noMatchingSources: 'No documents match.',
  openingSource: 'Opening PDF',
  choosePages: 'Choose pages to insert. Their markups come with them.',
  insertCount: count =>
    count === 0 ? 'Insert' : `Insert ${formatPages(count)}`,
};

export const pagesErrors = {
  ...pdfErrors,
  copyForbidden: 'That PDF doesn’t allow its pages to be copied.',
  notFound: 'A PDF that these pages come from is no longer on this device.',
  mediaUnavailable:
    'A colleague’s photo or file on the inserted pages isn’t on this device yet. Reconnect and try again.',
  pagesChanged:
    'The document changed while you were editing. Discard your changes and try again.',
  unreadableFile:
    'That file could not be read. Copy it to this device and try again.',
};
