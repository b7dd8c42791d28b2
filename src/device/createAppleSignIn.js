import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {createId} from 'services/createId';

const IOS_BUNDLE_ID = 'app.keelmark';
// Android rejects a cancelled sign-in with this text as the message, and no code of its own.
const ANDROID_CANCELLATION = 'E_SIGNIN_CANCELLED_ERROR';

/** Apple sends the name only on a user's first sign-in. */
const joinNames = (...names) => names.filter(Boolean).join(' ') || null;

async function requestIosCredential() {
  const {identityToken, nonce, fullName, authorizationCode} =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
  return {
    idToken: identityToken,
    rawNonce: nonce,
    displayName: joinNames(fullName?.givenName, fullName?.familyName),
    authorization: {code: authorizationCode, bundleId: IOS_BUNDLE_ID},
  };
}

async function requestAndroidCredential({servicesId, redirectUri}) {
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce: createId(),
    state: createId(),
  });
  const {
    id_token: idToken,
    nonce,
    user,
    code,
  } = await appleAuthAndroid.signIn();
  return {
    idToken,
    rawNonce: nonce,
    displayName: joinNames(user?.name?.firstName, user?.name?.lastName),
    authorization: {code, redirectUri},
  };
}

const isCancellation = error =>
  error.code === appleAuth.Error.CANCELED ||
  error.message === ANDROID_CANCELLATION;

/** `webClient` is `{servicesId, redirectUri}`: Android signs in through Apple's web flow. */
export function createAppleSignIn(webClient) {
  return {
    async requestCredential() {
      try {
        return Platform.OS === 'ios'
          ? await requestIosCredential()
          : await requestAndroidCredential(webClient);
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
