import {getFirestore} from 'firebase-admin/firestore';

const UNKNOWN_PROFILE = {
  displayName: 'Colleague',
  initials: '?',
  color: '#4A5461',
};

/** Returns `{displayName, initials, color}`. A profile is missing until its first write reaches the server. */
export async function readProfile(userId) {
  const snapshot = await getFirestore().doc(`users/${userId}`).get();
  const {displayName, initials, color} = snapshot.data() ?? UNKNOWN_PROFILE;
  return {displayName, initials, color};
}
