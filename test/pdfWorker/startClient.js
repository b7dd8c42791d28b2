import {PdfWorkerClient} from 'services/pdfWorker/PdfWorkerClient';
import {createMemoryFileSystem} from '../../dev/standIns/createMemoryFileSystem';
import {connectNodeWorker} from './connectNodeWorker';

/** Resolves `{client, fileSystem}`, with a started worker that runs `handlers`. */
export async function startClient(handlers, options) {
  const fileSystem = createMemoryFileSystem();
  const client = new PdfWorkerClient({fileSystem});
  const workerHandlers = {
    initialize: () => {},
    echo: params => params,
    ...handlers,
  };
  connectNodeWorker(client, {workerHandlers, ...options});
  // The client's own first request, 'initialize', runs between these two.
  await client.request('echo', {});
  await client.request('echo', {});
  return {client, fileSystem};
}
