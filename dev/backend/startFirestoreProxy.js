// The Firestore emulator does not report a write that commits while it registers a query listener,
// until the next commit to that collection. Cloud Firestore has no such gap. This proxy closes it:
// after each registration, it commits a write that changes nothing. Root queries are left out, as
// all tests share those collections, and each such write would evaluate every test's listeners.
const {once} = require('node:events');
const http = require('node:http');
const {buffer} = require('node:stream/consumers');
const {pipeline} = require('node:stream/promises');
const {listListenedSubcollections} = require('./listListenedSubcollections');
const {HOST} = require('./ports');

const LOCK_TIMEOUT_STATUS = 409;
const ABSENT_DOCUMENT_ID = 'absent-document';

/** Makes the emulator evaluate the query listeners of `collectionName` again. */
async function refreshListeners(emulatorUrl, collectionName) {
  const response = await fetch(
    `${emulatorUrl}/v1/${collectionName}/${ABSENT_DOCUMENT_ID}`,
    {method: 'DELETE', headers: {Authorization: 'Bearer owner'}},
  );
  const responseText = await response.text();
  if (response.status === LOCK_TIMEOUT_STATUS) {
    await refreshListeners(emulatorUrl, collectionName);
  } else if (!response.ok) {
    throw new Error(
      `Refreshing ${collectionName} returned ${response.status}: ${responseText}`,
    );
  }
}

/** Resolves when the emulator's response has been sent on. */
async function forwardRequest(emulatorUrl, request, body, response) {
  const emulatorRequest = http.request(emulatorUrl + request.url, {
    method: request.method,
    headers: request.headers,
    // The emulator closes a connection after a WebChannel response without announcing it.
    agent: false,
  });
  emulatorRequest.on('error', error => response.destroy(error));
  response.on('close', () => emulatorRequest.destroy());
  const [emulatorResponse] = await once(emulatorRequest.end(body), 'response');
  response.writeHead(emulatorResponse.statusCode, emulatorResponse.headers);
  response.flushHeaders();
  await pipeline(emulatorResponse, response);
}

async function handleRequest(emulatorUrl, request, response) {
  const body = await buffer(request);
  await forwardRequest(emulatorUrl, request, body, response);
  for (const name of listListenedSubcollections(request.url, String(body))) {
    refreshListeners(emulatorUrl, name).catch(console.error);
  }
}

/** Serves the app's Firestore requests on `ports.firestoreProxy`. */
async function startFirestoreProxy(ports) {
  const emulatorUrl = `http://${HOST}:${ports.firestore}`;
  // No idle timeout: WebChannel repeats a request on a closed connection only after 5 to 15 s.
  const server = http.createServer({keepAliveTimeout: 0}, (request, response) =>
    handleRequest(emulatorUrl, request, response).catch(error =>
      response.destroy(error),
    ),
  );
  await once(server.listen(ports.firestoreProxy, HOST), 'listening');
  return {
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

module.exports = {startFirestoreProxy};
