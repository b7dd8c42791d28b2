import {accountText} from 'localization/account';
import {
  authenticateWithApple,
  authenticateWithPassword,
  endAuthSession,
  fetchIsEmailVerified,
  registerUser,
  sendResetLink,
  sendVerificationLink,
  writeProfile,
} from 'services/firebase/accountGateway';
import {noticePosted} from 'store/notices/slice';
import {cacheUser, closeAccount, openAccount} from './lifecycle';
import {selectUser} from './selectors';
import {userChanged} from './slice';

export const signInWithPassword =
  credentials =>
  async (dispatch, getState, {firebase}) => {
    await dispatch(
      openAccount(await authenticateWithPassword(firebase, credentials)),
    );
  };

export const signInWithApple =
  () =>
  async (dispatch, getState, {firebase, appleSignIn}) => {
    const credential = await appleSignIn.requestCredential();
    if (credential) {
      await dispatch(
        openAccount(await authenticateWithApple(firebase, credential)),
      );
    }
  };

export const sendVerificationEmail =
  () =>
  async (dispatch, getState, {firebase}) => {
    await sendVerificationLink(firebase);
    dispatch(
      noticePosted({
        tone: 'success',
        text: accountText.verifySent(selectUser(getState()).email),
      }),
    );
  };

export const createAccount =
  fields =>
  async (dispatch, getState, {firebase}) => {
    await dispatch(openAccount(await registerUser(firebase, fields)));
    await dispatch(sendVerificationEmail()).catch(() =>
      dispatch(
        noticePosted({tone: 'warning', text: accountText.verifyNotSent}),
      ),
    );
  };

export const requestPasswordReset =
  email =>
  (dispatch, getState, {firebase}) =>
    sendResetLink(firebase, email);

const updateUser = (userId, fields) => async (dispatch, getState) => {
  const user = selectUser(getState());
  // The account can close while the request that produced `fields` is in flight.
  if (user?.id === userId) {
    await dispatch(cacheUser({...user, ...fields}));
    dispatch(userChanged({...user, ...fields}));
  }
};

export const saveProfile =
  profile =>
  async (dispatch, getState, {firebase}) => {
    const {id} = selectUser(getState());
    await writeProfile(firebase, profile);
    await dispatch(updateUser(id, profile));
  };

/** Resolves whether the user has opened the verification link. */
export const checkEmailVerification =
  () =>
  async (dispatch, getState, {firebase}) => {
    const {id} = selectUser(getState());
    const isEmailVerified = await fetchIsEmailVerified(firebase);
    await dispatch(updateUser(id, {isEmailVerified}));
    return isEmailVerified;
  };

/** Deletes no work: the account's records and files return at its next sign-in. */
export const signOut =
  () =>
  async (dispatch, getState, {firebase}) => {
    await dispatch(closeAccount());
    await endAuthSession(firebase);
  };
