const SESSION_ID_LENGTH = 9;

/** Returns the nine digits of an id typed with any spaces, dashes or invisible format characters, or null. */
export function parseSessionId(text) {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\u2010-\u2015\u2212-]/gu, '');
  return digits.length === SESSION_ID_LENGTH && /^\d+$/.test(digits)
    ? digits
    : null;
}

export function formatSessionId(sessionId) {
  return sessionId.match(/\d{3}/g).join(' ');
}
