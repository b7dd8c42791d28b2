import {useMemo, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {
  deletePages,
  dropPages,
  hasPageEdits,
  insertPages,
  movePages,
  rotatePages,
  stagePages,
} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {selectPages} from 'store/records/selectors';
import {usePageSelection} from './usePageSelection';

/** Holds the staged pages and their selection until they are saved or discarded. */
export function usePageEditor(documentId, {onSaved}) {
  const dispatch = useDispatch();
  const pages = useSelector(state => selectPages(state, documentId));
  const savedPages = useMemo(
    () => stagePages(documentId, pages),
    [documentId, pages],
  );
  const [editedPages, setEditedPages] = useState(null);
  const stagedPages = editedPages ?? savedPages;
  const selection = usePageSelection(stagedPages);
  const [progress, setProgress] = useState(0);
  const [revealedId, setRevealedId] = useState(null);
  const controllerRef = useRef(null);

  const saving = useAsyncAction(async () => {
    controllerRef.current = new AbortController();
    setProgress(0);
    const options = {
      signal: controllerRef.current.signal,
      onProgress: setProgress,
    };
    await dispatch(savePageEdits(documentId, stagedPages, options));
    onSaved();
  });

  const findIndex = id =>
    stagedPages.findIndex(stagedPage => stagedPage.id === id);
  const insertionIndex =
    selection.ids.length > 0
      ? findIndex(selection.ids.at(-1)) + 1
      : stagedPages.length;

  return {
    stagedPages,
    selection,
    insertionIndex,
    revealedId,
    firstSelectedIndex: findIndex(selection.ids[0]),
    hasEdits: hasPageEdits(stagedPages, pages),
    saving: {...saving, progress, cancel: () => controllerRef.current.abort()},

    rotateSelection: degrees =>
      setEditedPages(rotatePages(stagedPages, selection.ids, degrees)),
    moveSelection(index) {
      setEditedPages(movePages(stagedPages, selection.ids, index));
      setRevealedId(selection.ids[0]);
    },
    deleteSelection: () =>
      setEditedPages(deletePages(stagedPages, selection.ids)),
    dropPage({id, index}) {
      const movedIds = selection.ids.includes(id) ? selection.ids : [id];
      setEditedPages(dropPages(stagedPages, movedIds, id, index));
      setRevealedId(id);
    },
    addPages(addedPages) {
      setEditedPages(insertPages(stagedPages, addedPages, insertionIndex));
      setRevealedId(addedPages[0].id);
      selection.setIds(addedPages.map(({id}) => id));
    },
    discardEdits() {
      setEditedPages(null);
      selection.setIds([]);
      saving.clearError();
    },
  };
}
