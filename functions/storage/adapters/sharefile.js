import {createHash} from 'node:crypto';
import {
  assertEntryCount,
  assertTransferSize,
  readBody,
  readJson,
  sendRequest,
  splitIntoChunks,
  TRANSFER_TIMEOUT_MS,
} from '../http.js';
import {createAuthorizedSender} from '../oauth.js';
import {
  assertMissing,
  assertRevision,
  createStatusError,
  StorageError,
  treatMissingAsConflict,
} from '../StorageError.js';

// This alias lists the personal, favorite and shared directories.
const ROOT_ID = 'top';
const PAGE_SIZE = 1000;
const FILE_TYPE = 'ShareFile.Api.Models.File';
const DIRECTORY_TYPE = 'ShareFile.Api.Models.Folder';
const DNS_LABEL = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/i;

/**
 * Returns the account's URLs from the query of the OAuth redirect. The query is user input and
 * the client secret goes to `tokenUrl`, so each domain must be in `settings.domains`.
 */
export function parseSharefileAccount(settings, {subdomain, apicp, appcp}) {
  if (
    !DNS_LABEL.test(subdomain ?? '') ||
    ![apicp, appcp].every(domain => settings.domains.includes(domain))
  ) {
    throw new StorageError('urlNotAllowed', 'Not a ShareFile account host');
  }
  const getUrl = domain =>
    settings.accountUrlTemplate
      .replace('{subdomain}', subdomain)
      .replace('{domain}', domain);
  return {
    apiUrl: `${getUrl(apicp)}/sf/v3`,
    tokenUrl: `${getUrl(appcp)}/oauth/token`,
  };
}

// Every version of a file has a new item Id, so a file's entry id is `PARENT_ID/NAME`.
function convertToEntry(item, parentId) {
  const isDirectory = item['odata.type'] === DIRECTORY_TYPE;
  return {
    id: isDirectory ? item.Id : `${parentId}/${item.Name}`,
    name: item.Name,
    isDirectory,
    revision: isDirectory ? null : (item.Hash?.toLowerCase() ?? item.Id),
    sizeBytes: item.FileSizeBytes ?? 0,
  };
}

function parseEntryId(entryId) {
  const [parentId, ...nameParts] = entryId.split('/');
  return {parentId, name: nameParts.join('/')};
}

const calculateMd5 = bytes => createHash('md5').update(bytes).digest('hex');

/** A failed chunk can have status 200, with "ERROR:..." or `{error: true}` as its body. */
async function assertChunkStored(response) {
  const text = (await readBody(response)).toString();
  if (!response.ok) {
    throw createStatusError(response.status);
  }
  if (/^ERROR:|"error"\s*:\s*true/.test(text)) {
    const isFull = /quota|storage limit|disk space/i.test(text);
    throw new StorageError(
      isFull ? 'accountFull' : 'providerFailed',
      'ShareFile rejected an upload chunk',
    );
  }
}

/** `chunkUri` carries its own authorization. */
async function streamChunks(chunkUri, bytes) {
  for (const {index, offset, chunk} of splitIntoChunks(bytes)) {
    const isLast = offset + chunk.length === bytes.length;
    const query = new URLSearchParams({
      index,
      byteOffset: offset,
      hash: calculateMd5(chunk),
      fmt: 'json',
      ...(isLast && {
        finish: true,
        fileSize: bytes.length,
        fileHash: calculateMd5(bytes),
      }),
    });
    const response = await sendRequest(`${chunkUri}&${query}`, {
      method: 'POST',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      body: chunk,
    });
    await assertChunkStored(response);
  }
}

export function createSharefileAdapter({account, getAccessToken}) {
  const send = createAuthorizedSender(getAccessToken);

  async function sendChecked(path, options) {
    const response = await send(`${account.apiUrl}/${path}`, options);
    if (!response.ok) {
      throw createStatusError(response.status);
    }
    return response;
  }

  const requestJson = async (path, options) =>
    readJson(await sendChecked(path, options));

  const getItemPath = itemId => `Items(${encodeURIComponent(itemId)})`;

  const getItemByName = ({parentId, name}) =>
    requestJson(
      `${getItemPath(parentId)}/ByPath?path=${encodeURIComponent(`/${name}`)}`,
    );

  async function uploadFile({parentId, name, baseFileId, bytes}) {
    const {ChunkUri} = await requestJson(`${getItemPath(parentId)}/Upload2`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({
        Method: 'streamed',
        Raw: true,
        FileName: name,
        FileSize: bytes.length,
        Overwrite: Boolean(baseFileId),
        BaseFileId: baseFileId,
      }),
    });
    await streamChunks(ChunkUri, bytes);
    const item = await getItemByName({parentId, name});
    const entry = convertToEntry(item, parentId);
    // The current version is not ours if another upload finished at the same time.
    assertRevision(entry, item.Hash ? calculateMd5(bytes) : item.Id);
    return entry;
  }

  return {
    async getAccount() {
      const user = await requestJson('Users');
      return {id: user.Id, label: user.Email};
    },

    async listEntries(directoryId) {
      const parentId = directoryId ?? ROOT_ID;
      const items = [];
      let page;
      do {
        page = await requestJson(
          `${getItemPath(parentId)}/Children?$top=${PAGE_SIZE}&$skip=${items.length}`,
        );
        items.push(...page.value);
        assertEntryCount(items);
      } while (page.value.length > 0 && items.length < page['odata.count']);
      return items
        .filter(item =>
          [FILE_TYPE, DIRECTORY_TYPE].includes(item['odata.type']),
        )
        .map(item => convertToEntry(item, parentId));
    },

    async downloadFile(entryId) {
      const location = parseEntryId(entryId);
      const item = await getItemByName(location);
      const entry = convertToEntry(item, location.parentId);
      assertTransferSize(entry.sizeBytes);
      const response = await sendChecked(`${getItemPath(item.Id)}/Download`, {
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      return {entry, bytes: await readBody(response)};
    },

    async createFile({parentId, name, bytes}) {
      const location = {parentId: parentId ?? ROOT_ID, name};
      await assertMissing(getItemByName(location));
      return uploadFile({...location, bytes});
    },

    async replaceFile({entryId, expectedRevision, bytes}) {
      const location = parseEntryId(entryId);
      const item = await treatMissingAsConflict(getItemByName(location));
      assertRevision(convertToEntry(item, location.parentId), expectedRevision);
      return uploadFile({...location, baseFileId: item.Id, bytes});
    },
  };
}
