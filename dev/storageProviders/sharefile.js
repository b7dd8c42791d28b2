const {calculateHash, ROOT_ID} = require('./Drive');

const MAX_PAGE_SIZE = 1000;
const ITEM_ROUTE = /\/sf\/v3\/Items\((.+)\)\/(\w+)$/;

const createError = (status, code) => ({
  status,
  json: {code, message: {lang: 'en-US', value: code}},
});

// Every version of a file has a new Id.
const getItemId = node =>
  node.bytes ? `fi${node.id}-${node.version}` : `fo${node.id}`;

const findItem = (drive, itemId) =>
  drive.nodes.get(itemId === 'top' ? ROOT_ID : /\d+/.exec(itemId)?.[0]);

const describeNode = node => ({
  'odata.type': `ShareFile.Api.Models.${node.bytes ? 'File' : 'Folder'}`,
  Id: getItemId(node),
  StreamID: `st${node.id}`,
  Name: node.name,
  ...(node.bytes && {
    FileSizeBytes: node.bytes.length,
    Hash: calculateHash('md5', node.bytes),
  }),
});

const ITEM_ACTIONS = {
  Children({query}, {drive}, node) {
    const children = drive.listChildren(node.id);
    const offset = Number(query.$skip ?? 0);
    const end = offset + Math.min(Number(query.$top ?? 50), MAX_PAGE_SIZE);
    const value = children.slice(offset, end).map(describeNode);
    return {json: {'odata.count': children.length, value}};
  },

  ByPath({query}, {drive}, node) {
    const child = drive.findChild(node.id, query.path.slice(1));
    return child ? {json: describeNode(child)} : createError(404, 'NotFound');
  },

  Download: (request, {redirectToDownload}, node) => redirectToDownload(node),

  Upload2(request, {drive, state, baseUrl}, node) {
    const {FileName, Overwrite, BaseFileId} = JSON.parse(request.body);
    const existing = drive.findChild(node.id, FileName);
    const isStale =
      BaseFileId && (!existing || getItemId(existing) !== BaseFileId);
    if (isStale || (existing && !Overwrite)) {
      return createError(409, 'Conflict');
    }
    const uploadId = state.createGrant('session', drive, {
      parentId: node.id,
      name: FileName,
      bytes: Buffer.alloc(0),
    });
    const ChunkUri = `${baseUrl}/upload-streaming.aspx?uploadid=${uploadId}`;
    return {json: {Method: 'Streamed', ChunkUri}};
  },
};

/** Needs no token, and reports a failure with status 200. */
function handleSharefileChunk({query, body}, {state}) {
  const session = state.findGrant('session', query.uploadid);
  if (
    session?.bytes.length !== Number(query.byteOffset) ||
    calculateHash('md5', body) !== query.hash
  ) {
    return {body: 'ERROR:Invalid chunk'};
  }
  session.drive.requests.push('POST /upload-streaming.aspx');
  if (session.drive.isFull) {
    return {body: 'ERROR:The account has exceeded its storage quota'};
  }
  session.bytes = Buffer.concat([session.bytes, body]);
  if (query.finish !== 'true') {
    return {body: 'OK'};
  }
  state.grants.delete(query.uploadid);
  if (calculateHash('md5', session.bytes) !== query.fileHash) {
    return {json: {error: true, errorMessage: 'Invalid file hash'}};
  }
  const node = session.drive.writeNode(
    session.parentId,
    session.name,
    session.bytes,
  );
  return {json: {error: false, value: [{id: getItemId(node)}]}};
}

function handleSharefileRequest(request, context) {
  const {drive} = context;
  if (request.path.endsWith('/sf/v3/Users')) {
    return {json: {Id: drive.login, Email: drive.login}};
  }
  const [, itemId, action] = ITEM_ROUTE.exec(request.path) ?? [];
  const node = itemId && findItem(drive, itemId);
  return node && ITEM_ACTIONS[action]
    ? ITEM_ACTIONS[action](request, context, node)
    : createError(404, 'NotFound');
}

module.exports = {handleSharefileChunk, handleSharefileRequest};
