// Enough WebDAV to try the app without Apache, against which the adapter is tested.
const {password: WEBDAV_PASSWORD} = require('../backend/testAccounts.json');

const getEtag = node => `"v${node.version}"`;

const splitPath = path =>
  path.split('/').filter(Boolean).map(decodeURIComponent);

function describeNode(node, segments) {
  const href = ['', 'webdav', ...segments].map(encodeURIComponent).join('/');
  const properties = node.bytes
    ? `<d:resourcetype/><d:getetag>${getEtag(node)}</d:getetag><d:getcontentlength>${node.bytes.length}</d:getcontentlength>`
    : '<d:resourcetype><d:collection/></d:resourcetype>';
  return `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`;
}

function findProperties({headers}, drive, node, segments) {
  const children = headers.depth === '1' ? drive.listChildren(node.id) : [];
  const responses = [
    describeNode(node, segments),
    ...children.map(child => describeNode(child, [...segments, child.name])),
  ];
  return {
    status: 207,
    headers: {'Content-Type': 'application/xml; charset=utf-8'},
    body: `<d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`,
  };
}

function putFile({headers, body}, drive, node, segments) {
  const parent = drive.findByPath(segments.slice(0, -1));
  const isStale =
    headers['if-match'] && (!node || headers['if-match'] !== getEtag(node));
  if (!parent) {
    return {status: 409};
  }
  if (isStale || (node && headers['if-none-match'] === '*')) {
    return {status: 412};
  }
  if (drive.isFull) {
    return {status: 507};
  }
  drive.writeNode(parent.id, segments.at(-1), body);
  return {status: node ? 204 : 201};
}

function handleWebdavRequest(request, {drive}) {
  const segments = splitPath(request.path);
  const node = drive.findByPath(segments);
  if (request.method === 'PUT') {
    return putFile(request, drive, node, segments);
  }
  if (!node) {
    return {status: 404};
  }
  if (request.method === 'PROPFIND') {
    return findProperties(request, drive, node, segments);
  }
  return request.method === 'GET' ? {body: node.bytes} : {status: 405};
}

/** Any user name works, with the test logins' password. */
function findWebdavDrive(request, {state}) {
  const encodedLogin = request.headers.authorization?.replace('Basic ', '');
  const [login, password] = atob(encodedLogin ?? '').split(':');
  const drive = state.getDrive('webdav', login);
  return password === (drive.password ?? WEBDAV_PASSWORD) ? drive : undefined;
}

module.exports = {findWebdavDrive, handleWebdavRequest, splitPath};
