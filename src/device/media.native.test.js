import '../../test/nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {render, screen, fireEvent} from '@testing-library/react-native';
import {Image, Linking, Platform} from 'react-native';
import * as compressor from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {createId} from 'services/createId';
import {createMediaTestStore} from '../../test/media/createMediaTestStore';
import {deviceDisk} from '../../test/nativeLibraries/deviceDisk';
import {fileSystem} from './fileSystem';
import {imageResizer} from './imageResizer';
import {mediaPicker} from './mediaPicker';
import {videoCompressor} from './videoCompressor';
import VideoPlayer from './VideoPlayer';

// The store imports Firebase, whose React Native build Jest cannot load. No test here calls it.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const isIos = Platform.OS === 'ios';
const testOnIos = isIos ? test : test.skip;

const expectErrorCode = (promise, code) =>
  expect(promise).rejects.toMatchObject({code});

/** Writes a file where the libraries put their results, and returns its absolute path. */
function writeTemporaryFile(content) {
  const filePath = path.join(deviceDisk.containerDirectory, 'tmp', createId());
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
  return filePath;
}

const createAsset = (fileName, content) => ({
  fileName,
  type: 'image/jpg',
  uri: pathToFileURL(writeTemporaryFile(content)).href,
});

beforeEach(async () => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  await fileSystem.writeText('source', 'original');
});

describe('mediaPicker', () => {
  const takePhoto = () => mediaPicker.captureMedia({kind: 'photo'});
  const pickAll = () =>
    mediaPicker.pickFromLibrary({
      kinds: ['photo', 'video'],
      allowMultiple: true,
    });

  test('moves a photo out of the temporary directory', async () => {
    const asset = createAsset('a.jpg', 'pixels');
    launchCamera.mockResolvedValue({assets: [asset]});

    const [file] = await takePhoto();

    expect(await fileSystem.readText(file.path)).toBe('pixels');
    expect(fs.existsSync(fileURLToPath(asset.uri))).toBe(false);
  });

  test('stops a recording at 2 minutes', async () => {
    launchCamera.mockResolvedValue({didCancel: true});

    await mediaPicker.captureMedia({kind: 'video'});

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({mediaType: 'video', durationLimit: 120}),
    );
  });

  test('asks the library for any number of converted photos and videos', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await pickAll();

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaType: 'mixed',
        selectionLimit: 0,
        assetRepresentationMode: 'compatible',
        maxWidth: 2560,
      }),
    );
  });

  test('resolves no files when the user cancels', async () => {
    launchCamera.mockResolvedValue({didCancel: true});

    expect(await takePhoto()).toEqual([]);
  });

  test('reports an unreadable asset and still returns the others', async () => {
    const assets = [
      {fileName: 'gone.jpg', uri: 'file:///missing'},
      createAsset('b.jpg', 'pixels'),
    ];
    launchImageLibrary.mockResolvedValue({assets});

    expect(await pickAll()).toMatchObject([
      {name: 'gone.jpg', error: {code: 'unreadableFile'}},
      {name: 'b.jpg', sizeBytes: 6},
    ]);
  });

  test.each([
    ['permission', 'cameraDenied'],
    ['camera_unavailable', 'cameraUnavailable'],
    ['others', 'pickerFailed'],
  ])('reports the camera error %s as %s', async (errorCode, code) => {
    launchCamera.mockResolvedValue({errorCode});

    await expectErrorCode(takePhoto(), code);
  });

  test.each([
    ['permission', 'photosDenied'],
    ['others', 'pickerFailed'],
  ])('reports the library error %s as %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValue({errorCode});

    await expectErrorCode(pickAll(), code);
  });

  test('requests the camera permission on iOS only', async () => {
    launchCamera.mockResolvedValue({didCancel: true});

    await takePhoto();

    expect(request.mock.calls).toEqual(
      isIos ? [['ios.permission.CAMERA']] : [],
    );
  });

  testOnIos.each([
    ['blocked', 'cameraDenied'],
    ['denied', 'cameraDenied'],
    ['unavailable', 'cameraUnavailable'],
  ])(
    'does not open the camera when its permission is %s',
    async (status, code) => {
      request.mockResolvedValue(status);

      await expectErrorCode(takePhoto(), code);
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test('records a video when only the microphone is denied', async () => {
    request.mockImplementation(async name =>
      name.endsWith('MICROPHONE') ? 'blocked' : 'granted',
    );
    launchCamera.mockResolvedValue({assets: [createAsset('a.mov', 'frames')]});

    expect(await mediaPicker.captureMedia({kind: 'video'})).toHaveLength(1);
  });

  test('opens the settings of the app', async () => {
    await mediaPicker.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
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

  test('reads the duration and the first frame', async () => {
    const posterPath = writeTemporaryFile('frame');
    compressor.createVideoThumbnail.mockResolvedValue({
      path: isIos ? posterPath : `file://${posterPath}`,
    });
    compressor.getVideoMetaData.mockResolvedValue({duration: 18.4});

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
