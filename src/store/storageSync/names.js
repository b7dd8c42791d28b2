import {foldName} from 'localization/collation';
import {connectionsText} from 'localization/connections';

const MAX_STEM_LENGTH = 120;

const truncateName = (name, length) =>
  Array.from(name).slice(0, length).join('');

/** Replaces the characters that one of the providers, or Windows, forbids in a file name. */
export function getFileName(documentName) {
  const stem = truncateName(documentName, MAX_STEM_LENGTH);
  return `${stem.replace(/^\.|[/\\:*?"<>|\p{Cc}]/gu, '-')}.pdf`;
}

/** Shortens `documentName` first, so that `getFileName` keeps the suffix. */
export function getConflictName(documentName) {
  const suffixLength = connectionsText.conflictName('').length;
  return connectionsText.conflictName(
    truncateName(documentName, MAX_STEM_LENGTH - suffixLength),
  );
}

/** Returns `name`, or else the first of "name 2", "name 3"... whose `foldName` the set `foldedNames` lacks. */
export function createUniqueName(name, foldedNames) {
  let candidate = name;
  for (let number = 2; foldedNames.has(foldName(candidate)); number += 1) {
    candidate = `${name} ${number}`;
  }
  return candidate;
}
