import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {closeSession, deleteAttendee} from '../sessions/sessionDocuments.js';
import {getProjectReference, updateFile} from './projectDocuments.js';

/**
 * Removes a member, releases their checkouts and ends the sessions that they host.
 * It also removes them from the project's sessions, since attendance grants reads too.
 */
export async function revokeProjectAccess(transaction, projectId, userId) {
  const projectReference = getProjectReference(projectId);
  const [files, sessions] = await Promise.all([
    transaction.get(
      projectReference.collection('files').where('lock', '!=', null),
    ),
    transaction.get(
      getFirestore().collection('sessions').where('projectId', '==', projectId),
    ),
  ]);

  transaction.update(projectReference, {
    memberIds: FieldValue.arrayRemove(userId),
  });
  for (const file of files.docs) {
    if (file.get('lock').holderId === userId) {
      updateFile(transaction, file.ref, file.data(), {lock: null});
    }
  }
  for (const session of sessions.docs) {
    deleteAttendee(transaction, session.ref, userId);
    if (session.get('hostId') === userId && session.get('state') === 'active') {
      closeSession(transaction, session.ref, files.docs);
    }
  }
}
