import {groupBy} from 'services/collections';

function createGroupLookup(records, key) {
  const groups = groupBy(records, key);
  return id => groups.get(id) ?? [];
}

/** Indexes the records of an export. `changes` holds only the effective change of each field. */
export function groupRecords({markups, changes, replies, attachments}) {
  const listChanges = createGroupLookup(changes, 'targetId');
  return {
    listMarkups: createGroupLookup(markups, 'pageId'),
    listReplies: createGroupLookup(replies, 'markupId'),
    listAttachments: createGroupLookup(attachments, 'markupId'),
    listChanges,
    findChange: (targetId, field) =>
      listChanges(targetId).find(change => change.field === field),
    columnChanges: changes.filter(change => change.field === 'column'),
  };
}
