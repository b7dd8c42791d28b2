/** The largest PDF that the app imports, exports or syncs. */
export const MAX_PDF_BYTES = 300 * 1000 * 1000;
