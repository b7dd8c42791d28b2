import '../../../test/nativeLibraries/mockNativeLibraries';
import {NavigationContainer} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import AttendeeRow from 'components/SessionPanel/AttendeeRow';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {renderWithStore} from '../../../test/renderWithStore';
import Sessions from '.';

// No test here reaches the server.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

async function renderAttendee({hostId = TEST_USER.id, isOnline = true}) {
  const attendee = {
    ...TEST_USER,
    userId: 'architect',
    displayName: 'Architect',
    permissions: {markup: true},
    isOnline,
  };
  renderWithStore(
    await createTestStore(),
    <AttendeeRow attendee={attendee} session={{hostId, isActive: true}} />,
  );
}

test('offline, Sessions asks to reconnect', async () => {
  renderWithStore(
    await createTestStore({isOnline: false}),
    <NavigationContainer>
      <Sessions />
    </NavigationContainer>,
  );

  expect(
    await screen.findByRole('heading', {
      name: 'Offline — reconnect to continue',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['the host', TEST_USER.id, 1],
  ['another attendee', 'engineer', 0],
])(
  'an attendee’s row for %s (host id %s) has %i permission buttons',
  async (_, hostId, expectedCount) => {
    await renderAttendee({hostId});

    expect(
      screen.queryAllByRole('button', {name: 'Permissions for Architect'}),
    ).toHaveLength(expectedCount);
  },
);

test.each([
  ['Online', true, 1],
  ['Offline', false, 0],
])(
  'an attendee is shown as %s, and can be followed: %s',
  async (status, isOnline, expectedCount) => {
    await renderAttendee({isOnline});

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Follow Architect')).toHaveLength(
      expectedCount,
    );
  },
);
