import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {connectivityChanged} from 'store/network/slice';
import {createTestStore} from '../../../test/createTestStore';
import {watchFirestoreNetwork} from './watchConnection';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn(async () => {}),
  enableNetwork: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

async function startWatching(isOnline) {
  const {store} = await createTestStore({isOnline, firebase: {}});
  return {store, stop: store.dispatch(watchFirestoreNetwork())};
}

test('leaves an enabled network alone', async () => {
  await startWatching(true);

  expect(enableNetwork).not.toHaveBeenCalled();
});

test('disables the network offline and enables it on reconnect', async () => {
  const {store} = await startWatching(false);

  store.dispatch(connectivityChanged(true));

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test('signing out offline leaves the network enabled for the next sign-in', async () => {
  const {stop} = await startWatching(false);

  stop();

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
