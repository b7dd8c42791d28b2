import {formatCount} from './format';

export const commonErrorText = {
  storageFull:
    'This device is out of storage. Free up some space and try again.',
  offline: 'Offline — reconnect to continue',
  unreachable:
    'Keelmark’s server can’t be reached. Check your connection and try again.',
  sessionExpired: 'Your sign-in has expired. Sign in again from Account.',
  hasUnsentWork:
    'A project file here is checked out or has unsent changes. Check it in first.',
  cancelled: 'Cancelled.',
  permissionDenied: 'You don’t have permission to do that.',
  recordTooLarge: 'That is too large to save. Split it into smaller parts.',
  pageIdsLost:
    'The document’s page list is damaged, so Keelmark can’t tell which sheet each markup belongs on. You can still use the PDF without its markups.',
  newerFormat:
    'Your work was saved by a newer version of Keelmark. Update the app to open it.',
  unknown: 'Something went wrong. Please try again.',
};

export const describeCorruptRecords = count =>
  `Keelmark couldn’t read ${formatCount(count, 'saved item')} on this device. The rest of your work is here.`;

/** Returns the user's sentence for `error.code`. A message may be a function of `error.details`. */
export function describeError(error, domainMessages = {}) {
  const message =
    domainMessages[error?.code] ??
    commonErrorText[error?.code] ??
    commonErrorText.unknown;
  return typeof message === 'function' ? message(error.details) : message;
}
