const LISTEN_CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const MESSAGE_KEY_PATTERN = /^req\d+___data__$/;

const isSubcollectionQuery = query =>
  query !== undefined && !query.parent.endsWith('/documents');

/** Returns the resource name of each subcollection on which a WebChannel request starts a query listener. */
function listListenedSubcollections(url, body) {
  if (!url.startsWith(LISTEN_CHANNEL_PATH)) {
    return [];
  }
  const collectionNames = [...new URLSearchParams(body)]
    .filter(([key]) => MESSAGE_KEY_PATTERN.test(key))
    .map(([, json]) => JSON.parse(json).addTarget?.query)
    .filter(isSubcollectionQuery)
    .map(
      ({parent, structuredQuery}) =>
        `${parent}/${structuredQuery.from[0].collectionId}`,
    );
  return [...new Set(collectionNames)];
}

module.exports = {listListenedSubcollections};
