import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

export const ENCRYPTION_SECRET = 'STORAGE_CREDENTIALS_KEY';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function getKey() {
  const key = Buffer.from(process.env[ENCRYPTION_SECRET] ?? '', 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Error(
      `${ENCRYPTION_SECRET} must be ${KEY_BYTES} bytes in base64`,
    );
  }
  return key;
}

/** Returns `value` as ciphertext that decrypts only with the same `context` string. */
export function encryptJson(value, context) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, getKey(), nonce);
  cipher.setAAD(Buffer.from(context));
  const body = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...body]).toString(
    'base64url',
  );
}

/** Returns null when `ciphertext` was altered, or made with another key or context. */
export function decryptJson(ciphertext, context) {
  const key = getKey();
  const bytes = Buffer.from(ciphertext, 'base64url');
  const bodyOffset = NONCE_BYTES + TAG_BYTES;
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(context));
    decipher.setAuthTag(bytes.subarray(NONCE_BYTES, bodyOffset));
    const body = [
      decipher.update(bytes.subarray(bodyOffset)),
      decipher.final(),
    ];
    return JSON.parse(Buffer.concat(body));
  } catch {
    return null;
  }
}
