import {CUSTOM_FIELD_PREFIX} from 'markup/review';
import {selectUser} from 'store/account/selectors';
import {getFieldKey} from 'store/records/collections';
import {
  selectAttachmentsByMarkup,
  selectFieldValue,
  selectLatestChanges,
  selectMarkups,
  selectPagesById,
  selectRepliesByMarkup,
} from 'store/records/selectors';

// What other software has edited comes back with a new id. Its creation time, which a PDF stores
// in whole seconds, still identifies it.
const getCreationSecond = record => Math.floor(record.createdAt / 1000);

/** Returns a function that tells whether a record, with its last edit, is among `records`, or among `editedRecords`. */
function createRecordMatcher(records, editedRecords) {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const seconds = new Set(editedRecords.map(getCreationSecond));
  return record =>
    recordsById.has(record.id)
      ? recordsById.get(record.id).modifiedAt >= record.modifiedAt
      : seconds.has(getCreationSecond(record));
}

/** Lists the page scales, and the status and custom values of `markups`, that an export writes. */
function listExportedChanges(state, documentId, markups) {
  const markupIds = new Set(markups.map(markup => markup.id));
  const hasColumn = field => {
    const column = selectFieldValue(
      state,
      documentId,
      field.slice(CUSTOM_FIELD_PREFIX.length),
      'column',
    );
    return column !== null && !column.isDeleted;
  };
  return Array.from(selectLatestChanges(state, documentId).values()).filter(
    ({targetId, field, value}) => {
      if (!value || value === 'none') {
        return false;
      }
      return field === 'calibration'
        ? selectPagesById(state, documentId).has(targetId)
        : markupIds.has(targetId) && (field === 'status' || hasColumn(field));
    },
  );
}

/** Returns a function that tells whether a change, or a later one of its field, is among `changes`. */
function createChangeMatcher(changes) {
  // A downloaded version has new page ids.
  const getKey = ({targetId, field}) =>
    field === 'calibration' ? field : getFieldKey(targetId, field);
  const lastTimes = new Map();
  for (const change of changes) {
    lastTimes.set(
      getKey(change),
      Math.max(change.modifiedAt, lastTimes.get(getKey(change)) ?? 0),
    );
  }
  return change => lastTimes.get(getKey(change)) >= change.modifiedAt;
}

/**
 * True when `revision`, from `analyzePdfFile`, lacks something that the user has added to the loaded
 * document, or lacks all of its markups: an older copy or a new sheet was saved over the file.
 */
export function selectWouldLoseWork(state, documentId, {records, structure}) {
  const {
    markups: newMarkups,
    attachments = [],
    replies = [],
    changes = [],
  } = records;
  const hasMarkup = createRecordMatcher(newMarkups, structure.annotations);
  const hasAttachment = createRecordMatcher(attachments, []);
  const hasReply = createRecordMatcher(replies, replies);
  const lacksOwnRecord = (currentRecords, hasRecord) =>
    currentRecords.some(
      record => record.authorId === selectUser(state).id && !hasRecord(record),
    );
  // The thread of a markup that other software has edited stays in the file, and is not compared.
  const listThreadRecords = recordsByMarkup =>
    newMarkups.flatMap(({id}) => recordsByMarkup.get(id) ?? []);

  const markups = selectMarkups(state, documentId);
  return (
    (markups.length > 0 && !markups.some(hasMarkup)) ||
    lacksOwnRecord(markups, hasMarkup) ||
    lacksOwnRecord(
      listExportedChanges(state, documentId, newMarkups),
      createChangeMatcher(changes),
    ) ||
    lacksOwnRecord(
      listThreadRecords(selectAttachmentsByMarkup(state, documentId)),
      hasAttachment,
    ) ||
    lacksOwnRecord(
      listThreadRecords(selectRepliesByMarkup(state, documentId)),
      hasReply,
    )
  );
}
