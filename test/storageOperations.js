import {PDFDocument} from 'pdf-lib';
import {createId} from 'services/createId';
import {listRevisionPaths} from 'services/pdfFiles/revisionPaths';
import {importPdf} from 'store/documents/importPdf';
import {deleteDocument} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {selectRows} from 'store/markupsList/rows';
import {addAttachments, recoverCaptures} from 'store/media/captures';
import {freeUnusedMedia} from 'store/media/freeUnusedMedia';
import {
  selectAllMedia,
  selectAttachments,
  selectMedia,
} from 'store/media/selectors';
import {uploadMedia} from 'store/media/uploadTasks';
import {stagePages} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {removeOrphanFiles} from 'store/pdf/watchPdfFiles';
import {RECORD_KINDS} from 'store/records/collections';
import {selectPages, selectSaveState} from 'store/records/selectors';
import {
  addMarkups,
  editRecords,
  withLoadedDocument,
} from 'store/records/thunks';
import {buildRectangle} from './buildDocument';
import {createExportTestStore} from './export/createExportTestStore';
import {createCornerJpeg} from './export/sampleImages';
import {createTextPdf} from './pdfWorker/createTextPdf';

/** An edit resolves even when its save fails; the Viewer acknowledges it through the save state. */
function assertSaved(store) {
  if (selectSaveState(store.getState()) !== 'saved') {
    throw new Error('The edit is not saved');
  }
}

/** Each prepares an operation on a two-page document with a markup and a photo, and resolves the function that runs it. */
export const OPERATIONS = {
  async 'an import'({store, exportBytes, pickBytes}, document) {
    const file = await pickBytes(await exportBytes(document), 'Returned');
    return () => store.dispatch(importPdf({file}));
  },

  'an edit':
    ({store}, document, markup) =>
    async () => {
      await store.dispatch(
        editRecords(document.id, {
          markups: [{id: markup.id, comment: 'Patched'}],
          changes: [{targetId: markup.id, field: 'status', value: 'completed'}],
          replies: [{markupId: markup.id, text: 'Checked on site'}],
        }),
      );
      assertSaved(store);
    },

  'a page save'({store}, document) {
    const [, secondPage] = selectPages(store.getState(), document.id);
    const stagedPages = stagePages(document.id, [secondPage]);
    return () => store.dispatch(savePageEdits(document.id, stagedPages));
  },

  async 'a camera photo'({store, pickBytes}, document, markup) {
    const file = await pickBytes(await createCornerJpeg(), 'Camera.jpg');
    const item = {...file, id: createId(), capturedAt: Date.now()};
    const target = {documentId: document.id, markupId: markup.id};
    return async () => {
      const [refusal] = await store.dispatch(addAttachments(target, [item]));
      if (refusal) {
        throw refusal.error;
      }
      assertSaved(store);
    };
  },

  'an upload'({store}) {
    const [media] = selectAllMedia(store.getState());
    const {signal} = new AbortController();
    return () => store.dispatch(uploadMedia(media, signal));
  },

  'a deletion':
    ({store}, document) =>
    () =>
      store.dispatch(deleteDocument(document.id)),
};

/** Resolves `{app, run}` for one of `OPERATIONS`, on a new account. */
export async function prepareOperation(operationName) {
  const app = await createExportTestStore({
    mediaStore: {put: async (path, {mediaId}) => `media/${mediaId}`},
    crashReporter: {setUser() {}, notify() {}},
  });
  const document = await app.importBytes(
    await createTextPdf(['Plan', 'Section']),
  );
  const [markup] = await app.store.dispatch(
    addMarkups(document.id, [
      buildRectangle({pageId: app.getPage(document).id, comment: 'Crack'}),
    ]),
  );
  await app.attachBytes(document, markup.id, await createCornerJpeg());
  return {app, run: await OPERATIONS[operationName](app, document, markup)};
}

/** Starts the app again on the same storage and runs its launch tasks. A crash report fails the test. */
export async function relaunch({services: {fileSystem, keyValueStorage}}) {
  const notify = jest.fn();
  const app = await createExportTestStore({
    fileSystem,
    keyValueStorage,
    crashReporter: {setUser() {}, notify},
  });
  await app.store.dispatch(removeOrphanFiles(Date.now() + 1));
  await app.store.dispatch(recoverCaptures());
  await app.store.dispatch(freeUnusedMedia());
  expect(notify).not.toHaveBeenCalled();
  return app;
}

async function describeDocument({store, readBytes}, document) {
  const state = store.getState();
  const describePhoto = async ({mediaId}) => {
    const {path, uploadState} = selectMedia(state, mediaId);
    return {sizeBytes: (await readBytes(path)).length, uploadState};
  };
  const describeRow = async row => ({
    comment: row.markup.comment,
    status: row.status.value,
    replies: row.replies.map(reply => reply.text),
    photos: await Promise.all(
      selectAttachments(state, document.id, row.id).map(describePhoto),
    ),
  });
  const pdfDocument = await PDFDocument.load(
    await readBytes(document.filePath),
  );
  return {
    name: document.name,
    markupCount: document.markupCount,
    pageCounts: [
      document.pageCount,
      selectPages(state, document.id).length,
      pdfDocument.getPageCount(),
    ],
    rows: await Promise.all(selectRows(state, document.id).map(describeRow)),
  };
}

/** Resolves what the user finds in the account's PDFs, without ids or times. */
export function describeAccount(app) {
  const pdfDocuments = selectDocuments(app.store.getState()).filter(
    ({kind}) => kind === 'pdf',
  );
  return Promise.all(
    pdfDocuments.map(document =>
      app.store.dispatch(
        withLoadedDocument(document.id, () => describeDocument(app, document)),
      ),
    ),
  );
}

export async function listFilePaths(fileSystem, directory) {
  const paths = [];
  for (const {name, isDirectory} of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    paths.push(
      ...(isDirectory ? await listFilePaths(fileSystem, path) : [path]),
    );
  }
  return paths;
}

/** Resolves the paths of durable files that no record refers to, and the keys of records whose document is gone. */
export async function listUnreferencedData({store, services}) {
  const documents = selectDocuments(store.getState());
  const referencedPaths = [
    ...documents.flatMap(listRevisionPaths),
    ...selectAllMedia(store.getState()).flatMap(media => [
      media.path,
      media.thumbnailPath,
    ]),
  ];
  const paths = await listFilePaths(services.fileSystem, 'accounts');
  const keys = await services.keyValueStorage.getAllKeys();
  const isOrphanKey = key => {
    const [, kind, documentId] = key.split('/');
    return (
      RECORD_KINDS.includes(kind) &&
      !documents.some(({id}) => id === documentId)
    );
  };
  return [
    ...paths.filter(path => !referencedPaths.includes(path)),
    ...keys.filter(isOrphanKey),
  ];
}
