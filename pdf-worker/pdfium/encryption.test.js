import {PDFDocument} from 'pdf-lib';
import {createNodeHost} from '../../test/pdfWorker/createNodeHost';
import {loadPdf} from '../pdfLib/loadPdf';
import {savePdf} from '../pdfLib/savePdf';
import {openDocument} from './documentCache';
import {encryptPdf} from './encryption';

const PRINT_PERMISSION = 4;

async function createHostWithEncryptedFile() {
  const host = createNodeHost();
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage([200, 100]);
  const encryption = {
    userPassword: 'sésame',
    ownerPassword: 'owner',
    permissions: PRINT_PERMISSION,
  };
  await host.writeFile(
    'locked.pdf',
    await encryptPdf(await pdfDocument.save(), encryption, host),
  );
  return host;
}

test.each([
  [undefined, 'passwordRequired'],
  ['guess', 'wrongPassword'],
])('opening with password %s fails with %s', async (password, code) => {
  const host = await createHostWithEncryptedFile();

  await expect(
    openDocument({path: 'locked.pdf', password}, host),
  ).rejects.toMatchObject({code});
});

test('a decrypted document is saved with its password and permissions', async () => {
  const host = await createHostWithEncryptedFile();
  const original = await loadPdf(
    {path: 'locked.pdf', password: 'sésame'},
    host,
  );

  await host.writeFile('saved.pdf', await savePdf(original, host));

  const saved = await loadPdf({path: 'saved.pdf', password: 'sésame'}, host);
  expect(saved.encryption.permissions).toBe(original.encryption.permissions);
  await expect(openDocument({path: 'saved.pdf'}, host)).rejects.toMatchObject({
    code: 'passwordRequired',
  });
});
