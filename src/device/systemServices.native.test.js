import '../../test/nativeLibraries/mockNativeLibraries';
import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import Pdf from 'react-native-pdf';
import {authBrowser} from './authBrowser';
import {createAppleSignIn} from './createAppleSignIn';
import DatePicker from './DatePicker';
import {networkMonitor} from './networkMonitor';
import PdfPageView from './PdfPageView';
import {readConfiguration} from './readConfiguration';

const isIos = Platform.OS === 'ios';

describe('appleSignIn', () => {
  const appleSignIn = createAppleSignIn({servicesId: 'id', redirectUri: 'uri'});
  const nativeSignIn = isIos
    ? appleAuth.performRequest
    : appleAuthAndroid.signIn;

  test('resolves the token, the raw nonce, the name and the authorization code', async () => {
    nativeSignIn.mockResolvedValueOnce(
      isIos
        ? {
            identityToken: 'token',
            authorizationCode: 'code',
            nonce: 'raw',
            fullName: {givenName: 'Avery', familyName: 'Quinn'},
          }
        : {
            id_token: 'token',
            code: 'code',
            nonce: 'raw',
            user: {name: {firstName: 'Avery', lastName: 'Quinn'}},
          },
    );

    expect(await appleSignIn.requestCredential()).toEqual({
      idToken: 'token',
      rawNonce: 'raw',
      displayName: 'Avery Quinn',
      authorization: isIos
        ? {code: 'code', bundleId: 'app.keelmark'}
        : {code: 'code', redirectUri: 'uri'},
    });
  });

  test('resolves null when the user cancels', async () => {
    nativeSignIn.mockRejectedValueOnce(
      isIos
        ? {code: '1001', message: 'The operation couldn’t be completed.'}
        : {code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR'},
    );

    expect(await appleSignIn.requestCredential()).toBeNull();
  });
});

test.each([
  [
    {type: 'success', url: 'keelmark://oauth?code=1'},
    'keelmark://oauth?code=1',
  ],
  [{type: 'cancel'}, null],
  [{type: 'dismiss'}, null],
])('authBrowser resolves %j as %s', async (result, expectedUrl) => {
  InAppBrowser.openAuth.mockResolvedValueOnce(result);

  expect(await authBrowser.openAuthorization('https://a.invalid')).toBe(
    expectedUrl,
  );
});

test('networkMonitor treats an unknown connection state as online', () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected: null});

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('readConfiguration names a missing variable', () => {
  jest.replaceProperty(Config, 'FIREBASE_APP_ID', '');

  expect(readConfiguration).toThrow('FIREBASE_APP_ID is not set');
});

test('PdfPageView does not reload the file for a new onError', () => {
  const props = {path: 'cache/page.pdf', width: 400, height: 300};
  render(<PdfPageView {...props} onError={() => {}} />);

  screen.rerender(<PdfPageView {...props} onError={() => {}} />);

  expect(Pdf).toHaveBeenCalledTimes(1);
});

test('DatePicker reports the chosen date', () => {
  const chosenDate = new Date(2027, 2, 5);
  const onChange = jest.fn();
  render(<DatePicker label="Ends" value={new Date()} onChange={onChange} />);

  if (isIos) {
    fireEvent(screen.getByLabelText('Ends'), 'valueChange', {}, chosenDate);
  } else {
    fireEvent.press(screen.getByRole('button', {name: 'Ends'}));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosenDate);
  }

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
