import {formatFileSize} from './format';

export const pdfErrors = {
  notPdf: 'This file is not a PDF.',
  truncatedPdf:
    'This PDF is incomplete, probably from an interrupted download. Get a new copy and try again.',
  damagedPdf:
    'This PDF is damaged and can’t be read. Ask its author for a new copy.',
  fileTooLarge: ({maxBytes}) =>
    `This PDF is larger than the ${formatFileSize(maxBytes)} limit. Split it into smaller sets.`,
  passwordRequired: 'This PDF needs a password.',
  wrongPassword: 'That password is not correct.',
  workerFailed:
    'This device could not process the PDF. Close other apps and try again.',
  workerUnavailable:
    'Keelmark can’t process PDFs on this device right now. If Lockdown Mode is on, exclude Keelmark from it in Settings.',
};
