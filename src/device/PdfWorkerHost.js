import {useEffect, useRef, useState} from 'react';
import {WebView} from 'react-native-webview';
import {assetLoaders} from '../../pdf-worker/generated/assetLoaders';
import page from '../../pdf-worker/generated/page.json';

const PAGE_DIRECTORY = 'pdf-worker';
const PAGE_PATH = `${PAGE_DIRECTORY}/${page.hash}.html`;
const INLINE_PAGE_URL = 'about:blank';
// Any other whitelist sends the page's own file: URL to Linking.
const ORIGIN_WHITELIST = ['*'];

async function installPage(fileSystem) {
  if (!(await fileSystem.exists(PAGE_PATH))) {
    await fileSystem.remove(PAGE_DIRECTORY);
    await fileSystem.writeText(`${PAGE_PATH}.part`, page.html);
    await fileSystem.moveFile(`${PAGE_PATH}.part`, PAGE_PATH);
  }
  return {uri: fileSystem.getFileUri(PAGE_PATH)};
}

function isWorkerPage({url}) {
  return (
    url === INLINE_PAGE_URL ||
    (url.startsWith('file:') && url.endsWith(PAGE_PATH))
  );
}

/** Runs one WorkerInstance in a WebView. An inline page has no file access, so it reads in chunks. */
const PdfWorkerHost = ({instance}) => {
  const {fileSystem, isPageInline} = instance;
  const webViewRef = useRef(null);
  const [source, setSource] = useState(isPageInline ? {html: page.html} : null);

  useEffect(() => {
    instance.connect({
      sendFrame: frame => webViewRef.current?.postMessage(frame),
      getFileUrl: path => (isPageInline ? null : fileSystem.getFileUri(path)),
      readAsset: name => assetLoaders[name](),
    });
    if (!isPageInline) {
      installPage(fileSystem).then(setSource, error =>
        instance.terminate(error.message),
      );
    }
  }, [instance, fileSystem, isPageInline]);

  if (!source) {
    return null;
  }
  const handleProcessExit = () => instance.terminate('The web process ended');
  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      allowingReadAccessToURL={fileSystem.getFileUri('')}
      allowFileAccess
      allowFileAccessFromFileURLs
      onShouldStartLoadWithRequest={isWorkerPage}
      onMessage={event => instance.receiveFrame(event.nativeEvent.data)}
      onError={event => instance.terminate(event.nativeEvent.description)}
      onContentProcessDidTerminate={handleProcessExit}
      onRenderProcessGone={handleProcessExit}
    />
  );
};

export default PdfWorkerHost;
