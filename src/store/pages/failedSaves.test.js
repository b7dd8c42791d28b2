import {loadDocument} from 'store/records/thunks';
import {createPagesTestStore} from '../../../test/pdfWorker/createPagesTestStore';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {stageCopies} from './stagedPages';

let app;

beforeEach(async () => {
  app = await createPagesTestStore();
});

describe('a failed save leaves the previous version whole', () => {
  const FAILURES = {
    'full file storage': ({fileSystem}) => fileSystem.setStorageFull(true),
    'full record storage': ({keyValueStorage}) =>
      keyValueStorage.setStorageFull(true),
    'an unreadable source PDF': ({fileSystem}, source) =>
      fileSystem.writeText(source.filePath, 'Not a PDF'),
  };

  test.each(Object.keys(FAILURES))('after %s', async name => {
    const source = await app.importBytes(await createTextPdf(['Source']));
    const {id, pages} = await app.importDocument(
      createTextPdf(['Plan', 'Section']),
    );
    await app.addRectangle(id, pages[1]);
    await FAILURES[name](app.services, source);

    const stagedPages = [
      app.stage(id)[0],
      ...stageCopies(source.id, app.getStructure(source.id).pages),
    ];
    await expect(app.savePages(id, stagedPages)).rejects.toMatchObject({
      code: expect.stringMatching(/storageFull|damagedPdf/),
    });

    expect(await app.readPageTexts(id)).toEqual(['Plan', 'Section']);
    expect(app.getMarkups(id)).toHaveLength(1);
    expect(
      await app.services.fileSystem.listDirectory(
        `accounts/site-lead/documents/${id}`,
      ),
    ).toHaveLength(3);
  });

  test('after a forced stop just before the record is written', async () => {
    const {fileSystem, keyValueStorage, recordStorage} = app.services;
    const {id, pages} = await app.importDocument(
      createTextPdf(['Plan', 'Section']),
    );
    await app.addRectangle(id, pages[1]);
    await new Promise(resolve => {
      recordStorage.save = () => new Promise(() => resolve());
      app.savePages(id, app.stage(id).slice(0, 1));
    });

    app = await createPagesTestStore({fileSystem, keyValueStorage});
    await app.store.dispatch(loadDocument(id));

    expect(await app.readPageTexts(id)).toEqual(['Plan', 'Section']);
    expect(app.getMarkups(id)).toHaveLength(1);
  });
});
