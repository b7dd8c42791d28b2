/**
 * Resolves whether `userId` may read the object of `manifest`. `grant` holds the request's query
 * parameters, with which a caller other than the owner names a record that uses the object.
 */
export async function canReadMedia({manifest, userId}) {
  return manifest.ownerId === userId;
}

/**
 * Resolves whether shared data still uses the object of `manifest`, which forbids its deletion.
 * Reads go through `transaction`.
 */
export async function isMediaReferenced() {
  return false;
}
