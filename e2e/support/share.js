import {readFile} from 'node:fs/promises';

export function getDialog(page, name = 'Share') {
  return page.getByRole('dialog', {name});
}

/** Presses the button `name`, Share or Report, and chooses `format` in its dialog. */
export async function openExportDialog(page, name, format) {
  await page.getByRole('button', {name, exact: true}).click();
  if (format) {
    await getDialog(page, name).getByRole('radio', {name: format}).click();
  }
}

/** Confirms the open dialog and resolves `{fileName, bytes}` of the file that leaves the app. */
export async function receiveExport(page, buttonName = 'Share') {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 120_000}),
    page
      .getByRole('dialog')
      .getByRole('button', {name: buttonName, exact: true})
      .click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
