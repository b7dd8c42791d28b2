import {expectErrorCode} from '../expectErrorCode';

/**
 * `createSubject()` returns `{imageResizer, fillStorage, writeImage}`.
 * `writeImage(path, width, height)` stores an image that the subject reads as having that size.
 */
export function describeImageResizerContract(createSubject) {
  let subject;

  const resize = () =>
    subject.imageResizer.resizeImage('source', {
      maxSize: 2560,
      extension: 'jpg',
    });

  beforeEach(() => {
    subject = createSubject();
  });

  test('writes a copy of a 65-megapixel image into the cache', async () => {
    await subject.writeImage('source', 10_000, 6500);

    expect(await resize()).toMatchObject({
      path: expect.stringMatching(/^cache\//),
      sourceSize: {width: 10_000, height: 6500},
    });
  });

  test.each([
    [10_000, 6501, 'photoTooLarge'],
    [9000, 1, 'unreadableMedia'],
    [0, 0, 'unreadableMedia'],
  ])('refuses a %i x %i image as %s', async (width, height, code) => {
    await subject.writeImage('source', width, height);

    await expectErrorCode(resize(), code);
  });

  test('reports full storage', async () => {
    await subject.writeImage('source', 400, 300);
    subject.fillStorage();

    await expectErrorCode(resize(), 'storageFull');
  });
}
