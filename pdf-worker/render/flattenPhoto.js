import {PDFDocument, PDFName} from 'pdf-lib';
import {getPhotoPage} from 'markup/attachments';
import {getPrimitives} from 'markup/markupTypes';
import {createImagePrimitive} from 'markup/primitives';
import {FULL_CROP} from 'markup/types/imageType';
import {createImageEmbedder} from '../drawing/imageEmbedder';
import {createPainter} from '../drawing/painter';
import {renderPdfBytes} from './renderPdfBytes';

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
  const image = await renderPdfBytes(bytes, media, host);
  await host.writeBase64(
    outputPath,
    await host.encodeImage({...image, format: 'jpeg'}),
  );
}
