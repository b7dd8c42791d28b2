import {AppError, throwIfAborted} from '../errors';

const PARTIAL_SUFFIX = '.part';
// The newest files may be on screen, whatever their size.
const MIN_FILE_COUNT = 4;

/** A directory of derived files with a size limit. The least recently used files are removed first. */
export class FileCache {
  /** A cache that is not `isPersistent` must be cleared at launch: an interrupted write leaves a partial file. */
  constructor({fileSystem, directory, maxBytes, isPersistent = false}) {
    Object.assign(this, {fileSystem, directory, maxBytes, isPersistent});
    this.jobs = new Map();
    this.sizes = null;
    this.clearing = null;
  }

  /**
   * Resolves the path of the file `name`, calling `writeFile(path, signal)` if it is missing.
   * Concurrent callers share one write, which is aborted only when all of them have aborted.
   */
  async getFile(name, writeFile, signal) {
    throwIfAborted(signal);
    const job = this.jobs.get(name) ?? this.startJob(name, writeFile);
    job.waiterCount += 1;
    let leaveJob;
    const abortion = new Promise((resolve, reject) => {
      leaveJob = () => {
        job.waiterCount -= 1;
        if (job.waiterCount === 0) {
          job.controller.abort();
        }
        reject(new AppError('cancelled', `Stopped waiting for ${name}`));
      };
    });
    signal?.addEventListener('abort', leaveJob);
    try {
      return await Promise.race([job.promise, abortion]);
    } catch (error) {
      if (error.code === 'cancelled' && !signal?.aborted && job.canRestart) {
        return this.getFile(name, writeFile, signal);
      }
      throw error;
    } finally {
      signal?.removeEventListener('abort', leaveJob);
    }
  }

  /** Stops every write and removes every file. */
  async clear() {
    const jobs = [...this.jobs.values()];
    for (const job of jobs) {
      job.canRestart = false;
      job.controller.abort();
    }
    // Writes that start meanwhile wait for the removal.
    const removal = Promise.allSettled(jobs.map(job => job.promise)).then(() =>
      this.fileSystem.remove(this.directory),
    );
    this.clearing = Promise.allSettled([removal]);
    this.sizes = null;
    await removal;
  }

  startJob(name, writeFile) {
    const controller = new AbortController();
    const promise = this.findOrWriteFile(
      name,
      writeFile,
      controller.signal,
    ).finally(() => this.jobs.delete(name));
    const job = {controller, promise, waiterCount: 0, canRestart: true};
    this.jobs.set(name, job);
    return job;
  }

  /** Resolves a Map from each file's name to its size, least recently used first. */
  async getSizes() {
    await this.clearing;
    if (!this.sizes) {
      const entries = await this.fileSystem.listDirectory(this.directory);
      this.sizes ??= new Map(
        entries.map(({name, sizeBytes}) => [name, sizeBytes]),
      );
    }
    return this.sizes;
  }

  async findOrWriteFile(name, writeFile, signal) {
    const sizes = await this.getSizes();
    const path = `${this.directory}/${name}`;
    // The system may purge the cache at any time.
    if (sizes.has(name) && (await this.fileSystem.exists(path))) {
      const sizeBytes = sizes.get(name);
      sizes.delete(name);
      sizes.set(name, sizeBytes);
      return path;
    }
    await this.writeCompleteFile(path, writeFile, signal);
    sizes.set(name, await this.fileSystem.getSize(path));
    await this.evictFiles(sizes);
    return path;
  }

  async writeCompleteFile(path, writeFile, signal) {
    const writtenPath = this.isPersistent ? path + PARTIAL_SUFFIX : path;
    try {
      await writeFile(writtenPath, signal);
    } catch (error) {
      await this.fileSystem.remove(writtenPath);
      throw error;
    }
    if (this.isPersistent) {
      await this.fileSystem.moveFile(writtenPath, path);
    }
  }

  async evictFiles(sizes) {
    let totalBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    const evictedPaths = [];
    for (const [name, sizeBytes] of sizes) {
      if (totalBytes <= this.maxBytes || sizes.size <= MIN_FILE_COUNT) {
        break;
      }
      sizes.delete(name);
      totalBytes -= sizeBytes;
      evictedPaths.push(`${this.directory}/${name}`);
    }
    await Promise.all(evictedPaths.map(path => this.fileSystem.remove(path)));
  }
}
