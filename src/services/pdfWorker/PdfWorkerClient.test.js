import {createMemoryFileSystem} from '../../../dev/standIns/createMemoryFileSystem';
import {connectNodeWorker} from '../../../test/pdfWorker/connectNodeWorker';
import {AppError} from '../errors';
import {PdfWorkerClient} from './PdfWorkerClient';
import {PRIORITIES} from './priorities';
import {CHUNK_BYTES} from './protocol';

const waitForever = () => new Promise(() => {});

function createSignal() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return {promise, resolve};
}

async function startClient(handlers, options) {
  const fileSystem = createMemoryFileSystem();
  const client = new PdfWorkerClient({fileSystem});
  const workerHandlers = {
    initialize: () => {},
    echo: params => params,
    ...handlers,
  };
  connectNodeWorker(client, {workerHandlers, ...options});
  // The client's own first request, 'initialize', runs between these two.
  await client.request('echo', {});
  await client.request('echo', {});
  return {client, fileSystem};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('transport', () => {
  const copyHandlers = {
    copy: async (params, host) =>
      host.writeFile('copy', await host.readFile('original')),
  };
  const base64 = Buffer.from(
    Uint8Array.from({length: CHUNK_BYTES * 2 + 5}, (_, index) => index % 251),
  ).toString('base64');

  test.each([
    ['by URL', undefined],
    ['in chunks when its URL is refused', async () => null],
    [
      'in chunks when its URL gives an empty body',
      async () => new Uint8Array(),
    ],
  ])('reads a file %s and writes it back intact', async (_, readUrl) => {
    const {client, fileSystem} = await startClient(copyHandlers, {readUrl});
    await fileSystem.writeBase64('original', base64);

    await client.request('copy', {});

    expect(await fileSystem.readBase64('copy')).toBe(base64);
  });

  test('carries parameters and results of several megabytes', async () => {
    const {client} = await startClient();
    const text = '図📐'.repeat(1_000_000);

    expect(await client.request('echo', {text})).toEqual({text});
  });

  test('rejects with the code and details of a handler’s error', async () => {
    const {client} = await startClient({
      fail() {
        throw new AppError('fileTooLarge', 'Too large', {maxBytes: 5});
      },
    });

    await expect(client.request('fail', {})).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: {maxBytes: 5},
    });
  });

  test('reports a handler’s progress', async () => {
    const {client} = await startClient({
      work: (params, host) => host.reportProgress(0.5),
    });
    const onProgress = jest.fn();

    await client.request('work', {}, {onProgress});

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });
});

describe('scheduling', () => {
  test('runs waiting requests by priority', async () => {
    const names = [];
    const {client} = await startClient({log: ({name}) => names.push(name)});
    const request = name =>
      client.request('log', {name}, {priority: PRIORITIES[name]});

    await Promise.all(
      ['userAction', 'prefetch', 'thumbnail', 'visible'].map(request),
    );

    expect(names).toEqual(['userAction', 'visible', 'thumbnail', 'prefetch']);
  });

  test('a request cancels the earlier one with its replace key', async () => {
    const {client} = await startClient();

    const results = await Promise.allSettled(
      [1, 2, 3].map(number =>
        client.request('echo', {number}, {replaceKey: 'region'}),
      ),
    );

    expect(
      results.map(({value, reason}) => reason?.code ?? value.number),
    ).toEqual(['cancelled', 'cancelled', 3]);
  });

  test('a visible request interrupts a prefetch, which runs again', async () => {
    const events = [];
    const {client} = await startClient({
      async prefetch(params, host) {
        events.push('prefetch started');
        await host.checkCancellation();
        events.push('prefetch finished');
      },
      show: () => events.push('shown'),
    });

    await Promise.all([
      client.request('prefetch', {}, {priority: PRIORITIES.prefetch}),
      client.request('show', {}, {priority: PRIORITIES.visible}),
    ]);

    expect(events).toEqual([
      'prefetch started',
      'shown',
      'prefetch started',
      'prefetch finished',
    ]);
  });

  test('background work waits for a pause in other work', async () => {
    const index = jest.fn();
    const {client} = await startClient({index});

    const indexing = client.request(
      'index',
      {},
      {priority: PRIORITIES.background},
    );
    await client.request('echo', {});
    const earlyCallCount = index.mock.calls.length;
    jest.advanceTimersByTime(2000);
    await indexing;

    expect([earlyCallCount, index.mock.calls.length]).toEqual([0, 1]);
  });

  test('an aborted request writes nothing more', async () => {
    const controller = new AbortController();
    const {client, fileSystem} = await startClient({
      async write(params, host) {
        controller.abort();
        await host.writeFile('output', new Uint8Array(1));
      },
    });

    await expect(
      client.request('write', {}, {signal: controller.signal}),
    ).rejects.toMatchObject({code: 'cancelled'});

    await client.request('echo', {});
    expect(await fileSystem.exists('output')).toBe(false);
  });
});

describe('recovery', () => {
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
});
