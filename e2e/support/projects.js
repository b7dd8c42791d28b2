const {expect} = require('@playwright/test');
const {openSection} = require('./account');
const {getEntry} = require('./documents');

async function openProject(page, name) {
  await openSection(page, 'Projects');
  await page.getByRole('button', {name: `Open ${name}`, exact: true}).click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

/** Ends in the new project's browser. */
async function createProject(page, name) {
  await openSection(page, 'Projects');
  await page.getByRole('button', {name: 'New project'}).click();
  await page.getByRole('textbox', {name: 'Project name'}).fill(name);
  await page.getByRole('button', {name: 'Create'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await openProject(page, name);
}

async function addMember(page, {email, displayName}) {
  await page.getByRole('button', {name: 'Members'}).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', {name: 'Email address'}).fill(email);
  await dialog.getByRole('button', {name: 'Add', exact: true}).click();
  await expect(dialog.getByText(displayName, {exact: true})).toBeVisible();
  await dialog.getByRole('button', {name: 'Close'}).click();
}

/** Adds documents to the open project, into `directoryPath` if given. */
async function addPdfs(page, names, directoryPath = '') {
  await page.getByRole('button', {name: 'Add PDFs'}).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', {name: 'Folder'}).fill(directoryPath);
  for (const name of names) {
    await dialog.getByRole('checkbox', {name}).click();
  }
  await dialog.getByRole('button', {name: /^Add \d/}).click();
  await expect(dialog).toBeHidden();
  for (const name of directoryPath ? [] : names) {
    await expect(getEntry(page, name)).toContainText('Synced');
  }
}

async function checkOut(page, name) {
  await getEntry(page, name).getByRole('button', {name: 'Check out'}).click();
  await expect(getEntry(page, name)).toContainText('Checked out by you');
}

module.exports = {
  addMember,
  addPdfs,
  checkOut,
  createProject,
  openProject,
};
