const {readFile} = require('node:fs/promises');
const {PDFDocument, PDFName} = require('pdf-lib');

/** Shares the open document as an editable PDF. Resolves each page's `{subtype, rect, contents}` annotations. */
async function shareAndReadAnnotations(page) {
  await page.getByRole('button', {name: 'Share', exact: true}).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page
      .getByRole('dialog')
      .getByRole('button', {name: 'Share', exact: true})
      .click(),
  ]);
  const pdfDocument = await PDFDocument.load(
    await readFile(await download.path()),
  );
  return pdfDocument.getPages().map(({node}) =>
    (node.Annots()?.asArray() ?? [])
      .map(reference => pdfDocument.context.lookup(reference))
      .map(annotation => ({
        subtype: annotation.lookup(PDFName.of('Subtype')).decodeText(),
        rect: annotation.lookup(PDFName.of('Rect')).asRectangle(),
        contents: annotation.lookup(PDFName.of('Contents'))?.decodeText(),
      }))
      .filter(({subtype}) => subtype !== 'Link'),
  );
}

module.exports = {shareAndReadAnnotations};
