import {expectErrorCode} from '../../test/expectErrorCode';
import '../../test/nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {writeTemporaryFile} from '../../test/nativeLibraries/deviceDisk';
import {fileSystem} from './fileSystem';
import {mediaPicker} from './mediaPicker';

const isIos = Platform.OS === 'ios';

const createAsset = (fileName, content) => ({
  fileName,
  type: 'image/jpg',
  uri: pathToFileURL(writeTemporaryFile(content)).href,
});

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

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

test('refuses by name an iCloud photo that has no file while offline', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{fileName: 'IMG_12'}]});

  expect(await pickAll()).toMatchObject([
    {name: 'IMG_12', error: {code: 'unreadableFile'}},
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

  expect(request.mock.calls).toEqual(isIos ? [['ios.permission.CAMERA']] : []);
});

if (isIos) {
  test.each([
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
}

test('records a video when only the microphone is denied', async () => {
  request.mockImplementation(async name =>
    name.endsWith('MICROPHONE') ? 'blocked' : 'granted',
  );
  launchCamera.mockResolvedValue({assets: [createAsset('a.mov', 'frames')]});

  expect(await mediaPicker.captureMedia({kind: 'video'})).toHaveLength(1);
});

describe('a capture that the picker did not deliver', () => {
  const OPENED_AT = 1_000_000;

  function writeCacheFile(name, content, modifiedAt) {
    const path = `${CachesDirectoryPath}/${name}`;
    fs.mkdirSync(CachesDirectoryPath, {recursive: true});
    fs.writeFileSync(path, content);
    fs.utimesSync(path, new Date(modifiedAt), new Date(modifiedAt));
  }

  test('is the first file that the picker got after the camera opened', async () => {
    writeCacheFile('rn_image_picker_lib_temp_a.jpg', 'resized', 1_009_000);
    writeCacheFile('rn_image_picker_lib_temp_b.jpg', 'pixels', 1_008_000);

    const file = await mediaPicker.takeInterruptedCapture(OPENED_AT);

    expect(await fileSystem.readText(file.path)).toBe('pixels');
  });

  test.each([
    [
      'the empty file of a cancelled capture',
      'rn_image_picker_lib_temp_a.jpg',
      '',
      1_008_000,
    ],
    [
      'an earlier copy from the library',
      'rn_image_picker_lib_temp_a.mp4',
      'frames',
      900_000,
    ],
    ['another library’s file', 'a.jpg', 'pixels', 1_008_000],
  ])('is not %s', async (_, name, content, modifiedAt) => {
    writeCacheFile(name, content, modifiedAt);

    expect(await mediaPicker.takeInterruptedCapture(OPENED_AT)).toBeNull();
  });
});

test('opens the settings of the app', async () => {
  await mediaPicker.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
