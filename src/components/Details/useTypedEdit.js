import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {updateMarkups} from 'store/records/thunks';

/**
 * Returns `(field, value)`, which writes to every one of `markups`. Each keystroke is saved, so that closing the
 * panel or the app loses nothing, and consecutive keystrokes in a field undo as one step.
 */
export function useTypedEdit(documentId, markups) {
  const dispatchEdit = useEditDispatch();
  const ids = markups.map(markup => markup.id);
  return (field, value) =>
    dispatchEdit(
      updateMarkups(
        documentId,
        ids.map(id => ({id, [field]: value})),
        {coalesceKey: `${field} ${ids.join(' ')}`},
      ),
    );
}
