const {expect} = require('@playwright/test');
const {PDFDocument, PDFName, PDFString} = require('pdf-lib');
const {chooseTool, dragOnSheet} = require('./viewer');

const PAGE_SIZE = [1296, 864];

/** Resolves a PDF of blank 18 x 12 in pages. `viewports` ({bounds, feetPerPoint}) become each page's /VP. */
async function createBlankSheets(pageCount, viewports = []) {
  const pdfDocument = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const entries = viewports.map(({bounds, feetPerPoint}) => ({
      BBox: bounds,
      Measure: {X: [{U: PDFString.of('ft'), C: feetPerPoint}]},
    }));
    pdfDocument
      .addPage(PAGE_SIZE)
      .node.set(PDFName.of('VP'), pdfDocument.context.obj(entries));
  }
  return pdfDocument.save();
}

function getScalePanel(page) {
  return page.getByRole('region', {name: 'Scale and units'});
}

function getScaleBar(page) {
  return page.getByRole('toolbar', {name: 'Measurement'});
}

async function drawKnownLength(page, points) {
  await chooseTool(page, 'Measure', 'Scale and units');
  await page.getByRole('button', {name: 'Draw a known length'}).click();
  await dragOnSheet(page, points);
}

async function submitLength(page, fieldName, text, buttonName) {
  await page.getByRole('textbox', {name: fieldName}).fill(text);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: buttonName, exact: true})
    .click();
}

/** Leaves the Length tool active. */
async function calibrateByLine(page, points, realLength) {
  await drawKnownLength(page, points);
  await submitLength(page, 'Real length', realLength, 'Calibrate');
  await expect(getScaleBar(page)).toBeVisible();
}

/** Chooses an architectural scale, and leaves a measure tool active. */
async function calibrateByPreset(page, label) {
  await chooseTool(page, 'Measure', 'Scale and units');
  await page.getByRole('radio', {name: label, exact: true}).click();
  await page.getByRole('button', {name: 'Start measuring'}).click();
}

/** Returns the display-space corners of a rectangle, ending on the first one to close it. */
function traceRectangle(x, y, width, height) {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
    [x, y],
  ];
}

module.exports = {
  calibrateByLine,
  calibrateByPreset,
  createBlankSheets,
  drawKnownLength,
  getScaleBar,
  getScalePanel,
  submitLength,
  traceRectangle,
};
