// What the app says about a project file outside the Project Browser.
import '../../../test/nativeLibraries/mockNativeLibraries';
import {act, fireEvent, screen} from '@testing-library/react-native';
import DeviceCard from 'components/Account/DeviceCard';
import ReadOnlyNotice from 'components/Viewer/ReadOnlyNotice';
import {AppError} from 'services/errors';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {createRemote} from 'store/projectSync/remote';
import {
  createListTestStore,
  DOCUMENT_ID,
} from '../../../test/createListTestStore';
import {renderWithStore} from '../../../test/renderWithStore';
import {SyncErrorDialog} from './dialogs/DocumentDialogs';

// No test here reaches the server.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const DOWNLOAD_NOTICE = 'You can mark up as soon as the PDF has downloaded.';
const REMOTE = {
  ...createRemote({projectId: 'project-1', fileId: DOCUMENT_ID}),
  version: 1,
  revision: 1,
};
const SESSION = {id: '123456789', isActive: true, permissions: {markup: true}};

let app;

const changeDocument = fields =>
  app.store.dispatch(updateDocument(DOCUMENT_ID, fields));
const getDocument = () => selectDocument(app.store.getState(), DOCUMENT_ID);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createListTestStore();
});

test('a session’s sheet says that markup waits for its PDF, until the PDF arrives', async () => {
  const {filePath} = getDocument();
  await changeDocument({filePath: null, remote: {...REMOTE, session: SESSION}});
  renderWithStore(app, <ReadOnlyNotice documentId={DOCUMENT_ID} />);
  expect(screen.getByText(DOWNLOAD_NOTICE)).toBeOnTheScreen();

  await act(() => changeDocument({filePath}));

  expect(screen.queryByText(DOWNLOAD_NOTICE)).toBeNull();
});

describe('signing out', () => {
  async function askToSignOut(documentFields) {
    await changeDocument(documentFields);
    renderWithStore(app, <DeviceCard />);
    fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
    await screen.findByText('Sign out?');
  }

  test('warns of a project file’s unsent changes', async () => {
    await askToSignOut({remote: REMOTE, pendingCount: 3});

    expect(
      screen.getByText(/^3 changes haven’t been sent to your projects yet/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a synced project file', {remote: REMOTE, pendingCount: 0}],
    ['a local document', {remote: null, pendingCount: 3}],
  ])('does not warn about %s', async (_, documentFields) => {
    await askToSignOut(documentFields);

    expect(screen.queryByText(/been sent/)).toBeNull();
  });
});

describe('the sync error dialog', () => {
  async function renderDialog(errorCode) {
    await changeDocument({remote: {...REMOTE, errorCode}, pendingCount: 0});
    renderWithStore(
      app,
      <SyncErrorDialog entry={getDocument()} onClose={jest.fn()} />,
    );
  }

  test('names the cause', async () => {
    await renderDialog('quotaExceeded');

    expect(screen.getByText('Your cloud storage is full.')).toBeOnTheScreen();
  });

  test('asks for the password when a retry finds that the PDF needs one', async () => {
    await renderDialog('serverError');
    jest.spyOn(app.services.projectSyncQueues, 'getQueue').mockReturnValueOnce({
      runTask: () =>
        Promise.reject(new AppError('passwordRequired', 'No password')),
    });

    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: 'Try again'})),
    );

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  test('clears the error when a retry succeeds', async () => {
    await renderDialog('quotaExceeded');

    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: 'Try again'})),
    );

    expect(getDocument().remote.errorCode).toBeNull();
  });
});
