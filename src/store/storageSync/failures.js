import {PASSWORD_ERROR_CODES} from 'store/pdf/source';

// After one of these, no other file of the connection can succeed.
const CONNECTION_ERROR_CODES = [
  'authExpired',
  'cancelled',
  'connectionRemoved',
  'mediaNotConfigured',
  'notConfigured',
  'offline',
  'rateLimited',
  'sessionExpired',
  'storageFull',
  'unreachable',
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

export const isConnectionError = ({code}) =>
  CONNECTION_ERROR_CODES.includes(code);

export const isContentError = ({code}) => CONTENT_ERROR_CODES.includes(code);
