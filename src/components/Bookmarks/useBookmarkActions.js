import {useState} from 'react';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useDispatch} from 'react-redux';
import {showErrorToast, showToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {bookmarksText} from 'localization/bookmarks';
import {commonText} from 'localization/common';
import {pdfErrors} from 'localization/pdf';
import {listMoves} from 'store/bookmarks/outlineEdits';
import {
  addBookmark,
  deleteBookmark,
  renameBookmark,
  restoreBookmark,
  shiftBookmark,
} from 'store/bookmarks/thunks';

const MOVE_ICONS = {
  up: ArrowUp,
  down: ArrowDown,
  indent: CornerDownRight,
  outdent: CornerUpLeft,
};

const showError = error => showErrorToast(error, pdfErrors);

/** `prompt` holds the props of the name dialog while one is open. */
export function useBookmarkActions({documentId, outline, currentPage, tree}) {
  const dispatch = useDispatch();
  const [prompt, setPrompt] = useState(null);
  const {run, isBusy} = useAsyncAction(task => task(), {onError: showError});

  function startAdding(parentId = null) {
    setPrompt({
      title: bookmarksText.addTitle,
      initialValue: bookmarksText.defaultTitle(currentPage.label),
      submitLabel: commonText.add,
      async onSubmit(title) {
        await dispatch(
          addBookmark(documentId, {title, pageId: currentPage.id, parentId}),
        );
        tree.setExpanded(parentId, true);
      },
    });
  }

  function startRenaming({id, title}) {
    setPrompt({
      title: bookmarksText.renameTitle,
      initialValue: title,
      onSubmit: newTitle => dispatch(renameBookmark(documentId, id, newTitle)),
    });
  }

  async function moveBookmark(id, direction, position) {
    await dispatch(shiftBookmark(documentId, id, direction));
    tree.setExpanded(position.parentId, true);
  }

  async function deleteWithUndo(id) {
    const deletion = await dispatch(deleteBookmark(documentId, id));
    showToast({
      text: bookmarksText.deleted(deletion.subtree.length),
      onUndo: () =>
        dispatch(restoreBookmark(documentId, deletion)).catch(showError),
    });
  }

  function listMenuItems(bookmark) {
    const {id} = bookmark;
    const moveItems = Object.entries(listMoves(outline, id)).map(
      ([direction, position], index) => ({
        label: bookmarksText.moves[direction],
        icon: MOVE_ICONS[direction],
        isDisabled: isBusy || !position,
        hasDivider: index === 0,
        onPress: () => run(() => moveBookmark(id, direction, position)),
      }),
    );
    return [
      {
        label: commonText.rename,
        icon: Pencil,
        onPress: () => startRenaming(bookmark),
      },
      {
        label: bookmarksText.addInside,
        icon: BookmarkPlus,
        onPress: () => startAdding(id),
      },
      ...moveItems,
      {
        label: commonText.delete,
        icon: Trash2,
        isDestructive: true,
        isDisabled: isBusy,
        hasDivider: true,
        onPress: () => run(() => deleteWithUndo(id)),
      },
    ];
  }

  return {
    prompt,
    closePrompt: () => setPrompt(null),
    isBusy,
    startAdding,
    listMenuItems,
  };
}
