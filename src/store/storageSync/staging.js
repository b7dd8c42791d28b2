import {AppError} from 'services/errors';
import {MAX_PDF_BYTES} from 'shared/pdfLimits';

export function assertSyncableSize(sizeBytes) {
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`,
    );
  }
}

/** Frees the user's quota early. A failure is harmless: staged media expires after a day. */
export const removeStagedMedia =
  url =>
  (dispatch, getState, {mediaStore, crashReporter}) =>
    mediaStore.remove(url).catch(error => {
      if (!(error instanceof AppError)) {
        crashReporter.notify(error);
      }
    });

/** The key of `storagePasswords`, which holds the PDF passwords typed since the account opened. */
export const getPasswordKey = (connectionId, fileName) =>
  `${connectionId}/${fileName}`;
