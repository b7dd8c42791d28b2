import {fireEvent, render, screen} from '@testing-library/react-native';
import Text from 'common/Text';
import {ServicesContext} from 'hooks/useServices';
import ErrorBoundary from './ErrorBoundary';

const renderError = new Error('The screen failed to render');

let isFailing;
let crashReporter;

function UnstableScreen() {
  if (isFailing) {
    throw renderError;
  }
  return <Text>Documents</Text>;
}

beforeEach(() => {
  isFailing = true;
  crashReporter = {notify: jest.fn()};
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ServicesContext.Provider value={{crashReporter}}>
      <ErrorBoundary>
        <UnstableScreen />
      </ErrorBoundary>
    </ServicesContext.Provider>,
  );
});

afterEach(() => jest.restoreAllMocks());

test('reports a render error', () => {
  expect(crashReporter.notify).toHaveBeenCalledWith(renderError);
});

test('the recovery button mounts the screens again', () => {
  isFailing = false;
  fireEvent.press(screen.getByRole('button', {name: 'Back to Documents'}));

  expect(screen.getByText('Documents')).toBeOnTheScreen();
});
