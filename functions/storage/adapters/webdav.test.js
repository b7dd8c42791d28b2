import {once} from 'node:events';
import http from 'node:http';
import {requireNatively} from '../../../test/requireNatively';

const {createWebdavAdapter} = requireNatively(
  'functions/storage/adapters/webdav.js',
);

let server;

/** Resolves an adapter for a loopback server that answers with `handleRequest`. */
async function createAdapter(handleRequest) {
  server = http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return createWebdavAdapter({
    settings: {trustedOrigins: [url]},
    account: {url, username: 'site', password: 'secret'},
  });
}

function sendListing(response, hrefs) {
  const resources = hrefs.map(
    href => `<response><href>${href}</href></response>`,
  );
  response.writeHead(207);
  response.end(`<multistatus xmlns="DAV:">${resources.join('')}</multistatus>`);
}

afterEach(() => {
  server.closeAllConnections();
  return once(server.close(), 'close');
});

test('a name that is not UTF-8 does not hide the other files', async () => {
  const adapter = await createAdapter((request, response) =>
    sendListing(response, ['/', '/Fa%E7ade.pdf', '/Plan.pdf']),
  );

  const entries = await adapter.listEntries(null);

  expect(entries.map(({name}) => name)).toContain('Plan.pdf');
});

test('the password does not follow a redirect to another host name', async () => {
  const redirectedAuthorizations = [];
  const adapter = await createAdapter((request, response) => {
    if (request.url === '/moved/') {
      redirectedAuthorizations.push(request.headers.authorization);
      sendListing(response, ['/moved/']);
    } else if (request.headers.authorization) {
      const Location = `http://localhost:${server.address().port}/moved/`;
      response.writeHead(307, {Location}).end();
    } else {
      response.writeHead(401, {'WWW-Authenticate': 'Basic realm="dav"'}).end();
    }
  });

  await adapter.listEntries(null);

  expect(redirectedAuthorizations).toEqual([undefined]);
});
