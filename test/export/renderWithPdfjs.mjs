// Reads a PDF from standard input and writes page 1, as pdf.js draws it, to standard output as a PNG.
// pdf.js is an ES module, which Jest cannot load.
import {buffer} from 'node:stream/consumers';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const document = await getDocument({data, verbosity: 0}).promise;
const page = await document.getPage(1);
const viewport = page.getViewport({scale: 1});
const {canvas, context} = document.canvasFactory.create(
  viewport.width,
  viewport.height,
);
await page.render({canvasContext: context, viewport}).promise;
process.stdout.write(canvas.toBuffer('image/png'));
