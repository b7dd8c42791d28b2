const {expect} = require('@playwright/test');
const {openSection} = require('./account');
const {waitForSheet} = require('./viewer');

async function fillSessionSetup(page, name, documentNames) {
  await openSection(page, 'Sessions');
  await page.getByRole('button', {name: 'Start session'}).click();
  await page.getByRole('textbox', {name: 'Session name'}).fill(name);
  for (const documentName of documentNames) {
    await page.getByRole('checkbox', {name: documentName}).click();
  }
}

/** Resolves the session's id as it is shown. */
async function submitSessionSetup(page) {
  await page.getByRole('button', {name: 'Start session'}).click();
  return page.getByRole('group', {name: 'Session ID'}).innerText();
}

async function openStartedSession(page) {
  await page.getByRole('button', {name: 'Open session'}).click();
  await waitForSheet(page);
}

async function enterSessionId(page, sessionId) {
  await openSection(page, 'Sessions');
  await page.getByRole('button', {name: 'Join session'}).click();
  await page.getByRole('textbox', {name: 'Session ID'}).fill(sessionId);
}

async function confirmJoin(page, name) {
  await expect(page.getByRole('dialog').getByText(name)).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Join', exact: true})
    .click();
  await waitForSheet(page);
}

async function openSessionTab(page, tabName) {
  const button = page.getByRole('button', {name: /^Session(,|$)/});
  if ((await button.getAttribute('aria-selected')) !== 'true') {
    await button.click();
  }
  await page
    .getByRole('tablist', {name: 'Session'})
    .getByRole('tab', {name: tabName})
    .click();
}

async function sendChatMessage(page, text) {
  const field = page.getByRole('textbox', {name: 'Write a message'});
  await field.fill(text);
  await page.getByRole('button', {name: 'Send message'}).click();
  await expect(field).toHaveValue('');
}

module.exports = {
  confirmJoin,
  enterSessionId,
  fillSessionSetup,
  openSessionTab,
  openStartedSession,
  sendChatMessage,
  submitSessionSetup,
};
