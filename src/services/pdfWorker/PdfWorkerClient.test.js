import {startClient} from '../../../test/pdfWorker/startClient';
import {AppError} from '../errors';
import {PRIORITIES} from './priorities';
import {CHUNK_BYTES} from './protocol';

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
