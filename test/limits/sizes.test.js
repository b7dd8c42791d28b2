// Each limit is the one that the user guide states.
import {importErrors} from 'localization/documents';
import {describeError} from 'localization/errors';
import {mediaErrors} from 'localization/media';
import {toolsErrorText} from 'localization/tools';
import {parseSvgSymbol} from 'markup/symbols/parseSvgSymbol';
import {symbolSchema} from 'markup/symbols/symbolSchema';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {importPdf} from 'store/documents/importPdf';
import {addMediaFromFile} from 'store/media/thunks';
import {selectMarkups} from 'store/records/selectors';
import {undoEdit} from 'store/records/thunks';
import {pickSvgSymbol} from 'store/toolSets/customSymbols';
import {parseToolSet, serializeToolSet} from 'store/toolSets/fileFormat';
import {updateToolSets} from 'store/toolSets/storage';
import {pickAndImportToolSet} from 'store/toolSets/transfer';
import {createTestStore} from '../createTestStore';
import {
  buildJpeg,
  buildVideo,
  createMediaTestStore,
  DOCUMENT_ID,
} from '../media/createMediaTestStore';
import {createPdfTestStore} from '../pdfWorker/createPdfTestStore';
import {createTextPdf} from '../pdfWorker/createTextPdf';

const MEBIBYTE = 1024 * 1024;

const formatSvg = shapeCount =>
  `<svg viewBox="0 0 10 10">${'<rect width="5" height="5"/>'.repeat(shapeCount)}</svg>`;

const createList = (length, createItem) =>
  Array.from({length}, (_, index) => createItem(index));

const createTools = toolCount =>
  createList(toolCount, index => ({...BUILT_IN_TOOLS.pen, id: `${index}`}));

const formatToolSet = toolCount =>
  serializeToolSet({name: 'Site', tools: createTools(toolCount)}, []);

/** The app checks a picked file's size before it reads the file, so a small one can stand in. */
function reportSizeOnce({fileSystem}, sizeBytes) {
  jest.spyOn(fileSystem, 'getSize').mockResolvedValueOnce(sizeBytes);
}

async function importPdfOfSize(sizeBytes) {
  const {store, services, pickBytes} = await createPdfTestStore();
  const file = await pickBytes(await createTextPdf(['Plan']));
  reportSizeOnce(services, sizeBytes);
  await store.dispatch(importPdf({file}));
}

const addMediaOfSize = (name, bytes) => async sizeBytes => {
  const {store, services, pickItem} = await createMediaTestStore();
  const file = await pickItem(name, bytes);
  reportSizeOnce(services, sizeBytes);
  await store.dispatch(addMediaFromFile(file));
};

const pickTextOfSize = (createThunk, text) => async sizeBytes => {
  const file = {name: 'File', path: 'cache/picked/file', sizeBytes};
  const {store, services} = await createTestStore({
    documentPicker: {pickFiles: async () => [file]},
  });
  await services.fileSystem.writeText(file.path, text);
  await store.dispatch(createThunk());
};

async function storeToolSets(toolLists) {
  const {store} = await createTestStore();
  await store.dispatch(
    updateToolSets(() =>
      toolLists.map((tools, index) => ({id: `${index}`, name: 'Set', tools})),
    ),
  );
}

async function addMedia(name, bytes) {
  const {store, pickItem} = await createMediaTestStore();
  await store.dispatch(addMediaFromFile(await pickItem(name, bytes)));
}

const MEDIA_SIZE_MESSAGE = 'Files can be up to 250 MB, and videos up to 1 GB.';
const COLLECTION_MESSAGE =
  'You can keep 5,000 tools in 200 sets. Delete some first.';

describe.each([
  [
    300e6,
    'bytes of a PDF',
    importPdfOfSize,
    importErrors,
    'This PDF is larger than the 300 MB limit. Split it into smaller sets.',
  ],
  [
    250 * MEBIBYTE,
    'bytes of an attached file',
    addMediaOfSize('Spec.dwg', Buffer.from('AC1032')),
    mediaErrors,
    MEDIA_SIZE_MESSAGE,
  ],
  [
    1024 * MEBIBYTE,
    'bytes of a video',
    addMediaOfSize('Walk.mp4', buildVideo(60)),
    mediaErrors,
    MEDIA_SIZE_MESSAGE,
  ],
  [
    120,
    'seconds of a video',
    seconds => addMedia('Walk.mp4', buildVideo(seconds)),
    mediaErrors,
    'Videos can be up to 2 minutes long.',
  ],
  [
    6500,
    'rows of a photo 10,000 pixels wide',
    height => addMedia('Wall.jpg', buildJpeg(10_000, height)),
    mediaErrors,
    'Photos can have up to 65 megapixels.',
  ],
  [
    25e6,
    'bytes of a tool set',
    pickTextOfSize(pickAndImportToolSet, formatToolSet(1)),
    toolsErrorText,
    'A tool set file can be at most 25 MB. Split the set into smaller ones.',
  ],
  [
    1e6,
    'bytes of an SVG symbol',
    pickTextOfSize(pickSvgSymbol, formatSvg(1)),
    toolsErrorText,
    'That SVG is larger than 1 MB. Simplify it and try again.',
  ],
  [
    400,
    'shapes of a symbol',
    async count => parseSvgSymbol(formatSvg(count)),
    toolsErrorText,
    'That has too much detail for a symbol. Use fewer shapes and try again.',
  ],
  [
    500,
    'tools in a file',
    async count => parseToolSet(formatToolSet(count)),
    toolsErrorText,
    'Not a valid tool set',
  ],
  [
    500,
    'tools in a set',
    count => storeToolSets([createTools(count)]),
    toolsErrorText,
    'A set holds at most 500 tools. Choose another set.',
  ],
  [
    5000,
    'saved tools',
    count => storeToolSets(splitIntoBatches(createTools(count), 500)),
    toolsErrorText,
    COLLECTION_MESSAGE,
  ],
  [
    200,
    'tool sets',
    count => storeToolSets(createList(count, () => [])),
    toolsErrorText,
    COLLECTION_MESSAGE,
  ],
])('the limit of %i %s', (limit, _, attempt, messages, expectedMessage) => {
  const describeOutcome = amount =>
    attempt(amount).then(
      () => 'accepted',
      error => describeError(error, messages),
    );

  test('accepts that many', async () => {
    expect(await describeOutcome(limit)).toBe('accepted');
  });

  test('refuses one more, with the reason', async () => {
    expect(await describeOutcome(limit + 1)).toBe(expectedMessage);
  });
});

test.each([
  [100_000, true],
  [100_001, false],
])('a converted symbol of %i characters is valid: %s', (length, isValid) => {
  const {symbol} = parseSvgSymbol(formatSvg(1));
  symbol.shapes[0].d += 'Z'.repeat(length - JSON.stringify(symbol).length);

  expect(symbolSchema.safeParse(symbol).success).toBe(isValid);
});

test('undo goes back through 200 of 201 changes', async () => {
  const {store, addMarkup} = await createMediaTestStore();
  for (let count = 0; count < 201; count += 1) {
    await addMarkup();
  }

  for (let count = 0; count < 201; count += 1) {
    await store.dispatch(undoEdit(DOCUMENT_ID));
  }

  expect(selectMarkups(store.getState(), DOCUMENT_ID)).toHaveLength(1);
});
