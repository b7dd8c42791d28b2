import '../../test/nativeLibraries/mockNativeLibraries';
import {describeFileTransferContract} from '../../test/contracts/fileTransferContract';
import {answerNextRequest, requests} from '../../test/nativeLibraries/blobUtil';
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

describeFileTransferContract(() => ({
  fileTransfer,
  fileSystem,
  fillStorage: () => (deviceDisk.isFull = true),
  answerRequest: answer =>
    answerNextRequest(request =>
      answer
        ? request.respond(answer.status, answer.text)
        : request.fail(new Error('The network connection was lost.')),
    ),
}));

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
