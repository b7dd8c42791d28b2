// Import this before any adapter. Libraries with state have a module of their own in this directory.
import './deviceDisk';

jest.mock('@dr.pogodin/react-native-fs', () => require('./reactNativeFs'));
jest.mock('@react-native-documents/picker', () => require('./documentsPicker'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./asyncStorage'),
);

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
}));

jest.mock('@invertase/react-native-apple-authentication', () => ({
  AppleButton: Object.assign(
    jest.fn(() => null),
    {Style: {BLACK: 'Black'}, Type: {SIGN_IN: 'SignIn'}},
  ),
  appleAuth: {
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    performRequest: jest.fn(),
  },
  appleAuthAndroid:
    require('react-native').Platform.OS === 'android'
      ? {
          ResponseType: {ALL: 'ALL'},
          Scope: {ALL: 'ALL'},
          configure: jest.fn(),
          signIn: jest.fn(),
        }
      : {},
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(listener => {
    listener({isConnected: false, isInternetReachable: false});
    return () => {};
  }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

jest.mock('react-native-config', () => ({
  APPLE_REDIRECT_URI: 'https://example.invalid/apple',
  APPLE_SERVICES_ID: 'app.keelmark.web',
  BUGSNAG_API_KEY: 'bugsnag-key',
  FIREBASE_API_KEY: 'firebase-key',
  FIREBASE_APP_ID: 'firebase-app',
  FIREBASE_PROJECT_ID: 'demo-keelmark',
  PRIVACY_POLICY_URL: 'https://example.invalid/privacy',
}));

jest.mock('react-native-inappbrowser-reborn', () => ({openAuth: jest.fn()}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-print', () => ({print: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => require('./blobUtil'));
jest.mock('react-native-video', () => 'Video');

jest.mock('react-native-compressor', () => ({
  Image: {compress: jest.fn()},
  Video: {compress: jest.fn()},
  createVideoThumbnail: jest.fn(),
  getImageMetaData: jest.fn(),
  getVideoMetaData: jest.fn(),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
