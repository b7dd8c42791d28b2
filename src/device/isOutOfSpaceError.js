// POSIX, SQLite (code 13) and Cocoa (NSFileWriteOutOfSpaceError) each name a full disk differently.
const OUT_OF_SPACE =
  /ENOSPC|No space left|SQLITE_FULL|disk is full|NSCocoaErrorDomain:640/i;

export function isOutOfSpaceError(error) {
  return OUT_OF_SPACE.test(`${error.code} ${error.message}`);
}
