// Serves the preview's stored files at /files/PATH, as a device serves them at file:// URIs.
// standIns/indexedDbByteStore.js writes the database that this worker reads.

const URI_PREFIX = '/files/';
const MIME_TYPES = {
  html: 'text/html; charset=utf-8',
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
};

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function readChunks(path) {
  const database = await waitForResult(indexedDB.open('keelmark-files'));
  const chunks = await waitForResult(
    database
      .transaction('chunks')
      .objectStore('chunks')
      .getAll(IDBKeyRange.bound([path, 0], [path, Infinity])),
  );
  database.close();
  return chunks;
}

async function createFileResponse(path, rangeHeader) {
  const chunks = await readChunks(path);
  if (chunks.length === 0) {
    return Response.error();
  }
  const type = MIME_TYPES[path.split('.').pop()] ?? '';
  const file = new Blob(chunks, {type});
  const range = rangeHeader?.match(/^bytes=(\d+)-(\d*)$/);
  if (!range) {
    return new Response(file, {headers: {'Content-Length': file.size}});
  }
  const first = Number(range[1]);
  const last = Math.min(range[2] ? Number(range[2]) : Infinity, file.size - 1);
  return new Response(file.slice(first, last + 1, type), {
    status: 206,
    headers: {'Content-Range': `bytes ${first}-${last}/${file.size}`},
  });
}

self.addEventListener('install', () => self.skipWaiting());

// A hard reload bypasses the worker until the worker claims the page again.
self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  const {origin, pathname} = new URL(event.request.url);
  if (origin === self.origin && pathname.startsWith(URI_PREFIX)) {
    const path = decodeURIComponent(pathname.slice(URI_PREFIX.length));
    const rangeHeader = event.request.headers.get('Range');
    event.respondWith(createFileResponse(path, rangeHeader));
  }
});
