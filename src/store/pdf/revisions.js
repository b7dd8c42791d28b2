// A revision is a PDF with its structure and thumbnail. Its files are written first and one record write makes
// them current, so an interruption at any point leaves the previous revision whole.
import {
  calculatePageArea,
  THUMBNAIL_PIXELS,
} from 'services/pdfFiles/imageAreas';
import {
  createRevisionPath,
  listRevisionPaths,
} from 'services/pdfFiles/revisionPaths';
import {structureSchema} from 'services/pdfWorker/structureSchema';
import {selectUser} from 'store/account/selectors';
import {listPageIdEntries} from 'store/documents/collections';
import {updateDocument} from 'store/documents/thunks';
import {structureReplaced} from 'store/records/reducer';

export const createDocumentPath =
  (documentId, extension) => (dispatch, getState) =>
    createRevisionPath(selectUser(getState()).id, documentId, extension);

export const removeFiles =
  paths =>
  (dispatch, getState, {fileSystem}) =>
    Promise.all(paths.map(path => fileSystem.remove(path)));

/** Resolves the structure of `source`. `knownPages`, `[{id, contentId?}]`, keeps existing page identifiers. */
export const readStructure =
  (source, knownPages, {signal} = {}) =>
  async (dispatch, getState, {pdfWorker}) =>
    structureSchema.parse(
      await pdfWorker.request('inspect', {source, knownPages}, {signal}),
    );

/** The text of a password-protected PDF is not stored. `openPdf` reads it again. */
export function getStoredStructure(structure) {
  if (!structure.requiresPassword) {
    return structure;
  }
  return {
    ...structure,
    pages: structure.pages.map((page, index) => ({
      ...page,
      label: String(index + 1),
    })),
    outline: [],
    links: [],
    annotations: [],
    customColumns: [],
  };
}

/** Resolves the path of the new structure file. */
export const writeStructure =
  (documentId, structure) =>
  async (dispatch, getState, {fileSystem}) => {
    const path = dispatch(createDocumentPath(documentId, 'json'));
    await fileSystem.writeText(
      path,
      JSON.stringify(getStoredStructure(structure)),
    );
    return path;
  };

const writeThumbnail =
  (documentId, source, page, signal) =>
  async (dispatch, getState, {pdfWorker}) => {
    const outputPath = dispatch(createDocumentPath(documentId, 'png'));
    const area = calculatePageArea(page, THUMBNAIL_PIXELS);
    const params = {source, pageIndex: 0, area, outputPath};
    await pdfWorker.request('writeImage', params, {signal});
    return outputPath;
  };

/** Writes the structure and thumbnail of the PDF at `source`, and resolves the document fields that refer to all three. */
export const writeRevision =
  ({documentId, source, structure, signal}) =>
  async (dispatch, getState, {fileSystem}) => ({
    filePath: source.path,
    sizeBytes: await fileSystem.getSize(source.path),
    pageCount: structure.pages.length,
    thumbnailPath: structure.requiresPassword
      ? null
      : await dispatch(
          writeThumbnail(documentId, source, structure.pages[0], signal),
        ),
    structurePath: await dispatch(writeStructure(documentId, structure)),
  });

/** Makes `fields` current in one transaction with `relatedEntries`, then removes the files that they replace. */
export const commitRevision =
  ({documentId, fields, getExtraFields, structure, relatedEntries = []}) =>
  async (dispatch, getState, {crashReporter}) => {
    const pageIdEntries = listPageIdEntries(
      {id: documentId, filePath: fields.filePath},
      structure,
    );
    let previousPaths;
    const document = await dispatch(
      updateDocument(
        documentId,
        previous => {
          previousPaths = listRevisionPaths(previous);
          return {
            ...fields,
            ...getExtraFields?.(previous),
            updatedAt: Date.now(),
          };
        },
        [...relatedEntries, ...pageIdEntries],
      ),
    );
    dispatch(structureReplaced({documentId, structure}));
    const currentPaths = listRevisionPaths(document);
    await dispatch(
      removeFiles(previousPaths.filter(path => !currentPaths.includes(path))),
    ).catch(error => crashReporter.notify(error));
    return document;
  };
