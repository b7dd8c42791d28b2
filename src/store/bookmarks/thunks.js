import {createId} from 'services/createId';
import {commitRevision, writeStructure} from 'store/pdf/revisions';
import {runPdfEdit} from 'store/pdf/runPdfEdit';
import {
  createOutlineEntries,
  getPosition,
  insertSubtree,
  listMoves,
  listSubtree,
  moveBookmark,
  removeBookmark,
} from './outlineEdits';

/** Writes `transform(outline)` into the stored PDF, so that exports, sync and check-in carry it without further work. */
const editOutline =
  (documentId, transform) =>
  (dispatch, getState, {fileSystem, pdfWorker}) =>
    dispatch(
      runPdfEdit(
        documentId,
        async ({source, structure: stored, outputPath, restartsWorker}) => {
          const structure = {...stored, outline: transform(stored.outline)};
          const outline = createOutlineEntries(
            stored.outline,
            structure.outline,
            stored.pages,
          );
          await pdfWorker.request(
            'editOutline',
            {source, outline, outputPath},
            {restartsWorker},
          );
          const fields = {
            filePath: outputPath,
            sizeBytes: await fileSystem.getSize(outputPath),
            structurePath: await dispatch(
              writeStructure(documentId, structure),
            ),
          };
          await dispatch(commitRevision({documentId, fields, structure}));
        },
      ),
    );

export const addBookmark = (documentId, {title, pageId, parentId}) => {
  const bookmark = {
    id: createId(),
    title,
    pageId,
    bounds: null,
    uri: null,
    isPageMissing: false,
  };
  return editOutline(documentId, outline =>
    insertSubtree(outline, [bookmark], {parentId}),
  );
};

export const renameBookmark = (documentId, id, title) =>
  editOutline(documentId, outline =>
    outline.map(bookmark =>
      bookmark.id === id ? {...bookmark, title} : bookmark,
    ),
  );

/** `direction` is 'up', 'down', 'indent' or 'outdent'. */
export const shiftBookmark = (documentId, id, direction) =>
  editOutline(documentId, outline => {
    const position = listMoves(outline, id)[direction];
    return position ? moveBookmark(outline, id, position) : outline;
  });

/** Deletes a bookmark with its descendants, and resolves the argument for `restoreBookmark`. */
export const deleteBookmark = (documentId, id) => async dispatch => {
  let deletion;
  await dispatch(
    editOutline(documentId, outline => {
      deletion = {
        subtree: listSubtree(outline, id),
        position: getPosition(outline, id),
      };
      return removeBookmark(outline, id);
    }),
  );
  return deletion;
};

export const restoreBookmark = (documentId, {subtree, position}) =>
  editOutline(documentId, outline => insertSubtree(outline, subtree, position));
