import {HttpsError} from 'firebase-functions/v2/https';

/** An expected refusal. The app chooses the user's sentence by `reason`. */
export function createRefusal(reason, message, details = {}) {
  return new HttpsError('failed-precondition', message, {reason, ...details});
}
