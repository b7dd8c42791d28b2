/** Returns the record of a new PDF document. `fields` has at least its id, name and revision, and overrides the defaults. */
export function createPdfRecord(fields) {
  const now = Date.now();
  return {
    kind: 'pdf',
    directoryId: null,
    markupCount: 0,
    lastPunchNumber: 0,
    createdAt: now,
    updatedAt: now,
    openedAt: null,
    lastViewport: null,
    remote: null,
    ...fields,
  };
}
