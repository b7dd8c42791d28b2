import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import {doc, runTransaction, serverTimestamp} from 'firebase/firestore';
import {accountText} from 'localization/account';
import {AppError} from '../errors';
import {createAppleCredential} from './appleAuthorization';
import {createProfile, profileSchema} from './profile';

// A transaction rejects when the server is unreachable, where setDoc would stay pending.
const TRANSACTION_OPTIONS = {maxAttempts: 3};

function getCurrentUser({auth}) {
  if (!auth.currentUser) {
    throw new AppError('sessionExpired', 'auth.currentUser is null');
  }
  return auth.currentUser;
}

function fetchOrCreateProfile({firestore}, userId, displayName) {
  const reference = doc(firestore, 'users', userId);
  return runTransaction(
    firestore,
    async transaction => {
      const snapshot = await transaction.get(reference);
      if (snapshot.exists()) {
        return profileSchema.parse(snapshot.data());
      }
      const profile = createProfile(userId, displayName);
      transaction.set(reference, {...profile, updatedAt: serverTimestamp()});
      return profile;
    },
    TRANSACTION_OPTIONS,
  );
}

async function fetchUser(firebase) {
  const {uid, email, emailVerified, displayName} = getCurrentUser(firebase);
  const profile = await fetchOrCreateProfile(
    firebase,
    uid,
    displayName || email?.split('@')[0] || accountText.defaultName,
  );
  return {id: uid, email, isEmailVerified: emailVerified, ...profile};
}

export async function authenticateWithPassword(firebase, {email, password}) {
  await signInWithEmailAndPassword(firebase.auth, email, password);
  return fetchUser(firebase);
}

export async function authenticateWithApple(
  firebase,
  {idToken, rawNonce, displayName},
) {
  const credential = createAppleCredential({idToken, rawNonce});
  const {user} = await signInWithCredential(firebase.auth, credential);
  // Apple sends the name on the first authorization only.
  if (displayName) {
    await updateProfile(user, {displayName});
  }
  return fetchUser(firebase);
}

export async function registerUser(firebase, {displayName, email, password}) {
  const {user} = await createUserWithEmailAndPassword(
    firebase.auth,
    email,
    password,
  );
  await updateProfile(user, {displayName});
  return fetchUser(firebase);
}

export function writeProfile(firebase, profile) {
  const reference = doc(
    firebase.firestore,
    'users',
    getCurrentUser(firebase).uid,
  );
  return runTransaction(
    firebase.firestore,
    async transaction => {
      transaction.set(reference, {...profile, updatedAt: serverTimestamp()});
    },
    TRANSACTION_OPTIONS,
  );
}

export function sendVerificationLink(firebase) {
  return sendEmailVerification(getCurrentUser(firebase));
}

export async function fetchIsEmailVerified(firebase) {
  const user = getCurrentUser(firebase);
  await user.reload();
  // Functions read email_verified from the ID token, which is cached for an hour.
  await user.getIdToken(true);
  return user.emailVerified;
}

/** Resolves for an unknown `email` too, so that the form does not reveal who has an account. */
export async function sendResetLink({auth}, email) {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

export function endAuthSession({auth}) {
  return signOut(auth);
}

/** Calls `listener` with the authenticated user's id, or null. Returns a function that unsubscribes. */
export function subscribeToAuthUserId({auth}, listener) {
  return onAuthStateChanged(auth, user => listener(user?.uid ?? null));
}
