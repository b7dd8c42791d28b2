import {createFileTransferStandIn} from '../../standIns/createFileTransferStandIn';
import {fileSystem} from './fileSystem';

export const fileTransfer = createFileTransferStandIn({
  fileSystem,
  encodeBase64: bytes => bytes.toBase64(),
  decodeBase64: base64 => Uint8Array.fromBase64(base64),
});
