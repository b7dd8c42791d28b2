// Copies the records of pages that are inserted from other documents. Copies get new ids and keep their authors' names.
import {CUSTOM_FIELD_PREFIX} from 'markup/review';
import {createId} from 'services/createId';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {
  getCustomField,
  selectCustomColumns,
} from 'store/markupsList/customColumns';
import {claimRecord, createAuthorship} from 'store/records/createStep';
import {
  clearPending,
  isProjectDocument,
  mapRecords,
} from 'store/records/pendingRecords';
import {
  selectAttachmentsByMarkup,
  selectContent,
  selectForeignAnnotations,
  selectLatestChanges,
  selectPageMarkups,
  selectRepliesByMarkup,
} from 'store/records/selectors';

function getColumnsById(state, documentId) {
  return new Map(
    selectCustomColumns(state, documentId).map(({id, ...column}) => [
      id,
      column,
    ]),
  );
}

/** Returns the changes that apply to `targetIds`, including the column values that annotations had in their file. */
function listFieldChanges(state, sourceId, targetIds, authorship) {
  const changes = [...selectLatestChanges(state, sourceId).values()].filter(
    change => targetIds.has(change.targetId),
  );
  const fileValues = selectForeignAnnotations(state, sourceId)
    .filter(annotation => targetIds.has(annotation.id))
    .flatMap(({id, customValues}) =>
      Object.entries(customValues).map(([columnId, value]) => ({
        ...authorship,
        targetId: id,
        field: getCustomField(columnId),
        value,
      })),
    );
  const isOverridden = ({targetId, field}) =>
    changes.some(
      change => change.targetId === targetId && change.field === field,
    );
  return [...changes, ...fileValues.filter(value => !isOverridden(value))];
}

function copyPageRecords(
  state,
  {id: pageId, page, origin},
  newStructure,
  authorship,
) {
  const sourceId = origin.documentId;
  const markups = selectPageMarkups(state, sourceId, page.id);
  const newAnnotations = newStructure.annotations.filter(
    annotation => annotation.pageId === pageId,
  );
  const newIds = new Map([
    [page.id, pageId],
    ...markups.map(markup => [markup.id, createId()]),
    ...selectForeignAnnotations(state, sourceId)
      .filter(annotation => annotation.pageId === page.id)
      .map((annotation, index) => [annotation.id, newAnnotations[index].id]),
  ]);
  const copyChildren = recordsByMarkup =>
    [...newIds].flatMap(([sourceMarkupId, markupId]) =>
      (recordsByMarkup.get(sourceMarkupId) ?? []).map(record => ({
        ...record,
        id: createId(),
        markupId,
      })),
    );
  const sourceColumns = getColumnsById(state, sourceId);
  return {
    markups: markups.map(markup => ({
      ...markup,
      id: newIds.get(markup.id),
      pageId,
    })),
    attachments: copyChildren(selectAttachmentsByMarkup(state, sourceId)),
    replies: copyChildren(selectRepliesByMarkup(state, sourceId)),
    changes: listFieldChanges(state, sourceId, newIds, authorship).map(
      change => ({
        ...change,
        id: createId(),
        targetId: newIds.get(change.targetId),
        column: sourceColumns.get(
          change.field.replace(CUSTOM_FIELD_PREFIX, ''),
        ),
      }),
    ),
  };
}

/** Points each custom value at the target's column of the same name and kind, which is created if necessary. */
function mergeColumns(changes, columnsById, authorship) {
  const addedChanges = [];
  function findOrAddColumn(column) {
    const match = [...columnsById].find(
      ([, {name, kind}]) => name === column.name && kind === column.kind,
    );
    if (match) {
      return match[0];
    }
    const targetId = createId();
    columnsById.set(targetId, column);
    addedChanges.push({
      ...authorship,
      id: createId(),
      targetId,
      field: 'column',
      value: column,
    });
    return targetId;
  }
  const mergedChanges = changes
    .filter(
      ({field, column}) => column || !field.startsWith(CUSTOM_FIELD_PREFIX),
    )
    .map(({column, ...change}) =>
      column
        ? {...change, field: getCustomField(findOrAddColumn(column))}
        : change,
    );
  return [...mergedChanges, ...addedChanges];
}

/** A punch number identifies one item in reports, so a number that the target has issued is replaced. */
function renumberPunchItems(markups, issuedNumber) {
  const getNumber = markup => markup.properties.punchNumber ?? 0;
  const keptNumbers = new Set();
  let lastNumber = markups.reduce(
    (max, markup) => Math.max(max, getNumber(markup)),
    issuedNumber,
  );
  return markups.map(markup => {
    const number = getNumber(markup);
    if (number === 0 || (number > issuedNumber && !keptNumbers.has(number))) {
      keptNumbers.add(number);
      return markup;
    }
    lastNumber += 1;
    return {
      ...markup,
      properties: {...markup.properties, punchNumber: lastNumber},
    };
  });
}

/** Returns `{markups, attachments, replies, changes}` to add to `documentId` for `copiedPages`. */
export function copyRecords(state, documentId, copiedPages, newStructure) {
  const authorship = createAuthorship(selectUser(state), Date.now());
  const copies = copiedPages.map(page =>
    copyPageRecords(state, page, newStructure, authorship),
  );
  const listRecords = kind => copies.flatMap(records => records[kind]);
  const recordsByKind = {
    markups: renumberPunchItems(
      listRecords('markups'),
      selectContent(state, documentId).lastPunchNumber,
    ),
    attachments: listRecords('attachments'),
    replies: listRecords('replies'),
    changes: mergeColumns(
      listRecords('changes'),
      getColumnsById(state, documentId),
      authorship,
    ),
  };
  const isShared = isProjectDocument(selectDocument(state, documentId));
  return mapRecords(recordsByKind, record =>
    clearPending(isShared ? claimRecord(record, selectUser(state)) : record),
  );
}
