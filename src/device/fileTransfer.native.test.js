import '../../test/nativeLibraries/mockNativeLibraries';
import {requests} from '../../test/nativeLibraries/blobUtil';
import {deviceDisk} from '../../test/nativeLibraries/deviceDisk';
import {fileSystem, getAbsolutePath} from './fileSystem';
import {fileTransfer} from './fileTransfer';

/** Returns the pending result, and the request that the library received. */
async function startRequest(options) {
  const result = fileTransfer.sendRequest({
    method: 'GET',
    url: 'https://example.invalid/part',
    headers: {},
    ...options,
  });
  const outcome = result.catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return {outcome, request: requests[0]};
}

beforeEach(async () => {
  jest.useFakeTimers();
  await fileSystem.writeText('source', '0123456789');
});

afterEach(() => jest.useRealTimers());

test('uploads a file by its path, not by its content', async () => {
  const {request} = await startRequest({method: 'PUT', bodyPath: 'source'});

  expect(request.body).toBe(
    `ReactNativeBlobUtil-file://${getAbsolutePath('source')}`,
  );
});

test('reports upload progress as a fraction', async () => {
  const onProgress = jest.fn();
  const {request} = await startRequest({bodyPath: 'source', onProgress});

  request.reportUpload(2, 8);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('downloads into a file without reading it', async () => {
  const {outcome, request} = await startRequest({
    responsePath: 'cache/new/part',
  });

  request.respond(200, 'bytes');

  expect(await outcome).toEqual({status: 200, text: ''});
  expect(await fileSystem.readText('cache/new/part')).toBe('bytes');
});

test('returns the body of a refused download', async () => {
  const {outcome, request} = await startRequest({responsePath: 'cache/part'});

  request.respond(404, 'refusal');

  expect(await outcome).toEqual({status: 404, text: 'refusal'});
});

test('reports a lost connection as offline', async () => {
  const {outcome, request} = await startRequest();

  request.fail(new Error('The network connection was lost.'));

  expect(await outcome).toMatchObject({code: 'offline'});
});

test('ends a transfer that stalls', async () => {
  const {outcome} = await startRequest();

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await outcome).toMatchObject({code: 'offline'});
});

test('cancels a transfer when its signal aborts', async () => {
  const controller = new AbortController();
  const {outcome} = await startRequest({signal: controller.signal});

  controller.abort();

  expect(await outcome).toMatchObject({code: 'cancelled'});
});

test('copies a byte range', async () => {
  await fileTransfer.copyRange('source', 'cache/part', {
    position: 2,
    length: 3,
  });

  expect(await fileSystem.readText('cache/part')).toBe('234');
});

test('appends one file to another', async () => {
  await fileSystem.writeText('target', 'ab');

  await fileTransfer.appendFile('source', 'target');

  expect(await fileSystem.readText('target')).toBe('ab0123456789');
});

test('reports a full disk while appending', async () => {
  await fileSystem.writeText('target', 'ab');
  deviceDisk.isFull = true;

  await expect(
    fileTransfer.appendFile('source', 'target'),
  ).rejects.toMatchObject({code: 'storageFull'});
});
