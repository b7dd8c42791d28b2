import {createRefusal} from '../commands/refusal.js';
import {
  getFileReference,
  getPunchCounterReference,
} from '../projects/projectDocuments.js';
import {
  assertHasPermission,
  runAttendeeTransaction,
} from './sessionDocuments.js';

/** Returns `proposedNumber` if no markup has had it, and otherwise the next free one. A markup keeps its first number. */
export function allocatePunchNumber(
  {sessionId, fileId, markupId, proposedNumber},
  {userId},
) {
  return runAttendeeTransaction(
    sessionId,
    userId,
    async ({transaction, session, attendee}) => {
      assertHasPermission(attendee, 'markup');
      if (!Object.hasOwn(session.files, fileId)) {
        throw createRefusal(
          'fileNotFound',
          `File ${fileId} is not in session ${sessionId}`,
        );
      }
      const fileReference = getFileReference(session.projectId, fileId);
      const [allocation, markup, counter] = await transaction.getAll(
        fileReference.collection('punchNumbers').doc(markupId),
        fileReference.collection('markups').doc(markupId),
        getPunchCounterReference(fileReference),
      );
      if (allocation.exists) {
        return allocation.data();
      }
      // The markup was numbered during a checkout, or before its author added the file.
      const isFromCreator =
        counter.get('creatorId') === userId &&
        proposedNumber <= counter.get('initialValue');
      if (markup.exists || isFromCreator) {
        return {punchNumber: proposedNumber};
      }
      const punchNumber = Math.max(counter.get('value') + 1, proposedNumber);
      transaction.update(counter.ref, {value: punchNumber});
      transaction.create(allocation.ref, {punchNumber});
      return {punchNumber};
    },
  );
}
