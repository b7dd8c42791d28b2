import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';

afterEach(() => jest.restoreAllMocks());

test('a sync records its time on the connection', async () => {
  const {device} = await createSyncTestDevice({paths: ['Set/Plan.pdf']});
  const syncTime = Date.now() + 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(syncTime);

  await device.sync();

  expect(device.getConnection().lastSyncAt).toBe(syncTime);
});
