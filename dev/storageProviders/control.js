// Lets a test or a person act as the colleague at the desktop, below /control/PROVIDER/LOGIN:
//   GET, PUT, DELETE /files/PATH   reads, writes or deletes a file
//   POST /faults                   {isFull, rateLimitedCount, password, expiresTokens, revokesGrant, revocationFault}
//   GET /grant                     returns whether the app holds a refresh token
//   DELETE /requests               returns the API requests since the last call
const {splitPath} = require('./webdav');

function handleFileRequest({method, body}, drive, segments) {
  if (method === 'PUT') {
    drive.writeByPath(segments, body);
    return {status: 204};
  }
  const node = drive.findByPath(segments);
  if (!node) {
    return {status: 404};
  }
  if (method === 'DELETE') {
    drive.removeNode(node.id);
    return {status: 204};
  }
  return node.bytes
    ? {body: node.bytes}
    : {json: drive.listChildren(node.id).map(child => child.name)};
}

function applyFaults(request, drive, state) {
  const {expiresTokens, revokesGrant, ...fields} = JSON.parse(request.body);
  Object.assign(drive, fields);
  if (expiresTokens || revokesGrant) {
    state.removeGrants(drive, 'access');
  }
  if (revokesGrant) {
    state.removeGrants(drive, 'refresh');
  }
  return {status: 204};
}

function handleControlRequest(request, {state}) {
  const [provider, login, resource, ...segments] = splitPath(request.path);
  const drive = state.getDrive(provider, login);
  switch (resource) {
    case 'files':
      return handleFileRequest(request, drive, segments);
    case 'faults':
      return applyFaults(request, drive, state);
    case 'grant':
      return {json: state.hasGrant(drive, 'refresh')};
    case 'requests':
      return {json: drive.requests.splice(0)};
    default:
      return {status: 404};
  }
}

module.exports = {handleControlRequest};
