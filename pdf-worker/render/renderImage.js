import {openDocument} from '../pdfium/documentCache';
import {renderPixels} from './renderPixels';

/** Resolves `area` of a page, as `renderPixels` defines it, as a base64 PNG. */
export async function renderImage({source, pageIndex, area}, host) {
  const document = await openDocument(source, host);
  return host.encodeImage(await renderPixels(document, pageIndex, area, host));
}

export async function writeImage({outputPath, ...params}, host) {
  await host.writeBase64(outputPath, await renderImage(params, host));
}
