import {renderThumbnail} from 'store/pdf/renderThunks';
import {selectPages} from 'store/records/selectors';
import {
  closeCloudDevices,
  createCloudDevice,
} from '../../../test/createCloudDevice';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {listFilePaths} from '../../../test/storageOperations';
import {deleteAccount} from './deleteAccount';

afterEach(closeCloudDevices);

test('deleting an account leaves no record, file or page image on the device', async () => {
  const device = await createCloudDevice();
  const {id} = await device.importBytes(await createTextPdf(['Plan']));
  const [page] = selectPages(device.getState(), id);
  await device.addMarkup(id);
  await device.dispatch(renderThumbnail(id, page.id));

  await device.dispatch(deleteAccount());

  expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
  expect(await listFilePaths(device.fileSystem, 'accounts')).toEqual([]);
  expect(await listFilePaths(device.fileSystem, 'cache')).toEqual([]);
});
