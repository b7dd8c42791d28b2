import {createHash} from 'node:crypto';
import {
  assertEntryCount,
  assertTransferSize,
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

const ROOT_ID = '0';
const PAGE_SIZE = 1000;
const FIELDS = 'type,name,size,sha1,etag';
// Box refuses an upload session for a smaller file.
const MIN_SESSION_BYTES = 20 * 1024 * 1024;

const CODES_BY_BOX_CODE = {
  file_size_limit_exceeded: 'fileTooLarge',
  item_name_invalid: 'invalidName',
  item_name_too_long: 'invalidName',
  storage_limit_exceeded: 'accountFull',
};

// The SHA-1, unlike `etag`, does not change when a file is renamed.
const convertToEntry = item => ({
  id: item.id,
  name: item.name,
  isDirectory: item.type === 'folder',
  revision: item.sha1 ?? null,
  sizeBytes: item.size ?? 0,
});

const calculateDigest = bytes =>
  `sha=${createHash('sha1').update(bytes).digest('base64')}`;

export function createBoxAdapter({settings, getAccessToken}) {
  const send = createAuthorizedSender(getAccessToken);
  const apiUrl = `${settings.apiUrl}/2.0`;
  const filesUploadUrl = `${settings.uploadUrl}/api/2.0/files`;

  async function sendChecked(url, options) {
    const response = await send(url, options);
    if (!response.ok || response.status === 202) {
      const {code} = response.ok ? {} : await readJson(response);
      throw createStatusError(response.status, CODES_BY_BOX_CODE[code]);
    }
    return response;
  }

  const requestJson = async (url, options) =>
    readJson(await sendChecked(url, options));

  const postJson = (url, body, headers) =>
    requestJson(url, {
      method: 'POST',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      headers: {...headers, 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });

  const getFileUrl = entryId =>
    `${apiUrl}/files/${encodeURIComponent(entryId)}`;
  const getItem = entryId =>
    requestJson(`${getFileUrl(entryId)}?fields=${FIELDS}`);

  function uploadAtOnce({baseUrl, attributes, headers, bytes}) {
    // Box requires the attributes before the file.
    const body = new FormData();
    body.append('attributes', JSON.stringify(attributes));
    body.append('file', new Blob([bytes]), 'content');
    return requestJson(`${baseUrl}/content`, {
      method: 'POST',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      headers,
      body,
    });
  }

  async function uploadInSession({baseUrl, attributes, headers, bytes}) {
    const session = await postJson(`${baseUrl}/upload_sessions`, {
      file_size: bytes.length,
      file_name: attributes.name,
      folder_id: attributes.parent?.id,
    });
    const {upload_part: partUrl, commit: commitUrl} = session.session_endpoints;
    const parts = [];
    for (const {offset, chunk} of splitIntoChunks(bytes, session.part_size)) {
      const {part} = await requestJson(partUrl, {
        method: 'PUT',
        timeoutMs: TRANSFER_TIMEOUT_MS,
        headers: {
          'Content-Type': 'application/octet-stream',
          'Content-Range': `bytes ${offset}-${offset + chunk.length - 1}/${bytes.length}`,
          Digest: calculateDigest(chunk),
        },
        body: chunk,
      });
      parts.push(part);
    }
    const digest = calculateDigest(bytes);
    return postJson(commitUrl, {parts}, {...headers, Digest: digest});
  }

  async function uploadFile(upload) {
    const {entries} =
      upload.bytes.length >= MIN_SESSION_BYTES
        ? await uploadInSession(upload)
        : await uploadAtOnce(upload);
    return convertToEntry(entries[0]);
  }

  return {
    async getAccount() {
      const user = await requestJson(`${apiUrl}/users/me`);
      return {id: user.id, label: user.login};
    },

    async listEntries(directoryId) {
      const itemsUrl = `${apiUrl}/folders/${encodeURIComponent(directoryId ?? ROOT_ID)}/items`;
      const entries = [];
      let marker = null;
      do {
        const query = new URLSearchParams({
          fields: FIELDS,
          usemarker: true,
          limit: PAGE_SIZE,
          ...(marker && {marker}),
        });
        const page = await requestJson(`${itemsUrl}?${query}`);
        const items = page.entries.filter(item => item.type !== 'web_link');
        entries.push(...items.map(convertToEntry));
        assertEntryCount(entries);
        marker = page.next_marker;
      } while (marker);
      return entries;
    },

    async downloadFile(entryId) {
      const entry = convertToEntry(await getItem(entryId));
      assertTransferSize(entry.sizeBytes);
      const response = await sendChecked(`${getFileUrl(entryId)}/content`, {
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      return {entry, bytes: await readBody(response)};
    },

    createFile: ({parentId, name, bytes}) =>
      uploadFile({
        baseUrl: filesUploadUrl,
        attributes: {name, parent: {id: parentId ?? ROOT_ID}},
        bytes,
      }),

    async replaceFile({entryId, expectedRevision, bytes}) {
      const item = await treatMissingAsConflict(getItem(entryId));
      assertRevision(convertToEntry(item), expectedRevision);
      return treatMissingAsConflict(
        uploadFile({
          baseUrl: `${filesUploadUrl}/${encodeURIComponent(entryId)}`,
          attributes: {name: item.name},
          headers: {'If-Match': item.etag},
          bytes,
        }),
      );
    },
  };
}
