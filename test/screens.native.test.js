// Shows every screen, Viewer panel and main dialog with React Native's own components.
import './nativeLibraries/mockNativeLibraries';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Dimensions, Modal, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import AppFrame from 'components/AppFrame';
import {createFileInbox} from 'device/createFileInbox';
import DatePicker from 'device/DatePicker';
import PdfPageView from 'device/PdfPageView';
import {ServicesContext} from 'hooks/useServices';
import {accountClosed} from 'store/account/slice';
import {createStore} from 'store/index';
import {feedReceived} from 'store/sessions/slice';
import {markupsSelected} from 'store/viewer/slice';
import {createPopulatedStore, SESSION_FEEDS} from './createPopulatedStore';
import {findAfterLayout} from './reportLayouts';

// No request is ever answered.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('store/cloud/callServer', () => ({
  ...jest.requireActual('store/cloud/callServer'),
  callServer: () => () => new Promise(() => {}),
  runCommand: () => () => new Promise(() => {}),
}));
jest.mock('firebase/functions', () => ({
  httpsCallable: () => () => new Promise(() => {}),
}));
// Jest cannot run `import()`.
jest.mock('services/loadLicenses', () => ({
  loadLicenses: async () => require('../src/generated/licenses.json'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const TEXT_HOSTS = ['Text', 'RNSVGText', 'RNSVGTSpan'];
const TABLET = {width: 1194, height: 834, scale: 2, fontScale: 1};
const PHONE = {width: 390, height: 844, scale: 3, fontScale: 1};

let app;
let warnings;

/** A device throws for these, and a browser does not. */
function listStringsOutsideText(node = {children: [screen.toJSON()].flat()}) {
  return (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') {
      return listStringsOutsideText(child);
    }
    return TEXT_HOSTS.includes(node.type) ? [] : [child];
  });
}

function renderApp(store = app.store) {
  render(
    <GestureHandlerRootView>
      <ServicesContext.Provider value={app.services}>
        <Provider store={store}>
          <AppFrame />
        </Provider>
      </ServicesContext.Provider>
    </GestureHandlerRootView>,
  );
}

/** A visible modal covers the controls of the screen beneath it. */
function getTopLayer() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({props}) => props.visible);
  return modal ? within(modal) : screen;
}

const findByName = name =>
  findAfterLayout(() => {
    const layer = getTopLayer();
    return (
      layer.queryAllByLabelText(name).findLast(({props}) => props.accessible) ??
      layer.queryAllByLabelText(name).at(-1) ??
      layer.getAllByText(name).at(-1)
    );
  });

/** Follows `steps`, pairs of a control to press and something that it shows. */
async function followSteps(steps) {
  for (const [controlName, shownName] of steps) {
    const control = await findByName(controlName);
    await act(async () => fireEvent.press(control, {nativeEvent: {}}));
    await findByName(shownName);
    expect(listStringsOutsideText()).toEqual([]);
  }
  expect(warnings).toEqual([]);
}

async function openSessionPanel() {
  await followSteps([['Open Review', 'Next page']]);
  act(() =>
    Object.entries(SESSION_FEEDS).forEach(([feedName, entries]) =>
      app.store.dispatch(feedReceived({feedName, entries})),
    ),
  );
  await followSteps([[/^Session/, 'End session']]);
}

beforeAll(async () => {
  // One size for each platform covers both layouts in half the time.
  const window = Platform.OS === 'ios' ? TABLET : PHONE;
  Dimensions.set({window, screen: window});
  app = await createPopulatedStore({
    DatePicker,
    PdfPageView,
    incomingFiles: createFileInbox(),
  });
});

beforeEach(() => {
  warnings = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => warnings.push(parts.join(' ')));
  }
});

describe('shows without a warning', () => {
  test('the signed-out screens', async () => {
    const store = createStore(app.services);
    store.dispatch(accountClosed());
    renderApp(store);

    await followSteps([
      ['Forgot password?', 'Reset password'],
      ['Back to sign in', 'Create an account'],
      ['Create an account', 'Name'],
    ]);
  });

  test('the sections', async () => {
    renderApp();

    await followSteps([
      ['Open Slab', /^1 of 1/],
      ['Close', 'Open Plans'],
      ['Projects', 'Clinic'],
      ['Open Clinic', 'Keep offline'],
      ['Members', 'Leave'],
      ['Close', 'Sessions'],
      ['Sessions', 'Design review'],
      ['Start session', 'New session'],
      ['Tools', 'Tool Collection'],
      ['Connections', 'Office'],
      ['Connect WebDAV', 'Server address'],
      ['Cancel', 'Account'],
      ['Account', 'Sign out'],
      ['Open-source licences', 'PDFium'],
      ['PDFium', /^Copyright 2014 PDFium/],
    ]);
  });

  test('the Viewer’s panels', async () => {
    renderApp();

    await followSteps([
      ['Open Plans', 'Next page'],
      ['Search', 'Close'],
      ['Bookmarks', 'Bookmark this page'],
      ['Symbols', 'Search symbols'],
      ['Stamp', 'New stamp'],
      ['My tools', 'Edit'],
      ['Measure', 'Scale and units'],
      ['Scale and units', 'Custom…'],
      ['Close', 'Pen'],
      ['Pen', 'More style options'],
      ['Pages', 'Rotate left'],
      ['Back', 'Share'],
      ['Share', 'Cancel'],
      ['Cancel', 'Markups list'],
      ['Markups list', /^Replies to/],
    ]);
  });

  test('a markup’s details and attachments', async () => {
    renderApp();
    await followSteps([['Open Plans', 'Next page']]);
    act(() => app.store.dispatch(markupsSelected([app.markupId])));

    await followSteps([
      ['Details', 'Patched'],
      [/^Photo 1 of 1/, 'Attachments'],
      ['Full screen', /^1 of 1 ·/],
      ['Close', 'Draw'],
      ['Draw', 'Draw on photo'],
    ]);
  });

  test('the Session panel', async () => {
    renderApp();
    await openSessionPanel();

    await followSteps([
      ['Chat', 'See A2'],
      ['Activity', 'Architect joined'],
      ['Files', 'Add document'],
    ]);
  });
});

// iOS dismisses only the upper of two modals that unmount together, and the lower then blocks every touch.
describe('one native modal holds a dialog and its confirmation', () => {
  async function countModalsAfter(controlName, confirmationTitle) {
    fireEvent.press(await findByName(controlName));
    await findByName(confirmationTitle);
    return screen.UNSAFE_getAllByType(Modal).length;
  }

  test('to leave a project', async () => {
    renderApp();
    await followSteps([
      ['Projects', 'Clinic'],
      ['Open Clinic', 'Members'],
      ['Members', 'Leave'],
    ]);

    expect(await countModalsAfter('Leave', 'Leave “Clinic”?')).toBe(1);
  });

  test('to remove an attendee', async () => {
    renderApp();
    await openSessionPanel();
    await followSteps([['Permissions for Architect', 'Done']]);

    expect(
      await countModalsAfter('Remove from session', 'Remove Architect?'),
    ).toBe(1);
  });
});
