import {selectForeignAnnotations} from 'store/records/selectors';
import {
  addAnnotation,
  createSheet,
  text,
} from '../../../test/export/sampleDocuments';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {shareAnnotationFile} from './shareAnnotationFile';

test('shares the decoded file under its own name', async () => {
  const sharedFiles = [];
  const shareFile = async ({path, fileName}) =>
    sharedFiles.push({
      fileName,
      content: await services.fileSystem.readText(path),
    });
  const {store, services, importBytes} = await createPdfTestStore({
    shareSheet: {shareFile},
  });
  const editPage = (page, {context}) =>
    addAnnotation(page, {
      Subtype: 'FileAttachment',
      FS: {
        F: text('spec.txt'),
        EF: {F: context.register(context.flateStream('Type X board'))},
      },
    });
  const document = await importBytes(await createSheet({editPage}));
  const [annotation] = selectForeignAnnotations(store.getState(), document.id);

  await store.dispatch(shareAnnotationFile(document.id, annotation.id, 0));

  expect(sharedFiles).toEqual([
    {fileName: 'spec.txt', content: 'Type X board'},
  ]);
});
