import {isConnectionError} from 'store/cloud/callServer';
import {PASSWORD_ERROR_CODES} from 'store/pdf/source';

const ACCOUNT_ERROR_CODES = [
  'authExpired',
  'connectionRemoved',
  'mediaNotConfigured',
  'notConfigured',
  'rateLimited',
  'storageFull',
  'urlNotAllowed',
];

// Downloading the same revision again would end in the same way.
const CONTENT_ERROR_CODES = [
  ...PASSWORD_ERROR_CODES,
  'damagedPdf',
  'fileTooLarge',
  'notPdf',
  'truncatedPdf',
];

/** After such an error, no other file of the connection can succeed. */
export const affectsAllFiles = error =>
  isConnectionError(error) || ACCOUNT_ERROR_CODES.includes(error.code);

export const isContentError = ({code}) => CONTENT_ERROR_CODES.includes(code);
