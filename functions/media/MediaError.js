/** `code` is a key of MEDIA_ERROR_STATUSES. */
export class MediaError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'MediaError';
    this.code = code;
  }
}
