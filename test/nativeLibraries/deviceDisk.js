import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// The space in the name checks that adapters encode and decode file URIs.
const containerDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'app data-'));

/** The state that the mocked libraries share. `contentByUri` holds Android's content providers. */
export const deviceDisk = {
  containerDirectory,
  isFull: false,
  contentByUri: new Map(),
};

/** Writes a file where the libraries put their results, and returns its absolute path. */
export function writeTemporaryFile(content) {
  const filePath = path.join(containerDirectory, 'tmp', randomUUID());
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
  return filePath;
}

beforeEach(() => {
  deviceDisk.isFull = false;
  deviceDisk.contentByUri.clear();
  fs.rmSync(containerDirectory, {recursive: true, force: true});
  fs.mkdirSync(containerDirectory);
});

afterAll(() => fs.rmSync(containerDirectory, {recursive: true, force: true}));
