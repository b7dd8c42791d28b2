import {formatCount, formatFileSize} from './format';
import {pdfErrors} from './pdf';

export const exportText = {
  share: 'Share',
  print: 'Print',
  format: 'Format',
  formats: {
    editable: {
      title: 'Editable PDF',
      description:
        'Markups stay comments, with their replies, status, photos and videos.',
    },
    flattened: {
      title: 'Flattened PDF',
      description:
        'Markups become part of the sheet. Replies and attachments are left out.',
    },
    print: {
      title: 'Print',
      description: 'Sheets with their markups, sent to a printer.',
    },
  },
  changesForbidden: 'This PDF’s author doesn’t allow changes to its pages.',
  printingForbidden: 'This PDF’s author doesn’t allow printing.',
  printingNotPermitted: 'You don’t have permission to print this document.',
  pages: 'Pages',
  allPages: pageCount => `All ${pageCount}`,
  currentPage: 'This sheet',
  chosenPages: 'Choose',
  pageRange: 'Page numbers or sheet names',
  pageRangeHint: 'For example: 1-3, 5',
  pageRangeEmpty: 'Enter the pages you want, like 1-3, 5.',
  pageRangeUnknown: (part, pageCount) =>
    `There is no page “${part}”. Use sheet names, or numbers from 1 to ${pageCount}.`,
  omitVideos: 'Leave out videos',
  omitVideosDescription: (fullSizeBytes, reducedSizeBytes) =>
    `About ${formatFileSize(reducedSizeBytes)} instead of ${formatFileSize(fullSizeBytes)}, which is too large for most email.`,
  signatureKept:
    'This PDF is digitally signed. Your markups are added after the signature, which stays valid.',
  signatureLost:
    'This PDF is digitally signed. The signature won’t be valid in this copy.',
  certificationBroken:
    'This PDF is certified and its author allows no comments. A copy with markups shows the certification as invalid.',
  passwordKept: 'The copy opens with the same password.',
  reportPasswordKept: 'The report opens with the same password as this PDF.',
  csvHasNoPassword:
    'This PDF has a password, but anyone can read the spreadsheet.',
  preparing: 'Preparing your file…',
  progress: 'Export progress',
  missingCharacters: characters =>
    `Keelmark has no PDF font for ${characters.slice(0, 5).join(' ')}, so those characters show as boxes.`,
  pdfFileName: name => `${name}.pdf`,
  flattenedFileName: name => `${name} (flattened).pdf`,
  annotationFiles: 'Files in the PDF',
  openFile: name => `Open ${name}`,
  statusSetBy: (state, authorName) => `${state} set by ${authorName}`,

  report: 'Report',
  reportSubtitle: rowCount => `${formatCount(rowCount, 'markup')} in the list`,
  reportFormats: {
    report: {
      title: 'Photo report',
      description:
        'A PDF for your client: cover, overview, and each item with its plan and photos.',
    },
    csv: {
      title: 'Spreadsheet (CSV)',
      description: 'The columns you see in the list, ready for Excel.',
    },
  },
  tooManyReportItems: maxCount =>
    `A report holds up to ${formatCount(maxCount, 'markup')}. Filter the list first.`,
  reportTitle: 'Title',
  defaultReportTitle: 'Field report',
  paperSize: 'Paper size',
  paperSizes: {letter: 'Letter', a4: 'A4'},
  reportFileName: (name, title) => `${name} - ${title}.pdf`,
  csvFileName: name => `${name} - Markups.csv`,
};

export const reportText = {
  date: 'Date',
  preparedBy: 'Prepared by',
  sheets: 'Sheets',
  summary: 'Summary',
  items: 'Items',
  contents: 'Item list',
  number: 'No.',
  markupPrefix: 'M',
  subject: 'Subject',
  comment: 'Comment',
  sheet: 'Sheet',
  status: 'Status',
  measurement: 'Measurement',
  otherAttachments: 'Also attached',
  openStatus: 'Open',
  overview: label => `Overview of sheet ${label}`,
  sheetName: label => `Sheet ${label}`,
  itemCount: count => formatCount(count, 'item'),
  continued: subject => `${subject} (continued)`,
  pageNumber: (number, count) => `Page ${number} of ${count}`,
};

export const exportErrors = {
  ...pdfErrors,
  damagedAttachment: 'This file is damaged inside the PDF and can’t be opened.',
  exportTooLarge: ({maxBytes}) =>
    `With its photos and videos, this PDF would be over the ${formatFileSize(maxBytes)} limit. Leave out the videos or choose fewer pages.`,
  mediaUnavailable:
    'Some photos or videos aren’t on this device yet. Reconnect and try again.',
  unsupportedImage:
    'One of the images on the sheet can’t be read. Delete it and add it again.',
};
