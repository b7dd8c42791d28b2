const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const fs = require('node:fs/promises');
const {createServer} = require('node:http');
const path = require('node:path');
const {HOST} = require('./ports');

const AUTHORIZATION = 'Bearer development-file-server';
const KEY_PATTERN = /^\/([\w-]+)$/;

async function handleRequest(request, directory) {
  if (request.headers.authorization !== AUTHORIZATION) {
    return {status: 401};
  }
  const key = KEY_PATTERN.exec(request.url)?.[1];
  if (!key) {
    return {status: 400};
  }
  const filePath = path.join(directory, key);
  switch (request.method) {
    case 'PUT': {
      const temporaryPath = `${filePath}.${randomUUID()}`;
      await fs.writeFile(temporaryPath, request);
      await fs.rename(temporaryPath, filePath);
      return {status: 201};
    }
    case 'GET':
      return {status: 200, body: await fs.readFile(filePath)};
    case 'DELETE':
      await fs.unlink(filePath);
      return {status: 204};
    default:
      return {status: 405};
  }
}

/** The media file server: PUT, GET and DELETE of flat keys in a local directory. */
async function startFileServer({ports, dataDirectory}) {
  const directory = path.join(dataDirectory, 'media');
  await fs.mkdir(directory, {recursive: true});
  const server = createServer(async (request, response) => {
    const {status, body} = await handleRequest(request, directory).catch(
      error => ({status: error.code === 'ENOENT' ? 404 : 500}),
    );
    response.writeHead(status).end(body);
  });
  await once(server.listen(ports.fileServer, HOST), 'listening');
  return {
    environment: {MEDIA_SERVER_URL: `http://${HOST}:${ports.fileServer}`},
    secrets: {MEDIA_SERVER_AUTHORIZATION: AUTHORIZATION},
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

module.exports = {AUTHORIZATION, startFileServer};
