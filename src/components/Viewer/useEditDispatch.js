import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {showErrorToast} from 'common/Toast';

/** Returns a dispatch function that shows a refused edit as a toast, and resolves whether it succeeded. */
export function useEditDispatch() {
  const dispatch = useDispatch();
  return useCallback(
    async (thunk, errorMessages) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        showErrorToast(error, errorMessages);
        return false;
      }
    },
    [dispatch],
  );
}
