import {selectRows} from 'store/markupsList/rows';
import {selectStructure} from 'store/records/selectors';
import {readPageThreads} from '../../pdf-worker/annotations/annotationThreads';
import {loadPdf} from '../../pdf-worker/pdfLib/loadPdf';
import {createNodeHost} from '../pdfWorker/createNodeHost';
import {createPdfTestStore} from '../pdfWorker/createPdfTestStore';
import {CORPUS_ENTRIES, importCorpusFile, readCorpusFile} from './corpus';

const sumNumbers = numbers => numbers.reduce((sum, number) => sum + number, 0);

function countExpectedRows(groundTruth) {
  const {Link, Popup, Widget, ...markupCounts} =
    groundTruth.annotationCountsBySubtype;
  return (
    sumNumbers(Object.values(markupCounts)) -
    groundTruth.replyCount -
    groundTruth.stateAnnotationCount -
    groundTruth.groupMemberCount -
    groundTruth.shxTextCount
  );
}

describe.each(CORPUS_ENTRIES)('$file', entry => {
  const {groundTruth} = entry;
  let structure;
  let rows;

  beforeAll(async () => {
    const testStore = await createPdfTestStore();
    const document = await importCorpusFile(testStore, entry);
    structure = selectStructure(testStore.store.getState(), document.id);
    rows = selectRows(testStore.store.getState(), document.id);
  });

  test('has the expected page count', () => {
    expect(structure.pages).toHaveLength(groundTruth.pageCount);
  });

  test('has the expected geometry on page 1', () => {
    const {cropBox, rotation, userUnit} = groundTruth.firstPage;

    expect(structure.pages[0]).toMatchObject({
      box: cropBox.map(edge => expect.closeTo(edge, 2)),
      rotation,
      userUnit,
    });
  });

  test('has the expected number of scale viewports', () => {
    const viewports = structure.pages.flatMap(page => page.viewports);

    expect(viewports).toHaveLength(groundTruth.viewportCount);
  });

  test('has the expected protection', () => {
    expect(structure).toMatchObject({
      isEncrypted: groundTruth.encrypted,
      requiresPassword: groundTruth.password !== null,
      isSigned: groundTruth.signed,
    });
  });

  test('lists one row per markup annotation', () => {
    expect(rows).toHaveLength(countExpectedRows(groundTruth));
  });

  test('lists every reply', () => {
    expect(rows.flatMap(row => row.replies)).toHaveLength(
      groundTruth.replyCount,
    );
  });

  test('shows who set a status only where the file has state annotations', () => {
    const hasStatus = rows.some(row => row.status.authorName !== null);

    expect(hasStatus).toBe(groundTruth.stateAnnotationCount > 0);
  });

  test('tells states and group members from replies', async () => {
    const host = createNodeHost({path: readCorpusFile(entry)});
    const {pdfDocument} = await loadPdf(
      {path: 'path', password: groundTruth.password},
      host,
    );
    const threads = pdfDocument
      .getPages()
      .flatMap(page => readPageThreads(page.node));

    expect({
      stateAnnotationCount: threads.flatMap(thread => thread.states).length,
      groupMemberCount: threads.flatMap(thread => thread.members).length,
    }).toEqual({
      stateAnnotationCount: groundTruth.stateAnnotationCount,
      groupMemberCount: groundTruth.groupMemberCount,
    });
  });

  test('shows the stored value of each measurement', () => {
    const labels = rows.map(row => row.measurementText).filter(Boolean);
    const expectedLabels = (groundTruth.storedMeasurements ?? []).map(
      ({storedLabel}) => storedLabel,
    );

    expect(labels).toEqual(expectedLabels);
  });
});
