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

  /** Resolves the path of the file that the worker's `method` writes. `suffix` distinguishes it among the page's files. */
  function getFile(
    {source, page, pageIndex},
    {method, params, suffix},
    options,
  ) {
    const {priority, signal, isTransient} = options;
    const name = `${page.contentId}-${page.rotation}-${suffix}`;
    // A page that is being prefetched when the user turns to it continues instead of starting again.
    pdfWorker.raisePriority(name, priority);
    return selectCache(source, isTransient).getFile(
      name,
      (outputPath, writeSignal) =>
        pdfWorker.request(
          method,
          {...params, source, pageIndex, outputPath},
          {priority, signal: writeSignal, replaceKey: name},
        ),
      signal,
    );
  }

  async function getImageUri(target, area, options) {
    const {pageWidth, left, top, width, height} = area;
    const suffix = `${pageWidth}-${left}-${top}-${width}x${height}.png`;
    try {
      const job = {method: 'writeImage', params: {area}, suffix};
      return fileSystem.getFileUri(await getFile(target, job, options));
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
    getFile,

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
