import {
  assertEntryCount,
  assertTransferSize,
  CHUNK_BYTES,
  readBody,
  readJson,
  splitIntoChunks,
  TRANSFER_TIMEOUT_MS,
} from '../http.js';
import {createAuthorizedSender} from '../oauth.js';
import {
  assertRevision,
  createStatusError,
  treatMissingAsConflict,
} from '../StorageError.js';

const PAGE_SIZE = 2000;

// Every route error has status 409; only the tags in `error_summary` tell them apart.
const CODES_BY_TAG = {
  conflict: 'conflict',
  disallowed_name: 'invalidName',
  insufficient_space: 'accountFull',
  malformed_path: 'invalidName',
  no_write_permission: 'permissionDenied',
  not_found: 'notFound',
  restricted_content: 'permissionDenied',
  too_many_write_operations: 'rateLimited',
};

async function assertSuccess(response) {
  if (response.status === 409) {
    const {error_summary: summary = ''} = await readJson(response);
    const tag = summary.split('/').find(name => name in CODES_BY_TAG);
    throw createStatusError(409, CODES_BY_TAG[tag] ?? 'providerFailed');
  }
  if (!response.ok) {
    throw createStatusError(response.status);
  }
  return response;
}

/** An HTTP header must be ASCII. */
const encodeHeaderJson = value =>
  JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

// The content hash, unlike `rev`, does not change when a file is renamed.
const convertToEntry = metadata => ({
  id: metadata.id,
  name: metadata.name,
  isDirectory: metadata['.tag'] === 'folder',
  revision: metadata.content_hash ?? null,
  sizeBytes: metadata.size ?? 0,
});

export function createDropboxAdapter({settings, account, getAccessToken}) {
  const send = createAuthorizedSender(getAccessToken);
  // Without this header a Business account shows the member's directory, not the team space.
  const rootHeaders = account.rootNamespaceId && {
    'Dropbox-API-Path-Root': JSON.stringify({
      '.tag': 'root',
      root: account.rootNamespaceId,
    }),
  };

  async function callRoute(route, args) {
    const response = await send(`${settings.apiUrl}/2/${route}`, {
      method: 'POST',
      headers: {...rootHeaders, 'Content-Type': 'application/json'},
      body: JSON.stringify(args),
    });
    return readJson(await assertSuccess(response));
  }

  async function callContentRoute(route, args, body) {
    const response = await send(`${settings.contentUrl}/2/files/${route}`, {
      method: 'POST',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      headers: {
        ...rootHeaders,
        'Dropbox-API-Arg': encodeHeaderJson(args),
        ...(body && {'Content-Type': 'application/octet-stream'}),
      },
      body,
    });
    return assertSuccess(response);
  }

  const uploadContent = async (route, args, body) =>
    readJson(await callContentRoute(route, args, body));

  async function uploadInSession(commit, bytes) {
    const [first, ...others] = splitIntoChunks(bytes);
    const session = await uploadContent(
      'upload_session/start',
      {},
      first.chunk,
    );
    const getCursor = offset => ({session_id: session.session_id, offset});
    for (const {offset, chunk} of others) {
      const args = {cursor: getCursor(offset)};
      await uploadContent('upload_session/append_v2', args, chunk);
    }
    const args = {cursor: getCursor(bytes.length), commit};
    return uploadContent('upload_session/finish', args, Buffer.alloc(0));
  }

  async function commitFile(path, mode, bytes) {
    // Without strict_conflict, an update would recreate a file that has been deleted.
    const commit = {path, mode, autorename: false, strict_conflict: true};
    return convertToEntry(
      bytes.length > CHUNK_BYTES
        ? await uploadInSession(commit, bytes)
        : await uploadContent('upload', commit, bytes),
    );
  }

  return {
    async getAccount() {
      const user = await callRoute('users/get_current_account', null);
      return {
        id: user.account_id,
        label: user.email,
        rootNamespaceId: user.root_info.root_namespace_id,
      };
    },

    async listEntries(directoryId) {
      const args = {path: directoryId ?? '', limit: PAGE_SIZE};
      let page = await callRoute('files/list_folder', args);
      const entries = page.entries.map(convertToEntry);
      while (page.has_more) {
        const {cursor} = page;
        page = await callRoute('files/list_folder/continue', {cursor});
        entries.push(...page.entries.map(convertToEntry));
        assertEntryCount(entries);
      }
      return entries;
    },

    async downloadFile(entryId) {
      const response = await callContentRoute('download', {path: entryId});
      const entry = convertToEntry(
        JSON.parse(response.headers.get('Dropbox-API-Result')),
      );
      assertTransferSize(entry.sizeBytes);
      return {entry, bytes: await readBody(response)};
    },

    createFile: ({parentId, name, bytes}) =>
      commitFile(`${parentId ?? ''}/${name}`, {'.tag': 'add'}, bytes),

    async replaceFile({entryId, expectedRevision, bytes}) {
      const metadata = await treatMissingAsConflict(
        callRoute('files/get_metadata', {path: entryId}),
      );
      assertRevision(convertToEntry(metadata), expectedRevision);
      const mode = {'.tag': 'update', update: metadata.rev};
      return treatMissingAsConflict(commitFile(entryId, mode, bytes));
    },
  };
}
