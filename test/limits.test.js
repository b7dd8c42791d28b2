// Each limit is the one that the user guide states.
import {createCustomColumnSchema} from 'components/MarkupsList/customColumnSchema';
import {createAccountSchema} from 'components/SignIn/schemas';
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
import {createTestStore} from './createTestStore';
import {
  buildVideo,
  createMediaTestStore,
  DOCUMENT_ID,
} from './media/createMediaTestStore';
import {createPdfTestStore} from './pdfWorker/createPdfTestStore';
import {createTextPdf} from './pdfWorker/createTextPdf';

const MEBIBYTE = 1024 * 1024;
const SVG = '<svg viewBox="0 0 10 10"><circle cx="5" cy="5" r="4"/></svg>';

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

const parseChoiceColumn = choiceCount =>
  createCustomColumnSchema([]).parseAsync({
    name: 'Trade',
    kind: 'choice',
    choices: createList(choiceCount, String).join('\n'),
  });

describe.each([
  [300e6, 'bytes of a PDF', importPdfOfSize, {code: 'fileTooLarge'}],
  [
    250 * MEBIBYTE,
    'bytes of an attached file',
    addMediaOfSize('Spec.dwg', Buffer.from('AC1032')),
    {code: 'fileTooLarge'},
  ],
  [
    1024 * MEBIBYTE,
    'bytes of a video',
    addMediaOfSize('Walk.mp4', buildVideo(60)),
    {code: 'fileTooLarge'},
  ],
  [
    25e6,
    'bytes of a tool set',
    pickTextOfSize(pickAndImportToolSet, formatToolSet(1)),
    {code: 'toolSetTooLarge'},
  ],
  [
    1e6,
    'bytes of an SVG symbol',
    pickTextOfSize(pickSvgSymbol, SVG),
    {code: 'svgTooLarge'},
  ],
  [
    500,
    'tools in a file',
    async count => parseToolSet(formatToolSet(count)),
    {code: 'invalidToolSet'},
  ],
  [
    5000,
    'saved tools',
    count => storeToolSets(splitIntoBatches(createTools(count), 500)),
    {code: 'toolCollectionFull'},
  ],
  [
    200,
    'tool sets',
    count => storeToolSets(createList(count, () => [])),
    {code: 'toolCollectionFull'},
  ],
  [
    100,
    'choices of a column',
    parseChoiceColumn,
    {issues: [{path: ['choices']}]},
  ],
])('the limit of %i %s', (limit, _, attempt, expectedError) => {
  test('accepts that many', () =>
    expect(attempt(limit).then(() => 'accepted')).resolves.toBe('accepted'));

  test('refuses one more', () =>
    expect(attempt(limit + 1)).rejects.toMatchObject(expectedError));
});

test.each([
  [7, false],
  [8, true],
])('a new password of %i characters is accepted: %s', (length, isAccepted) => {
  const {success} = createAccountSchema.safeParse({
    displayName: 'Site lead',
    email: 'lead@keelmark.test',
    password: 'x'.repeat(length),
  });

  expect(success).toBe(isAccepted);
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
