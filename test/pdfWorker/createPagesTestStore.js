import {decodePDFRawStream, PDFDocument, PDFRawStream} from 'pdf-lib';
import {selectDocument} from 'store/documents/selectors';
import {stagePages} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {selectMarkups, selectStructure} from 'store/records/selectors';
import {addMarkups} from 'store/records/thunks';
import {extractText} from '../export/pdfTools';
import {createPdfTestStore} from './createPdfTestStore';

/** `createPdfTestStore` with helpers that edit pages and read the result. */
export async function createPagesTestStore(options) {
  const app = await createPdfTestStore(options);
  const getStructure = id => selectStructure(app.store.getState(), id);
  const getMarkups = id => selectMarkups(app.store.getState(), id);
  const stage = id => stagePages(id, getStructure(id).pages);
  const savePages = (id, stagedPages, options) =>
    app.store.dispatch(savePageEdits(id, stagedPages, options));
  const readStoredPdf = id =>
    app.readBytes(selectDocument(app.store.getState(), id).filePath);
  const readPageTexts = async id =>
    extractText(await readStoredPdf(id))
      .split('\f')
      .slice(0, -1)
      .map(text => text.trim());

  async function importDocument(bytes) {
    const {id} = await app.importBytes(await bytes);
    return {id, pages: getStructure(id).pages};
  }

  async function addRectangle(documentId, page, fields) {
    const style = {color: '#E0261B', width: 2, opacity: 1};
    const [markup] = await app.store.dispatch(
      addMarkups(documentId, [
        {
          pageId: page.id,
          type: 'rectangle',
          geometry: [10, 10, 50, 50],
          style,
          ...fields,
        },
      ]),
    );
    return markup;
  }

  return {
    ...app,
    getStructure,
    getMarkups,
    stage,
    savePages,
    readStoredPdf,
    readPageTexts,
    importDocument,
    addRectangle,
  };
}

/** Looks in every stream of the file, also in those that no page draws. */
export async function isTextInFile(bytes, text) {
  const {context} = await PDFDocument.load(bytes);
  const hex = Buffer.from(text).toString('hex').toUpperCase();
  return context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream)
    .some(([, stream]) =>
      Buffer.from(decodePDFRawStream(stream).decode()).includes(hex),
    );
}
