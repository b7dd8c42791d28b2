import {useSelector} from 'react-redux';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import IconButton from 'common/IconButton';
import {commonText} from 'localization/common';
import {viewerText} from 'localization/viewer';
import {selectCanRedo, selectCanUndo} from 'store/records/selectors';
import {redoEdit, undoEdit} from 'store/records/thunks';
import {useEditDispatch} from '../useEditDispatch';

export default function HistoryButtons({documentId}) {
  const dispatchEdit = useEditDispatch();
  const canUndo = useSelector(state => selectCanUndo(state, documentId));
  const canRedo = useSelector(state => selectCanRedo(state, documentId));
  // An unfinished shape is not in the history, so Undo would revert the edit before it.
  const isPlacingPoints = useSelector(state => state.viewer.isPlacingPoints);
  return (
    <>
      <IconButton
        icon={Undo}
        label={commonText.undo}
        isDisabled={!canUndo || isPlacingPoints}
        onPress={() => dispatchEdit(undoEdit(documentId))}
      />
      <IconButton
        icon={Redo}
        label={viewerText.redo}
        isDisabled={!canRedo || isPlacingPoints}
        onPress={() => dispatchEdit(redoEdit(documentId))}
      />
    </>
  );
}
