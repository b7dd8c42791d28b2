const {PDFDocument, PDFString} = require('pdf-lib');
const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {openSection, signIn} = require('../support/account');
const {getButton} = require('../support/buttons');
const {expect, test} = require('../support/fixtures');
const {
  chooseSetAction,
  dragItemBefore,
  getSwatch,
  pickTextFile,
} = require('../support/tools');
const {
  chooseTool,
  dragOnSheet,
  openInViewer,
  tapSheet,
} = require('../support/viewer');

/** A tablet opens the panel with the selection; a phone offers a button. */
async function openDetails(page) {
  const button = getButton(page, 'Details');
  await expect(
    button.or(page.getByRole('radiogroup', {name: 'Status'})),
  ).toBeVisible();
  if (await button.isVisible()) {
    await button.click();
  }
}

async function createReviewedPlan() {
  const pdf = await PDFDocument.load(
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  const annotation = pdf.context.obj({
    Type: 'Annot',
    Subtype: 'Square',
    Rect: [640, 800, 800, 1030],
    C: [0, 0.4, 0.8],
    T: PDFString.of('Mechanical engineer'),
    Subj: PDFString.of(
      'Exhaust grille location to be coordinated with the light fixtures',
    ),
    Contents: PDFString.of(
      'Exam 1 needs its own exhaust. See the mechanical set.',
    ),
    M: PDFString.of('D:20260608094100Z'),
  });
  pdf.getPage(0).node.addAnnot(pdf.context.register(annotation));
  return pdf.save();
}

test('details of other markups', async ({page, account, capture}) => {
  await openInViewer(page, account, await createReviewedPlan());
  await tapSheet(page, [720, 380]);
  await openDetails(page);
  await expect(page.getByText('made in another app')).toBeVisible();
  await capture('details-foreign');
  await getButton(page, 'Close').click();

  await chooseTool(page, 'Shapes', 'Ellipse');
  await dragOnSheet(page, [
    [300, 300],
    [520, 480],
  ]);
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', {name: 'Select more'}).click();
  await tapSheet(page, [720, 380]);
  await openDetails(page);
  await expect(page.getByRole('region', {name: '2 markups'})).toBeVisible();
  await capture('details-several');
});

test('markup panels', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );

  await chooseTool(page, 'Symbols');
  await expect(getButton(page, 'Drywall')).toBeVisible();
  await capture('symbols');
  await page.getByRole('searchbox').fill('elevator');
  await capture('symbols-no-matches');
  await getButton(page, 'Clear search').click();
  await getButton(page, 'Drywall').click();
  await capture('symbols-tool-options');

  await tapSheet(page, [700, 330]);
  await page
    .getByRole('textbox', {name: 'Comment'})
    .fill(
      'Corner bead cracked beside the window. Patch, sand and prime before final paint.',
    );
  await page.getByRole('radio', {name: 'Accepted'}).click();
  await page
    .getByRole('textbox', {name: 'Write a reply'})
    .fill('Crew is on this floor tomorrow.');
  await getButton(page, 'Send reply').click();
  await expect(page.getByRole('listitem')).toBeVisible();
  await capture('details');
  await getButton(page, 'Close').click();

  await chooseTool(page, 'Stamp');
  await expect(getButton(page, 'APPROVED')).toBeVisible();
  await capture('stamps');
  await getButton(page, 'New stamp').click();
  await page.getByRole('textbox', {name: 'Stamp text'}).fill('Hold for RFI');
  await capture('stamps-new');
  await getButton(page, 'Cancel').click();

  await chooseTool(page, 'My tools');
  await expect(getButton(page, 'Patch wall')).toBeVisible();
  await capture('my-tools');

  await chooseTool(page, 'Arrow', 'Arrow');
  await getButton(page, 'More style options').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('tool-style');
  await getButton(page, 'Done').click();

  await chooseTool(page, 'Cloud', 'Cloud');
  await dragOnSheet(page, [
    [300, 300],
    [600, 480],
  ]);
  await openDetails(page);
  await page.getByRole('tab', {name: 'Style'}).click();
  await getSwatch(page, 'Fill', 'Red').click();
  await capture('style');
  await getSwatch(page, 'Colour', 'Any colour').click();
  await page.getByRole('img', {name: 'Colour spectrum'}).click();
  await capture('style-any-colour');

  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', {name: 'Lock'}).click();
  await expect(page.getByText('This markup is locked.')).toBeVisible();
  await capture('details-locked');
});

test('tool collection', async ({page, account, capture}) => {
  await signIn(page, account);
  await openSection(page, 'Tools');
  await expect(getButton(page, 'Patch wall')).toBeVisible();
  await capture('tools');

  await dragItemBefore(
    page,
    getButton(page, 'Repair floor'),
    getButton(page, 'Touch up paint'),
    () => capture('tools-dragging'),
  );

  await getButton(page, 'Question').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('tools-editor');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'New tool in Punch walk').click();
  await expect(getButton(page, 'Ellipse')).toBeVisible();
  await capture('tools-new');
  await getButton(page, 'Close').click();

  for (const name of ['Punch walk', 'Design review']) {
    await chooseSetAction(page, name, 'Delete set');
    await capture('tools-delete-set');
    await getButton(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await pickTextFile(
    page,
    () => getButton(page, 'Import set').click(),
    'Notes.json',
    'plain text',
  );
  await expect(page.getByText('Not a valid tool set')).toBeVisible();
  await expect(page.getByTestId('toastAnimatedContainer')).toHaveCSS(
    'opacity',
    '1',
  );
  await capture('tools-empty');
});
