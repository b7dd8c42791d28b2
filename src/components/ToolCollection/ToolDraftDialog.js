import {useDispatch, useSelector} from 'react-redux';
import {selectToolDraft} from 'store/toolSets/selectors';
import {toolDraftChanged} from 'store/toolSets/slice';
import ToolEditorDialog from './ToolEditorDialog';

/** Mounted apart from the selection toolbar, which unmounts when the keyboard covers the selection. */
export default function ToolDraftDialog() {
  const dispatch = useDispatch();
  const draft = useSelector(selectToolDraft);
  return (
    draft && (
      <ToolEditorDialog
        {...draft}
        onClose={() => dispatch(toolDraftChanged(null))}
      />
    )
  );
}
