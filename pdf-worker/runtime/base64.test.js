import fc from 'fast-check';
import {encodeBase64} from './base64';

test('encodes bytes of any length as Node.js does', () => {
  fc.assert(
    fc.property(
      fc.uint8Array(),
      bytes => encodeBase64(bytes) === Buffer.from(bytes).toString('base64'),
    ),
    {seed: 7},
  );
});
