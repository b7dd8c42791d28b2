import {collection, doc, query, where} from 'firebase/firestore';
import {z} from 'zod';
import {
  fetchDocument,
  parseSnapshots,
  subscribeToServer,
} from 'services/firebase/firestoreAccess';
import {profileSchema} from 'services/firebase/profile';
import {fileSchema, pinnedFileSchema, projectSchema} from './schemas';

const sessionFilesSchema = z.object({
  files: z.record(z.string(), pinnedFileSchema),
});

export const getProjectsQuery = (firestore, userId) =>
  query(
    collection(firestore, 'projects'),
    where('memberIds', 'array-contains', userId),
  );

export const getFilesQuery = (firestore, projectId) =>
  collection(firestore, 'projects', projectId, 'files');

export function subscribeToProjects({firestore}, userId, onChange, onError) {
  return subscribeToServer(
    getProjectsQuery(firestore, userId),
    ({docs}) => onChange(parseSnapshots(docs, projectSchema)),
    onError,
  );
}

export function subscribeToFiles({firestore}, projectId, onChange, onError) {
  return subscribeToServer(
    getFilesQuery(firestore, projectId),
    ({docs}) => onChange(parseSnapshots(docs, fileSchema)),
    onError,
  );
}

export function fetchFile({firestore}, {projectId, fileId}) {
  return fetchDocument(
    doc(getFilesQuery(firestore, projectId), fileId),
    fileSchema,
  );
}

/** Resolves the file as a session's guest sees it: the pinned version, without lock or directory. */
export async function fetchPinnedFile({firestore}, {sessionId, fileId}) {
  const {files} = await fetchDocument(
    doc(firestore, 'sessions', sessionId),
    sessionFilesSchema,
  );
  return {
    ...files[fileId],
    id: fileId,
    directoryNames: [],
    revision: 0,
    lock: null,
    tiles: null,
  };
}

/** Resolves null for a deleted account. */
export function fetchProfile({firestore}, userId) {
  return fetchDocument(doc(firestore, 'users', userId), profileSchema);
}
