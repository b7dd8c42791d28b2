import {createId} from '../createId';

const REVISION_FILE_NAME = /^(\d+)-[0-9a-f-]{36}\.(pdf|json|png)$/;

export const getDocumentsDirectory = userId => `accounts/${userId}/documents`;

/** Returns a path that has never been used. It starts with the time, so that clean-up can spare work in progress. */
export function createRevisionPath(userId, documentId, extension) {
  const name = `${Date.now()}-${createId()}.${extension}`;
  return `${getDocumentsDirectory(userId)}/${documentId}/${name}`;
}

export function isRevisionOlderThan(fileName, time) {
  const match = REVISION_FILE_NAME.exec(fileName);
  return match !== null && Number(match[1]) < time;
}

/** Returns the files that a PDF document's record, or a patch of it, refers to. */
export function listRevisionPaths({filePath, structurePath, thumbnailPath}) {
  return [filePath, structurePath, thumbnailPath].filter(Boolean);
}
