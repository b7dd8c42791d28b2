import {writeSessionEntry} from 'services/sessions/sessionGateway';
import {createTestStore} from '../../../test/createTestStore';
import {createViewportPublisher} from './follow';

jest.mock('services/sessions/sessionGateway');

afterEach(() => jest.useRealTimers());

test('a view that moves at 100 frames a second is published 5 times a second', async () => {
  const {store} = await createTestStore();
  jest.useFakeTimers();
  writeSessionEntry.mockResolvedValue();
  const publisher = store.dispatch(createViewportPublisher('111222333'));

  for (let x = 0; x < 199; x++) {
    publisher.push({x, y: 0, zoom: 1});
    await jest.advanceTimersByTimeAsync(10);
  }

  expect(writeSessionEntry).toHaveBeenCalledTimes(10);
});
