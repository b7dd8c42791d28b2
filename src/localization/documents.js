import {formatCount} from './format';
import {pdfErrors} from './pdf';

const formatMarkupCount = count =>
  count === 0 ? 'no markups' : formatCount(count, 'markup');

export const documentsText = {
  title: 'Documents',
  search: 'Search documents',
  newDirectory: 'New folder',
  importPdf: 'Import PDF',
  importFirst: 'Choose a PDF',
  empty: 'No documents yet — import a PDF or connect a storage account.',
  emptyDirectory: 'This folder is empty — import a PDF or move documents here.',
  noMatches: query => `Nothing is named “${query}”.`,
  noFilterMatches: 'No documents match this filter.',
  showAll: 'Show all documents',
  filters: {
    all: 'All',
    recent: 'Recent',
    markedUp: 'Marked up',
    checkedOut: 'Checked out',
    needsAttention: 'Needs attention',
  },
  sortBy: 'Sort by',
  sortedBy: label => `Sort by: ${label}`,
  sorts: {
    openedAt: 'Last opened',
    updatedAt: 'Last changed',
    name: 'Name',
    sizeBytes: 'Size',
  },
  onThisTablet: 'On this tablet',
  salvagedName: 'Recovered document',
  salvaged:
    'A document’s details were damaged. Its PDF and markups are now in “Recovered document”.',
  onThisPhone: 'On this phone',
  documentCount: count => formatCount(count, 'document'),
  pdfSummary: ({pageCount, markupCount}) =>
    `${formatCount(pageCount, 'sheet')} · ${formatMarkupCount(markupCount)}`,
  open: name => `Open ${name}`,
  openDirectory: name => `Open folder ${name}`,
  actionsFor: name => `Actions for ${name}`,
  renameDocument: 'Rename document',
  renameDirectory: 'Rename folder',
  move: 'Move to…',
  moveTitle: name => `Move “${name}”`,
  moveHere: 'Move here',
  parentDirectory: 'Parent folder',
  noSubdirectories: 'No folders in here.',
  moved: (name, directoryName) => `Moved “${name}” to ${directoryName}`,
  deleteTitle: name => `Delete “${name}”?`,
  deleteDocumentMessage: markupCount =>
    `The document${markupCount > 0 ? ` and its ${formatCount(markupCount, 'markup')}` : ''} will be removed from this device. This can’t be undone.`,
  deleteDirectoryMessage: (documentCount, markupCount) =>
    documentCount === 0
      ? 'This folder has no documents.'
      : `The folder and its ${formatCount(documentCount, 'document')}, with ${formatMarkupCount(markupCount)}, will be removed from this device. This can’t be undone.`,
  deleted: name => `Deleted “${name}”`,

  signInToOpen: name => `Sign in to open “${name}”.`,
  importing: name => `Importing ${name}`,
  waitingCount: count => `${count} more waiting`,
  cancelImport: 'Cancel import',
  moreFailures: count =>
    `${formatCount(count, 'more file')} couldn’t be imported.`,
  dismissAll: 'Dismiss all',
  passwordTitle: 'Password needed',
  passwordMessage: 'This PDF is protected. Enter its password to import it.',
  password: 'Password',
  passwordMissing: 'Enter the password.',
  unlock: 'Import',
  skip: 'Skip this file',
};

export const importErrors = {
  ...pdfErrors,
  unreadableFile:
    'This file couldn’t be read. If it is in cloud storage, download it first.',
};

export const documentsErrors = {
  duplicateName: 'A folder with that name is already there.',
  directoryCycle: 'A folder can’t be moved into itself.',
  notFound: 'That item is no longer on this device.',
};
