import {expectErrorCode} from '../expectErrorCode';

/**
 * `createSubject()` returns `{fileTransfer, fileSystem, fillStorage, answerRequest}`.
 * `answerRequest({status, text})` sets the next response; without an argument the connection fails.
 */
export function describeFileTransferContract(createSubject) {
  let fileTransfer;
  let fileSystem;
  let fillStorage;
  let answerRequest;

  const download = options =>
    fileTransfer.sendRequest({
      method: 'GET',
      url: 'https://example.invalid/part',
      headers: {},
      responsePath: 'cache/new/part',
      ...options,
    });

  beforeEach(async () => {
    ({fileTransfer, fileSystem, fillStorage, answerRequest} = createSubject());
    await fileSystem.writeText('source', '0123456789');
  });

  test('resolves the text of a response', async () => {
    answerRequest({status: 200, text: 'answer'});

    expect(await download({responsePath: undefined})).toEqual({
      status: 200,
      text: 'answer',
    });
  });

  test('downloads into a file without reading it', async () => {
    answerRequest({status: 200, text: 'bytes'});

    expect(await download()).toEqual({status: 200, text: ''});
    expect(await fileSystem.readText('cache/new/part')).toBe('bytes');
  });

  test('returns the body of a refused download', async () => {
    answerRequest({status: 404, text: 'refusal'});

    expect(await download()).toEqual({status: 404, text: 'refusal'});
  });

  test('reports a lost connection as offline', async () => {
    answerRequest();

    await expectErrorCode(download(), 'offline');
  });

  test('a failed download leaves a file for the caller to remove', async () => {
    answerRequest();

    await Promise.allSettled([download()]);

    expect(await fileSystem.getSize('cache/new/part')).toBe(0);
  });

  test('reports a request whose signal has aborted as cancelled', async () => {
    const controller = new AbortController();
    controller.abort();

    await expectErrorCode(download({signal: controller.signal}), 'cancelled');
  });

  test('reports a full disk while downloading', async () => {
    answerRequest({status: 200, text: 'bytes'});
    fillStorage();

    await expectErrorCode(download(), 'storageFull');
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

  test('does not append to a missing file', async () => {
    await expect(fileTransfer.appendFile('source', 'target')).rejects.toThrow();
  });

  test('reports a full disk while appending', async () => {
    await fileSystem.writeText('target', 'ab');
    fillStorage();

    await expectErrorCode(
      fileTransfer.appendFile('source', 'target'),
      'storageFull',
    );
  });
}
