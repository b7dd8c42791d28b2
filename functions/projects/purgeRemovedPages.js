import {FieldValue, getFirestore} from 'firebase-admin/firestore';

function buildTombstone(record) {
  const {authorId, authorName, createdAt, modifiedAt, lockId} = record.data();
  return {
    authorId,
    authorName,
    createdAt,
    modifiedAt,
    lockId,
    operationId: 'purge',
    deleted: true,
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Clears the markups of deleted pages, with their replies, attachments and changes, whoever wrote them. */
export async function purgeRemovedPages(fileReference, pageIds) {
  if (pageIds.length === 0) {
    return;
  }
  const [markups, ...dependentCollections] = await Promise.all(
    ['markups', 'attachments', 'changes', 'replies'].map(name =>
      fileReference.collection(name).get(),
    ),
  );
  const removedMarkups = markups.docs.filter(markup =>
    pageIds.includes(markup.get('pageId')),
  );
  const removedIds = new Set([
    ...pageIds,
    ...removedMarkups.map(markup => markup.id),
  ]);
  // The id of another program's annotation is its page's id and an index.
  const isRemoved = (id = '') =>
    removedIds.has(id) || pageIds.includes(id.replace(/-\d+$/, ''));
  const dependents = dependentCollections
    .flatMap(collection => collection.docs)
    .filter(record =>
      isRemoved(record.get('markupId') ?? record.get('targetId')),
    );

  // Dependents go first, so that a repeat after a failure still finds them through their markups.
  for (const records of [dependents, removedMarkups]) {
    const writer = getFirestore().bulkWriter();
    const writes = records.map(record =>
      writer.set(record.ref, buildTombstone(record)),
    );
    await Promise.all([...writes, writer.close()]);
  }
}
