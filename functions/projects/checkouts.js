import {getFirestore} from 'firebase-admin/firestore';
import {readProfile} from '../commands/profiles.js';
import {createRefusal} from '../commands/refusal.js';
import {createVersion, readPdfSize} from './versions.js';
import {
  assertIsAdmin,
  assertIsUnlocked,
  getFileReference,
  getPunchCounterReference,
  readFile,
  readProjectAsMember,
  updateFile,
} from './projectDocuments.js';
import {purgeRemovedPages} from './purgeRemovedPages.js';

const holdsCheckout = (file, checkoutId, userId) =>
  file.lock?.id === checkoutId && file.lock.holderId === userId;

function runFileTransaction({projectId, fileId}, userId, callback) {
  return getFirestore().runTransaction(async transaction => {
    const project = await readProjectAsMember(transaction, projectId, userId);
    const fileReference = getFileReference(projectId, fileId);
    const file = await readFile(transaction, fileReference);
    return callback({transaction, project, fileReference, file});
  });
}

/** Repeating the call with the same `checkoutId` succeeds. The same user's second device is refused. */
export async function checkOutFile(args, {userId}) {
  const {displayName} = await readProfile(userId);
  return runFileTransaction(
    args,
    userId,
    async ({transaction, fileReference, file}) => {
      const counter = await transaction.get(
        getPunchCounterReference(fileReference),
      );
      if (!holdsCheckout(file, args.checkoutId, userId)) {
        assertIsUnlocked(file);
        updateFile(transaction, fileReference, file, {
          lock: {
            kind: 'checkout',
            id: args.checkoutId,
            holderId: userId,
            holderName: displayName,
          },
        });
      }
      return {lastPunchNumber: counter.get('value')};
    },
  );
}

export async function checkInFile(args, {userId}) {
  const {checkoutId, mediaId, pageIds, lastPunchNumber} = args;
  const version = await runFileTransaction(
    args,
    userId,
    async ({transaction, fileReference, file}) => {
      const [existingVersion, counter] = await transaction.getAll(
        fileReference.collection('versions').doc(checkoutId),
        getPunchCounterReference(fileReference),
      );
      // The caller did not receive the response to an earlier call.
      if (existingVersion.get('authorId') === userId) {
        return existingVersion.data();
      }
      if (!holdsCheckout(file, checkoutId, userId)) {
        throw createRefusal(
          'lockLost',
          `Checkout ${checkoutId} does not hold the lock`,
        );
      }
      const sizeBytes =
        mediaId === file.mediaId
          ? file.sizeBytes
          : await readPdfSize(transaction, mediaId, userId);
      const content = {version: file.version + 1, mediaId, sizeBytes, pageIds};
      const removedPageIds = file.pageIds.filter(
        pageId => !pageIds.includes(pageId),
      );
      updateFile(transaction, fileReference, file, {...content, lock: null});
      transaction.update(counter.ref, {
        value: Math.max(counter.get('value'), lastPunchNumber),
      });
      return createVersion(transaction, existingVersion.ref, {
        ...content,
        removedPageIds,
        authorId: userId,
      });
    },
  );
  await purgeRemovedPages(
    getFileReference(args.projectId, args.fileId),
    version.removedPageIds,
  );
  return {version: version.version};
}

/** Succeeds without a change when the checkout no longer holds the lock. */
export function undoCheckout(args, {userId}) {
  return runFileTransaction(
    args,
    userId,
    ({transaction, fileReference, file}) => {
      if (holdsCheckout(file, args.checkoutId, userId)) {
        updateFile(transaction, fileReference, file, {lock: null});
      }
    },
  );
}

/** Releases only the checkout that the administrator saw, not a later one. */
export function releaseLock(args, {userId}) {
  return runFileTransaction(
    args,
    userId,
    ({transaction, project, fileReference, file}) => {
      assertIsAdmin(project, userId);
      if (file.lock?.kind === 'checkout' && file.lock.id === args.lockId) {
        updateFile(transaction, fileReference, file, {lock: null});
      }
    },
  );
}
