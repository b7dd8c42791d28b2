import {connectionErrors} from 'localization/connections';
import {describeError} from 'localization/errors';
import {listRemoteTree} from './listRemoteTree';

// With this, the `dispatch` that listRemoteTree receives is called with a directory's id.
jest.mock('store/connections/runStorageCommand', () => ({
  listRemoteEntries: (connectionId, directoryId) => directoryId,
}));

const buildDirectory = id => ({id, name: `Set ${id}`, isDirectory: true});

/** Lists the selected directory 0. `listChildIds(id)` returns the subdirectories of each. */
function listTree(listChildIds) {
  const connection = {selections: [buildDirectory(0)], excludedIds: []};
  return listRemoteTree(
    connection,
    [],
  )(async id => listChildIds(id).map(buildDirectory));
}

const listWideTree = directoryCount =>
  listTree(id =>
    id === 0
      ? Array.from({length: directoryCount - 1}, (_, index) => index + 1)
      : [],
  );

const listDeepTree = depth => listTree(id => (id < depth ? [id + 1] : []));

const describeRefusal = request =>
  request.catch(error => describeError(error, connectionErrors));

test('lists 5,000 directories', async () => {
  expect((await listWideTree(5000)).directories).toHaveLength(5000);
});

test('names the cause for 5,001 directories', async () => {
  expect(await describeRefusal(listWideTree(5001))).toContain(
    'too many subfolders',
  );
});

test('lists 30 levels below a selected directory', async () => {
  expect((await listDeepTree(30)).directories.at(-1).id).toBe(30);
});

test('names the cause for 31 levels', async () => {
  expect(await describeRefusal(listDeepTree(31))).toContain(
    'too many subfolders',
  );
});
