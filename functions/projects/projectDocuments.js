import {getFirestore} from 'firebase-admin/firestore';
import {createRefusal} from '../commands/refusal.js';
import {getActiveLock} from '../shared/locks.js';

export const getProjectReference = projectId =>
  getFirestore().doc(`projects/${projectId}`);

export const getFileReference = (projectId, fileId) =>
  getProjectReference(projectId).collection('files').doc(fileId);

/** Separate from the file, because every write to the file is billed to each of its listeners. */
export const getPunchCounterReference = fileReference =>
  fileReference.collection('counters').doc('punchNumber');

export async function readProjectAsMember(transaction, projectId, userId) {
  const project = (
    await transaction.get(getProjectReference(projectId))
  ).data();
  if (!project?.memberIds.includes(userId)) {
    throw createRefusal(
      'notMember',
      `User ${userId} is not a member of project ${projectId}`,
    );
  }
  return project;
}

export function assertIsAdmin(project, userId) {
  if (project.adminId !== userId) {
    throw createRefusal(
      'notAdmin',
      `User ${userId} is not the project's administrator`,
    );
  }
}

export async function readFile(transaction, fileReference) {
  const file = (await transaction.get(fileReference)).data();
  if (!file) {
    throw createRefusal('fileNotFound', `${fileReference.path} does not exist`);
  }
  return file;
}

export function assertIsUnlocked(file) {
  const lock = getActiveLock(file.lock, Date.now());
  if (lock) {
    throw createRefusal(
      lock.kind === 'session' ? 'fileInSession' : 'fileCheckedOut',
      `File "${file.name}" has a ${lock.kind} lock`,
      {fileName: file.name, holderName: lock.holderName ?? lock.sessionName},
    );
  }
}

/** `revision` rises with every change of lock or version, which tells clients to fetch the records again. */
export function updateFile(transaction, fileReference, file, fields) {
  transaction.update(fileReference, {
    ...fields,
    revision: file.revision + 1,
    updatedAt: Date.now(),
  });
}
