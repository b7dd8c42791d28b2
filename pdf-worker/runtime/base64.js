// Uint8Array.fromBase64 and toBase64 need iOS 18.2.
const DIGITS = new TextEncoder().encode(
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/',
);
const PADDING = '='.charCodeAt(0);

export function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/** Several times faster than btoa, whose argument would have to be built one character at a time. */
export function encodeBase64(bytes) {
  const output = new Uint8Array(Math.ceil(bytes.length / 3) * 4);
  for (let input = 0, index = 0; input < bytes.length; input += 3, index += 4) {
    const group =
      (bytes[input] << 16) | (bytes[input + 1] << 8) | bytes[input + 2];
    output[index] = DIGITS[group >> 18];
    output[index + 1] = DIGITS[(group >> 12) & 63];
    output[index + 2] = DIGITS[(group >> 6) & 63];
    output[index + 3] = DIGITS[group & 63];
  }
  const paddingLength = (3 - (bytes.length % 3)) % 3;
  return new TextDecoder().decode(
    output.fill(PADDING, output.length - paddingLength),
  );
}
