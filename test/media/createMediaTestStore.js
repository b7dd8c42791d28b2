import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createId} from 'services/createId';
import {addAttachments} from 'store/media/captures';
import {selectAttachments, selectMedia} from 'store/media/selectors';
import {addMarkups, loadDocument} from 'store/records/thunks';
import {createDirectoryMediaStore} from '../../dev/standIns/createDirectoryMediaStore';
import {createMemoryFileSystem} from '../../dev/standIns/createMemoryFileSystem';
import {addTestDocument, buildRectangle} from '../buildDocument';
import {createTestStore} from '../createTestStore';

export const DOCUMENT_ID = 'document-1';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'media-store-'));
afterAll(() => fs.rmSync(rootDirectory, {recursive: true}));

/** Returns the start of a JPEG, which is all that the resizer stand-in reads. No other call returns the same bytes. */
export function buildJpeg(width = 400, height = 300) {
  const header = Buffer.from('ffd8ffc00011080000000003', 'hex');
  header.writeUInt16BE(height, 7);
  header.writeUInt16BE(width, 9);
  return Buffer.concat([header, Buffer.from(createId())]);
}

/** Returns 1,000 bytes that the compressor stand-in reads as a video of `durationSeconds`. */
export const buildVideo = durationSeconds =>
  Buffer.from(`....ftypmp42${durationSeconds}`.padEnd(1000));

function createVideoCompressor(fileSystem) {
  async function writeOutput(bytes) {
    const outputPath = `cache/${createId()}`;
    await fileSystem.writeBase64(outputPath, bytes.toString('base64'));
    return outputPath;
  }
  return {
    inspectVideo: async videoPath => ({
      durationSeconds: Number((await fileSystem.readText(videoPath)).slice(12)),
      posterPath: await writeOutput(buildJpeg()),
    }),
    compressVideo: jest.fn(() => writeOutput(Buffer.from('compressed'))),
  };
}

/**
 * `createTestStore` with media stand-ins and helpers. Without `keyValueStorage` it also stores a
 * document; that document is loaded in either case.
 */
export async function createMediaTestStore({
  fileSystem = createMemoryFileSystem(),
  serverDirectory = fs.mkdtempSync(`${rootDirectory}/`),
  ...options
} = {}) {
  const {store, services} = await createTestStore({
    fileSystem,
    mediaStore: createDirectoryMediaStore({
      fileSystem,
      directory: serverDirectory,
    }),
    videoCompressor: createVideoCompressor(fileSystem),
    ...options,
  });
  if (!options.keyValueStorage) {
    await addTestDocument({store, services});
  }
  await store.dispatch(loadDocument(DOCUMENT_ID));

  async function pickItem(
    name = 'Photo.jpg',
    bytes = buildJpeg(),
    fields = {},
  ) {
    const id = createId();
    const itemPath = `cache/incoming/${id}`;
    await fileSystem.writeBase64(itemPath, bytes.toString('base64'));
    return {id, name, mimeType: null, path: itemPath, ...fields};
  }

  async function addMarkup(fields) {
    const [markup] = await store.dispatch(
      addMarkups(DOCUMENT_ID, [buildRectangle(fields)]),
    );
    return markup.id;
  }

  const attach = (markupId, items) =>
    store.dispatch(addAttachments({documentId: DOCUMENT_ID, markupId}, items));

  return {
    store,
    services,
    pickItem,
    addMarkup,
    attach,
    listServerObjects: () => fs.readdirSync(serverDirectory),
    listAttachments: markupId =>
      selectAttachments(store.getState(), DOCUMENT_ID, markupId),
    getMedia: mediaId => selectMedia(store.getState(), mediaId),

    /** Attaches one file to a new markup. The attachment has the id of its media. */
    async attachToNewMarkup(name, bytes) {
      const markupId = await addMarkup();
      const item = await pickItem(name, bytes);
      await attach(markupId, [item]);
      return {markupId, mediaId: item.id};
    },

    /** Starts the app again on the same storage and server. */
    restart: overrides =>
      createMediaTestStore({
        fileSystem,
        serverDirectory,
        keyValueStorage: services.keyValueStorage,
        ...overrides,
      }),
  };
}

/** Resolves once `isMet()` is true after an action. */
export function waitForState(store, isMet) {
  return new Promise(resolve => {
    function check() {
      if (isMet()) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(check);
    check();
  });
}

/** Makes the next call of `service[method]` never return, as when the app stops. Resolves at that call. */
export function stopAtNextCall(service, method) {
  return new Promise(resolve => {
    jest.spyOn(service, method).mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
  });
}
