import {startClient} from '../../../test/pdfWorker/startClient';
import {createMemoryFileSystem} from '../../../dev/standIns/createMemoryFileSystem';
import {connectNodeWorker} from '../../../test/pdfWorker/connectNodeWorker';
import {PdfWorkerClient} from './PdfWorkerClient';

const waitForever = () => new Promise(() => {});

function createSignal() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return {promise, resolve};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const trap = () => {
  throw new WebAssembly.RuntimeError('unreachable');
};

test('restarts the worker and retries after a wasm trap', async () => {
  const work = jest.fn().mockImplementationOnce(trap).mockReturnValue('done');
  const {client} = await startClient({work});

  expect(await client.request('work', {})).toBe('done');
});

test('starts with empty state after a request that restarts the worker', async () => {
  const {client} = await startClient({
    count: (params, {state}) => (state.count = (state.count ?? 0) + 1),
  });

  const counts = await Promise.all([
    client.request('count', {}, {restartsWorker: true}),
    client.request('count', {}),
  ]);

  expect(counts).toEqual([1, 1]);
});

test('fails a request that crashes twice, and serves the next', async () => {
  const {client} = await startClient({trap});

  await expect(client.request('trap', {})).rejects.toMatchObject({
    code: 'workerFailed',
  });

  expect(await client.request('echo', {number: 1})).toEqual({number: 1});
});

async function startHangingRequest(byteCount = 0) {
  const started = createSignal();
  const work = jest
    .fn()
    .mockImplementationOnce(async (params, host) => {
      await host.extendTimeout(byteCount);
      started.resolve();
      return waitForever();
    })
    .mockReturnValue('done');
  const {client} = await startClient({work});
  const result = client.request('work', {}, {timeoutMs: 1000});
  await started.promise;
  return {client, result};
}

test('retries in a new worker after a timeout', async () => {
  const {result} = await startHangingRequest();

  jest.advanceTimersByTime(1000);

  expect(await result).toBe('done');
});

test('allows a second more of silence for each MB that a request announces', async () => {
  const {client} = await startHangingRequest(300e6);
  const {instance} = client.getState();

  jest.advanceTimersByTime(300_999);

  expect(client.getState().instance).toBe(instance);
});

test('retries in a new worker after an extended timeout', async () => {
  const {result} = await startHangingRequest(300e6);

  jest.advanceTimersByTime(301_000);

  expect(await result).toBe('done');
});

test('does not time out during a ten-minute loop that checks for cancellation', async () => {
  const {client} = await startClient({
    async work(params, host) {
      for (let minute = 0; minute < 10; minute++) {
        jest.advanceTimersByTime(60_000);
        await host.checkCancellation();
      }
    },
  });
  const {instance} = client.getState();

  await client.request('work', {});

  expect(client.getState().instance).toBe(instance);
});

test('does not time out while the app is in the background', async () => {
  const {client} = await startHangingRequest();
  const {instance} = client.getState();

  client.setAppActive(false);
  jest.advanceTimersByTime(600_000);

  expect(client.getState().instance).toBe(instance);
});

function createUnavailableClient() {
  const client = new PdfWorkerClient({fileSystem: createMemoryFileSystem()});
  client.getState().instance.terminate('Cannot load the file');
  client.getState().instance.terminate('Cannot load the inline page');
  return client;
}

test('is unavailable when neither form of the page starts', async () => {
  const client = createUnavailableClient();

  await expect(client.request('echo', {})).rejects.toMatchObject({
    code: 'workerUnavailable',
  });
});

test('is unavailable when PDFium cannot be initialized', async () => {
  await expect(startClient({initialize: trap})).rejects.toMatchObject({
    code: 'workerUnavailable',
  });
});

test('an unavailable worker can be started again', async () => {
  const client = createUnavailableClient();
  connectNodeWorker(client, {
    workerHandlers: {initialize: () => {}, echo: params => params},
  });

  client.restart();

  expect(await client.request('echo', {number: 1})).toEqual({number: 1});
});
