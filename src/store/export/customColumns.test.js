import {PDFHexString, PDFName} from 'pdf-lib';
import {selectCustomColumns} from 'store/markupsList/customColumns';
import {selectRows} from 'store/markupsList/rows';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {
  addAnnotation,
  createSheet,
  resaveSheet,
} from '../../../test/export/sampleDocuments';

const CONTROL_CHARACTERS = [
  ['a carriage return', '\r'],
  ['a carriage return and a line feed', '\r\n'],
  ['a NUL', '\0'],
];

let app;

beforeAll(async () => {
  app = await createExportTestStore();
});

const getRow = document => selectRows(app.store.getState(), document.id)[0];

/** Resolves the export of a sheet whose one annotation, by another program, has `value` in the column `name`. */
async function exportColumn(name, value) {
  const document = await app.importBytes(
    await createSheet({editPage: page => addAnnotation(page)}),
  );
  const column = {name, kind: 'text', choices: []};
  await app.setField(document, 'trade', 'column', column);
  await app.setField(document, getRow(document).id, 'custom.trade', value);
  return app.exportBytes(document);
}

async function importColumnNames(bytes) {
  const {id} = await app.importBytes(bytes);
  return selectCustomColumns(app.store.getState(), id).map(({name}) => name);
}

test.each(CONTROL_CHARACTERS)(
  'a column name with %s is restored',
  async (_, characters) => {
    const name = `Trade${characters}code`;

    const bytes = await exportColumn(name, 'Paint');

    expect(await importColumnNames(bytes)).toEqual([name]);
  },
);

test.each(CONTROL_CHARACTERS)(
  'a custom value with %s is restored',
  async (_, characters) => {
    const value = `Paint${characters}walls`;

    const document = await app.importBytes(await exportColumn('Trade', value));

    expect(Object.values(getRow(document).customValues)).toEqual([value]);
  },
);

test('a column that another program has renamed has its new name', async () => {
  const bytes = await resaveSheet(
    await exportColumn('Trade\rcode', 'Paint'),
    page =>
      page.doc.catalog
        .lookup(PDFName.of('BSIAnnotColumns'))
        .lookup(0)
        .set(PDFName.of('Name'), PDFHexString.fromText('Discipline')),
  );

  expect(await importColumnNames(bytes)).toEqual(['Discipline']);
});
