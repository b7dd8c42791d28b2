import {extractAnnotationFile} from './annotations/extractAnnotationFile';
import {exportPdf} from './export/exportPdf';
import {inspect} from './inspect/inspect';
import {validateFile} from './inspect/validateFile';
import {editOutline} from './outline/editOutline';
import {editPages} from './pages/editPages';
import {extractPage} from './pages/extractPage';
import {closeDocument, preloadDocument} from './pdfium/documentCache';
import {flattenPhoto} from './render/flattenPhoto';
import {initialize} from './render/initialize';
import {renderImage, writeImage} from './render/renderImage';
import {createReport} from './report/createReport';
import {restoreRecords} from './restore/restoreRecords';
import {locateText, readPageText} from './text/pageText';

/** Every method that the app can request. A handler is `async (params, host)`. */
export const handlers = {
  closeDocument,
  createReport,
  editOutline,
  editPages,
  exportPdf,
  extractAnnotationFile,
  extractPage,
  flattenPhoto,
  initialize,
  inspect,
  locateText,
  preloadDocument,
  readPageText,
  renderImage,
  restoreRecords,
  validateFile,
  writeImage,
};
