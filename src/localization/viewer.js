import {formatCount} from './format';
import {pdfErrors} from './pdf';

export const viewerText = {
  sheet: label => `Sheet ${label}`,
  opening: 'Opening…',
  loadingSheet: 'Loading sheet',
  saved: 'Saved on this device',
  saving: 'Saving…',
  saveFailed: 'Not saved — tap to retry',
  viewOnly: 'View only',
  redo: 'Redo',
  tools: 'Tools',
  toolVariants: label => `${label} tools`,
  resizeDock: 'Resize panel',

  pageNavigator: 'Pages',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  goToPage: 'Go to page',
  pagePosition: (number, count) => `${number} of ${count}`,
  pageNumber: number => `Page ${number}`,
  pageSearch: 'Sheet or page number',
  noMatchingPage: 'No page has that name or number.',

  drawingBar: 'Shape in progress',
  removeLastPoint: 'Remove last point',
  finishShape: 'Finish',
  shapeNotKept: minPointCount =>
    `The unfinished shape wasn’t kept. It needs at least ${minPointCount} points.`,
  secondPointHint: 'Tap the second point',
  textField: 'Markup text',
  textBar: 'Text',
  stylusOnly: 'Stylus draws',
  drawWithFinger: 'Draw with finger',

  selectionBar: 'Selection',
  selectedCount: count => `${count} selected`,
  details: 'Details',
  editText: 'Edit text',
  duplicate: 'Duplicate',
  moreActions: 'More actions',
  copy: 'Copy',
  paste: 'Paste',
  clearClipboard: 'Clear copied markups',
  selectMore: 'Select more',
  bringToFront: 'Bring to front',
  sendToBack: 'Send to back',
  lock: 'Lock',
  unlock: 'Unlock',
  deleted: count => `${formatCount(count, 'markup')} deleted`,

  returnToSheet: label => `Back to ${label}`,
  openLinkTitle: 'Open this link?',
  openLink: 'Open',
  passwordTitle: 'Password needed',
  passwordMessage: name => `Enter the password for “${name}”.`,
  enterPassword: 'Enter password',
  passwordLabel: 'Password',
  unlockDocument: 'Open',
  openFailedTitle: 'This document can’t be opened',
  shareStoredPdf: 'Share the PDF',
  sheetFailedTitle: 'This sheet can’t be shown',
  backToDocuments: 'Go back',
  fallbackTitle: 'View only, without your markups',
  fallbackMessage:
    'Keelmark’s drawing engine didn’t start. Your markups are safe. On an iPad in Lockdown Mode, exclude Keelmark in Settings.',
};

export const railText = {
  select: 'Select',
  multiSelect: 'Select several',
  pen: 'Pen',
  highlight: 'Highlight',
  text: 'Text',
  cloud: 'Cloud',
  arrow: 'Arrow',
  shapes: 'Shapes',
  symbols: 'Symbols',
  stamp: 'Stamp',
  image: 'Image',
  media: 'Media',
  measure: 'Measure',
  myTools: 'My tools',
};

export const viewerErrorText = {
  ...pdfErrors,
  laterEdits: 'Use the Undo button to go back through your later changes.',
  notFound: 'Its file is missing from this device. Import it again.',
};

export const pasteErrorText = {
  mediaUnavailable:
    'Not pasted. A colleague’s photo or file in the copied markups isn’t on this device yet. Reconnect and try again.',
  notFound:
    'Not pasted. The copied markups have a photo or file from a document that is no longer on this device.',
};
