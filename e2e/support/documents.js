const {expect} = require('@playwright/test');

/** The card of a document, or the tile of a directory. */
function getEntry(page, name) {
  return page.getByRole('group', {name, exact: true});
}

/** Presses "Import PDF" and picks `files`, a list of `{name, bytes}`. */
async function pickPdfs(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: 'Import PDF'}).click(),
  ]);
  await chooser.setFiles(
    files.map(({name, bytes}) => ({
      name,
      mimeType: 'application/pdf',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Imports `bytes` as the document `name`, which has no extension, and waits for its card. */
async function importPdf(page, name, bytes) {
  await pickPdfs(page, [{name: `${name}.pdf`, bytes}]);
  await expect(getEntry(page, name)).toBeVisible({timeout: 60_000});
}

function openDocument(page, name) {
  return page.getByRole('button', {name: `Open ${name}`, exact: true}).click();
}

async function chooseEntryAction(page, name, action) {
  await page
    .getByRole('button', {name: `Actions for ${name}`, exact: true})
    .click();
  await page.getByRole('menuitem', {name: action}).click();
}

async function createDirectory(page, name) {
  await page.getByRole('button', {name: 'New folder'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.getByRole('button', {name: 'Create'}).click();
  await expect(getEntry(page, name)).toBeVisible();
}

module.exports = {
  chooseEntryAction,
  createDirectory,
  getEntry,
  importPdf,
  openDocument,
  pickPdfs,
};
