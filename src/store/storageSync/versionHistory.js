// A link's `versions` are `{sha256, isUpload}` of the files that this device has transferred, oldest
// first. Page and bookmark edits have no records, so only these hashes show that a file predates them.
const MAX_VERSION_COUNT = 50;

/** Returns the link's new `versions`. The first one stays, because colleagues keep copies of the file as issued. */
export function appendVersion({versions = []}, version) {
  const [firstVersion, ...laterVersions] = [...versions, version];
  return [firstVersion, ...laterVersions.slice(1 - MAX_VERSION_COUNT)];
}

/** True when `sha256` was last transferred before this device's latest upload. */
export function isSupersededVersion({versions = []}, sha256) {
  const index = versions.findLastIndex(version => version.sha256 === sha256);
  const uploadIndex = versions.findLastIndex(version => version.isUpload);
  return index !== -1 && index < uploadIndex;
}
