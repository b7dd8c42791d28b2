import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {selectUser} from 'store/account/selectors';
import {getFieldKey} from './collections';
import {selectContent, selectFieldValue} from './selectors';

const MARKUP_DEFAULTS = {
  properties: {},
  subject: '',
  comment: '',
  isLocked: false,
};

export function createAuthorship(user, now) {
  return {
    authorId: user.id,
    authorName: user.displayName,
    createdAt: now,
    modifiedAt: now,
  };
}

/** The rules accept only the user's own records, so those of other authors are marked as imported. */
export function claimRecord(record, user) {
  return record.authorId === user.id
    ? record
    : {
        ...record,
        authorId: user.id,
        authorName: user.displayName,
        importedAuthorName: record.importedAuthorName ?? record.authorName,
      };
}

/** A deleted record keeps none of its content. */
export function createTombstone(record) {
  const {id, authorId, authorName, createdAt, modifiedAt} = record;
  return {id, authorId, authorName, createdAt, modifiedAt, deleted: true};
}

function createInsertion(fields, user, now) {
  const record = {
    ...fields,
    ...createAuthorship(user, now),
    id: fields.id ?? createId(),
    deleted: false,
  };
  return {key: record.id, before: createTombstone(record), after: record};
}

function createUpdate(record, patch, user, now) {
  if (record.authorId !== user.id) {
    throw new AppError(
      'permissionDenied',
      `User ${user.id} is not the author of record ${record.id}`,
    );
  }
  const {authorId, authorName, createdAt} = record;
  const patchedRecord = {
    ...record,
    ...patch,
    authorId,
    authorName,
    createdAt,
    modifiedAt: now,
  };
  return {
    key: record.id,
    before: record,
    after: patch.deleted ? createTombstone(patchedRecord) : patchedRecord,
  };
}

function createTransitions(recordsById, entries, completeFields, user, now) {
  return entries.flatMap(entry => {
    const record = recordsById.get(entry.id);
    if (!record) {
      return [createInsertion(completeFields(entry), user, now)];
    }
    // A text field can commit its last characters after its markup was deleted.
    return record.deleted ? [] : [createUpdate(record, entry, user, now)];
  });
}

function createMarkupCompleter(content) {
  let {topZIndex, lastPunchNumber} = content;
  return fields => {
    const markup = {...MARKUP_DEFAULTS, ...fields, zIndex: ++topZIndex};
    if (markup.properties.punchNumber === null) {
      markup.properties = {
        ...markup.properties,
        punchNumber: ++lastPunchNumber,
      };
    }
    return markup;
  };
}

/** Turns the argument of `editRecords` into an undo step (see history.js). */
export function createStep(state, documentId, edit, now) {
  const {markups = [], attachments = [], changes = []} = edit;
  const content = selectContent(state, documentId);
  const user = selectUser(state);
  const completeMarkup = createMarkupCompleter(content);

  return {
    markups: createTransitions(
      content.markups,
      markups,
      completeMarkup,
      user,
      now,
    ),
    attachments: createTransitions(
      content.attachments,
      attachments,
      fields => fields,
      user,
      now,
    ),
    fields: changes.map(({targetId, field, value}) => ({
      key: getFieldKey(targetId, field),
      targetId,
      field,
      before: selectFieldValue(state, documentId, targetId, field),
      after: value,
    })),
  };
}
