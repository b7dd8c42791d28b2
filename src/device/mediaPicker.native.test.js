import {expectErrorCode} from '../../test/expectErrorCode';
import '../../test/nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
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

test('opens the settings of the app', async () => {
  await mediaPicker.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
