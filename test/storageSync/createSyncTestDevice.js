import {BUILT_IN_TOOLS, createMarkupFields} from 'markup/tools';
import {selectConnection} from 'store/connections/selectors';
import {storeServerConnection} from 'store/connections/storage';
import {saveSelections} from 'store/connections/thunks';
import {selectDocuments} from 'store/documents/selectors';
import {
  selectForeignAnnotations,
  selectMarkups,
  selectPages,
} from 'store/records/selectors';
import {addMarkups, withLoadedDocument} from 'store/records/thunks';
import {setStatus} from 'store/review/thunks';
import {applyDecision} from 'store/storageSync/decisions';
import {requestSync} from 'store/storageSync/scheduling';
import {getSyncState} from 'store/storageSync/status';
import {createMemoryFileSystem} from '../../dev/standIns/createMemoryFileSystem';
import {TEST_USER} from '../createTestStore';
import {createPdfTestStore} from '../pdfWorker/createPdfTestStore';
import {createTextPdf} from '../pdfWorker/createTextPdf';
import {addDesktopAnnotation, readRectangleComments} from './desktopEdits';
import {createInProcessServer} from './inProcessServer';
import {startFakeProviders} from './startFakeProviders';

jest.mock('services/firebase/callFunction', () => ({
  callFunction: ({server}, functionName, {command, args}) =>
    server.runCall(command, args),
}));

export const CONNECTION_ID = 'connection';

let providers;

beforeAll(async () => {
  providers = await startFakeProviders();
});

afterAll(() => providers.close());

function createDocumentHelpers({dispatch, getState}) {
  const getDocument = name =>
    selectDocuments(getState()).find(document => document.name === name);

  function withDocument(name, task) {
    const {id} = getDocument(name);
    return dispatch(withLoadedDocument(id, () => task(id)));
  }

  return {
    getDocument,
    withDocument,
    getSyncState: name => getSyncState(getDocument(name)),
    listNames: () =>
      selectDocuments(getState())
        .map(({name}) => name)
        .sort(),

    addMarkup: (name, comment) =>
      withDocument(name, id => {
        const [page] = selectPages(getState(), id);
        const fields = createMarkupFields(
          BUILT_IN_TOOLS.rectangle,
          [20, 20, 80, 80],
          {page},
        );
        return dispatch(addMarkups(id, [{...fields, comment}]));
      }),

    /** Sets the status of the first Keelmark markup. */
    setStatus: (name, status) =>
      withDocument(name, id =>
        dispatch(setStatus(id, [selectMarkups(getState(), id)[0].id], status)),
      ),

    readComments: name =>
      withDocument(name, id =>
        [
          ...selectMarkups(getState(), id),
          ...selectForeignAnnotations(getState(), id),
        ]
          .map(markup => markup.comment)
          .sort(),
      ),
  };
}

/** Resolves `{device, remote}`: an account with PDFs at `paths`, and a device that has synced `selectedName`. */
export async function createSyncTestDevice({
  provider = 'dropbox',
  paths = ['Set/Plan.pdf'],
  selectedName = 'Set',
} = {}) {
  const {adapter, remote} = providers.createAccount(provider);
  const fileSystem = createMemoryFileSystem();
  const server = createInProcessServer({adapter, fileSystem});
  const auth = {authStateReady() {}, currentUser: {uid: TEST_USER.id}};
  const {store, services, pickBytes} = await createPdfTestStore({
    fileSystem,
    firebase: {auth, server},
    mediaStore: server.mediaStore,
  });
  const {dispatch, getState} = store;
  const sync = () => dispatch(requestSync(CONNECTION_ID));

  for (const path of paths) {
    await remote.writeFile(path, await createTextPdf(['Sheet']));
  }
  const entries = await adapter.listEntries(null);
  const selection = {
    ...entries.find(({name}) => name === selectedName),
    parentId: null,
  };
  await dispatch(storeServerConnection({id: CONNECTION_ID, provider}));
  await dispatch(
    saveSelections(CONNECTION_ID, {
      selections: [selection],
      excludedIds: [],
      deselectedIds: [],
    }),
  );
  await sync();
  server.callNames = [];

  const helpers = createDocumentHelpers(store);
  return {
    device: {
      ...helpers,
      dispatch,
      getState,
      pickBytes,
      server,
      services,
      sync,

      /** Runs `action` once, at the given phase of the next call named `callName`. */
      interceptOnce(callName, callPhase, action) {
        server.interceptCall = (name, phase) => {
          if (name === callName && phase === callPhase) {
            server.interceptCall = () => {};
            return action();
          }
        };
      },

      getConnection: () => selectConnection(getState(), CONNECTION_ID),
      async decide(name, decision) {
        await dispatch(applyDecision(helpers.getDocument(name), decision));
        await sync();
      },
    },
    remote: {
      ...remote,
      readComments: async path =>
        readRectangleComments(await remote.readFile(path)),
      addMarkup: async (path, comment) =>
        remote.writeFile(
          path,
          await addDesktopAnnotation(await remote.readFile(path), comment),
        ),
    },
  };
}
