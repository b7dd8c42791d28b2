import {subscribeToAuthUserId} from 'services/firebase/accountGateway';
import {selectUser} from './selectors';
import {sessionChecked} from './slice';

/** Firebase drops a session after a password change elsewhere. The account stays open for local work. */
export const watchAuthSession =
  () =>
  (dispatch, getState, {firebase}) => {
    const {id} = selectUser(getState());
    return subscribeToAuthUserId(firebase, userId =>
      dispatch(sessionChecked({isExpired: userId !== id})),
    );
  };
