// Independent readers of exported files: qpdf, Poppler and pdf.js.
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PNG} from 'pngjs';

const MAX_OUTPUT_BYTES = 1e9;
const QPDF_RESULTS = {0: 'ok', 3: 'warnings'};

function withTemporaryFile(bytes, task) {
  const directory = mkdtempSync(join(tmpdir(), 'keelmark-'));
  try {
    const path = join(directory, 'document.pdf');
    writeFileSync(path, bytes);
    return task(path);
  } finally {
    rmSync(directory, {recursive: true});
  }
}

function runTool(command, bytes, getArguments) {
  return withTemporaryFile(bytes, path =>
    execFileSync(command, getArguments(path), {
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: ['ignore', 'pipe', 'pipe'],
    }),
  );
}

/** For a tool whose exit status is part of its answer. */
function queryTool(command, bytes, options) {
  const result = withTemporaryFile(bytes, path =>
    spawnSync(command, [...options, path], {encoding: 'utf8'}),
  );
  if (result.error) {
    throw result.error;
  }
  return result;
}

/** Returns 'ok', 'warnings', or qpdf's error messages. */
export function checkWithQpdf(bytes, password = '') {
  const {status, stderr} = queryTool('qpdf', bytes, [
    '--check',
    `--password=${password}`,
  ]);
  return QPDF_RESULTS[status] ?? stderr;
}

export function isSignatureValid(bytes) {
  const {stdout} = queryTool('pdfsig', bytes, ['-nocert', '-no-ocsp']);
  return stdout.includes('Signature is Valid');
}

export function isEncrypted(bytes) {
  return queryTool('qpdf', bytes, ['--is-encrypted']).status === 0;
}

export function extractText(bytes, password = '') {
  return runTool('pdftotext', bytes, path => [
    '-upw',
    password,
    path,
    '-',
  ]).toString();
}

const listAreaOptions = (area = []) =>
  area.flatMap((value, index) => [
    ['-x', '-y', '-W', '-H'][index],
    String(value),
  ]);

/** Returns `{width, height, data}` (RGBA) of a page's CropBox. `area` is [x, y, width, height] in pixels. */
export function renderWithPoppler(
  bytes,
  {pageNumber = 1, scale = 1, area} = {},
) {
  const png = runTool('pdftoppm', bytes, path => [
    ...['-png', '-cropbox', '-singlefile', '-r', String(72 * scale)],
    ...['-f', String(pageNumber), ...listAreaOptions(area), path],
  ]);
  return PNG.sync.read(png);
}

/** Returns the RGB bytes of `area`, [x, y, width, height] in pixels, of page 1. For large images: it skips PNG coding. */
export function renderAreaWithPoppler(bytes, {scale, area}) {
  const ppm = runTool('pdftoppm', bytes, path => [
    ...['-cropbox', '-singlefile', '-r', String(72 * scale)],
    ...listAreaOptions(area),
    path,
  ]);
  const [, , width, height] = area;
  return ppm.subarray(-3 * width * height);
}

export function renderWithPdfjs(bytes) {
  const script = join(__dirname, 'renderWithPdfjs.mjs');
  return PNG.sync.read(
    execFileSync(process.execPath, [script], {
      input: bytes,
      maxBuffer: MAX_OUTPUT_BYTES,
    }),
  );
}

export function getPixel({width, data}, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the [minX, minY, maxX, maxY] and `count` of the pixels in `bounds` for which `isMatch([r, g, b], x, y)` holds. */
export function findPixels(
  image,
  isMatch,
  bounds = [0, 0, image.width, image.height],
) {
  const found = [Infinity, Infinity, -Infinity, -Infinity];
  let count = 0;
  for (
    let y = Math.max(0, Math.floor(bounds[1]));
    y < Math.min(bounds[3], image.height);
    y++
  ) {
    for (
      let x = Math.max(0, Math.floor(bounds[0]));
      x < Math.min(bounds[2], image.width);
      x++
    ) {
      if (isMatch(getPixel(image, x, y), x, y)) {
        count++;
        found[0] = Math.min(found[0], x);
        found[1] = Math.min(found[1], y);
        found[2] = Math.max(found[2], x + 1);
        found[3] = Math.max(found[3], y + 1);
      }
    }
  }
  return {count, bounds: found};
}

export const isInk = pixel => pixel.some(component => component < 235);
export const isRed = ([red, green, blue]) =>
  red > 180 && green < 110 && blue < 110;
