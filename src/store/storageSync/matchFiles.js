import {foldName} from 'localization/collation';

// A provider gives a new id to a file that was deleted and saved again, as CAD exports do.
const MATCH_KEYS = [
  ({id}) => id,
  ({parentId, name}) => `${parentId}/${name}`,
  ({parentId, name}) => `${parentId}/${foldName(name)}`,
];

/**
 * Pairs linked documents with remote files: by id, then by name, then by name in any case.
 * Returns `[{document, file}]`, where a document or a file without a match is alone.
 */
export function matchFiles(documents, files) {
  const pairs = documents.map(document => ({document}));
  const unmatchedFiles = new Set(files);

  for (const getKey of MATCH_KEYS) {
    const filesByKey = new Map(
      Array.from(unmatchedFiles, file => [getKey(file), file]),
    );
    for (const pair of pairs.filter(({file}) => !file)) {
      const {entryId, parentId, name} = pair.document.remote;
      const file = filesByKey.get(getKey({id: entryId, parentId, name}));
      if (unmatchedFiles.delete(file)) {
        pair.file = file;
      }
    }
  }
  return [...pairs, ...Array.from(unmatchedFiles, file => ({file}))];
}
