import {getAuth} from 'firebase-admin/auth';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {createRefusal} from '../commands/refusal.js';
import {MAX_PROJECT_MEMBERS} from '../shared/commandSchemas.js';
import {
  assertIsAdmin,
  getProjectReference,
  readProjectAsMember,
} from './projectDocuments.js';
import {revokeProjectAccess} from './revokeProjectAccess.js';

export function createProject({projectId, name}, {userId}) {
  return getFirestore().runTransaction(async transaction => {
    const projectReference = getProjectReference(projectId);
    if ((await transaction.get(projectReference)).exists) {
      assertIsAdmin(
        await readProjectAsMember(transaction, projectId, userId),
        userId,
      );
      return;
    }
    transaction.create(projectReference, {
      name,
      adminId: userId,
      memberIds: [userId],
      createdAt: Date.now(),
    });
  });
}

async function findVerifiedUser(email) {
  const {users} = await getAuth().getUsers([{email}]);
  if (!users[0]?.emailVerified) {
    throw createRefusal(
      'noVerifiedAccount',
      'No account has verified that email address',
    );
  }
  return users[0];
}

export function addMember({projectId, email}, {userId}) {
  return getFirestore().runTransaction(async transaction => {
    const project = await readProjectAsMember(transaction, projectId, userId);
    assertIsAdmin(project, userId);
    if (project.memberIds.length >= MAX_PROJECT_MEMBERS) {
      throw createRefusal(
        'tooManyMembers',
        `A project has at most ${MAX_PROJECT_MEMBERS} members`,
      );
    }
    const {uid} = await findVerifiedUser(email);
    transaction.update(getProjectReference(projectId), {
      memberIds: FieldValue.arrayUnion(uid),
    });
    return {userId: uid};
  });
}

/** The administrator removes any other member; a member can remove only themselves. */
export function removeMember({projectId, userId: memberId}, {userId}) {
  return getFirestore().runTransaction(async transaction => {
    const project = await readProjectAsMember(transaction, projectId, userId);
    if (memberId !== userId) {
      assertIsAdmin(project, userId);
    }
    if (memberId === project.adminId) {
      throw createRefusal(
        'adminCannotLeave',
        'The administrator cannot be removed',
      );
    }
    await revokeProjectAccess(transaction, projectId, memberId);
  });
}
