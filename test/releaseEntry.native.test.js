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
import {createSampleDrawings} from '../dev/sampleDrawings';
import {TEST_USER} from './createTestStore';
import {chooseFilesOnNextPick} from './nativeLibraries/documentsPicker';
import {findAfterLayout, WAIT_OPTIONS} from './reportLayouts';

jest.mock('react-native-webview', () => require('./nativeLibraries/webView'));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Runs index.js, and returns the component that it registers. */
function bootReleaseEntry() {
  // The release entry addresses production, which no test may contact.
  globalThis.fetch = () =>
    Promise.reject(new TypeError('Network request failed'));
  Linking.getInitialURL.mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Keelmark',
  );
  return getComponent();
}

// The app never stops its PDF worker, whose watchdog timer would keep Jest from exiting.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

const ReleaseApp = bootReleaseEntry();

const readFileHeader = uri =>
  fs.readFileSync(fileURLToPath(uri), 'latin1').slice(0, 5);

test('a fresh install starts the crash reporter and shows Sign in', async () => {
  render(<ReleaseApp />);

  await screen.findByRole('heading', {name: 'Sign in'}, WAIT_OPTIONS);
  expect(Bugsnag.start).toHaveBeenCalledTimes(1);
});

test('Sign in uses Apple’s own button on iOS only', async () => {
  render(<ReleaseApp />);

  await screen.findByRole('heading', {name: 'Sign in'}, WAIT_OPTIONS);
  expect(screen.UNSAFE_queryAllByType(AppleButton)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('Account opens the configured privacy policy', async () => {
  await keyValueStorage.setItem('cachedUser', JSON.stringify(TEST_USER));
  Linking.openURL.mockResolvedValue();
  render(<ReleaseApp />);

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

  render(<ReleaseApp />);

  await screen.findByRole('button', {name: 'Import PDF'}, WAIT_OPTIONS);
  expect(Bugsnag.setUser).toHaveBeenCalledWith(TEST_USER.id);
});

test('an offline start imports and opens a PDF through the device adapters', async () => {
  await keyValueStorage.setItem('cachedUser', JSON.stringify(TEST_USER));
  const content = await createSampleDrawings({sheetNumbers: ['A601']});
  chooseFilesOnNextPick([{name: 'Door schedule.pdf', content}]);
  render(<ReleaseApp />);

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
