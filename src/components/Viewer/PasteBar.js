import {useDispatch, useSelector} from 'react-redux';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {viewerText} from 'localization/viewer';
import {pasteMarkups} from 'store/viewer/editThunks';
import {selectCanPaste} from 'store/viewer/selectors';
import {clipboardChanged} from 'store/viewer/slice';
import {colors} from 'theme';
import {getVisibleCenter} from './camera/getVisibleCenter';
import CornerBar from './Sheet/CornerBar';
import {useSheet} from './Sheet/SheetContext';
import {useEditDispatch} from './useEditDispatch';

export default function PasteBar({documentId}) {
  const dispatch = useDispatch();
  const dispatchEdit = useEditDispatch();
  const {camera, isTyping} = useSheet();
  const canPaste = useSelector(
    state => state.viewer.tool === null && selectCanPaste(state, documentId),
  );

  function pasteAtCenter() {
    dispatchEdit(pasteMarkups(documentId, getVisibleCenter(camera)));
  }

  return (
    canPaste &&
    !isTyping && (
      <CornerBar label={viewerText.paste}>
        <Button
          variant="ghost"
          icon={ClipboardPaste}
          label={viewerText.paste}
          onPress={pasteAtCenter}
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
