/** An expected failure. `code` selects the sentence that the user reads; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, {cause, ...details} = {}) {
    super(message, {cause});
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The operation was aborted by its signal');
  }
}
