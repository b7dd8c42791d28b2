import {PDFDocument, PDFName, PDFString} from 'pdf-lib';
import {createNodeHost} from '../../test/pdfWorker/createNodeHost';
import {openDocument} from '../pdfium/documentCache';
import {renderPixels} from './renderPixels';

/** Draws the ideograph 一, a single horizontal stroke, in a Chinese font that the file does not embed. */
async function createPdfWithoutFont() {
  const pdfDocument = await PDFDocument.create();
  const {context} = pdfDocument;
  const {node} = pdfDocument.addPage([100, 100]);
  const BaseFont = 'STSong-Light';
  const descendant = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('GB1'),
      Supplement: 2,
    },
    FontDescriptor: {Type: 'FontDescriptor', FontName: BaseFont, Flags: 6},
  };
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: 'UniGB-UCS2-H',
    DescendantFonts: [descendant],
  };
  node.set(PDFName.Resources, context.obj({Font: {F1: font}}));
  node.set(
    PDFName.Contents,
    context.register(context.stream('BT /F1 100 Tf 0 12 Td <4E00> Tj ET')),
  );
  return pdfDocument.save();
}

test('draws Chinese text whose font is not embedded', async () => {
  const host = createNodeHost({'a.pdf': await createPdfWithoutFont()});
  const document = await openDocument({path: 'a.pdf'}, host);
  const area = {
    pageWidth: 100,
    pageHeight: 100,
    left: 0,
    top: 0,
    width: 100,
    height: 100,
  };

  const {pixels} = await renderPixels(document, 0, area, host);

  const isDark = (x, y) => pixels[(y * 100 + x) * 4] < 128;
  expect([isDark(15, 49), isDark(85, 49), isDark(50, 20)]).toEqual([
    true,
    true,
    false,
  ]);
});
