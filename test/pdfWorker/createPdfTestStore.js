import {createId} from 'services/createId';
import {importPdf} from 'store/documents/importPdf';
import {loadDocument} from 'store/records/loadDocument';
import {createTestStore} from '../createTestStore';
import {connectNodeWorker} from './connectNodeWorker';

/** `createTestStore` with a running PDF worker, and helpers that bring PDF bytes into it. */
export async function createPdfTestStore({workerHandlers, ...options} = {}) {
  const {store, services} = await createTestStore(options);
  connectNodeWorker(services.pdfWorker, {workerHandlers});
  await services.pdfWorker.request('initialize', {});

  /** Resolves a file as the document picker delivers it. */
  async function pickBytes(bytes, name = 'Drawing.pdf') {
    const path = `cache/picked/${createId()}`;
    await services.fileSystem.writeBase64(
      path,
      Buffer.from(bytes).toString('base64'),
    );
    return {name, path, mimeType: 'application/pdf', sizeBytes: bytes.length};
  }

  /** Imports and loads a PDF, and resolves its document. */
  async function importBytes(bytes, {name, password} = {}) {
    const file = await pickBytes(bytes, name);
    const document = await store.dispatch(importPdf({file, password}));
    await store.dispatch(loadDocument(document.id));
    return document;
  }

  async function readBytes(path) {
    const base64 = await services.fileSystem.readBase64(path);
    return new Uint8Array(Buffer.from(base64, 'base64'));
  }

  return {store, services, pickBytes, importBytes, readBytes};
}
