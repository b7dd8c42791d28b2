import {exportPdf} from './export/exportPdf';
import {inspect} from './inspect/inspect';
import {validateFile} from './inspect/validateFile';
import {extractPage} from './pages/extractPage';
import {closeDocument} from './pdfium/documentCache';
import {initialize} from './pdfium/loadPdfium';
import {flattenPhoto} from './render/flattenPhoto';
import {renderImage, writeImage} from './render/renderImage';
import {createReport} from './report/createReport';
import {restoreRecords} from './restore/restoreRecords';

/** Every method that the app can request. A handler is `async (params, host)`. */
export const handlers = {
  closeDocument,
  createReport,
  exportPdf,
  extractPage,
  flattenPhoto,
  initialize,
  inspect,
  renderImage,
  restoreRecords,
  validateFile,
  writeImage,
};
