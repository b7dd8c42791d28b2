/** Returns #RRGGBB. `hue` is in degrees; `saturation` and `lightness` are fractions. */
export function convertHslToHex(hue, saturation, lightness) {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  const channels = [0, 8, 4].map(offset => {
    const sector = (offset + hue / 30) % 12;
    const value =
      lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(value * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

/** Returns #RRGGBB for three or six hexadecimal digits with an optional #, and null for other text. */
export function parseColorCode(text) {
  const digits = text.trim().replace(/^#/, '').toUpperCase();
  if (/^[0-9A-F]{3}$/.test(digits)) {
    return `#${digits.replace(/./g, '$&$&')}`;
  }
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
}
