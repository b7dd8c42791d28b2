import {z} from 'zod';
import {accountText} from 'localization/account';
import {commonText} from 'localization/common';

const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_INITIALS_LENGTH = 3;

/** White initials have a contrast of at least 4.5:1 on each of these. */
export const PROFILE_COLORS = {
  blue: '#1668DC',
  teal: '#0B7A70',
  green: '#17663A',
  purple: '#7B3FC4',
  pink: '#BE2272',
  red: '#C62A1E',
  slate: '#4A5461',
};

/** The fields of `users/{uid}`. firestore.rules enforces the same limits. */
export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, accountText.nameMissing)
    .max(MAX_DISPLAY_NAME_LENGTH, commonText.tooLong(MAX_DISPLAY_NAME_LENGTH)),
  initials: z
    .string()
    .trim()
    .toUpperCase()
    .min(1, accountText.initialsInvalid)
    .max(MAX_INITIALS_LENGTH, accountText.initialsInvalid),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
});

/** Returns the first letters of the first and last words, or a single word's first two. */
export function getInitials(displayName) {
  const words = displayName.normalize('NFC').match(/[\p{L}\p{N}][^\s]*/gu) ?? [
    '?',
  ];
  const [firstLetter, secondLetter = ''] = words[0];
  const [lastLetter] = words.length > 1 ? words.at(-1) : [secondLetter];
  const initials = (firstLetter + lastLetter).toUpperCase();
  return initials.length <= MAX_INITIALS_LENGTH ? initials : firstLetter;
}

/** The same `seed`, a user id or a name, always gives the same colour. */
export function getDefaultProfileColor(seed) {
  const colors = Object.values(PROFILE_COLORS);
  const sum = Array.from(seed).reduce(
    (total, character) => total + character.codePointAt(0),
    0,
  );
  return colors[sum % colors.length];
}

export function createProfile(userId, name) {
  const displayName = name.trim().slice(0, MAX_DISPLAY_NAME_LENGTH);
  return {
    displayName,
    initials: getInitials(displayName),
    color: getDefaultProfileColor(userId),
  };
}
