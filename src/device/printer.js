import nativePrinter from 'react-native-print';
import {getAbsolutePath} from './fileSystem';

export const printer = {
  /** Resolves when the print dialog closes, whether or not the user printed. */
  async printFile({path, jobName}) {
    await nativePrinter.print({filePath: getAbsolutePath(path), jobName});
  },
};
