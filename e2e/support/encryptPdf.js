const {execFileSync} = require('node:child_process');
const {mkdtempSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');

/** Returns `bytes` encrypted by qpdf. `restrictions` are its options, such as '--annotate=n'. */
function encryptPdf(bytes, userPassword, restrictions = []) {
  const directory = mkdtempSync(path.join(tmpdir(), 'keelmark-'));
  const inputPath = path.join(directory, 'input.pdf');
  try {
    writeFileSync(inputPath, bytes);
    return execFileSync('qpdf', [
      '--encrypt',
      userPassword,
      'owner',
      '256',
      ...restrictions,
      '--',
      inputPath,
      '-',
    ]);
  } finally {
    rmSync(directory, {recursive: true});
  }
}

module.exports = {encryptPdf};
