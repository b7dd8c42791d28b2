// Points are [x, y] in display space: page points from the top left of the page as shown.
const {expect} = require('@playwright/test');
const {signIn} = require('./account');
const {importPdf, openDocument} = require('./documents');
const {dragFinger, dragStylus, pinchFingers} = require('./touch');

const STILL_FRAME_COUNT = 4;

/** The topmost sheet: a photo's when one is open above the Viewer. */
function getSheet(page) {
  return page.getByTestId('sheet').last();
}

/** Waits until the page has stopped moving, and resolves `{left, top, scale}` in window coordinates. */
function getSheetTransform(page) {
  return getSheet(page)
    .getByTestId('sheet-page')
    .evaluate(async (element, stillFrameCount) => {
      let previous;
      for (let count = 0; count < stillFrameCount;) {
        await new Promise(requestAnimationFrame);
        count = element.style.transform === previous ? count + 1 : 0;
        previous = element.style.transform;
      }
      const {left, top, width} = element.getBoundingClientRect();
      return {left, top, scale: width / parseFloat(element.style.width)};
    }, STILL_FRAME_COUNT);
}

/** Waits until the sheet is at rest and rendered at full resolution. */
async function waitForSheet(page) {
  await expect(getSheet(page)).toHaveAttribute('aria-busy', 'false');
  await getSheetTransform(page);
  await expect(getSheet(page)).toHaveAttribute('aria-busy', 'false');
}

async function convertToWindow(page, points) {
  const {left, top, scale} = await getSheetTransform(page);
  return points.map(([x, y]) => [left + x * scale, top + y * scale]);
}

/** Signs in, imports `bytes` and opens it. */
async function openInViewer(page, account, bytes, name = 'Plans') {
  await signIn(page, account);
  await importPdf(page, name, bytes);
  await openDocument(page, name);
  await waitForSheet(page);
}

/** Presses the rail's `entry` and, if given, `variant` in its flyout. */
async function chooseTool(page, entry, variant) {
  await page
    .getByRole('toolbar', {name: 'Tools', exact: true})
    .getByRole('button', {name: entry, exact: true})
    .click();
  if (variant) {
    await page.getByRole('menuitem', {name: variant, exact: true}).click();
  }
}

async function tapSheet(page, ...points) {
  for (const point of await convertToWindow(page, points)) {
    await page.touchscreen.tap(...point);
  }
}

async function dragOnSheet(page, points, beforeRelease) {
  await dragFinger(page, await convertToWindow(page, points), beforeRelease);
}

async function dragStylusOnSheet(page, points) {
  await dragStylus(page, await convertToWindow(page, points));
}

/** Zooms by `factor` about `point`, and waits until the sheet is sharp. */
async function pinchSheet(page, point, factor) {
  const [center] = await convertToWindow(page, [point]);
  await pinchFingers(page, center, factor);
  await waitForSheet(page);
}

/** Types into the text being edited on the sheet, and finishes it. */
async function typeOnSheet(page, text) {
  await page.getByRole('textbox', {name: 'Markup text'}).fill(text);
  await page
    .getByRole('toolbar', {name: 'Text', exact: true})
    .getByRole('button', {name: 'Done'})
    .click();
}

function waitUntilSaved(page) {
  return expect(page.getByText('Saved on this device')).toBeVisible();
}

module.exports = {
  chooseTool,
  convertToWindow,
  dragOnSheet,
  dragStylusOnSheet,
  getSheet,
  getSheetTransform,
  openInViewer,
  pinchSheet,
  tapSheet,
  typeOnSheet,
  waitForSheet,
  waitUntilSaved,
};
