import {getFirestore} from 'firebase-admin/firestore';
import {readProfile} from '../commands/profiles.js';
import {createRefusal} from '../commands/refusal.js';
import {getFileReference, readProjectAsMember} from './projectDocuments.js';
import {createFile, readPdfSize} from './versions.js';

/** Creates version 1, checked out to the caller, who writes its records and then calls `undoCheckout`. */
export async function addFile(
  {projectId, fileId, checkoutId, ...fields},
  {userId},
) {
  const {displayName} = await readProfile(userId);
  await getFirestore().runTransaction(async transaction => {
    await readProjectAsMember(transaction, projectId, userId);
    const fileReference = getFileReference(projectId, fileId);
    const existingFile = await transaction.get(fileReference);
    if (existingFile.exists) {
      if (existingFile.get('creatorId') !== userId) {
        throw createRefusal(
          'fileExists',
          `${fileReference.path} belongs to another user`,
        );
      }
      return;
    }
    createFile(transaction, fileReference, {
      ...fields,
      sizeBytes: await readPdfSize(transaction, fields.mediaId, userId),
      creatorId: userId,
      lock: {
        kind: 'checkout',
        id: checkoutId,
        holderId: userId,
        holderName: displayName,
      },
    });
  });
}
