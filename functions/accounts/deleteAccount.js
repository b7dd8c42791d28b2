import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {listOwnedMediaIds} from '../media/manifests.js';
import {deleteMedia} from '../media/mediaObjects.js';
import {revokeProjectAccess} from '../projects/revokeProjectAccess.js';
import {deleteAttendee} from '../sessions/sessionDocuments.js';
import {removeAllConnections} from '../storage/connections.js';

async function deleteProject(projectReference) {
  const firestore = getFirestore();
  const sessions = await firestore
    .collection('sessions')
    .where('projectId', '==', projectReference.id)
    .get();
  for (const reference of [
    ...sessions.docs.map(session => session.ref),
    projectReference,
  ]) {
    await firestore.recursiveDelete(reference);
  }
}

/** The longest-standing other member becomes the administrator. A project with no other member is deleted. */
async function leaveProject(projectReference, userId) {
  const hasOtherMember = await getFirestore().runTransaction(
    async transaction => {
      const {adminId, memberIds} = (
        await transaction.get(projectReference)
      ).data();
      const successorId = memberIds.find(memberId => memberId !== userId);
      if (!successorId) {
        return false;
      }
      await revokeProjectAccess(transaction, projectReference.id, userId);
      if (adminId === userId) {
        transaction.update(projectReference, {adminId: successorId});
      }
      return true;
    },
  );
  if (!hasOtherMember) {
    await deleteProject(projectReference);
  }
}

async function leaveSessions(userId) {
  const attendees = await getFirestore()
    .collectionGroup('attendees')
    .where('userId', '==', userId)
    .get();
  for (const attendee of attendees.docs) {
    const batch = getFirestore().batch();
    deleteAttendee(batch, attendee.ref.parent.parent, userId);
    await batch.commit();
  }
}

async function deletePrivateData(userId) {
  const firestore = getFirestore();
  await removeAllConnections(userId);
  await firestore.doc(`oauthStates/${userId}`).delete();
  // deleteMedia keeps every object that a project still uses.
  for (const mediaId of await listOwnedMediaIds(userId)) {
    await deleteMedia(mediaId, userId);
  }
  await firestore.doc(`accounts/${userId}`).delete();
  await firestore.doc(`users/${userId}`).delete();
}

/** The login goes last, so that the user can repeat an interrupted deletion. */
export async function deleteAccount(args, {userId}) {
  const projects = await getFirestore()
    .collection('projects')
    .where('memberIds', 'array-contains', userId)
    .get();
  for (const project of projects.docs) {
    await leaveProject(project.ref, userId);
  }
  await leaveSessions(userId);
  await deletePrivateData(userId);
  await getAuth().deleteUsers([userId]);
}
