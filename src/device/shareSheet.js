import Share from 'react-native-share';
import {createId} from 'services/createId';
import {fileSystem} from './fileSystem';

const SHARE_DIRECTORY = 'cache/shared';
// A receiving app may read its file long after the sheet has closed.
const RETENTION_MILLISECONDS = 24 * 60 * 60 * 1000;
// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_STEM_LENGTH = 60;
const MAX_NAME_BYTES = 255;

function convertToStorableName(fileName) {
  const name = fileName.replace(/[/\\:\p{Cc}]/gu, '-').replace(/^\./, '-');
  if (new TextEncoder().encode(name).length <= MAX_NAME_BYTES) {
    return name;
  }
  const extension = name.match(/\.\w{1,10}$/)?.[0] ?? '';
  return Array.from(name).slice(0, MAX_STEM_LENGTH).join('') + extension;
}

async function removeExpiredCopies() {
  for (const {name} of await fileSystem.listDirectory(SHARE_DIRECTORY)) {
    if (Date.now() - parseInt(name, 10) > RETENTION_MILLISECONDS) {
      await fileSystem.remove(`${SHARE_DIRECTORY}/${name}`);
    }
  }
}

export const shareSheet = {
  /** The receiver sees the name on disk, and Android shares only files in the cache. */
  async shareFile({path, fileName, mimeType}) {
    await removeExpiredCopies();
    const directory = `${SHARE_DIRECTORY}/${Date.now()}-${createId()}`;
    const copyPath = `${directory}/${convertToStorableName(fileName)}`;
    await fileSystem.copyFile(path, copyPath);
    await Share.open({
      url: fileSystem.getFileUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
