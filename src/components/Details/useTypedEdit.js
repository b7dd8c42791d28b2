import {useSelector} from 'react-redux';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {keepTextOnPage} from 'markup/keepOnPage';
import {getTextFrame} from 'markup/markupTypes';
import {selectPagesById} from 'store/records/selectors';
import {updateMarkups} from 'store/records/thunks';

/**
 * Returns `(field, value)`, which writes to every one of `markups`. Each keystroke is saved, so that closing the
 * panel or the app loses nothing, and consecutive keystrokes in a field undo as one step.
 */
export function useTypedEdit(documentId, markups) {
  const dispatchEdit = useEditDispatch();
  const pagesById = useSelector(state => selectPagesById(state, documentId));
  const ids = markups.map(markup => markup.id);

  function createPatch(markup, field, value) {
    const patch = {id: markup.id, [field]: value};
    if (field !== 'comment' || getTextFrame(markup) === null) {
      return patch;
    }
    const {geometry, properties} = keepTextOnPage(
      {...markup, ...patch},
      pagesById.get(markup.pageId),
    );
    return {...patch, geometry, properties};
  }

  return (field, value) =>
    dispatchEdit(
      updateMarkups(
        documentId,
        markups.map(markup => createPatch(markup, field, value)),
        {coalesceKey: `${field} ${ids.join(' ')}`},
      ),
    );
}
