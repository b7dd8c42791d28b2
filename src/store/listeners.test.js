import {createTestStore} from '../../test/createTestStore';
import {subscribeToSelector} from './listeners';
import {connectivityChanged, selectIsOnline} from './network/slice';

test('a listener that an earlier listener of the same action unsubscribes is not called', async () => {
  const {store} = await createTestStore();
  const listener = jest.fn();
  store.dispatch(subscribeToSelector(selectIsOnline, () => unsubscribe()));
  const unsubscribe = store.dispatch(
    subscribeToSelector(selectIsOnline, listener),
  );

  store.dispatch(connectivityChanged(false));

  expect(listener).not.toHaveBeenCalled();
});
