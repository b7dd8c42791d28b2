import {adoptExternalFile, fileSystem} from './fileSystem';

/**
 * Moves a result of react-native-compressor into cache/ and resolves its path. The library returns
 * "/x", "file:/x" or "file:///x"; after some failures it returns nothing, or the source itself.
 */
export async function adoptCompressorOutput(output, sourcePath) {
  const uri = output.replace(/^(file:)?\/+/, 'file:///');
  if (uri === '' || uri === fileSystem.getFileUri(sourcePath)) {
    throw new Error(`The compressor wrote no output for ${sourcePath}`);
  }
  return (await adoptExternalFile(uri)).path;
}
