const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {openSection, signIn} = require('../support/account');
const {importPdf} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {setOnline} = require('../support/network');
const {
  confirmJoin,
  enterSessionId,
  fillSessionSetup,
  openSessionTab,
  openStartedSession,
  sendChatMessage,
  submitSessionSetup,
} = require('../support/sessions');
const {chooseTool, dragOnSheet, waitForSheet} = require('../support/viewer');

const SESSION_NAME = 'Level 1 coordination';

test('sessions', async ({page, account, openDevice, capture}) => {
  test.slow();
  const guest = await openDevice('Architect');
  await Promise.all([signIn(page, account), signIn(guest.page, guest.account)]);
  await importPdf(
    page,
    'Floor plans',
    await createSampleDrawings({sheetNumbers: ['A101', 'A102']}),
  );
  await importPdf(
    page,
    'Site plan',
    await createSampleDrawings({sheetNumbers: ['C101']}),
  );
  await openSection(page, 'Sessions');
  await expect(page.getByText('Review drawings together')).toBeVisible();
  await capture('sessions-empty');

  await enterSessionId(page, '000 000 002');
  await expect(page.getByText('There’s no active session')).toBeVisible();
  await capture('session-join-error');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await fillSessionSetup(page, SESSION_NAME, ['Floor plans', 'Site plan']);
  await capture('session-setup');
  const sessionId = await submitSessionSetup(page);
  await capture('session-ready');
  await enterSessionId(guest.page, sessionId);
  await expect(guest.page.getByText(SESSION_NAME)).toBeVisible();
  await capture('session-join', guest.page);
  // In sequence: the emulator can lose a write that commits while a listener starts.
  await confirmJoin(guest.page, SESSION_NAME);
  await openStartedSession(page);

  await chooseTool(guest.page, 'Arrow');
  await dragOnSheet(guest.page, [
    [400, 500],
    [700, 700],
  ]);
  await openSessionTab(guest.page, 'Chat');
  await sendChatMessage(
    guest.page,
    'The door at Exam 2 swings into the corridor. Can we reverse it?',
  );
  await openSessionTab(page, 'Chat');
  await sendChatMessage(page, 'Yes, the frame isn’t ordered yet.');
  await capture('session-chat');
  for (const tabName of ['Activity', 'Files', 'People']) {
    await openSessionTab(page, tabName);
    await capture(`session-${tabName.toLowerCase()}`);
  }
  await page.getByRole('button', {name: 'Permissions for Architect'}).click();
  await capture('session-permissions');
  await page.getByRole('switch', {name: 'Mark up'}).click();
  await expect(
    guest.page.getByText('The host has turned off markups for you.'),
  ).toBeVisible();
  await capture('session-view-only', guest.page);
  await page.getByRole('button', {name: 'Remove from session'}).click();
  await expect(page.getByRole('dialog', {name: /^Remove/})).toBeVisible();
  await capture('session-remove-attendee');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Follow Architect'}).click();
  await waitForSheet(page);
  await capture('session-following');
  await page.getByRole('button', {name: 'Stop following'}).click();

  await setOnline(guest.page, false);
  await capture('session-offline', guest.page);
  await guest.page.getByRole('button', {name: 'Back'}).click();
  await expect(
    guest.page.getByRole('heading', {name: 'Sessions'}),
  ).toBeVisible();
  await capture('sessions-offline', guest.page);
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('heading', {name: 'Sessions'})).toBeVisible();
  await capture('sessions');
  await page.getByRole('button', {name: `Open ${SESSION_NAME}`}).click();
  await openSessionTab(page, 'People');
  await page.getByRole('button', {name: 'End session'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'End session'})
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('session-ended');
});
