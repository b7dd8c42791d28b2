import './nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import Bugsnag from '@bugsnag/react-native';
import {AppleButton} from '@invertase/react-native-apple-authentication';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppRegistry, Linking, Platform} from 'react-native';
import Pdf from 'react-native-pdf';
import {keyValueStorage} from 'device/keyValueStorage';
import {accountClosed} from 'store/account/slice';
import {createSampleDrawings} from '../dev/sampleDrawings';
import {registerApp} from '../src/registerApp';
import {TEST_USER} from './createTestStore';
import {chooseFilesOnNextPick} from './nativeLibraries/documentsPicker';
import {findAfterLayout, WAIT_OPTIONS} from './reportLayouts';

jest.mock('react-native-webview', () => require('./nativeLibraries/webView'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('../src/registerApp', () => ({registerApp: jest.fn()}));

/** Runs index.js, and returns the services that it registers the app with. */
function bootReleaseEntry() {
  // The release entry addresses production, which no test may contact.
  globalThis.fetch = () =>
    Promise.reject(new TypeError('Network request failed'));
  Linking.getInitialURL.mockResolvedValue(null);
  require('../index');
  return registerApp.mock.lastCall[0];
}

// The app never stops its PDF worker, whose watchdog timer would keep Jest from exiting.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

const deviceServices = bootReleaseEntry();
let store;

/** Launches the app as a new process would, and returns its mounted component. */
function launchReleaseApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../src/registerApp').registerApp(deviceServices, {
    onStoreCreated: newStore => (store = newStore),
  });
  const [, getComponent] = registerComponent.mock.calls.findLast(
    ([name]) => name === 'Keelmark',
  );
  const ReleaseApp = getComponent();
  render(<ReleaseApp />);
  return ReleaseApp;
}

// Closing the account stops its background work.
afterEach(() => store.dispatch(accountClosed()));

const readFileHeader = uri =>
  fs.readFileSync(fileURLToPath(uri), 'latin1').slice(0, 5);

test('a fresh install starts the crash reporter and shows Sign in', async () => {
  launchReleaseApp();

  await screen.findByRole('heading', {name: 'Sign in'}, WAIT_OPTIONS);
  expect(Bugsnag.start).toHaveBeenCalledTimes(1);
});

test('Sign in uses Apple’s own button on iOS only', async () => {
  launchReleaseApp();

  await screen.findByRole('heading', {name: 'Sign in'}, WAIT_OPTIONS);
  expect(screen.UNSAFE_queryAllByType(AppleButton)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('Account opens the configured privacy policy', async () => {
  await keyValueStorage.setItem('cachedUser', JSON.stringify(TEST_USER));
  Linking.openURL.mockResolvedValue();
  launchReleaseApp();

  fireEvent.press(
    await screen.findByRole('tab', {name: 'Account'}, WAIT_OPTIONS),
  );
  fireEvent.press(
    await screen.findByRole('link', {name: 'Privacy policy'}, WAIT_OPTIONS),
  );

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://example.invalid/privacy',
  );
});

test('crash reports carry the signed-in user’s id', async () => {
  await keyValueStorage.setItem('cachedUser', JSON.stringify(TEST_USER));

  launchReleaseApp();

  await screen.findByRole('button', {name: 'Import PDF'}, WAIT_OPTIONS);
  expect(Bugsnag.setUser).toHaveBeenCalledWith(TEST_USER.id);
});

test('an offline start imports and opens a PDF through the device adapters', async () => {
  await keyValueStorage.setItem('cachedUser', JSON.stringify(TEST_USER));
  const content = await createSampleDrawings({sheetNumbers: ['A601']});
  chooseFilesOnNextPick([{name: 'Door schedule.pdf', content}]);
  launchReleaseApp();

  fireEvent.press(
    await screen.findByRole('button', {name: 'Import PDF'}, WAIT_OPTIONS),
  );
  fireEvent.press(
    await findAfterLayout(() =>
      screen.getByRole('button', {name: 'Open Door schedule'}),
    ),
  );

  const [image] = await findAfterLayout(() =>
    screen.getAllByTestId('sheet-image', {includeHiddenElements: true}),
  );
  await waitFor(() => expect(Pdf).toHaveBeenCalled(), WAIT_OPTIONS);
  expect(readFileHeader(image.props.source.uri)).toBe('\x89PNG\r');
  expect(readFileHeader(Pdf.mock.lastCall[0].source.uri)).toBe('%PDF-');
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('an import finishes when Android recreates the activity meanwhile', async () => {
  await keyValueStorage.setItem('cachedUser', JSON.stringify(TEST_USER));
  const content = await createSampleDrawings({sheetNumbers: ['A601']});
  chooseFilesOnNextPick([{name: 'Door schedule.pdf', content}]);
  const ReleaseApp = launchReleaseApp();
  fireEvent.press(
    await screen.findByRole('button', {name: 'Import PDF'}, WAIT_OPTIONS),
  );

  screen.unmount();
  render(<ReleaseApp />);

  expect(
    await findAfterLayout(() =>
      screen.getByRole('button', {name: 'Open Door schedule'}),
    ),
  ).toBeTruthy();
});
