// docs/pdf-format.md: strings are read up to 32 KB, byte order mark included.
import {PDFHexString, PDFName} from 'pdf-lib';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {selectForeignAnnotations} from 'store/records/selectors';
import {createExportTestStore} from '../export/createExportTestStore';
import {
  addAnnotation,
  createSheet,
  readAnnotations,
} from '../export/sampleDocuments';

const MAX_BYTES = 32 * 1024;

const encodeLatin1 = text => Buffer.from(text, 'latin1');
const encodeUtf8 = text => Buffer.from(`\uFEFF${text}`, 'utf8');
const encodeUtf16 = text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16();

let app;

beforeAll(async () => {
  app = await createExportTestStore();
});

async function importAnnotation(entries) {
  return app.importBytes(
    await createSheet({editPage: page => addAnnotation(page, entries)}),
  );
}

const importComment = bytes =>
  importAnnotation({Contents: PDFHexString.of(bytes.toString('hex'))});

const getAnnotation = document =>
  selectForeignAnnotations(app.store.getState(), document.id)[0];

/** Resolves the imported comment as the length of its run of "a", and the text after that. */
async function readComment(bytes) {
  const {comment} = getAnnotation(await importComment(bytes));
  const ending = comment.replace(/^a*/, '');
  return {runLength: comment.length - ending.length, ending};
}

describe.each([
  ['PDFDocEncoding', encodeLatin1, MAX_BYTES],
  ['UTF-8', encodeUtf8, MAX_BYTES - 3],
  ['UTF-16', encodeUtf16, MAX_BYTES / 2 - 1],
])('a comment in %s', (_, encodeText, maxLength) => {
  test('is whole at the limit', async () => {
    const bytes = encodeText(`${'a'.repeat(maxLength - 1)}z`);

    expect(await readComment(bytes)).toEqual({
      runLength: maxLength - 1,
      ending: 'z',
    });
  });

  test('loses the one character above the limit', async () => {
    const bytes = encodeText(`${'a'.repeat(maxLength)}z`);

    expect(await readComment(bytes)).toEqual({
      runLength: maxLength,
      ending: '',
    });
  });
});

test.each([
  ['UTF-8', encodeUtf8, MAX_BYTES - 5],
  ['UTF-16', encodeUtf16, MAX_BYTES / 2 - 2],
])(
  'a %s character that spans the limit is left out whole',
  async (_, encodeText, runLength) => {
    const bytes = encodeText(`${'a'.repeat(runLength)}🚧`);

    expect(await readComment(bytes)).toEqual({runLength, ending: ''});
  },
);

test('a name far above the limit is truncated like a string', async () => {
  const document = await importAnnotation({
    Subj: PDFName.of('a'.repeat(1_000_000)),
  });

  expect(getAnnotation(document).subject).toHaveLength(MAX_BYTES);
});

test('an export keeps the whole of a comment above the limit', async () => {
  const document = await importComment(encodeLatin1('a'.repeat(MAX_BYTES + 1)));
  await app.addTools(document, [BUILT_IN_TOOLS.rectangle]);

  const [annotation] = await readAnnotations(await app.exportBytes(document));

  expect(annotation.lookup(PDFName.of('Contents')).asBytes()).toHaveLength(
    MAX_BYTES + 1,
  );
});
