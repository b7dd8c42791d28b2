const {expect} = require('@playwright/test');

function getList(page) {
  return page.getByRole('region', {name: 'Markups list'});
}

async function openList(page) {
  await page.getByRole('button', {name: 'Markups list', exact: true}).click();
  await expect(getList(page)).toBeVisible();
}

function getRow(page, title) {
  return getList(page).getByRole('row', {name: title, exact: true});
}

/** Waits until the list shows exactly the rows with `titles`, in that order. */
function expectRowTitles(page, titles) {
  const rows = getList(page).locator('[role=row][aria-label]');
  return expect
    .poll(() =>
      rows.evaluateAll(elements => elements.map(row => row.ariaLabel)),
    )
    .toEqual(titles);
}

async function setRowStatus(page, title, status) {
  await getRow(page, title).getByRole('button', {name: 'Status of'}).click();
  await page.getByRole('menuitem', {name: status}).click();
}

async function toggleFilter(page, columnLabel, value) {
  await page.getByRole('button', {name: `Filter by ${columnLabel}`}).click();
  await page.getByRole('menu').getByRole('checkbox', {name: value}).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menu')).toBeHidden();
}

/** The Columns dialog must be open. */
async function addCustomColumn(page, {name, kind, choices}) {
  await page.getByRole('button', {name: 'Add column'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.getByRole('tab', {name: kind}).click();
  if (choices) {
    await page.getByRole('textbox', {name: 'Choices'}).fill(choices.join('\n'));
  }
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('checkbox', {name})).toBeVisible();
}

module.exports = {
  addCustomColumn,
  expectRowTitles,
  getList,
  getRow,
  openList,
  setRowStatus,
  toggleFilter,
};
