import {CUSTOM_FIELD_PREFIX} from 'markup/review';
import {createMapById} from 'services/collections';
import {selectUser} from 'store/account/selectors';
import {getFieldKey} from 'store/records/collections';
import {
  selectAttachmentsByMarkup,
  selectFieldValue,
  selectForeignAnnotations,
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

/** Another program's annotation has a new id in every downloaded version, and only these fields outlast its edits. */
const isSameAnnotation = (first, second) =>
  ['type', 'authorName', 'createdAt'].every(key => first[key] === second[key]);

/** True when another program has set the field of `change` since, which the file holds instead of a record. */
function isSuperseded({field, modifiedAt}, annotation, newAnnotation) {
  if (field === 'status') {
    return newAnnotation.statusAt > modifiedAt - 1000;
  }
  const columnId = field.slice(CUSTOM_FIELD_PREFIX.length);
  const value = newAnnotation.customValues[columnId];
  return Boolean(value) && value !== annotation.customValues[columnId];
}

/** Like `createChangeMatcher`, but also for the changes of `annotations`, which other programs made. */
function createForeignChangeMatcher(changes, annotations, newAnnotations) {
  const hasChange = createChangeMatcher(changes);
  const annotationsById = createMapById(annotations);
  return change => {
    const annotation = annotationsById.get(change.targetId);
    if (!annotation) {
      return hasChange(change);
    }
    return newAnnotations.some(
      newAnnotation =>
        isSameAnnotation(annotation, newAnnotation) &&
        (hasChange({...change, targetId: newAnnotation.id}) ||
          isSuperseded(change, annotation, newAnnotation)),
    );
  };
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
  const hasReply = createRecordMatcher(replies, [
    ...replies,
    ...structure.annotations.flatMap(annotation => annotation.replies),
  ]);
  const lacksOwnRecord = (currentRecords, hasRecord) =>
    currentRecords.some(
      record => record.authorId === selectUser(state).id && !hasRecord(record),
    );
  const annotations = selectForeignAnnotations(state, documentId);
  // The thread of a markup that other software has just edited stays in the file, and is not compared.
  const threadRoots = [...newMarkups, ...annotations];
  const listThreadRecords = recordsByMarkup =>
    threadRoots.flatMap(({id}) => recordsByMarkup.get(id) ?? []);

  const markups = selectMarkups(state, documentId);
  return (
    (markups.length > 0 && !markups.some(hasMarkup)) ||
    lacksOwnRecord(markups, hasMarkup) ||
    lacksOwnRecord(
      listExportedChanges(state, documentId, threadRoots),
      createForeignChangeMatcher(changes, annotations, structure.annotations),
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
