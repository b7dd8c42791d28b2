const {calculateHash, ROOT_ID} = require('./Drive');

const HASH_BLOCK_BYTES = 4 * 1024 * 1024;
const MAX_PAGE_SIZE = 2000;

const createRouteError = summary => ({
  status: 409,
  json: {error_summary: `${summary}/..`},
});

function calculateContentHash(bytes) {
  const blockHashes = [];
  for (let offset = 0; offset < bytes.length; offset += HASH_BLOCK_BYTES) {
    const block = bytes.subarray(offset, offset + HASH_BLOCK_BYTES);
    blockHashes.push(calculateHash('sha256', block, 'buffer'));
  }
  return calculateHash('sha256', Buffer.concat(blockHashes));
}

const getRev = node => node.version.toString(16).padStart(9, '0');

const describeNode = node => ({
  '.tag': node.bytes ? 'file' : 'folder',
  id: `id:${node.id}`,
  name: node.name,
  ...(node.bytes && {
    rev: getRev(node),
    size: node.bytes.length,
    content_hash: calculateContentHash(node.bytes),
  }),
});

/** Resolves `""`, `"/name"`, `"id:1"` and `"id:1/name"`. */
function resolvePath(drive, path) {
  const [base, name] = path.split('/');
  const baseNode = drive.nodes.get(base.replace('id:', '') || ROOT_ID);
  if (name === undefined) {
    return {node: baseNode, parentId: baseNode?.parentId, name: baseNode?.name};
  }
  const parentId = baseNode?.id;
  return {node: drive.findChild(parentId, name), parentId, name};
}

function listPage({drive, state}, {directoryId, offset, limit}) {
  const children = drive.listChildren(directoryId);
  const end = offset + limit;
  const position = {directoryId, offset: end, limit};
  const hasMore = end < children.length;
  return {
    json: {
      entries: children.slice(offset, end).map(describeNode),
      cursor: hasMore ? state.createGrant('cursor', drive, {position}) : 'end',
      has_more: hasMore,
    },
  };
}

function commitFile(drive, {path, mode}, bytes) {
  const {node, parentId, name} = resolvePath(drive, path);
  const isExpected =
    mode['.tag'] === 'update' ? node && getRev(node) === mode.update : !node;
  if (!isExpected) {
    return createRouteError('path/conflict/file');
  }
  if (!parentId) {
    return createRouteError('path/not_found');
  }
  if (drive.isFull) {
    return createRouteError('path/insufficient_space');
  }
  const {'.tag': tag, ...metadata} = describeNode(
    drive.writeNode(parentId, name, bytes),
  );
  return {json: metadata};
}

function withSession({state, body}, cursor, handleSession) {
  const session = state.findGrant('session', cursor.session_id);
  if (session?.bytes.length !== cursor.offset) {
    return createRouteError('incorrect_offset');
  }
  session.bytes = Buffer.concat([session.bytes, body]);
  return handleSession(session);
}

function withNode({drive}, path, handleNode) {
  const {node} = resolvePath(drive, path);
  return node ? handleNode(node) : createRouteError('path/not_found');
}

const escapeHeader = text =>
  text.replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const ROUTES = {
  'users/get_current_account': ({drive}) => ({
    json: {
      account_id: `dbid:${drive.login}`,
      email: drive.login,
      root_info: {root_namespace_id: '1', home_namespace_id: '1'},
    },
  }),
  'files/list_folder': (call, {path, limit = MAX_PAGE_SIZE}) =>
    withNode(call, path, node =>
      listPage(call, {
        directoryId: node.id,
        offset: 0,
        limit: Math.min(limit, MAX_PAGE_SIZE),
      }),
    ),
  'files/list_folder/continue': (call, {cursor}) => {
    const grant = call.state.findGrant('cursor', cursor);
    return grant ? listPage(call, grant.position) : createRouteError('reset');
  },
  'files/get_metadata': (call, {path}) =>
    withNode(call, path, node => ({json: describeNode(node)})),
  'files/download': (call, {path}) =>
    withNode(call, path, node => ({
      headers: {
        'Dropbox-API-Result': escapeHeader(JSON.stringify(describeNode(node))),
      },
      body: node.bytes,
    })),
  'files/upload': ({drive, body}, commit) => commitFile(drive, commit, body),
  'files/upload_session/start': ({drive, state, body}) => ({
    json: {session_id: state.createGrant('session', drive, {bytes: body})},
  }),
  'files/upload_session/append_v2': (call, {cursor}) =>
    withSession(call, cursor, () => ({json: null})),
  'files/upload_session/finish': (call, {cursor, commit}) =>
    withSession(call, cursor, ({bytes}) => {
      call.state.grants.delete(cursor.session_id);
      return commitFile(call.drive, commit, bytes);
    }),
};

function handleDropboxRequest(request, {drive, state}) {
  const handleRoute = ROUTES[request.path.replace('/2/', '')];
  const headerArgs = request.headers['dropbox-api-arg'];
  if (!handleRoute || /[^ -~]/.test(headerArgs ?? '')) {
    return {status: 400, body: 'Error in call to API function'};
  }
  const args = JSON.parse(headerArgs ?? request.body);
  return handleRoute({drive, state, body: request.body}, args);
}

module.exports = {handleDropboxRequest};
