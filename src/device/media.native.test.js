import {expectErrorCode} from '../../test/expectErrorCode';
import '../../test/nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {render, screen, fireEvent} from '@testing-library/react-native';
import {Image, Platform} from 'react-native';
import * as compressor from 'react-native-compressor';
import {describeImageResizerContract} from '../../test/contracts/imageResizerContract';
import {createMediaTestStore} from '../../test/media/createMediaTestStore';
import {
  deviceDisk,
  writeTemporaryFile,
} from '../../test/nativeLibraries/deviceDisk';
import {fileSystem} from './fileSystem';
import {imageResizer} from './imageResizer';
import {videoCompressor} from './videoCompressor';
import VideoPlayer from './VideoPlayer';

// The store imports Firebase, which no test here calls.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const isIos = Platform.OS === 'ios';

beforeEach(async () => {
  jest.clearAllMocks();
  await fileSystem.writeText('source', 'original');
});

describe('imageResizer', () => {
  const resize = () =>
    imageResizer.resizeImage('source', {maxSize: 2560, extension: 'jpg'});
  const setImageSize = (width, height) =>
    jest.spyOn(Image, 'getSize').mockResolvedValue({width, height});

  beforeEach(() => {
    setImageSize(4000, 3000);
    compressor.getImageMetaData.mockResolvedValue({exif: {}});
    // Android returns java.io.File.toURL(), which has one slash.
    compressor.Image.compress.mockImplementation(
      async () =>
        `${isIos ? 'file://' : 'file:'}${writeTemporaryFile('resized')}`,
    );
  });

  describeImageResizerContract(() => ({
    imageResizer,
    fillStorage: () => (deviceDisk.isFull = true),
    writeImage: (imagePath, width, height) => setImageSize(width, height),
  }));

  test('moves the output into the cache', async () => {
    expect(await fileSystem.readText((await resize()).path)).toBe('resized');
  });

  test.each([
    [4000, 3000, 2560],
    [300, 400, 400],
  ])(
    'limits a %i x %i image to %i pixels',
    async (width, height, expectedSize) => {
      setImageSize(width, height);

      await resize();

      expect(compressor.Image.compress.mock.calls[0][1]).toMatchObject({
        maxWidth: expectedSize,
        maxHeight: expectedSize,
      });
    },
  );

  test('reads the capture time from EXIF data', async () => {
    const tags = {DateTimeOriginal: '2026:03:09 14:05:30'};
    compressor.getImageMetaData.mockResolvedValue({
      exif: isIos ? {'{Exif}': tags} : tags,
    });

    expect((await resize()).capturedAt).toBe(
      new Date(2026, 2, 9, 14, 5, 30).getTime(),
    );
  });

  test('has no capture time without EXIF data', async () => {
    expect((await resize()).capturedAt).toBeNull();
  });

  test.each([
    [0, 0, 'unreadableMedia'],
    [9000, 1, 'unreadableMedia'],
    [16_320, 12_240, 'photoTooLarge'],
  ])(
    'does not hand a %i x %i image to the compressor',
    async (width, height, code) => {
      setImageSize(width, height);

      await expectErrorCode(resize(), code);
      expect(compressor.Image.compress).not.toHaveBeenCalled();
    },
  );

  test('does not call the compressor while storage is full', async () => {
    deviceDisk.isFull = true;

    await expectErrorCode(resize(), 'storageFull');
    expect(compressor.Image.compress).not.toHaveBeenCalled();
  });

  test('reports an image that cannot be decoded', async () => {
    jest
      .spyOn(Image, 'getSize')
      .mockRejectedValue(new Error('Failed to get the size'));

    await expectErrorCode(resize(), 'unreadableMedia');
  });
});

describe('videoCompressor', () => {
  const compress = onProgress =>
    videoCompressor.compressVideo('source', {onProgress});

  beforeEach(() => {
    const posterPath = writeTemporaryFile('frame');
    compressor.createVideoThumbnail.mockResolvedValue({
      path: isIos ? posterPath : `file://${posterPath}`,
    });
    compressor.getVideoMetaData.mockResolvedValue({duration: 18.4});
  });

  test('reads the duration and the first frame', async () => {
    const video = await videoCompressor.inspectVideo('source');

    expect(video.durationSeconds).toBe(18.4);
    expect(await fileSystem.readText(video.posterPath)).toBe('frame');
  });

  test('reports a file without a video track instead of waiting for its metadata', async () => {
    compressor.createVideoThumbnail.mockRejectedValue(new Error('Cannot Open'));
    compressor.getVideoMetaData.mockReturnValue(new Promise(() => {}));

    await expectErrorCode(
      videoCompressor.inspectVideo('source'),
      'unreadableMedia',
    );
  });

  test('does not blame the video for full storage', async () => {
    deviceDisk.isFull = true;

    await expectErrorCode(
      videoCompressor.inspectVideo('source'),
      'storageFull',
    );
  });

  test('refuses an output that is shorter than its source', async () => {
    const outputUri = pathToFileURL(writeTemporaryFile('cut short')).href;
    compressor.Video.compress.mockResolvedValue(outputUri);
    compressor.getVideoMetaData.mockImplementation(async uri => ({
      duration: uri === outputUri ? 5 : 18.4,
    }));

    await expectErrorCode(compress(), 'compressionFailed');
  });

  test('compresses to 1280 pixels and reports progress', async () => {
    const onProgress = jest.fn();
    compressor.Video.compress.mockImplementation(
      async (uri, {maxSize}, reportProgress) => {
        reportProgress(0.5);
        return pathToFileURL(writeTemporaryFile(`${maxSize} px`)).href;
      },
    );

    expect(await fileSystem.readText(await compress(onProgress))).toBe(
      '1280 px',
    );
    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('Codec failed'))],
    ['resolves its own input', async uri => uri],
  ])('keeps the original when the library %s', async (_, implementation) => {
    compressor.Video.compress.mockImplementation(implementation);

    await expectErrorCode(compress(), 'compressionFailed');
    expect(await fileSystem.readText('source')).toBe('original');
  });
});

describe('VideoPlayer', () => {
  test('plays the file with controls, and with sound on a silenced device', () => {
    render(<VideoPlayer uri="file:///clip.mp4" label="Clip" />);

    expect(screen.getByLabelText('Clip').props).toMatchObject({
      source: {uri: 'file:///clip.mp4'},
      controls: true,
      paused: false,
      ignoreSilentSwitch: 'ignore',
    });
  });

  test('reports a playback error', () => {
    const onError = jest.fn();
    render(
      <VideoPlayer uri="file:///clip.mp4" label="Clip" onError={onError} />,
    );

    fireEvent(screen.getByLabelText('Clip'), 'error', {error: {code: -11828}});

    expect(onError).toHaveBeenCalled();
  });
});

test('fault case 12: photos open after temporary files are cleared and the container is renamed', async () => {
  const nativeFiles = require('@dr.pogodin/react-native-fs');
  const app = await createMediaTestStore({fileSystem});
  const markupId = await app.addMarkup();
  await app.attach(markupId, [
    await app.pickItem(),
    await app.pickItem(),
    await app.pickItem(),
  ]);

  const renamedDirectory = path.join(
    deviceDisk.containerDirectory,
    'after-update',
  );
  fs.rmSync(nativeFiles.CachesDirectoryPath, {recursive: true});
  fs.renameSync(nativeFiles.DocumentDirectoryPath, renamedDirectory);
  const replacement = jest.replaceProperty(
    nativeFiles,
    'DocumentDirectoryPath',
    renamedDirectory,
  );
  const restarted = await app.restart();
  const uris = restarted
    .listAttachments(markupId)
    .map(({mediaId}) =>
      fileSystem.getFileUri(restarted.getMedia(mediaId).path),
    );
  replacement.restore();

  expect(uris.map(uri => fs.existsSync(fileURLToPath(uri)))).toEqual([
    true,
    true,
    true,
  ]);
});
