import {readFileSync} from 'node:fs';
import {join} from 'node:path';

const directory = process.env.KEELMARK_CORPUS_DIRECTORY;

/** The manifest's entries, `{file, groundTruth, ...}`, for `describe.each` and `test.each`. */
export const CORPUS_ENTRIES = JSON.parse(
  readFileSync(join(directory, 'manifest.json'), 'utf8'),
).files;

export function readCorpusFile({file}) {
  return new Uint8Array(readFileSync(join(directory, file)));
}

/** Imports and loads an entry's PDF in a store from `createPdfTestStore`, and resolves the document. */
export function importCorpusFile(
  testStore,
  entry,
  bytes = readCorpusFile(entry),
) {
  return testStore.importBytes(bytes, {
    name: entry.file,
    password: entry.groundTruth.password ?? undefined,
  });
}
