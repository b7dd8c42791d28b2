import {PDFDocument, PDFName} from 'pdf-lib';
import {getPhotoPage} from 'markup/attachments';
import {getPrimitives} from 'markup/markupTypes';
import {createImagePrimitive} from 'markup/primitives';
import {FULL_CROP} from 'markup/types/imageType';
import {createImageEmbedder} from '../drawing/imageEmbedder';
import {createPainter} from '../drawing/painter';
import {loadPdfium} from '../pdfium/loadPdfium';
import {PdfiumDocument} from '../pdfium/PdfiumDocument';
import {renderPixels} from './renderPixels';

async function buildPhotoPdf(media, drawings, host) {
  const pdfDocument = await PDFDocument.create();
  const {context} = pdfDocument;
  const images = createImageEmbedder(context, host, {[media.id]: media});
  const painter = createPainter(context, host, images.getImage);
  const page = getPhotoPage(media);
  const [, , width, height] = page.box;
  const resources = {};
  const contents = await painter.paintPrimitives(
    [
      createImagePrimitive(media.id, [width, 0, 0, height, 0, 0], FULL_CROP, 1),
      ...drawings.flatMap(drawing => getPrimitives(drawing, {page})),
    ],
    resources,
  );
  const {node} = pdfDocument.addPage([width, height]);
  node.set(PDFName.of('Resources'), context.obj(resources));
  node.set(PDFName.of('Contents'), context.register(context.stream(contents)));
  painter.embedFonts();
  return pdfDocument.save({objectsPerTick: Infinity});
}

/** Writes a JPEG of the photo `media` with `drawings` on it, at the photo's own size. */
export async function flattenPhoto({media, drawings, outputPath}, host) {
  const bytes = await buildPhotoPdf(media, drawings, host);
  const document = new PdfiumDocument(await loadPdfium(host), bytes);
  try {
    const {width, height} = media;
    const area = {
      pageWidth: width,
      pageHeight: height,
      left: 0,
      top: 0,
      width,
      height,
    };
    const image = await renderPixels(document, 0, area, host);
    await host.writeBase64(
      outputPath,
      await host.encodeImage({...image, format: 'jpeg'}),
    );
  } finally {
    document.close();
  }
}
