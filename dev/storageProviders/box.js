const {calculateHash} = require('./Drive');

const MAX_PAGE_SIZE = 1000;
const MIN_SESSION_BYTES = 20_000_000;
const PART_BYTES = 8 * 1024 * 1024;

const createError = (status, code) => ({
  status,
  json: {type: 'error', status, code},
});

const describeNode = node => ({
  type: node.bytes ? 'file' : 'folder',
  id: node.id,
  name: node.name,
  etag: String(node.version),
  ...(node.bytes && {
    size: node.bytes.length,
    sha1: calculateHash('sha1', node.bytes),
  }),
});

const hasDigest = (request, bytes) =>
  request.headers.digest === `sha=${calculateHash('sha1', bytes, 'base64')}`;

function listItems({query}, {drive}, node) {
  const offset = Number(query.marker ?? 0);
  const end = offset + Math.min(Number(query.limit ?? 100), MAX_PAGE_SIZE);
  const children = drive.listChildren(node.id);
  return {
    json: {
      entries: children.slice(offset, end).map(describeNode),
      next_marker: end < children.length ? String(end) : null,
    },
  };
}

/** `fileId` is set for a new version, and `parentId` for a new file. */
function commitFile(request, drive, {fileId, parentId, name, bytes}) {
  const node = drive.nodes.get(fileId ?? parentId);
  const expectedEtag = request.headers['if-match'];
  if (!node) {
    return createError(404, 'not_found');
  }
  if (expectedEtag && expectedEtag !== String(node.version)) {
    return createError(412, 'precondition_failed');
  }
  if (!fileId && drive.findChild(parentId, name)) {
    return createError(409, 'item_name_in_use');
  }
  if (drive.isFull) {
    return createError(403, 'storage_limit_exceeded');
  }
  const file = fileId
    ? drive.writeNode(node.parentId, node.name, bytes)
    : drive.writeNode(parentId, name, bytes);
  return {status: 201, json: {total_count: 1, entries: [describeNode(file)]}};
}

async function uploadFile(request, {drive}, node) {
  const {body, headers} = request;
  const form = await new Response(body, {headers}).formData();
  if ([...form.keys()].join() !== 'attributes,file') {
    return createError(400, 'metadata_after_file_contents');
  }
  const {name, parent} = JSON.parse(form.get('attributes'));
  const bytes = Buffer.from(await form.get('file').arrayBuffer());
  const target = {fileId: node?.id, parentId: parent?.id, name};
  return commitFile(request, drive, {...target, bytes});
}

function createSession(request, {drive, state, baseUrl}, node) {
  const fields = JSON.parse(request.body);
  if (fields.file_size < MIN_SESSION_BYTES) {
    return createError(400, 'file_size_too_small');
  }
  const id = state.createGrant('session', drive, {
    target: {
      fileId: node?.id,
      parentId: fields.folder_id,
      name: fields.file_name,
    },
    sizeBytes: fields.file_size,
    bytes: Buffer.alloc(0),
  });
  const url = `${baseUrl}/api/2.0/files/upload_sessions/${id}`;
  const endpoints = {upload_part: url, commit: `${url}/commit`};
  return {
    status: 201,
    json: {id, part_size: PART_BYTES, session_endpoints: endpoints},
  };
}

function uploadPart(request, context, session) {
  const offset = session.bytes.length;
  const size = request.body.length;
  const range = `bytes ${offset}-${offset + size - 1}/${session.sizeBytes}`;
  if (request.headers['content-range'] !== range) {
    return createError(416, 'range_mismatch');
  }
  if (!hasDigest(request, request.body)) {
    return createError(412, 'sha1_mismatch');
  }
  session.bytes = Buffer.concat([session.bytes, request.body]);
  return {json: {part: {part_id: String(offset), offset, size}}};
}

function commitSession(request, {drive}, session) {
  const {parts} = JSON.parse(request.body);
  if (
    !hasDigest(request, session.bytes) ||
    parts.length !== Math.ceil(session.sizeBytes / PART_BYTES)
  ) {
    return createError(400, 'bad_request');
  }
  // The first commit is answered with "repeat later".
  if (!session.isProcessed) {
    session.isProcessed = true;
    return {status: 202, headers: {'Retry-After': '0'}};
  }
  return commitFile(request, drive, {...session.target, bytes: session.bytes});
}

// A route's handler receives the node or the session that the pattern's group names.
const ROUTES = [
  [
    /^GET \/2.0\/users\/me$/,
    (request, {drive}) => ({json: {id: drive.login, login: drive.login}}),
  ],
  [/^GET \/2.0\/folders\/(\d+)\/items$/, listItems],
  [
    /^GET \/2.0\/files\/(\d+)$/,
    (request, context, node) => ({json: describeNode(node)}),
  ],
  [
    /^GET \/2.0\/files\/(\d+)\/content$/,
    (request, {redirectToDownload}, node) => redirectToDownload(node),
  ],
  [/^POST \/api\/2.0\/files(?:\/(\d+))?\/content$/, uploadFile],
  [/^POST \/api\/2.0\/files(?:\/(\d+))?\/upload_sessions$/, createSession],
  [/^PUT \/api\/2.0\/files\/upload_sessions\/([\w-]+)$/, uploadPart],
  [/^POST \/api\/2.0\/files\/upload_sessions\/(.+)\/commit$/, commitSession],
];

function handleBoxRequest(request, context) {
  const requestLine = `${request.method} ${request.path}`;
  const [pattern, handleRoute] =
    ROUTES.find(([candidate]) => candidate.test(requestLine)) ?? [];
  const id = pattern?.exec(requestLine)[1];
  const subject =
    context.drive.nodes.get(id) ?? context.state.findGrant('session', id);
  return !pattern || (id && !subject)
    ? createError(404, 'not_found')
    : handleRoute(request, context, subject);
}

module.exports = {handleBoxRequest};
