import {useEffect, useRef} from 'react';
import page from '../../../pdf-worker/generated/page.json';
import {indexedDbByteStore} from './indexedDbByteStore';
import {assetUrls} from './workerAssetUrls';

const assetPromises = new Map();

// What a WebView gives its page: the message bridge, and a URL for each file that it may read.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = {postMessage: frame => parent.postMessage(frame, '*')};
  let fileUrl;
  addEventListener('message', event => {
    if (event.data instanceof Blob) {
      event.stopImmediatePropagation();
      URL.revokeObjectURL(fileUrl);
      fileUrl = URL.createObjectURL(event.data);
      event.ports[0].postMessage(fileUrl);
    }
  }, true);
</script>`;

function readAsset(name) {
  if (!assetPromises.has(name)) {
    const url = assetUrls[`../../../pdf-worker/generated/assets/${name}.json`];
    assetPromises.set(
      name,
      fetch(url).then(response => response.json()),
    );
  }
  return assetPromises.get(name);
}

async function grantFileUrl(workerWindow, path) {
  const {port1, port2} = new MessageChannel();
  workerWindow.postMessage(await indexedDbByteStore.readBlob(path), '*', [
    port2,
  ]);
  const {data} = await new Promise(resolve => (port1.onmessage = resolve));
  return data;
}

/** Runs the worker's page in a sandboxed iframe, which Chromium gives a process of its own, like a WebView's. */
const PdfWorkerHost = ({instance}) => {
  const iframeRef = useRef(null);

  useEffect(() => {
    const iframe = iframeRef.current;
    const handleMessage = ({source, data}) => {
      if (source === iframe.contentWindow) {
        instance.receiveFrame(data);
      }
    };
    window.addEventListener('message', handleMessage);
    instance.connect({
      sendFrame: frame => iframe.contentWindow?.postMessage(frame, '*'),
      // iOS grants the page durable storage only.
      getFileUrl: path =>
        path.startsWith('cache/')
          ? null
          : grantFileUrl(iframe.contentWindow, path),
      readAsset,
    });
    iframe.srcdoc = BRIDGE_SCRIPT + page.html;
    return () => window.removeEventListener('message', handleMessage);
  }, [instance]);

  return (
    <iframe
      ref={iframeRef}
      title="PDF worker"
      sandbox="allow-scripts"
      tabIndex={-1}
      style={{width: 1, height: 1, border: 0}}
    />
  );
};

export default PdfWorkerHost;
