// Uint8Array.fromBase64 and toBase64 need iOS 18.2.
const MAX_ARGUMENT_COUNT = 0x8000;

export function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export function encodeBase64(bytes) {
  let binary = '';
  for (let index = 0; index < bytes.length; index += MAX_ARGUMENT_COUNT) {
    const part = bytes.subarray(index, index + MAX_ARGUMENT_COUNT);
    binary += String.fromCharCode.apply(null, part);
  }
  return btoa(binary);
}
