import Config from 'react-native-config';

function readVariable(name) {
  if (!Config[name]) {
    throw new Error(`${name} is not set in .env; see .env.example`);
  }
  return Config[name];
}

/** Returns the release settings that react-native-config compiled into the app. */
export function readConfiguration() {
  // The native code starts Bugsnag with this key, and the JavaScript client fails without that.
  readVariable('BUGSNAG_API_KEY');

  return {
    firebaseOptions: {
      projectId: readVariable('FIREBASE_PROJECT_ID'),
      apiKey: readVariable('FIREBASE_API_KEY'),
      appId: readVariable('FIREBASE_APP_ID'),
    },
    appleWebClient: {
      servicesId: readVariable('APPLE_SERVICES_ID'),
      redirectUri: readVariable('APPLE_REDIRECT_URI'),
    },
    privacyPolicyUrl: readVariable('PRIVACY_POLICY_URL'),
  };
}
