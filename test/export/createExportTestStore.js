import {createAttachmentFields} from 'markup/attachments';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {createPdfExport} from 'store/export/thunks';
import {addMediaFromFile} from 'store/media/thunks';
import {selectPages} from 'store/records/selectors';
import {addMarkups, editRecords, setFieldValues} from 'store/records/thunks';
import {createPdfTestStore} from '../pdfWorker/createPdfTestStore';
import {createCornerJpeg} from './sampleImages';
import {
  arrangeMarkups,
  createMetricCalibration,
  listTypeTools,
} from './sampleMarkups';

/** `createPdfTestStore` with helpers that add records to a document and export it. */
export async function createExportTestStore(options) {
  const testStore = await createPdfTestStore(options);
  const {store, pickBytes, readBytes} = testStore;

  function getPage(document, pageIndex = 0) {
    return selectPages(store.getState(), document.id)[pageIndex];
  }

  async function addMedia(bytes, name = 'Photo.jpg') {
    const file = await pickBytes(bytes, name);
    return store.dispatch(addMediaFromFile({...file, mimeType: null}));
  }

  /** Resolves the attachment record. */
  async function attachBytes(
    document,
    markupId,
    bytes,
    {name, ...fields} = {},
  ) {
    const media = await addMedia(bytes, name);
    const attachment = {
      ...createAttachmentFields(media, {markupId, order: 0}),
      ...fields,
    };
    const records = await store.dispatch(
      editRecords(document.id, {attachments: [attachment]}),
    );
    return records.attachments[0];
  }

  function setField(document, targetId, field, value) {
    return store.dispatch(
      setFieldValues(document.id, [{targetId, field, value}]),
    );
  }

  /** Resolves the markups that `tools` make in a grid on a page. */
  function addTools(document, tools, pageIndex) {
    const fieldsList = arrangeMarkups(tools, getPage(document, pageIndex));
    return store.dispatch(addMarkups(document.id, fieldsList));
  }

  /** Imports `bytes` and draws one rectangle on page 1. */
  async function importMarkedSheet(bytes, importOptions) {
    const document = await testStore.importBytes(bytes, importOptions);
    const [markup] = await addTools(document, [BUILT_IN_TOOLS.rectangle]);
    return {document, markup};
  }

  /** Calibrates page 1 and resolves one new markup of each type on it. */
  async function addEveryType(document) {
    const page = getPage(document);
    await setField(
      document,
      page.id,
      'calibration',
      createMetricCalibration(page),
    );
    return addTools(
      document,
      listTypeTools(await addMedia(await createCornerJpeg())),
    );
  }

  async function exportBytes(document, exportOptions) {
    const file = await store.dispatch(
      createPdfExport(document.id, {
        format: 'editable',
        pageIds: null,
        ...exportOptions,
      }),
    );
    return readBytes(file.path);
  }

  return {
    ...testStore,
    addEveryType,
    addMedia,
    addTools,
    attachBytes,
    exportBytes,
    getPage,
    importMarkedSheet,
    setField,
  };
}
