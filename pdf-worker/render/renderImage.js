import {openDocument} from '../pdfium/documentCache';
import {renderPixels} from './renderPixels';

/** Writes `area` of a page, as `renderPixels` defines it, to a PNG file. */
export async function renderImage({source, pageIndex, area, outputPath}, host) {
  const document = await openDocument(source, host);
  const image = await renderPixels(document, pageIndex, area, host);
  await host.writeBase64(outputPath, host.encodeImage(image));
}
