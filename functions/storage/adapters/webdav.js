import querystring from 'node:querystring';
import {setTimeout as delay} from 'node:timers/promises';
import {parseXML} from 'webdav';
import {
  assertEntryCount,
  assertTransferSize,
  readBody,
  TRANSFER_TIMEOUT_MS,
} from '../http.js';
import {
  assertMissing,
  assertRevision,
  StorageError,
  treatMissingAsConflict,
} from '../StorageError.js';
import {createWebdavSender} from './createWebdavSender.js';

const MAX_LISTING_BYTES = 40 * 1024 * 1024;
// Apache gives a weak ETag, which fails every If-Match, for a second after a write.
const WEAK_ETAG_DELAY_MS = 1500;

/** The XML parser turns an element with attributes into `{text}`, and digits into a number. */
const getText = value => String(value?.text ?? value ?? '');

const convertToRevision = etag => etag.replace(/^W\//, '').replaceAll('"', '');

function parseResource({href, propstat}) {
  const properties = propstat?.prop ?? {};
  const {pathname} = new URL(getText(href), 'https://relative.invalid');
  return {
    // Unlike decodeURIComponent, this does not throw for a name that is not UTF-8.
    segments: pathname
      .split('/')
      .filter(Boolean)
      .map(segment => querystring.unescape(segment)),
    isDirectory: properties.resourcetype?.collection !== undefined,
    etag: getText(properties.getetag),
    modifiedAt: getText(properties.getlastmodified),
    sizeBytes: Number(getText(properties.getcontentlength)),
  };
}

function convertToEntry({isDirectory, etag, modifiedAt, sizeBytes}, path) {
  // Some servers, nginx for one, list no ETag. The fallback is compared only for equality.
  const revision = etag
    ? convertToRevision(etag)
    : `${sizeBytes} ${modifiedAt}`;
  return {
    id: path,
    name: path.split('/').pop(),
    isDirectory,
    revision: isDirectory ? null : revision,
    sizeBytes,
  };
}

/** An entry id is the path below the account's URL, such as `/Issued/A101.pdf`. */
export function createWebdavAdapter({settings, account}) {
  const send = createWebdavSender(account, settings.trustedOrigins);

  async function findResources(path, depth) {
    const response = await send(path, {
      method: 'PROPFIND',
      headers: {Depth: depth},
    });
    const xml = (await readBody(response, MAX_LISTING_BYTES)).toString();
    try {
      const resources = (await parseXML(xml)).multistatus.response;
      if (resources.length === 0) {
        throw new Error('The multistatus element is empty');
      }
      return resources.map(parseResource);
    } catch (cause) {
      throw new StorageError('notWebdav', 'Not a WebDAV response', {cause});
    }
  }

  const getResource = async path => (await findResources(path, '0'))[0];

  async function putFile(path, headers, bytes) {
    const response = await send(path, {
      method: 'PUT',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      headers: {...headers, 'Content-Type': 'application/pdf'},
      data: bytes,
    });
    await readBody(response, MAX_LISTING_BYTES);
    const resource = await getResource(path);
    if (resource.sizeBytes !== bytes.length) {
      throw new StorageError('conflict', 'Another write followed this upload');
    }
    return convertToEntry(resource, path);
  }

  return {
    async getAccount() {
      const root = await getResource('/');
      if (!root.isDirectory) {
        throw new StorageError('notWebdav', 'url is not a directory');
      }
      return {
        id: `${account.username} ${account.url.replace(/\/+$/, '')}`,
        label: `${account.username} · ${new URL(account.url).host}`,
      };
    },

    async listEntries(directoryId) {
      const path = directoryId ?? '';
      const resources = await findResources(`${path}/`, '1');
      // The shortest path is the directory itself, whatever prefix a proxy has added.
      const ownDepth = resources.reduce(
        (depth, item) => Math.min(depth, item.segments.length),
        Infinity,
      );
      const children = resources.filter(
        item => item.segments.length > ownDepth,
      );
      assertEntryCount(children);
      return children.map(item =>
        convertToEntry(item, `${path}/${item.segments.at(-1)}`),
      );
    },

    async downloadFile(entryId) {
      const entry = convertToEntry(await getResource(entryId), entryId);
      assertTransferSize(entry.sizeBytes);
      const response = await send(entryId, {
        method: 'GET',
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      return {entry, bytes: await readBody(response)};
    },

    // Both uploads check first, because some servers ignore preconditions.
    async createFile({parentId, name, bytes}) {
      const path = `${parentId ?? ''}/${name}`;
      await assertMissing(getResource(path));
      return putFile(path, {'If-None-Match': '*'}, bytes);
    },

    async replaceFile({entryId, expectedRevision, bytes}) {
      let resource = await treatMissingAsConflict(getResource(entryId));
      if (resource.etag.startsWith('W/')) {
        await delay(WEAK_ETAG_DELAY_MS);
        resource = await treatMissingAsConflict(getResource(entryId));
      }
      assertRevision(convertToEntry(resource, entryId), expectedRevision);
      const isStrong = resource.etag && !resource.etag.startsWith('W/');
      const headers = isStrong ? {'If-Match': `"${expectedRevision}"`} : {};
      return putFile(entryId, headers, bytes);
    },
  };
}
