import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {markupFilterChanged} from 'store/viewer/slice';

/** Hides the markups outside `rows` on the sheet. Closing the list shows them again, so none is hidden without a visible cause. */
export function useSheetFilter(isEnabled, rows, selectedIds) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    dispatch(markupFilterChanged([...rows.map(row => row.id), ...selectedIds]));
    return () => {
      dispatch(markupFilterChanged(null));
    };
  }, [dispatch, isEnabled, rows, selectedIds]);
}
