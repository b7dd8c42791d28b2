import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectProfile} from 'store/projects/selectors';
import {loadProfile} from 'store/projects/thunks';

/** Returns a user's `{displayName, initials, color}`, or a falsy value while it is not available. */
export function useProfile(userId) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadProfile(userId));
  }, [dispatch, userId]);
  return useSelector(state => selectProfile(state, userId));
}
