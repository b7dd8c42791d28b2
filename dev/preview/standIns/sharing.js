import {AppError} from 'services/errors';
import {downloadBlob} from './browserFiles';
import {storageFullCondition} from './conditions';
import {fileSystem} from './fileSystem';
import {indexedDbByteStore} from './indexedDbByteStore';

async function downloadStoredFile(path, fileName, mimeType) {
  const sizeBytes = await fileSystem.getSize(path);
  const bytes = await indexedDbByteStore.read(path, 0, sizeBytes);
  downloadBlob(new Blob([bytes], {type: mimeType}), fileName);
}

export const shareSheet = {
  async shareFile({path, fileName, mimeType}) {
    // A device shares a copy of the file.
    if (storageFullCondition.isActive()) {
      throw new AppError('storageFull', `No space left to copy ${path}`);
    }
    await downloadStoredFile(path, fileName, mimeType);
  },

  async shareText(text) {
    downloadBlob(new Blob([text], {type: 'text/plain'}), 'Shared text.txt');
  },
};

export const printer = {
  printFile: ({path, jobName}) =>
    downloadStoredFile(path, `Print ${jobName}.pdf`, 'application/pdf'),
};
