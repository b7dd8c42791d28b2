import {selectUser} from 'store/account/selectors';
import {
  selectAttachmentsByMarkup,
  selectMarkups,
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

/**
 * True when `revision`, from `analyzePdfFile`, lacks something that the user has added to the loaded
 * document, or lacks all of its markups: an older copy or a new sheet was saved over the file.
 */
export function selectWouldLoseWork(state, documentId, {records, structure}) {
  const {markups: newMarkups, attachments = [], replies = []} = records;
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
      listThreadRecords(selectAttachmentsByMarkup(state, documentId)),
      hasAttachment,
    ) ||
    lacksOwnRecord(
      listThreadRecords(selectRepliesByMarkup(state, documentId)),
      hasReply,
    )
  );
}
