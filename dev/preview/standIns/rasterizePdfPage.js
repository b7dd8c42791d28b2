import {indexedDbByteStore} from './indexedDbByteStore';

// Like the native PDF view, this renders on a thread of its own, apart from the PDF worker.
let rasterizer;
let lastRequest = Promise.resolve();

async function sendRequest({path, password, signal, ...request}) {
  signal.throwIfAborted();
  rasterizer ??= new Worker(
    new URL('./pdfRasterizer.worker.js', import.meta.url),
    {type: 'module'},
  );
  const file = await indexedDbByteStore.readBlob(path);
  const {port1, port2} = new MessageChannel();
  rasterizer.postMessage({...request, file, password: password ?? ''}, [port2]);
  const {data} = await new Promise(resolve => (port1.onmessage = resolve));
  if (data.errorMessage) {
    throw new Error(`${data.errorMessage} for path ${path}`);
  }
  return data;
}

/** Resolves `{image, pageCount}`. Requests run one at a time, and aborted ones are skipped. */
export function rasterizePdfPage(request) {
  const result = lastRequest.then(() => sendRequest(request));
  lastRequest = Promise.allSettled([result]);
  return result;
}
