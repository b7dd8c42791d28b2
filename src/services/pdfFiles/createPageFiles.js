import {FileCache} from './FileCache';
import {getAreaRegion} from './imageAreas';

const MEGABYTE = 1024 * 1024;

/**
 * Images and other files that the worker derives from one page, cached on disk.
 * A `target` is `{documentId, source, page, pageIndex}`; `options` is `{priority, signal, isTransient}`.
 */
export function createPageFiles({fileSystem, pdfWorker}) {
  const createCache = (name, maxBytes, isPersistent) =>
    new FileCache({
      fileSystem,
      directory: `cache/${name}`,
      maxBytes,
      isPersistent,
    });
  const pageCache = createCache('pages', 300 * MEGABYTE, true);
  const regionCache = createCache('regions', 16 * MEGABYTE, false);
  const protectedCaches = new Map();

  function selectCache({documentId, source}, isTransient) {
    if (!source.password) {
      return isTransient ? regionCache : pageCache;
    }
    if (!protectedCaches.has(documentId)) {
      protectedCaches.set(
        documentId,
        createCache(`protected/${documentId}`, 100 * MEGABYTE, false),
      );
    }
    return protectedCaches.get(documentId);
  }

  /** Resolves the path of a page's file. If it is missing, `writeFile(path, request)` makes it with the worker's help. */
  function getFile(target, suffix, options, writeFile) {
    const {source, page, pageIndex} = target;
    const {priority, signal, isTransient} = options;
    const name = `${page.contentId}-${page.rotation}-${suffix}`;
    // A page that is being prefetched when the user turns to it continues instead of starting again.
    pdfWorker.raisePriority(name, priority);
    return selectCache(target, isTransient).getFile(
      name,
      (path, writeSignal) =>
        writeFile(path, (method, params) =>
          pdfWorker.request(
            method,
            {...params, source, pageIndex},
            {priority, signal: writeSignal, replaceKey: name},
          ),
        ),
      signal,
    );
  }

  async function getImageUri(target, area, options) {
    const {pageWidth, left, top, width, height} = area;
    const suffix = `${pageWidth}-${left}-${top}-${width}x${height}.png`;
    try {
      const path = await getFile(
        target,
        suffix,
        options,
        (outputPath, request) => request('writeImage', {area, outputPath}),
      );
      return fileSystem.getFileUri(path);
    } catch (error) {
      if (error.code !== 'storageFull') {
        throw error;
      }
      // Drawings stay readable on a full device.
      const {source, pageIndex} = target;
      const params = {source, pageIndex, area};
      return `data:image/png;base64,${await pdfWorker.request('renderImage', params, options)}`;
    }
  }

  return {
    getPdfFile: (target, options) =>
      getFile(target, 'page.pdf', options, (outputPath, request) =>
        request('extractPage', {outputPath}),
      ),

    // The app stores the text, so that the worker can go on to the next page meanwhile.
    getTextFile: (target, options) =>
      getFile(target, 'text.json', options, async (path, request) =>
        fileSystem.writeText(
          path,
          JSON.stringify(await request('readPageText')),
        ),
      ),

    async getImage(target, area, options) {
      return {
        uri: await getImageUri(target, area, options),
        pixelWidth: area.width,
        pixelHeight: area.height,
        region: getAreaRegion(target.page, area),
      };
    },

    /** Removes zoomed regions and everything derived from password-protected files. */
    async clearTransientFiles() {
      const caches = [regionCache, ...protectedCaches.values()];
      await Promise.all(caches.map(cache => cache.clear()));
      await fileSystem.remove('cache/protected');
    },

    clearProtectedFiles: documentId => protectedCaches.get(documentId)?.clear(),
  };
}
