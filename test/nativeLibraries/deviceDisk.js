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

beforeEach(() => {
  deviceDisk.isFull = false;
  deviceDisk.contentByUri.clear();
  fs.rmSync(containerDirectory, {recursive: true, force: true});
  fs.mkdirSync(containerDirectory);
});

afterAll(() => fs.rmSync(containerDirectory, {recursive: true, force: true}));
