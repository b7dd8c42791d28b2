/** `code` is a key of `symbolErrorText` in localization/markup. */
export class SymbolError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'SymbolError';
    this.code = code;
    this.details = details;
  }
}
