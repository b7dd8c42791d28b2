import {foldName} from 'localization/collation';

const MAX_STEM_LENGTH = 120;

/** Replaces the characters that one of the providers, or Windows, forbids in a file name. */
export function getFileName(documentName) {
  const stem = Array.from(documentName).slice(0, MAX_STEM_LENGTH).join('');
  return `${stem.replace(/^\.|[/\\:*?"<>|\p{Cc}]/gu, '-')}.pdf`;
}

/** Returns `name`, or else the first of "name 2", "name 3"... that `takenNames` lacks in any case. */
export function createUniqueName(name, takenNames) {
  const foldedNames = new Set(takenNames.map(foldName));
  let candidate = name;
  for (let number = 2; foldedNames.has(foldName(candidate)); number += 1) {
    candidate = `${name} ${number}`;
  }
  return candidate;
}
