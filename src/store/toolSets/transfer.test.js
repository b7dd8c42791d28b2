import {PNG} from 'pngjs';
import {describeError} from 'localization/errors';
import {toolsErrorText} from 'localization/tools';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {parseSvgSymbol} from 'markup/symbols/parseSvgSymbol';
import {BUILT_IN_TOOLS, createImageTool} from 'markup/tools';
import {selectMedia} from 'store/media/selectors';
import {addMediaFromFile} from 'store/media/thunks';
import {createTestStore} from '../../../test/createTestStore';
import {createSymbolDraft} from './customSymbols';
import {selectToolSets} from './selectors';
import {addToolSet} from './thunks';
import {exportToolSet, importToolSet, pickAndImportToolSet} from './transfer';

const CLOUD_TEMPLATE = {
  type: 'cloud',
  style: {color: '#1668DC', width: 3, opacity: 0.8},
  properties: {isRectangular: true},
  subject: 'RFI',
  comment: 'Ø 3⅛″ 检查',
};

const VALID_FILE = {
  format: 'keelmark-tool-set',
  version: 1,
  name: 'Site',
  tools: [{label: 'RFI cloud', template: CLOUD_TEMPLATE}],
};

const formatFile = overrides =>
  JSON.stringify({...VALID_FILE, ...overrides}, null, 2);

const formatTemplateFile = overrides =>
  formatFile({
    tools: [{label: 'Tool', template: {...CLOUD_TEMPLATE, ...overrides}}],
  });

const IMAGE_TEMPLATE = {
  type: 'image',
  properties: {mediaId: 'logo', aspectRatio: 1},
};

async function createDevice() {
  const shareSheet = {shareFile: jest.fn()};
  const documentPicker = {pickFiles: jest.fn()};
  const {store, services} = await createTestStore({shareSheet, documentPicker});

  return {
    store,
    services,
    async exportTools(tools) {
      const toolSet = await store.dispatch(addToolSet({name: 'Shared', tools}));
      await store.dispatch(exportToolSet(toolSet.id));
      return services.fileSystem.readText(
        shareSheet.shareFile.mock.lastCall[0].path,
      );
    },
    async importFile(content, fileFields) {
      const path = 'cache/picked/file';
      await services.fileSystem.writeBase64(
        path,
        Buffer.from(content).toString('base64'),
      );
      documentPicker.pickFiles.mockResolvedValue([
        {name: 'SITE.JSON', path, sizeBytes: content.length, ...fileFields},
      ]);
      return store.dispatch(pickAndImportToolSet());
    },
  };
}

const describeRejection = promise =>
  promise.catch(error => describeError(error, toolsErrorText));

test('every built-in tool, symbol and a custom symbol arrive unchanged on another device', async () => {
  const svg =
    '<svg viewBox="0 0 10 10"><circle cx="5" cy="5" r="4" fill="teal"/></svg>';
  const tools = [
    ...Object.values(BUILT_IN_TOOLS).filter(tool => tool.id !== 'image'),
    ...SYMBOL_SETS.flatMap(set => set.tools),
    createSymbolDraft('Dot', parseSvgSymbol(svg)),
  ];
  const text = await (await createDevice()).exportTools(tools);

  const imported = await (await createDevice()).importFile(text);

  expect(imported.tools.map(tool => tool.template)).toEqual(
    tools.map(tool => tool.template),
  );
});

test("an image tool's picture travels inside the file", async () => {
  const sender = await createDevice();
  const png = PNG.sync.write(new PNG({width: 6, height: 4}));
  await sender.services.fileSystem.writeBase64(
    'cache/logo',
    png.toString('base64'),
  );
  const media = await sender.store.dispatch(
    addMediaFromFile({name: 'logo.png', path: 'cache/logo'}),
  );
  const text = await sender.exportTools([createImageTool(media)]);
  const receiver = await createDevice();

  const {tools} = await receiver.importFile(text);

  const {mediaId} = tools[0].template.properties;
  expect(selectMedia(receiver.store.getState(), mediaId)).toMatchObject({
    width: 6,
    height: 4,
    mimeType: 'image/png',
  });
});

test.each([
  ['a byte order mark', `\uFEFF${formatFile()}`],
  ['CRLF line ends', formatFile().replace(/\n/g, '\r\n')],
  ['CR line ends', formatFile().replace(/\n/g, '\r')],
  [
    'reversed keys',
    JSON.stringify(Object.fromEntries(Object.entries(VALID_FILE).reverse())),
  ],
  ['an unknown key', formatFile({company: 'Halden + Rowe'})],
])('imports a file with %s', async (_, text) => {
  const imported = await (await createDevice()).importFile(text);

  expect(imported).toMatchObject({name: 'Site', tools: VALID_FILE.tools});
});

test('a name with line breaks and control characters becomes one line', async () => {
  const imported = await (
    await createDevice()
  ).importFile(formatFile({name: 'Level 2\r\n\twalk\0'}));

  expect(imported.name).toBe('Level 2 walk');
});

test('importing twice keeps both sets', async () => {
  const {store} = await createDevice();

  await store.dispatch(importToolSet(formatFile()));
  await store.dispatch(importToolSet(formatFile()));

  expect(
    selectToolSets(store.getState())
      .slice(0, 2)
      .map(set => set.name),
  ).toEqual(['Site (2)', 'Site']);
});

test('an imported punch tool numbers its items itself', async () => {
  const text = formatTemplateFile({
    type: 'symbol',
    properties: {symbolId: 'punchDW', punchNumber: 7},
  });

  const {tools} = await (await createDevice()).importFile(text);

  expect(tools[0].template.properties.punchNumber).toBeNull();
});

test.each([
  ['no content', ''],
  ['plain text', 'punch list'],
  ['truncated JSON', formatFile().slice(0, -20)],
  ['JSON of another kind', '{"name": "keelmark", "version": 1}'],
  ['a blank name', formatFile({name: ' '})],
  ['an unknown type', formatTemplateFile({type: 'hologram'})],
  [
    'a colour that is not #RRGGBB',
    formatTemplateFile({style: {color: 'reddish'}}),
  ],
  [
    'an unknown symbol',
    formatTemplateFile({type: 'symbol', properties: {symbolId: 'missing'}}),
  ],
  ['a missing image', formatTemplateFile(IMAGE_TEMPLATE)],
  [
    'an image that is not a picture',
    JSON.stringify({
      ...JSON.parse(formatTemplateFile(IMAGE_TEMPLATE)),
      images: [{id: 'logo', base64: btoa('plain text')}],
    }),
  ],
])(
  'refuses a file with %s as "Not a valid tool set" and changes nothing',
  async (_, text) => {
    const device = await createDevice();
    const stateBefore = device.store.getState().toolSets;

    expect(await describeRejection(device.importFile(text))).toBe(
      'Not a valid tool set',
    );
    expect(device.store.getState().toolSets).toBe(stateBefore);
  },
);

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${formatFile()}`, 'utf16le')],
  [
    'Windows-1252',
    Buffer.from(formatTemplateFile({comment: 'Ø 50 m²'}), 'latin1'),
  ],
])('asks for UTF-8 when the file is saved as %s', async (_, bytes) => {
  const device = await createDevice();

  expect(await describeRejection(device.importFile(bytes))).toMatch(/as UTF-8/);
});

test('asks for an update when the file has a newer version', async () => {
  const device = await createDevice();

  expect(
    await describeRejection(
      device.importFile(formatFile({version: 2, tools: {}})),
    ),
  ).toMatch(/newer version/);
});

test('names the size limit for a larger file', async () => {
  const device = await createDevice();

  expect(
    await describeRejection(
      device.importFile(formatFile(), {sizeBytes: 25_000_001}),
    ),
  ).toMatch(/25 MB/);
});
