import {AppError} from './errors';

/**
 * Lets the user pick a UTF-8 text file and resolves `{name, text}`. Rejects with AppError `cancelled`,
 * `tooLargeCode` above `maxBytes`, or `invalidCode` when the file cannot be read as text.
 */
export async function pickTextFile(
  {documentPicker, fileSystem},
  {maxBytes, tooLargeCode, invalidCode},
) {
  // Cloud drives and mail apps label JSON and SVG files with many MIME types.
  const [file] = await documentPicker.pickFiles({
    kinds: ['any'],
    allowMultiple: false,
  });
  if (!file) {
    throw new AppError('cancelled', 'No file was picked');
  }
  if (file.error) {
    throw file.error;
  }
  try {
    if (file.sizeBytes > maxBytes) {
      throw new AppError(
        tooLargeCode,
        `sizeBytes ${file.sizeBytes} exceeds ${maxBytes}`,
        {maxBytes},
      );
    }
    const text = await fileSystem.readText(file.path).catch(cause => {
      throw new AppError(invalidCode, `"${file.name}" is not UTF-8 text`, {
        cause,
      });
    });
    return {name: file.name, text};
  } finally {
    await fileSystem.remove(file.path);
  }
}
