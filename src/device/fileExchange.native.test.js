import '../../test/nativeLibraries/mockNativeLibraries';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Linking, Platform} from 'react-native';
import nativePrinter from 'react-native-print';
import Share from 'react-native-share';
import {deviceDisk} from '../../test/nativeLibraries/deviceDisk';
import {
  chooseFilesOnNextPick,
  pick,
} from '../../test/nativeLibraries/documentsPicker';
import {createIncomingFiles} from './createIncomingFiles';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {printer} from './printer';
import {shareSheet} from './shareSheet';

const FILE_NAME = 'Étage #2 100%.pdf';

const pickPdfs = () =>
  documentPicker.pickFiles({kinds: ['pdf'], allowMultiple: true});

describe('documentPicker', () => {
  test('copies a picked file into the cache, whatever its name', async () => {
    chooseFilesOnNextPick([{name: FILE_NAME, content: 'plan'}]);

    const [file] = await pickPdfs();

    expect(file).toMatchObject({name: FILE_NAME, sizeBytes: 4});
    expect(file.path).toMatch(/^cache\//);
    expect(await fileSystem.readText(file.path)).toBe('plan');
  });

  test('reports an unreadable file and still returns the others', async () => {
    chooseFilesOnNextPick([{name: 'a.pdf'}, {name: 'b.pdf', content: 'plan'}]);

    expect(await pickPdfs()).toMatchObject([
      {name: 'a.pdf', error: {code: 'unreadableFile'}},
      {name: 'b.pdf', sizeBytes: 4},
    ]);
  });

  test('reports full storage', async () => {
    chooseFilesOnNextPick([{name: 'a.pdf', content: 'plan'}]);
    deviceDisk.isFull = true;

    expect(await pickPdfs()).toMatchObject([{error: {code: 'storageFull'}}]);
  });

  test('resolves no files when the user cancels', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

    expect(await pickPdfs()).toEqual([]);
  });
});

describe('incomingFiles', () => {
  /** Stores a file as the system does for "Open in", and returns the URL that the app receives. */
  function createDeliveryUrl(name) {
    if (Platform.OS === 'android') {
      deviceDisk.contentByUri.set('content://mail/7', 'plan');
      return `content://mail/7#delivery-id/${encodeURIComponent(name)}`;
    }
    const inboxPath = path.join(deviceDisk.containerDirectory, name);
    fs.writeFileSync(inboxPath, 'plan');
    return pathToFileURL(inboxPath).href;
  }

  function receiveFilesUntil(incomingFiles, lastName) {
    const files = [];
    return new Promise(resolve => {
      incomingFiles.subscribe(file => {
        files.push(file);
        if (file.name === lastName) {
          resolve(files);
        }
      });
    });
  }

  const emitUrl = url => Linking.addEventListener.mock.lastCall[1]({url});
  const startIncomingFiles = () => createIncomingFiles({notify: jest.fn()});

  test('delivers the launch file under its original name', async () => {
    Linking.getInitialURL.mockResolvedValue(createDeliveryUrl(FILE_NAME));

    const [file] = await receiveFilesUntil(startIncomingFiles(), FILE_NAME);

    expect(await fileSystem.readText(file.path)).toBe('plan');
  });

  test('delivers a file once when its URL is reported twice', async () => {
    const url = createDeliveryUrl('first.pdf');
    Linking.getInitialURL.mockResolvedValue(url);
    const incomingFiles = startIncomingFiles();

    emitUrl(url);
    emitUrl(createDeliveryUrl('last.pdf'));

    expect(await receiveFilesUntil(incomingFiles, 'last.pdf')).toHaveLength(2);
  });

  test('ignores the OAuth redirect URL', async () => {
    Linking.getInitialURL.mockResolvedValue('keelmark://oauth?code=1');
    const incomingFiles = startIncomingFiles();

    emitUrl(createDeliveryUrl('last.pdf'));

    expect(await receiveFilesUntil(incomingFiles, 'last.pdf')).toHaveLength(1);
  });
});

describe('shareSheet', () => {
  async function shareUnderName(fileName) {
    await fileSystem.writeText('export', 'plan');
    await shareSheet.shareFile({path: 'export', fileName});
    return fileURLToPath(Share.open.mock.lastCall[0].url);
  }

  test('shares a copy in the cache directory', async () => {
    const sharedPath = await shareUnderName('plan.pdf');

    expect(sharedPath).toContain('/Caches/');
    expect(fs.readFileSync(sharedPath, 'utf8')).toBe('plan');
  });

  test.each([
    [FILE_NAME, FILE_NAME],
    ['../A/B: 1.pdf', '-.-A-B- 1.pdf'],
    [`${'図'.repeat(120)}.pdf`, `${'図'.repeat(60)}.pdf`],
  ])(
    'names the copy of "%s" so that it can be stored',
    async (name, expected) => {
      expect(path.basename(await shareUnderName(name))).toBe(expected);
    },
  );

  test('does not treat a dismissed sheet as a failure', async () => {
    await shareSheet.shareText('Session 123');

    expect(Share.open).toHaveBeenLastCalledWith({
      message: 'Session 123',
      failOnCancel: false,
    });
  });
});

test('printer passes a plain path, which the library requires', async () => {
  await fileSystem.writeText('cache/export.pdf', 'plan');

  await printer.printFile({path: 'cache/export.pdf', jobName: 'Plan'});

  const [{filePath}] = nativePrinter.print.mock.lastCall;
  expect(fs.readFileSync(filePath, 'utf8')).toBe('plan');
});
