import {createSyncTestDevice} from '../../../test/storageSync/createSyncTestDevice';
import {PDFDocument, PDFString} from 'pdf-lib';
import {PAGE_IDS_COLLECTION} from 'store/documents/collections';
import {selectPages} from 'store/records/selectors';
import {saveLastViewport} from 'store/viewer/thunks';

const PLAN = 'Set/Plan.pdf';
const VIEWPORT = {x: 150, y: 600, zoom: 3};

async function createLabelledPdf(labels) {
  const pdfDocument = await PDFDocument.create();
  labels.forEach(() => pdfDocument.addPage());
  const Nums = labels.flatMap((label, index) => [
    index,
    {P: PDFString.of(label)},
  ]);
  const {catalog, context} = pdfDocument;
  catalog.set(context.obj('PageLabels'), context.obj({Nums}));
  return pdfDocument.save();
}

/** Leaves the second page of `labels` in view, and resolves the view and its page index in a version with `newLabels`. */
async function downloadNewVersion(labels, newLabels) {
  const {device, remote} = await createSyncTestDevice();
  const readPages = () =>
    device.withDocument('Plan', id => selectPages(device.getState(), id));
  await remote.writeFile(PLAN, await createLabelledPdf(labels));
  await device.sync();
  const [, page] = await readPages();
  await device.dispatch(
    saveLastViewport(device.getDocument('Plan').id, {
      ...VIEWPORT,
      pageId: page.id,
    }),
  );

  await remote.writeFile(PLAN, await createLabelledPdf(newLabels));
  await device.sync();

  const {lastViewport} = device.getDocument('Plan');
  const pages = await readPages();
  return {
    lastViewport,
    pageIndex: pages.findIndex(({id}) => id === lastViewport?.pageId),
  };
}

test('a new version reopens at the same position and zoom', async () => {
  const {lastViewport} = await downloadNewVersion(
    ['A1', 'A2'],
    ['A1', 'A2', 'A3'],
  );

  expect(lastViewport).toMatchObject(VIEWPORT);
});

test.each([
  ['the sheet with the same label', ['A1', 'A2'], ['G0', 'A1', 'A2'], 2],
  ['the same index if the label is gone', ['A1', 'A2'], ['B1', 'B2'], 1],
  ['the same index among equal labels', ['A', 'A'], ['A', 'A', 'A'], 1],
])('a new version reopens at %s', async (_, labels, newLabels, expected) => {
  const {pageIndex} = await downloadNewVersion(labels, newLabels);

  expect(pageIndex).toBe(expected);
});

test('a new version without that page has no last position', async () => {
  const {lastViewport} = await downloadNewVersion(['A1', 'A2'], ['A1']);

  expect(lastViewport).toBeNull();
});

test('Keep theirs replaces a document whose pages cannot be loaded', async () => {
  const {device, remote} = await createSyncTestDevice();
  await device.addMarkup('Plan', 'mine');
  await device.withDocument('Plan', id => {
    const [page] = selectPages(device.getState(), id);
    return device.dispatch(
      saveLastViewport(id, {...VIEWPORT, pageId: page.id}),
    );
  });
  await remote.addMarkup(PLAN, 'theirs');
  await device.sync();
  const {fileSystem, recordStorage} = device.services;
  await fileSystem.remove(device.getDocument('Plan').structurePath);
  await recordStorage.remove([], [PAGE_IDS_COLLECTION]);
  jest.spyOn(device.services.crashReporter, 'notify').mockReturnValue();

  await device.decide('Plan', 'keepTheirs');

  expect(await device.readComments('Plan')).toEqual(['theirs']);
});
