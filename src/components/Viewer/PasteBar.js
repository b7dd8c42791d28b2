import {useDispatch, useSelector} from 'react-redux';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {showErrorToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {pasteErrorText, viewerText} from 'localization/viewer';
import {pasteMarkups} from 'store/viewer/editThunks';
import {selectCanPaste} from 'store/viewer/selectors';
import {clipboardChanged} from 'store/viewer/slice';
import {colors} from 'theme';
import {getVisibleCenter} from './camera/getVisibleCenter';
import CornerBar from './Sheet/CornerBar';
import {useSheet} from './Sheet/SheetContext';

export default function PasteBar({documentId}) {
  const dispatch = useDispatch();
  const {camera, isTyping} = useSheet();
  const canPaste = useSelector(
    state => state.viewer.tool === null && selectCanPaste(state, documentId),
  );
  const pasting = useAsyncAction(
    () => dispatch(pasteMarkups(documentId, getVisibleCenter(camera))),
    {onError: error => showErrorToast(error, pasteErrorText)},
  );

  return (
    canPaste &&
    !isTyping && (
      <CornerBar label={viewerText.paste}>
        <Button
          variant="ghost"
          icon={ClipboardPaste}
          label={viewerText.paste}
          isBusy={pasting.isBusy}
          onPress={() => pasting.run()}
        />
        <IconButton
          icon={X}
          size={18}
          color={colors.textSecondary}
          label={viewerText.clearClipboard}
          onPress={() => dispatch(clipboardChanged(null))}
        />
      </CornerBar>
    )
  );
}
