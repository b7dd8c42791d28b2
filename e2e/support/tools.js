const {expect} = require('@playwright/test');
const {getButton} = require('./buttons');
const {dispatchTouch} = require('./touch');

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Holds `source` until it lifts, then drops it on the leading half of `target`. */
async function dragItemBefore(page, source, target, beforeRelease) {
  const start = await getCenter(source);
  const {x, y, width, height} = await target.boundingBox();
  await dispatchTouch(page, 'touchStart', [start]);
  await expect(page.getByTestId('dragged-item')).toBeVisible();
  await dispatchTouch(page, 'touchMove', [[start[0] + 20, start[1]]]);
  await dispatchTouch(page, 'touchMove', [[x + width / 4, y + height / 4]]);
  await beforeRelease?.();
  await dispatchTouch(page, 'touchEnd', []);
  await expect(page.getByTestId('dragged-item')).toBeHidden();
}

function getSwatch(scope, groupName, colorName) {
  return scope
    .getByRole('radiogroup', {name: groupName, exact: true})
    .getByRole('radio', {name: colorName});
}

async function chooseSetAction(page, setName, action) {
  await getButton(page, `Actions for ${setName}`).click();
  await page.getByRole('menuitem', {name: action}).click();
}

/** Runs `openPicker` and picks a file with that `name` and text. */
async function pickTextFile(page, openPicker, name, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

module.exports = {
  chooseSetAction,
  dragItemBefore,
  getSwatch,
  pickTextFile,
};
