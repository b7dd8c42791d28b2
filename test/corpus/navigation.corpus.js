import {deletePages, movePages, stagePages} from 'store/pages/stagedPages';
import {savePageEdits} from 'store/pages/thunks';
import {unlockPdf} from 'store/pdf/thunks';
import {selectDocument} from 'store/documents/selectors';
import {renameBookmark} from 'store/bookmarks/thunks';
import {selectStructure} from 'store/records/selectors';
import {selectHits, selectIndexSummary} from 'store/search/selectors';
import {queryChanged} from 'store/search/slice';
import {loadDocumentText} from 'store/search/textIndex';
import {checkWithQpdf} from '../export/pdfTools';
import {createPdfTestStore} from '../pdfWorker/createPdfTestStore';
import {CORPUS_ENTRIES, importCorpusFile} from './corpus';

describe.each(CORPUS_ENTRIES)('$file', entry => {
  const {groundTruth} = entry;
  let app;
  let documentId;
  const getStructure = () => selectStructure(app.store.getState(), documentId);

  async function checkStoredFile() {
    const {filePath} = selectDocument(app.store.getState(), documentId);
    return checkWithQpdf(
      await app.readBytes(filePath),
      groundTruth.password ?? '',
    );
  }

  beforeAll(async () => {
    app = await createPdfTestStore();
    documentId = (await importCorpusFile(app, entry)).id;
    await app.store.dispatch(unlockPdf(documentId));
    await app.store.dispatch(loadDocumentText(documentId));
  });

  afterAll(() => {
    app = null;
  });

  test('has the manifest’s number of bookmarks', () => {
    expect(getStructure().outline).toHaveLength(groundTruth.outlineEntryCount);
  });

  test('has the manifest’s number of viewports with a scale', () => {
    expect(getStructure().pages.flatMap(page => page.viewports)).toHaveLength(
      groundTruth.viewportCount,
    );
  });

  test('indexes the manifest’s number of SHX texts', () => {
    const pageTexts = Object.values(
      app.store.getState().search.textByContentId,
    );

    expect(pageTexts.flatMap(pageText => pageText.shxTexts)).toHaveLength(
      groundTruth.shxTextCount,
    );
  });

  if (groundTruth.search) {
    test(`finds "${groundTruth.search.term}" on the manifest’s pages`, () => {
      app.store.dispatch(queryChanged(groundTruth.search.term));

      const hitPageIds = selectHits(app.store.getState(), documentId)
        .filter(hit => hit.kind === 'text')
        .map(hit => hit.pageId);
      const pageNumbers = getStructure().pages.flatMap((page, index) =>
        hitPageIds.includes(page.id) ? [index + 1] : [],
      );
      expect(pageNumbers).toEqual(groundTruth.search.pages);
    });
  }

  if (entry.file.includes('scanned') && !groundTruth.hasPageText) {
    test('reports every page as a scan', () => {
      const {scanLabels} = selectIndexSummary(app.store.getState(), documentId);

      expect(scanLabels).toHaveLength(groundTruth.pageCount);
    });
  }

  if (groundTruth.outlineEntryCount > 0 && groundTruth.qpdfCheck === 'ok') {
    test('is still valid after a bookmark is renamed', async () => {
      await app.store.dispatch(
        renameBookmark(documentId, getStructure().outline[0].id, 'Renamed'),
      );

      expect(await checkStoredFile()).toBe('ok');
    });
  }

  if (groundTruth.pageCount > 2 && groundTruth.qpdfCheck === 'ok') {
    test('is still valid after a page is moved and another deleted', async () => {
      const {pages} = getStructure();
      const movedPages = movePages(
        stagePages(documentId, pages),
        [pages[2].id],
        0,
      );

      await app.store.dispatch(
        savePageEdits(documentId, deletePages(movedPages, [pages[1].id])),
      );

      expect(await checkStoredFile()).toBe('ok');
    });
  }
});
