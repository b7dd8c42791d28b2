import {FileCache} from './FileCache';
import {getAreaRegion} from './imageAreas';

const MEGABYTE = 1024 * 1024;

/**
 * Images and other files that the worker derives from one page, cached on disk.
 * A `target` is `{source, page, pageIndex}`; `options` is `{priority, signal, isTransient}`.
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
  const protectedCache = createCache('protected', 100 * MEGABYTE, false);

  function selectCache(source, isTransient) {
    if (source.password) {
      return protectedCache;
    }
    return isTransient ? regionCache : pageCache;
  }

  /** Resolves the path of a page's file. If it is missing, `writeFile(path, request)` makes it with the worker's help. */
  function getFile({source, page, pageIndex}, suffix, options, writeFile) {
    const {priority, signal, isTransient} = options;
    const name = `${page.contentId}-${page.rotation}-${suffix}`;
    // A page that is being prefetched when the user turns to it continues instead of starting again.
    pdfWorker.raisePriority(name, priority);
    return selectCache(source, isTransient).getFile(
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
    clearTransientFiles: () =>
      Promise.all([regionCache.clear(), protectedCache.clear()]),

    clearProtectedFiles: () => protectedCache.clear(),
  };
}
