const playwright = require('@playwright/test');
const {getFirestore} = require('firebase-admin/firestore');
const {getAdminApp} = require('../../dev/backend/createAccount');
const {openSection, signIn} = require('./account');
const {
  chooseEntryAction,
  getEntry,
  openDocument,
  pickPdfs,
} = require('./documents');
const {encryptPdf} = require('./encryptPdf');
const {
  choosePageAction,
  openPagesScreen,
  savePages,
  togglePage,
} = require('./pages');

// The benchmark uses these helpers too, without the timeout of playwright.config.js.
const expect = playwright.expect.configure({timeout: 30_000});

const PDF_DOWNLOAD_URL = /serveMedia\/[\w-]{36}\?/;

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

async function enterPdfPassword(page, password) {
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await page.keyboard.press('Enter');
}

/** The owner shares `bytes` as the file "Plans". Both users end in the project's browser. */
async function shareProject(owner, colleague, bytes, password) {
  await Promise.all(
    [owner, colleague].map(({page, account}) => signIn(page, account)),
  );
  await pickPdfs(owner.page, [{name: 'Plans.pdf', bytes}]);
  if (password) {
    await enterPdfPassword(owner.page, password);
  }
  await expect(getEntry(owner.page, 'Plans')).toBeVisible();
  await createProject(owner.page, 'Clinic');
  await addMember(owner.page, colleague.account);
  await addPdfs(owner.page, ['Plans']);
  await openProject(colleague.page, 'Clinic');
}

/** Shares `bytes` with a password. The colleague downloads the file and restarts the app, which forgets the password. */
async function shareProtectedFile(owner, colleague, bytes, password) {
  await shareProject(owner, colleague, encryptPdf(bytes, password), password);
  await chooseEntryAction(colleague.page, 'Plans', 'Download');
  await enterPdfPassword(colleague.page, password);
  await expect(getEntry(colleague.page, 'Plans')).toContainText('Synced');
  await colleague.page.reload();
  await openProject(colleague.page, 'Clinic');
}

/** Checks in a new PDF of "Plans", from the project's browser. */
async function checkInRotatedPage(page) {
  await checkOut(page, 'Plans');
  await openDocument(page, 'Plans');
  await openPagesScreen(page);
  await togglePage(page, 1);
  await choosePageAction(page, 'Rotate left');
  await savePages(page);
  await page.getByRole('button', {name: 'Check in'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Check in'})
    .click();
}

/** Resolves when the server has rendered the tiles of the only file in the user's only project. */
async function waitForTiles(userId) {
  const projects = await getFirestore(getAdminApp())
    .collection('projects')
    .where('memberIds', 'array-contains', userId)
    .get();
  const readTiles = async () =>
    (await projects.docs[0].ref.collection('files').get()).docs[0].get('tiles');
  await expect.poll(readTiles, {timeout: 100_000}).toBeTruthy();
}

/** Holds back the download of every PDF, but not of tiles. Resolves a function that lets them through. */
async function holdPdfDownloads(page) {
  let releaseDownloads;
  const release = new Promise(resolve => (releaseDownloads = resolve));
  await page
    .context()
    .route(PDF_DOWNLOAD_URL, route => release.then(() => route.continue()));
  return releaseDownloads;
}

const getTileImages = page => page.locator('img[src*="-tile-"]');

module.exports = {
  checkInRotatedPage,
  enterPdfPassword,
  PDF_DOWNLOAD_URL,
  shareProject,
  shareProtectedFile,
  getTileImages,
  holdPdfDownloads,
  waitForTiles,
  addMember,
  addPdfs,
  checkOut,
  createProject,
  openProject,
};
