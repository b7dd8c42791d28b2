// The outbox of a project document is the set of its records that carry a `pendingOperationId`.
// The mark is part of the record, so an edit and its outbox entry are stored in one write.
import {createId} from 'services/createId';
import {selectDocument} from 'store/documents/selectors';
import {RECORD_KINDS} from './collections';

export const isProjectDocument = document =>
  document?.remote?.kind === 'project';

export const isPending = record => Boolean(record?.pendingOperationId);

export const markPending = record => ({
  ...record,
  pendingOperationId: createId(),
});

export const clearPending = ({pendingOperationId, ...record}) => record;

export function mapRecords(recordsByKind, mapRecord) {
  return Object.fromEntries(
    RECORD_KINDS.map(kind => [
      kind,
      Array.from(recordsByKind[kind]?.values() ?? []).map(record =>
        mapRecord(record, kind),
      ),
    ]),
  );
}

/** Lists `{kind, record}` for each record of `content` that `matches`. */
export function listEntries(content, matches) {
  return RECORD_KINDS.flatMap(kind =>
    Array.from(content[kind].values())
      .filter(matches)
      .map(record => ({kind, record})),
  );
}

export function groupEntriesByKind(entries) {
  return Object.fromEntries(
    RECORD_KINDS.map(kind => [
      kind,
      entries.filter(entry => entry.kind === kind).map(entry => entry.record),
    ]),
  );
}

/** Every write of the user's own records passes through this, so that a project document sends them. */
export function markPendingIfShared(state, documentId, recordsByKind) {
  return isProjectDocument(selectDocument(state, documentId))
    ? mapRecords(recordsByKind, markPending)
    : recordsByKind;
}
