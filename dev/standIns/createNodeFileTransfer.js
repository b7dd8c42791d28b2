import {createFileTransferStandIn} from './createFileTransferStandIn';

export function createNodeFileTransfer(fileSystem) {
  return createFileTransferStandIn({
    fileSystem,
    encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
    decodeBase64: base64 => Buffer.from(base64, 'base64'),
  });
}
