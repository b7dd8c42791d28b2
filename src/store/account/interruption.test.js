import {AppError} from 'services/errors';
import {
  failFromCall,
  listAllocatingMethods,
  stopAtWrite,
} from '../../../test/interruptCalls';
import {
  describeAccount,
  listUnreferencedData,
  OPERATIONS,
  prepareOperation,
  relaunch,
} from '../../../test/storageOperations';

afterEach(() => jest.restoreAllMocks());

/**
 * Runs the operation repeatedly on a new account. Round N disturbs write N through `interruptAt(services, N)`,
 * until a round is too short for that. `checkRound` receives the account's state before and after an undisturbed run.
 */
async function interruptEachWrite(operationName, interruptAt, checkRound) {
  const reference = await prepareOperation(operationName);
  const before = await describeAccount(reference.app);
  await reference.run();
  const after = await describeAccount(reference.app);
  expect(after).not.toEqual(before);

  for (let writeNumber = 1; ; writeNumber += 1) {
    const {app, run} = await prepareOperation(operationName);
    const wasInterrupted = interruptAt(app.services, writeNumber);
    const [{status}] = await Promise.allSettled([run()]);
    jest.restoreAllMocks();
    if (!wasInterrupted()) {
      expect(writeNumber).toBeGreaterThan(1);
      return;
    }

    const isAcknowledged = status === 'fulfilled';
    const relaunchedApp = await relaunch(app);
    await checkRound({app: relaunchedApp, isAcknowledged, before, after});
  }
}

async function expectWholeAccount({app, isAcknowledged, before, after}) {
  expect(isAcknowledged ? [after] : [before, after]).toContainEqual(
    await describeAccount(app),
  );
  expect(await listUnreferencedData(app)).toEqual([]);
}

function fillStorageAtWrite(services, writeNumber) {
  return failFromCall(listAllocatingMethods(services), writeNumber, () =>
    Promise.reject(new AppError('storageFull', 'No space left')),
  );
}

function terminateWorkerAtWrite({pdfWorker}, writeNumber) {
  const {instance} = pdfWorker.getState();
  const workerWrites = [
    [instance.appCalls, 'writeChunk'],
    [instance.appCalls, 'appendChunk'],
    [instance.appCalls, 'copyFile'],
  ];
  return failFromCall(workerWrites, writeNumber, write => {
    instance.terminate('The system ended the WebView');
    return write();
  });
}

test.each(Object.keys(OPERATIONS))(
  'stopping the app at each write of %s loses nothing acknowledged and leaves nothing behind',
  name => interruptEachWrite(name, stopAtWrite, expectWholeAccount),
);

test.each(Object.keys(OPERATIONS).filter(name => name !== 'a deletion'))(
  'filling the storage at each write of %s loses nothing acknowledged and leaves nothing behind',
  name => interruptEachWrite(name, fillStorageAtWrite, expectWholeAccount),
);

test.each(['an import', 'a page save'])(
  'terminating the PDF worker at each of its writes does not fail %s',
  name =>
    interruptEachWrite(name, terminateWorkerAtWrite, round => {
      expect(round.isAcknowledged).toBe(true);
      return expectWholeAccount(round);
    }),
);
