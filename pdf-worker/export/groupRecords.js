function groupBy(records, key) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[key])) {
      groups.set(record[key], []);
    }
    groups.get(record[key]).push(record);
  }
  return id => groups.get(id) ?? [];
}

/** Indexes the records of an export. `changes` holds only the effective change of each field. */
export function groupRecords({markups, changes, replies, attachments}) {
  const listChanges = groupBy(changes, 'targetId');
  return {
    listMarkups: groupBy(markups, 'pageId'),
    listReplies: groupBy(replies, 'markupId'),
    listAttachments: groupBy(attachments, 'markupId'),
    listChanges,
    findChange: (targetId, field) =>
      listChanges(targetId).find(change => change.field === field),
    columnChanges: changes.filter(change => change.field === 'column'),
  };
}
