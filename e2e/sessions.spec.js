const {createSampleDrawings} = require('../dev/sampleDrawings');
const {signIn} = require('./support/account');
const {importPdf} = require('./support/documents');
const {expect, test: baseTest} = require('./support/fixtures');
const {setOnline} = require('./support/network');
const {
  confirmJoin,
  enterSessionId,
  fillSessionSetup,
  openSessionTab,
  openStartedSession,
  sendChatMessage,
  submitSessionSetup,
} = require('./support/sessions');
const {
  chooseTool,
  dragOnSheet,
  getSheetTransform,
  pinchSheet,
  waitForSheet,
} = require('./support/viewer');

const test = baseTest.extend({
  /** The session's documents. */
  sheetNumbersByName: [{Plans: ['A101']}, {option: true}],

  /** The page of a guest who has joined the session that `page` hosts. */
  guestPage: async ({page, account, openDevice, sheetNumbersByName}, use) => {
    const guest = await openDevice('Architect');
    await Promise.all([
      signIn(page, account),
      signIn(guest.page, guest.account),
    ]);
    for (const [name, sheetNumbers] of Object.entries(sheetNumbersByName)) {
      await importPdf(page, name, await createSampleDrawings({sheetNumbers}));
    }
    await fillSessionSetup(
      page,
      'Level 1 review',
      Object.keys(sheetNumbersByName),
    );
    const sessionId = await submitSessionSetup(page);
    await enterSessionId(guest.page, sessionId.replaceAll(' ', '-'));
    // In sequence: the emulator does not report a write that commits while a listener starts.
    await confirmJoin(guest.page, 'Level 1 review');
    await openStartedSession(page);
    await use(guest.page);
  },
});

async function followHost(guestPage) {
  await openSessionTab(guestPage, 'People');
  await guestPage.getByRole('button', {name: 'Follow Site lead'}).click();
  await expect(guestPage.getByText('Following Site lead')).toBeVisible();
}

// The 3 s of the specification is a row of the benchmark.
async function openGuestPermissions(page) {
  await openSessionTab(page, 'People');
  await page.getByRole('button', {name: 'Permissions for Architect'}).click();
}

test('acceptance 10: the attendee’s tools disappear when the host turns markup off', async ({
  page,
  guestPage,
}) => {
  const penTool = guestPage.getByRole('button', {name: 'Pen', exact: true});
  await expect(penTool).toBeVisible();
  await openGuestPermissions(page);

  await page.getByRole('switch', {name: 'Mark up'}).click();

  await expect(penTool).toBeHidden();
  await expect(
    guestPage.getByText('The host has turned off markups for you.'),
  ).toBeVisible();
});

test('an attendee who loses markup keeps no tool options and no empty rail', async ({
  page,
  guestPage,
}) => {
  await chooseTool(guestPage, 'Pen');
  await openGuestPermissions(page);

  await page.getByRole('switch', {name: 'Mark up'}).click();

  await expect(guestPage.getByRole('toolbar', {name: /^Tool/})).toHaveCount(0);
  await expect(guestPage.getByRole('button', {name: 'Back'})).toBeVisible();
});

test('a zoomed-in attendee keeps the view when the host turns markup off', async ({
  page,
  guestPage,
}) => {
  await pinchSheet(guestPage, [900, 700], 3);
  const transform = await getSheetTransform(guestPage);
  await openGuestPermissions(page);

  await page.getByRole('switch', {name: 'Mark up'}).click();

  await expect(guestPage.getByRole('toolbar', {name: /^Tool/})).toHaveCount(0);
  await waitForSheet(guestPage);
  expect(await getSheetTransform(guestPage)).toEqual(transform);
});

test('cancelling a removal returns to the attendee’s permissions', async ({
  page,
  guestPage,
}) => {
  await openGuestPermissions(page);
  await page.getByRole('button', {name: 'Remove from session'}).click();

  await page.getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByRole('switch', {name: 'Mark up'})).toBeVisible();
  await expect(guestPage.getByRole('button', {name: 'Select'})).toBeVisible();
});

test('the host removes an attendee after confirming', async ({
  page,
  guestPage,
}) => {
  await openGuestPermissions(page);
  await page.getByRole('button', {name: 'Remove from session'}).click();

  await page
    .getByRole('dialog', {name: 'Remove Architect?'})
    .getByRole('button', {name: 'Remove from session'})
    .click();

  await expect(
    guestPage.getByRole('toolbar', {name: 'Tools', exact: true}),
  ).toBeHidden();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an attendee sees only the save, print and add actions that the host permits', async ({
  page,
  guestPage,
}) => {
  const addButton = guestPage.getByRole('button', {name: 'Add document'});
  const shareButton = guestPage.getByRole('button', {
    name: 'Share',
    exact: true,
  });
  const printButton = guestPage.getByRole('button', {name: 'Print'});
  await openSessionTab(guestPage, 'Files');
  await expect(shareButton).toBeVisible();
  await expect(addButton).toBeHidden();
  await openGuestPermissions(page);

  await page.getByRole('switch', {name: 'Add documents'}).click();
  await expect(addButton).toBeVisible();

  await page.getByRole('switch', {name: 'Save and share'}).click();
  await expect(shareButton).toBeHidden();
  await expect(printButton).toBeVisible();

  await page.getByRole('switch', {name: 'Print'}).click();
  await expect(printButton).toBeHidden();
});

test('chat delivers a message, and asks to reconnect when offline', async ({
  page,
  guestPage,
}) => {
  await openSessionTab(page, 'Chat');
  await openSessionTab(guestPage, 'Chat');

  await sendChatMessage(page, 'Look at grid line B.');
  await expect(guestPage.getByText('Look at grid line B.')).toBeVisible();

  await setOnline(guestPage, false);
  await expect(
    guestPage.getByRole('heading', {name: 'Offline — reconnect to continue'}),
  ).toBeVisible();
  await expect(
    guestPage.getByRole('textbox', {name: 'Write a message'}),
  ).toBeHidden();
});

test.describe('following', () => {
  test.use({sheetNumbersByName: {Plans: ['A101', 'A102'], Site: ['C101']}});

  test('acceptance 11: a follower’s page changes with the host’s, and a pan stops following', async ({
    page,
    guestPage,
  }) => {
    await followHost(guestPage);

    await page.getByRole('button', {name: 'Next page'}).click();
    await expect(guestPage.getByText('2 of 2')).toBeVisible();
    await waitForSheet(guestPage);
    await expect(guestPage.getByText('Following Site lead')).toBeVisible();
    await dragOnSheet(guestPage, [
      [500, 600],
      [700, 700],
    ]);

    await expect(guestPage.getByText('Following Site lead')).toBeHidden();
  });

  test('a follower mirrors the host’s document and zoom', async ({
    page,
    guestPage,
  }) => {
    await followHost(guestPage);

    await openSessionTab(page, 'Files');
    await page.getByRole('button', {name: /^Site/}).click();
    await expect(page.getByRole('heading', {name: 'Site'})).toBeVisible();
    await waitForSheet(page);
    await pinchSheet(page, [600, 500], 3);

    await expect(guestPage.getByRole('heading', {name: 'Site'})).toBeVisible();
    const {scale} = await getSheetTransform(page);
    await expect
      .poll(async () => (await getSheetTransform(guestPage)).scale)
      .toBeCloseTo(scale, 2);
  });
});

test.describe('a follower', () => {
  test.beforeEach(async ({guestPage}) => {
    await followHost(guestPage);
  });

  /** Resolves the page point in the centre of the part that no panel covers. */
  async function getVisibleCenter(page) {
    const {x, y, width, height} = await page
      .getByTestId('visible-sheet-area')
      .boundingBox();
    const {left, top, scale} = await getSheetTransform(page);
    return [x + width / 2 - left, y + height / 2 - top].map(
      length => length / scale,
    );
  }

  test('keeps the centre of the host’s view above a docked list', async ({
    page,
    guestPage,
  }) => {
    await pinchSheet(page, [600, 500], 3);

    await guestPage.getByRole('button', {name: 'Markups list'}).click();

    const hostCenter = await getVisibleCenter(page);
    await expect
      .poll(() => getVisibleCenter(guestPage))
      .toEqual(hostCenter.map(value => expect.closeTo(value, -1)));
  });

  test('can stop while a tool’s options are shown', async ({guestPage}) => {
    await chooseTool(guestPage, 'Highlight');

    await guestPage.getByRole('button', {name: 'Stop following'}).click();

    await expect(guestPage.getByText('Following Site lead')).toBeHidden();
  });

  test('stops by choosing a markup in the list', async ({page, guestPage}) => {
    await chooseTool(page, 'Shapes', 'Ellipse');
    await dragOnSheet(page, [
      [500, 400],
      [700, 500],
    ]);
    await guestPage.getByRole('button', {name: 'Markups list'}).click();

    await guestPage
      .getByRole('row', {name: 'Ellipse'})
      .getByText('Ellipse')
      .click();

    await expect(guestPage.getByText('Following Site lead')).toBeHidden();
  });
});

test('an unknown session ID gets one clear message', async ({
  page,
  account,
}) => {
  await signIn(page, account);

  await enterSessionId(page, '000 000 002');

  await expect(
    page.getByText('There’s no active session with that ID.'),
  ).toBeVisible();
});
