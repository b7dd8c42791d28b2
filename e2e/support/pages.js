const {expect} = require('@playwright/test');

const getPagesScreen = page =>
  page.getByRole('dialog', {name: 'Pages', exact: true});

/** A page's tile in `scope`, by its position. */
const getTile = (scope, number) =>
  scope.getByRole('button', {name: new RegExp(`^Page ${number}(,|$)`)});

async function openPagesScreen(page) {
  await page.getByRole('button', {name: 'Pages', exact: true}).click();
  await expect(
    getPagesScreen(page).getByTestId('page-thumbnail').first(),
  ).toBeVisible();
}

function togglePage(page, number) {
  return getPagesScreen(page)
    .getByRole('checkbox', {name: `Select page ${number}`, exact: true})
    .click();
}

/** Presses a button of the toolbar and, if given, an item of its menu. */
async function choosePageAction(page, action, menuItem) {
  await page
    .getByRole('toolbar', {name: 'Page actions'})
    .getByRole('button', {name: action, exact: true})
    .click();
  if (menuItem) {
    await page.getByRole('menuitem', {name: menuItem}).click();
  }
}

async function savePages(page) {
  await getPagesScreen(page)
    .getByRole('button', {name: 'Save', exact: true})
    .click();
  await expect(getPagesScreen(page)).toBeHidden({timeout: 120_000});
}

/** Opens the Search panel and resolves it. */
async function openSearch(page) {
  await page.getByRole('button', {name: 'Search', exact: true}).click();
  return page.getByRole('region', {name: 'Search', exact: true});
}

/** Opens the Bookmarks panel and resolves it. */
async function openBookmarks(page) {
  await page.getByRole('button', {name: 'Bookmarks', exact: true}).click();
  return page.getByRole('region', {name: 'Bookmarks', exact: true});
}

async function addBookmark(page, title) {
  await page.getByRole('button', {name: 'Bookmark this page'}).click();
  const dialog = page.getByRole('dialog', {name: 'New bookmark'});
  await dialog.getByRole('textbox', {name: 'Name'}).fill(title);
  await dialog.getByRole('button', {name: 'Add'}).click();
  await expect(dialog).toBeHidden({timeout: 60_000});
}

module.exports = {
  addBookmark,
  choosePageAction,
  getPagesScreen,
  getTile,
  openBookmarks,
  openPagesScreen,
  openSearch,
  savePages,
  togglePage,
};
