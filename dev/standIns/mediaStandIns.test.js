import {describeFileTransferContract} from '../../test/contracts/fileTransferContract';
import {describeImageResizerContract} from '../../test/contracts/imageResizerContract';
import {buildJpeg} from '../../test/media/createMediaTestStore';
import {createCopyingImageResizer} from './createCopyingImageResizer';
import {createMemoryFileSystem} from './createMemoryFileSystem';
import {createNodeFileTransfer} from './createNodeFileTransfer';

afterEach(() => jest.restoreAllMocks());

describe('file transfer stand-in', () => {
  describeFileTransferContract(() => {
    const fileSystem = createMemoryFileSystem();
    const fetchMock = jest
      .spyOn(global, 'fetch')
      .mockRejectedValue(new TypeError('fetch failed'));
    return {
      fileSystem,
      fileTransfer: createNodeFileTransfer(fileSystem),
      fillStorage: () => fileSystem.setStorageFull(true),
      answerRequest: answer =>
        answer &&
        fetchMock.mockResolvedValue(
          new Response(answer.text, {status: answer.status}),
        ),
    };
  });
});

describe('image resizer stand-in', () => {
  describeImageResizerContract(() => {
    const fileSystem = createMemoryFileSystem();
    return {
      imageResizer: createCopyingImageResizer(fileSystem),
      fillStorage: () => fileSystem.setStorageFull(true),
      writeImage: (path, width, height) =>
        fileSystem.writeBase64(
          path,
          buildJpeg(width, height).toString('base64'),
        ),
    };
  });
});
