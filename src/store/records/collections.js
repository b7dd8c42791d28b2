export const RECORD_KINDS = ['markups', 'attachments', 'changes', 'replies'];

export const getCollectionName = (kind, documentId) => `${kind}/${documentId}`;

/** Converts `{markups: [...], replies: [...]}` to entries for `recordStorage.save`. */
export function listStorageEntries(documentId, recordsByKind) {
  return RECORD_KINDS.flatMap(kind =>
    (recordsByKind[kind] ?? []).map(record => ({
      collection: getCollectionName(kind, documentId),
      record,
    })),
  );
}

export const getFieldKey = (targetId, field) => `${targetId}/${field}`;
