import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash-2';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import Text from 'common/Text';
import {showToast} from 'common/Toast';
import {commonText} from 'localization/common';
import {viewerErrorText, viewerText} from 'localization/viewer';
import {getTextFrame} from 'markup/markupTypes';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {deleteMarkups} from 'store/records/thunks';
import {
  copyMarkups,
  duplicateMarkups,
  restackMarkups,
  setMarkupsLocked,
  undoDeletion,
} from 'store/viewer/editThunks';
import {
  DETAILS_PANEL,
  markupsSelected,
  multiSelectChosen,
  panelOpened,
} from 'store/viewer/slice';
import {spacing} from 'theme';
import RegisteredComponents from './RegisteredComponents';
import {
  LEADING_SELECTION_ACTIONS,
  TRAILING_SELECTION_ACTIONS,
} from './registries/selectionActions';
import FloatingBar from './Sheet/FloatingBar';
import {useEditDispatch} from './useEditDispatch';

export default function SelectionToolbar({documentId, selection, onEditText}) {
  const dispatch = useDispatch();
  const dispatchEdit = useEditDispatch();
  const userId = useSelector(state => selectUser(state)?.id);
  const canMarkup = useSelector(
    state => selectDocumentAccess(state, documentId).canMarkup,
  );
  const isDetailsOpen = useSelector(
    state => state.viewer.panel === DETAILS_PANEL,
  );
  if (!canMarkup && isDetailsOpen) {
    return null;
  }

  const markups = selection.filter(markup => !markup.isForeign);
  const ownMarkups = markups.filter(markup => markup.authorId === userId);
  const editable = ownMarkups.filter(markup => !markup.isLocked);
  const hasEditable = editable.length > 0;
  const hasLocked = editable.length < ownMarkups.length;
  const hasText =
    selection.length === 1 && hasEditable && getTextFrame(editable[0]) !== null;

  async function deleteEditable() {
    const ids = editable.map(markup => markup.id);
    dispatch(markupsSelected([]));
    if (await dispatchEdit(deleteMarkups(documentId, ids))) {
      showToast({
        text: viewerText.deleted(ids.length),
        onUndo: () =>
          dispatchEdit(undoDeletion(documentId, ids[0]), viewerErrorText),
      });
    }
  }

  const menuItems = [
    hasText && {
      label: viewerText.editText,
      icon: TextCursorInput,
      onPress: () => onEditText(editable[0]),
    },
    {
      label: viewerText.copy,
      icon: ClipboardCopy,
      onPress: () => dispatch(copyMarkups(documentId, markups)),
    },
    {
      label: viewerText.selectMore,
      icon: SquareDashedMousePointer,
      onPress: () => dispatch(multiSelectChosen()),
    },
    hasEditable && {
      label: viewerText.bringToFront,
      icon: BringToFront,
      hasDivider: true,
      onPress: () =>
        dispatchEdit(restackMarkups(documentId, editable, 'front')),
    },
    hasEditable && {
      label: viewerText.sendToBack,
      icon: SendToBack,
      onPress: () => dispatchEdit(restackMarkups(documentId, editable, 'back')),
    },
    hasEditable && {
      label: viewerText.lock,
      icon: Lock,
      onPress: () => dispatchEdit(setMarkupsLocked(documentId, editable, true)),
    },
  ];
  const renderRegistry = registry => (
    <RegisteredComponents
      registry={registry}
      documentId={documentId}
      selection={selection}
    />
  );

  return (
    <FloatingBar label={viewerText.selectionBar}>
      {selection.length > 1 && (
        <Text variant="label" style={styles.count}>
          {viewerText.selectedCount(selection.length)}
        </Text>
      )}
      {!isDetailsOpen && (
        <IconButton
          icon={SlidersHorizontal}
          size={20}
          label={viewerText.details}
          onPress={() => dispatch(panelOpened(DETAILS_PANEL))}
        />
      )}
      {canMarkup && renderRegistry(LEADING_SELECTION_ACTIONS)}
      {canMarkup && markups.length > 0 && (
        <>
          <IconButton
            icon={Copy}
            size={20}
            label={viewerText.duplicate}
            onPress={() => dispatchEdit(duplicateMarkups(documentId, markups))}
          />
          {renderRegistry(TRAILING_SELECTION_ACTIONS)}
          {hasLocked && (
            <IconButton
              icon={LockOpen}
              size={20}
              label={viewerText.unlock}
              onPress={() =>
                dispatchEdit(setMarkupsLocked(documentId, ownMarkups, false))
              }
            />
          )}
          {hasEditable && (
            <IconButton
              icon={Trash}
              size={20}
              label={commonText.delete}
              onPress={deleteEditable}
            />
          )}
          <Menu label={viewerText.moreActions} items={menuItems} />
        </>
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({count: {paddingHorizontal: spacing.sm}});
